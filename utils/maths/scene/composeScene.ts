'worklet';

import type { FunctionPreset } from '../../../Types';
import { project, type Projection, screenX } from '../view/camera';
import { familyOf } from '../families';
import { ghostOf } from '../graph/graph';
import type { MathsFont } from '../notation/layout';
import { type Numbers, numbersOf } from '../exact/params';
import { annotate } from './annotations';
import { composeAxes } from './axes';
import {
  asymptoteStroke,
  CROWDED,
  crowding,
  type CurveBuffers,
  type CurveStyle,
  curveStroke,
} from './curves';
import { keyFeaturesOf, tablePointsOf } from './keyPoints';
import { composeLegend } from './legend';
import { backing, letter, overlapsAny } from './lettering';
import { crossesCurve, isCrossed, withElbowRoom } from './placement';
import type { Layer, SceneInput, Stroke, Typesetter } from './types';

/** What one frame keeps for the next. */
export interface SceneMemory {
  type: Typesetter;
  parts: Record<string, { needs: unknown[]; value: unknown }>;
  buffers: Record<string, CurveBuffers>;
}

export function freshMemory(font: MathsFont): SceneMemory {
  return { type: { font, layouts: new Map() }, parts: {}, buffers: {} };
}

/** The part from the last frame, if what it needs is the same. */
function remembered<Part>(memory: SceneMemory, name: string, needs: unknown[], make: () => Part): Part {
  const known = memory.parts[name];
  if (known && needs.every((need, index) => need === known.needs[index])) return known.value as Part;
  const value = make();
  memory.parts[name] = { needs, value };
  return value;
}

function curveStrokes(input: SceneInput, view: Projection, memory: SceneMemory): Stroke[] {
  const { graph, first, second, trail, stage } = input;
  const { preset } = graph.first;
  const curve = (name: string, family: FunctionPreset, values: Numbers, curveStyle: CurveStyle): Stroke =>
    remembered(memory, name, [view, values], () => {
      memory.buffers[name] ??= { segments: [], ends: [] };
      return curveStroke(family, values, curveStyle, view, stage.pixelRatio, memory.buffers[name]);
    });

  const strokes = trail
    // Copies of a crowded curve would only fill its gaps.
    .filter((copy) => crowding(familyOf(copy.preset).shape(copy.values), view) > CROWDED)
    .map((copy, index) => ({
      ...curve(`trail${copy.place}`, copy.preset, copy.values, 'ghost'),
      opacity: (0.8 * (index + 1)) / trail.length,
    }));
  const ghost = remembered(memory, 'ghostValues', [graph.pinned, graph.overlay], () => {
    const params = ghostOf(graph)?.params;
    return params && numbersOf(params);
  });
  if (ghost) strokes.push(curve('ghost', preset, ghost, 'ghost'));
  strokes.push(curve('first', preset, first, 'curve'));
  // On top, so that its dashes still show where it lies on the first curve.
  if (graph.second && second) strokes.push(curve('second', graph.second.preset, second, 'second'));
  return strokes;
}

/** Everything that a frame or a saved image shows, from back to front. */
export function composeScene(input: SceneInput, memory: SceneMemory): Layer[] {
  const { graph, camera, stage, tableShown } = input;
  const { type } = memory;
  const family = familyOf(graph.first.preset);
  const view = remembered(memory, 'view', [camera, stage], () => project(graph.first.preset, camera, stage));
  const axes = remembered(memory, 'axes', [view], () =>
    composeAxes(view, family.angular === true, stage.safeTop, type),
  );
  const legend = remembered(memory, 'legend', [graph, stage], () => composeLegend(graph, stage, type));
  const features = remembered(memory, 'features', [graph], () => keyFeaturesOf(graph));
  const table = remembered(memory, 'table', [graph.first, tableShown], () =>
    tableShown ? tablePointsOf(graph.first) : [],
  );

  const shapes = [family.shape(input.first)];
  if (graph.second && input.second) shapes.push(familyOf(graph.second.preset).shape(input.second));
  const origin = axes.origins.find((box) => !crossesCurve(shapes[0], box, view)) ?? axes.origins[0];
  const names = origin ? axes.names.concat(origin) : axes.names;
  const covers = stage.covered.concat(legend.card);
  const surroundings = {
    view,
    safeTop: stage.safeTop,
    taken: covers.concat(names),
    lanes: axes.lanes,
    uprights: features.marks.guides
      .filter(({ axis }) => axis === 'x')
      .map(({ at }) => screenX(view, at.value)),
    shapes,
  };
  const { guides, dots, labels } = annotate(features, table, input.traced, surroundings, type);
  const hiders = covers.concat(labels.map(withElbowRoom)).filter((box) => overlapsAny(box, axes.lanes));
  const numbers = axes.numbers.filter((label) => !overlapsAny(label, hiders)).concat(names);
  const asymptotes = shapes.map((shape) => asymptoteStroke(shape, view));
  // Crowded curves run through every number, and give way to it.
  const crowded = shapes.some((shape) => crowding(shape, view) < CROWDED);
  const backings = backing(crowded ? numbers.concat(labels) : labels.filter((label) => label.crossed));
  const crossed = crowded ? [] : numbers.filter((box) => isCrossed(box, surroundings));
  const curves = curveStrokes(input, view, memory);
  return [
    { strokes: axes.strokes.concat(asymptotes, guides, curves, backings, dots), text: [] },
    { halo: true, strokes: [], text: letter(crossed).text },
    letter(numbers.concat(labels)),
    legend,
  ];
}
