import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Outlines, Typeset } from '../../Types';
import TypesetPaths from './TypesetPaths';

interface Props {
  typeset: Typeset;
  outlines: Outlines;
  /** The length of an em, in points. */
  size: number;
  colour: string;
  /** What a screen reader says. Without it the piece is skipped. */
  label?: string;
  gap?: number;
}

/** In ems: the least room above and below the baseline, and the room around the ink. */
const ASCENT = 0.95;
const DESCENT = 0.3;
const MARGIN = 0.12;

/**
 * The view ends at the baseline and the rest hangs into its margin: both Yoga and CSS take the foot of a view
 * with nothing in its flow as its baseline. Sizes are whole, since phones cut an SVG's size to an integer.
 */
function MathsPiece({ typeset, outlines, size, colour, label, gap = 0 }: Props): ReactElement {
  const [width, ascent, descent] = typeset.box.map((length) => (length * size) / 1000);
  const above = Math.ceil(Math.max(ascent + MARGIN * size, ASCENT * size));
  const below = Math.ceil(Math.max(descent + 1, DESCENT * size));
  const beside = Math.ceil(MARGIN * size);
  const frame = [-beside, -above, Math.ceil(width) + 2 * beside, above + below];
  const spoken = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...spoken} style={[styles.piece, { width, height: above, marginBottom: below, marginLeft: gap }]}>
      <Svg
        width={frame[2]}
        height={frame[3]}
        viewBox={frame.map((length) => (length * 1000) / size).join(' ')}
        style={[styles.drawing, { left: -beside }]}
      >
        <TypesetPaths typeset={typeset} outlines={outlines} colour={colour} />
      </Svg>
    </View>
  );
}

export default memo(MathsPiece);

const styles = StyleSheet.create({
  piece: { pointerEvents: 'none' },
  drawing: { position: 'absolute', top: 0 },
});
