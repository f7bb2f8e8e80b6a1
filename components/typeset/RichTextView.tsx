import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import type { RichText, Typesetting } from '../../Types';
import { plainMaths } from '../../utils/typeset/plainMaths';
import { proseLabel } from '../../utils/typeset/proseLabel';
import { layOutProse, type Run } from '../../utils/typeset/proseLayout';
import { colours, typography } from '../../utils/theme';
import { useOwnWidth } from '../../utils/screen/useOwnWidth';
import LatexSource from './LatexSource';
import MathsPiece from './MathsPiece';

interface Props {
  text: RichText;
  typesetting: Typesetting;
  size?: number;
  colour?: string;
  /** The width of what shares its card, where that is known. */
  beside?: number;
}

/** In ems. */
const LINE_GAP = 0.2;
const PARAGRAPH_GAP = 0.45;
/** Phones round each run of text up to whole pixels. */
const USABLE_WIDTH = 0.98;
/** Android rounds a font's size up to whole pixels, so a hair over one in floating point would wrap a full line. */
const SIZE_MARGIN = 0.01;

/** All lines share one wrapping row, so that maths keeps its views when the line breaks move. */
function RichTextView(props: Props): ReactElement {
  const { text, typesetting, size = typography.body.fontSize, colour = colours.ink } = props;
  const em = PixelRatio.roundToNearestPixel(size * useWindowDimensions().fontScale);
  const [width, measuring] = useOwnWidth(props.beside);
  const label = proseLabel(text);

  function draw(run: Run, key: string): ReactElement {
    const gap = run.gap * em;
    if (run.kind === 'source')
      return <LatexSource key={key} latex={run.text} size={em - SIZE_MARGIN} colour={colour} gap={gap} />;
    if (run.kind === 'words') {
      return (
        <Text
          key={key}
          allowFontScaling={false}
          style={[styles.words, { fontSize: em - SIZE_MARGIN, color: colour, marginLeft: gap }]}
        >
          {run.text}
        </Text>
      );
    }
    return (
      <MathsPiece
        key={run.key}
        typeset={run.piece}
        outlines={typesetting.outlines}
        label={label || !run.latex ? undefined : plainMaths(run.latex)}
        size={(run.width * em * 1000) / run.piece.box[0]}
        colour={colour}
        gap={gap}
      />
    );
  }

  const lines = layOutProse(text, typesetting.inline, (width * USABLE_WIDTH) / em).flatMap((paragraph) =>
    paragraph.map((runs, index) => ({ runs, above: index === 0 ? PARAGRAPH_GAP : LINE_GAP })),
  );
  return (
    <View {...measuring} accessible aria-label={label} style={styles.prose}>
      {lines.flatMap(({ runs, above }, line) => [
        line > 0 && <View key={line} style={[styles.lineBreak, { height: above * em }]} />,
        ...runs.map((run, index) => draw(run, `${line}:${index}`)),
      ])}
    </View>
  );
}

export default memo(RichTextView);

const styles = StyleSheet.create({
  prose: { width: '100%', flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  lineBreak: { width: '100%' },
  words: { maxWidth: '100%' },
});
