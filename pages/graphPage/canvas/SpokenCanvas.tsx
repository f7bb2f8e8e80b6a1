import { type ReactElement, useEffect, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { contentSummary } from '../../../utils/content/bundledContent';
import { equationsIn } from '../../../utils/graphs/graphWords';
import { comparisonsOf } from '../../../utils/maths/answers/comparisons';
import { featuresOf } from '../../../utils/maths/answers/features';
import { keyFeaturesOf } from '../../../utils/maths/answers/keyPoints';
import { pointText } from '../../../utils/maths/exact/points';
import { equationWithRange } from '../../../utils/maths/graph/equations';
import { type Graph, selectedFunction } from '../../../utils/maths/graph/graph';
import { ghostOf } from '../../../utils/maths/graph/presets';
import { plain, plainSentence } from '../../../utils/maths/notation/notation';
import { roundedText } from '../../../utils/maths/notation/numberText';
import { withStretch } from '../../../utils/maths/view/camera';
import { featureWords } from '../../../utils/strings/features';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession, useSessionState } from '../session/session';

/** What each action multiplies the view's width and its stretch by. */
const ACTIONS = {
  zoomIn: { width: 0.5, stretch: 1 },
  zoomOut: { width: 2, stretch: 1 },
  stretch: { width: 1, stretch: 2 },
  squeeze: { width: 1, stretch: 0.5 },
};
type Action = keyof typeof ACTIONS;
const ACTION_LIST = (Object.keys(ACTIONS) as Action[]).map((name) => ({ name, label: graphStrings[name] }));
const FACTS_DELAY_MS = 100;

function spokenEquations(graph: Graph): string {
  const ghost = ghostOf(graph, contentSummary.presets);
  const ghosts = ghost
    ? [equationWithRange(ghost, graph.variable, selectedFunction(graph)?.name ?? 'y')]
    : [];
  return [...equationsIn(graph), ...ghosts].map(plain).join('; ');
}

function spokenFacts(graph: Graph): string[] {
  const points = keyFeaturesOf(graph).points.filter(({ entry }) => entry !== undefined);
  return [
    ...points.map((point) => point.name + plain(pointText(point))),
    ...[...featuresOf(graph, featureWords), ...comparisonsOf(graph, featureWords)].map(({ heading, lines }) =>
      plainSentence(`${heading}: ${lines.join(featureWords.comma)}`),
    ),
  ];
}

/** None until the frame that shows the graph is out, which working them out would hold up. */
function useFacts(graph: Graph): string[] {
  const [known, setKnown] = useState<{ graph: Graph; facts: string[] }>();
  useEffect(() => {
    const timer = setTimeout(() => setKnown({ graph, facts: spokenFacts(graph) }), FACTS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [graph]);
  return known?.graph === graph ? known.facts : [];
}

/** The canvas in words: its equations, its view, the traced point, the named points and the facts. */
export default function SpokenCanvas(): ReactElement {
  const { plot, moveCamera } = useSession();
  const graph = useSessionState((state) => state.settled);
  const { xMin, xMax, yMin, yMax } = useSessionState((state) => state.view);
  const traced = useSessionState((state) => state.traced);
  const facts = useFacts(graph);
  const label = [
    graphStrings.spokenGraph(spokenEquations(graph)),
    graphStrings.spokenView(roundedText(xMin), roundedText(xMax), roundedText(yMin), roundedText(yMax)),
    ...(traced ? [graphStrings.spokenTrace(plain(pointText(traced)))] : []),
    ...facts,
  ].join('. ');

  function act({ nativeEvent }: AccessibilityActionEvent): void {
    const { width, stretch } = ACTIONS[nativeEvent.actionName as Action];
    const camera = plot.camera.get();
    moveCamera(
      withStretch({ ...camera, width: camera.width * width }, plot.stage.get(), camera.stretch * stretch),
    );
  }
  return (
    <View
      testID="graph-canvas"
      accessible
      role="img"
      aria-label={`${label}.`}
      accessibilityActions={ACTION_LIST}
      onAccessibilityAction={act}
      style={StyleSheet.absoluteFill}
    />
  );
}
