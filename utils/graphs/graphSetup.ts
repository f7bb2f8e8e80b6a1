import type { FunctionPreset, GraphSetup, Viewport } from '../../Types';
import { contentSummary } from '../content/bundledContent';
import { familyOf } from '../maths/families';
import { EMPTY_GRAPH, type Graph, graphOf } from '../maths/graph/graph';
import { defaultCurve, presetOf } from '../maths/graph/presets';
import { type Area, type Camera, cameraOf, project } from '../maths/view/camera';
import { readStoredGraph, storedGraph } from './storedGraph';

/** The typed canvas is remembered under this id, like a family under its preset's. */
export const TYPED_CANVAS = 'typed';
const TYPED_VIEW: Viewport = { xMin: -6, xMax: 6, yMin: -6, yMax: 6 };

/** What the canvas opens with. */
export interface Opening {
  graph: Graph;
  /** Null if it is to be framed on its key points. */
  camera: Camera | null;
}

export function presetById(id: string | undefined): FunctionPreset | undefined {
  return contentSummary.presets.find((preset) => preset.id === id);
}

export function hasWaves(graph: Graph): boolean {
  const piece = graph.functions[0]?.pieces[0];
  return piece !== undefined && familyOf(piece).angular === true;
}

/** The default view of a graph's first family. */
export function usualCamera(graph: Graph): Camera {
  const piece = graph.functions[0]?.pieces[0];
  const preset = piece && presetOf(contentSummary.presets, piece.family);
  return cameraOf(preset?.defaultViewport ?? TYPED_VIEW, hasWaves(graph));
}

export function defaultOpening(preset: FunctionPreset | null): Opening {
  const graph = preset ? graphOf(defaultCurve(preset)) : EMPTY_GRAPH;
  return { graph, camera: usualCamera(graph) };
}

export function setupOf(presetId: string, graph: Graph, camera: Camera, area: Area): GraphSetup {
  const { xMin, xMax, yMin, yMax } = project(camera, area);
  return {
    presetId,
    viewport: { xMin, xMax, yMin, yMax },
    stretch: camera.stretch,
    graph: storedGraph(graph),
  };
}

/** Null if the graph cannot be read. One whose view alone cannot is framed. */
export function storedOpening(setup: GraphSetup): Opening | null {
  const graph = readStoredGraph(setup);
  if (!graph) return null;
  const { viewport, stretch } = setup;
  const { xMin, xMax, yMin, yMax } = viewport;
  const isView = [xMin, xMax, yMin, yMax, stretch].every(Number.isFinite) && xMin < xMax && stretch > 0;
  return { graph, camera: isView ? cameraOf(viewport, hasWaves(graph), stretch) : null };
}
