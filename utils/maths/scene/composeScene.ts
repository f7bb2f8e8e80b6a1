'worklet';

import { project, type Projection } from '../camera';
import { familyOf } from '../families';
import { ghostOf } from '../graph';
import type { MathsFont } from '../layout';
import { numbersOf } from '../params';
import { annotate } from './annotations';
import { composeAxes } from './axes';
import { asymptoteStroke, CROWDED, crowding, curveStroke } from './curves';
import { keyFeaturesOf, tablePointsOf } from './keyPoints';
import { composeLegend } from './legend';
import { letter, overlapsAny } from './lettering';
import type { Layer, SceneInput, Stroke, TypeCase } from './types';

/** What one frame keeps for the next. */
export interface SceneMemory {
  type: TypeCase;
  parts: Record<string, { needs: unknown[]; value: unknown }>;
}

export function freshMemory(font: MathsFont): SceneMemory {
  return { type: { font, layouts: new Map() }, parts: {} };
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
  const strokes = trail.map((copy, index) => ({
    ...remembered(memory, `trail${copy.place}`, [view, copy], () =>
      curveStroke(copy.preset, copy.values, 'ghost', view, stage.pixelRatio),
    ),
    opacity: (0.8 * (index + 1)) / trail.length,
  }));
  const ghost = remembered(memory, 'ghost', [view, graph.pinned, graph.overlay], () => {
    const curve = ghostOf(graph);
    return curve && curveStroke(preset, numbersOf(curve.params), 'ghost', view, stage.pixelRatio);
  });
  const other = remembered(memory, 'second', [view, second], () => {
    return (
      graph.second && second && curveStroke(graph.second.preset, second, 'second', view, stage.pixelRatio)
    );
  });
  if (ghost) strokes.push(ghost);
  strokes.push(
    remembered(memory, 'first', [view, first], () =>
      curveStroke(preset, first, 'curve', view, stage.pixelRatio),
    ),
  );
  // On top, so that its dashes still show where it lies on the first curve.
  if (other) strokes.push(other);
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
  const covers = stage.covered.concat(legend.card);
  const around = {
    view,
    safeTop: stage.safeTop,
    taken: covers.concat(axes.names),
    lanes: axes.lanes,
    shapes,
  };
  const { guides, dots, labels } = annotate(features, table, input.traced, around, type);
  const hiders = covers.concat(labels).filter((box) => overlapsAny(box, axes.lanes));
  const lettering = letter(
    axes.numbers.filter((label) => !overlapsAny(label, hiders)).concat(axes.names, labels),
  );
  const asymptotes = shapes.map((shape) => asymptoteStroke(shape, view));
  return [
    { strokes: axes.strokes.concat(asymptotes, guides, curveStrokes(input, view, memory), dots), text: [] },
    {
      strokes: lettering.strokes,
      text: lettering.text,
      halo: shapes.some((shape) => crowding(shape, view) < CROWDED),
    },
    legend,
  ];
}
