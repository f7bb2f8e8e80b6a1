import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AlertText from '../../../components/controls/AlertText';
import PillButton from '../../../components/controls/PillButton';
import { ones } from '../../../utils/maths/entries/startValues';
import { valueText } from '../../../utils/maths/exact/values';
import type { Graph } from '../../../utils/maths/graph/graph';
import { withLetters } from '../../../utils/maths/graph/letters';
import { type GivenPoint, likelyPoints, unknownsOf } from '../../../utils/maths/solving/problem';
import { solve } from '../../../utils/maths/solving/solve';
import { workingOf } from '../../../utils/maths/solving/working';
import { obstacleText, solvingStrings } from '../../../utils/strings/solving';
import { colours, radius, space } from '../../../utils/theme';
import { useSession } from '../session/session';
import PointChoice from './PointChoice';
import WorkingRows from './WorkingRows';

interface Props {
  graph: Graph;
  points: GivenPoint[];
}

const lettersText = ({ letters }: Graph): string =>
  Object.values(letters)
    .map((value) => valueText(value) + (value.solvedWith ?? ''))
    .join();

/** As it most likely was before a Solve that this row did not see. */
function unsolved(graph: Graph): Graph {
  const solved = Object.keys(graph.letters).filter((letter) => graph.letters[letter].solvedWith);
  return withLetters(graph, ones(solved));
}

export default function Solver({ graph, points }: Props): ReactElement {
  const { edit } = useSession();
  const [chosen, setChosen] = useState(() => likelyPoints(graph, points).map(({ entry }) => entry));
  const [refusal, setRefusal] = useState<string>();
  // The working stays when a slider leaves the solution, or the sliders would jump. Only Undo takes it away.
  const [last, setLast] = useState(() => ({
    working: workingOf(graph),
    before: lettersText(unsolved(graph)),
  }));
  const working = workingOf(graph) ?? (lettersText(graph) === last.before ? null : last.working);

  const hasChoice = points.length > Math.min(chosen.length, unknownsOf(graph, points).length);

  function solveNow(): void {
    const solved = solve(
      graph,
      points.filter(({ entry }) => chosen.includes(entry)),
    );
    if ('obstacle' in solved) return setRefusal(obstacleText(solved.obstacle));
    setRefusal(undefined);
    if (lettersText(solved.graph) === lettersText(graph)) return;
    setLast({ working: solved.working, before: lettersText(graph) });
    edit(() => solved.graph, { frame: true });
  }

  return (
    <View style={styles.rows}>
      <View style={styles.choices}>
        {hasChoice &&
          points.map((point) => (
            <PointChoice
              key={point.entry}
              point={point}
              chosen={chosen.includes(point.entry)}
              onChange={(on) =>
                setChosen(on ? [...chosen, point.entry] : chosen.filter((entry) => entry !== point.entry))
              }
            />
          ))}
        <PillButton small tone="white" label={solvingStrings.solve} style={styles.solve} onPress={solveNow} />
      </View>
      {refusal && <AlertText style={styles.refusal}>{refusal}</AlertText>}
      {working && !refusal && <WorkingRows working={working} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  solve: { flexGrow: 1, backgroundColor: colours.yellow },
  refusal: { padding: space.m, overflow: 'hidden', borderRadius: radius.row, backgroundColor: colours.card },
});
