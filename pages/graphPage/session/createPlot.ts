import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { Plot, Step, Sweep } from '../../../components/Plot/plot';
import { contentSummary } from '../../../utils/content/bundledContent';
import type { Highlight } from '../../../utils/maths/answers/types';
import type { Graph } from '../../../utils/maths/graph/graph';
import type { Stage, Traced } from '../../../utils/maths/scene/types';
import type { Camera } from '../../../utils/maths/view/camera';

export function createPlot(graph: Graph, camera: Camera, stage: SharedValue<Stage>): Plot {
  return {
    presets: contentSummary.presets,
    stage,
    graph: makeMutable(graph),
    draft: makeMutable<Graph | null>(null),
    step: makeMutable<Step | null>(null),
    camera: makeMutable(camera),
    sweep: makeMutable<Sweep | null>(null),
    traced: makeMutable<Traced | null>(null),
    highlight: makeMutable<Highlight | null>(null),
    tableShown: makeMutable(false),
  };
}
