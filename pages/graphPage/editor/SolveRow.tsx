import type { ReactElement } from 'react';

import { entryText } from '../../../utils/maths/entries/writeEntry';
import { givenPoints, unknownsOf } from '../../../utils/maths/solving/problem';
import { pointText } from '../../../utils/maths/solving/solve';
import { useSessionState } from '../session/session';
import Solver from './Solver';

/** Shown while there are points, and letters that they could settle. Another problem starts afresh. */
export default function SolveRow(): ReactElement | null {
  const graph = useSessionState((state) => state.settled);
  if (graph.functions.length === 0) return null;
  const points = givenPoints(graph);
  if (points.length === 0 || unknownsOf(graph, points).length === 0) return null;
  const problem = [entryText(graph, { kind: 'function', index: graph.selected }), ...points.map(pointText)];
  return <Solver key={problem.join(';')} graph={graph} points={points} />;
}
