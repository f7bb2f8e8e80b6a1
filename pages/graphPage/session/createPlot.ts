import { makeMutable, type SharedValue } from 'react-native-reanimated';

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
