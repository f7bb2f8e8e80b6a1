import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Formula, Outlines, Typeset } from '../../Types';
import { colours, space } from '../../utils/theme';
import { useOwnWidth } from '../../utils/screen/useOwnWidth';
import { plainMaths } from '../../utils/typeset/plainMaths';
import { readSvg } from '../../utils/typeset/renderedSvg';
import LatexSource from './LatexSource';
import MathsPiece from './MathsPiece';

interface Props {
  formula: Pick<Formula, 'latex' | 'renderedSvg'>;
  outlines: Outlines;
  size?: number;
  /** Shrinks as far as it must, for a card that is itself a button. */
  fit?: boolean;
}

/** A formula that is a little too wide shrinks, since a hidden end is easy to miss. */
const LEAST_SCALE = 0.7;

function isDrawable({ glyphs }: Typeset, outlines: Outlines): boolean {
  return glyphs.length > 0 && glyphs.every((value, index) => index % 4 > 0 || value in outlines);
}

export default function MathsBlock({ formula, outlines, size = 19, fit }: Props): ReactElement {
  const { latex, renderedSvg } = formula;
  const typeset = useMemo(() => readSvg(renderedSvg), [renderedSvg]);
  const em = size * useWindowDimensions().fontScale;
  const [width, measuring] = useOwnWidth();

  function drawing(): ReactElement {
    if (!typeset || !isDrawable(typeset, outlines)) {
      return <LatexSource latex={latex} size={em * LEAST_SCALE} colour={colours.ink} />;
    }
    const fitted = Math.min(em, ((width - 2 * space.xs) * 1000) / typeset.box[0]);
    const scrolls = !fit && fitted < em * LEAST_SCALE;
    const piece = (
      <MathsPiece
        typeset={typeset}
        outlines={outlines}
        label={plainMaths(latex)}
        size={scrolls ? em : fitted}
        colour={colours.ink}
      />
    );
    if (!scrolls) return piece;
    return (
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.wide}
      >
        {piece}
      </ScrollView>
    );
  }

  return (
    <View {...measuring} style={styles.block}>
      {drawing()}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', flexShrink: 1, alignItems: 'center', paddingVertical: space.xs },
  scroller: { width: '100%', flexGrow: 0 },
  wide: { paddingHorizontal: space.xs, paddingBottom: space.s },
});
