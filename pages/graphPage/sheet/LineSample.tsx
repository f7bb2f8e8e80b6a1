import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { FUNCTION_DASHES, plotColours } from '../../../utils/theme';

interface Props {
  index: number;
}

const LENGTH = 24;
const THICKNESS = 2.5;
/** The pattern is drawn smaller than on the canvas, so that a whole repeat of it fits. */
const DASH_SCALE = 0.75;

/** A bit of a function's line, in its colour and dash. */
export default function LineSample({ index }: Props): ReactElement {
  const dashes = FUNCTION_DASHES[index].map((length) => length * DASH_SCALE);
  return (
    <Svg aria-hidden width={LENGTH} height={2 * THICKNESS}>
      <Line
        x1={THICKNESS / 2}
        x2={LENGTH - THICKNESS / 2}
        y1={THICKNESS}
        y2={THICKNESS}
        stroke={plotColours.functions[index]}
        strokeWidth={THICKNESS}
        strokeLinecap="round"
        strokeDasharray={dashes.length > 0 ? dashes : undefined}
      />
    </Svg>
  );
}
