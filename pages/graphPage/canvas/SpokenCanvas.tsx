import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { limited } from '../../../utils/maths/view/camera';
import { equationOf, familyOf } from '../../../utils/maths/families';
import { ghostOf, type Graph } from '../../../utils/maths/graph/graph';
import { plain, plainSentence } from '../../../utils/maths/notation/notation';
import { roundedText } from '../../../utils/maths/notation/numberText';
import { pointText } from '../../../utils/maths/exact/points';
import { featureWords } from '../../../utils/strings/features';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession, useSessionState } from '../session/session';

const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: graphStrings.zoomIn },
  { name: 'zoomOut', label: graphStrings.zoomOut },
];

function spokenParts(graph: Graph): { equations: string; features: string[] } {
  const { first, second } = graph;
  const curves = [first, second, ghostOf(graph)].filter((curve) => curve !== null);
  const features = familyOf(first.preset).features(first.params, featureWords);
  return {
    equations: curves.map((curve) => plain(equationOf(curve))).join('; '),
    features: features.map(
      ({ heading, lines }) => `${heading}: ${plainSentence(lines.join(featureWords.comma))}`,
    ),
  };
}

/** The canvas in words: its equations, its view, the traced point and the features. */
export default function SpokenCanvas(): ReactElement {
  const { plot, moveCamera } = useSession();
  const graph = useSessionState((state) => state.settled);
  const { xMin, xMax, yMin, yMax } = useSessionState((state) => state.view);
  const traced = useSessionState((state) => state.traced);
  const { equations, features } = useMemo(() => spokenParts(graph), [graph]);
  const label = [
    graphStrings.spokenGraph(equations),
    graphStrings.spokenView(roundedText(xMin), roundedText(xMax), roundedText(yMin), roundedText(yMax)),
    ...(traced ? [graphStrings.spokenTrace(plain(pointText(traced)))] : []),
    ...features,
  ].join('. ');

  const zoom = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const camera = plot.camera.get();
    moveCamera(limited({ ...camera, width: camera.width * (nativeEvent.actionName === 'zoomIn' ? 0.5 : 2) }));
  };
  return (
    <View
      testID="graph-canvas"
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={ZOOM_ACTIONS}
      onAccessibilityAction={zoom}
      style={StyleSheet.absoluteFill}
    />
  );
}
