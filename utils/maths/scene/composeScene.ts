'worklet';

import { tablePointsOf } from '../answers/table';
import type { Graph } from '../graph/graph';
import type { Projection } from '../view/camera';
import type { DrawnCurve } from '../view/outline';
import { overlapsAny } from '../view/screen';
import { annotate } from './annotations';
import { arrange } from './arrangement';
import {
  asymptoteStroke,
  CROWDED,
  crowding,
  curveStrokes,
  drawnCurve,
  faded,
  FUNCTION_INKS,
  functionPen,
  GHOST_PEN,
  pieceStrokes,
  shapeOf,
} from './curves';
import { backing, letter } from './lettering';
import { remembered, type SceneMemory } from './memory';
import { isCrossed, withElbowRoom } from './placement';
import { scaleHandleStrokes } from './scaleHandle';
import type { Layer, SceneInput, Stroke } from './types';

export type StillScene = Omit<SceneInput, 'curves' | 'trail'>;

export function curvesOf({ functions }: Graph): DrawnCurve[][] {
  return functions.map(({ pieces }) => pieces.map(drawnCurve));
}

/** A scene in which nothing is easing or playing. */
export function atRest(scene: StillScene): SceneInput {
  return { ...scene, curves: curvesOf(scene.graph), trail: [] };
}

function layerOf(strokes: Stroke[]): Layer {
  return { strokes, text: [] };
}

function curveLayers(
  { graph, curves, ghost, trail, stage }: SceneInput,
  view: Projection,
  memory: SceneMemory,
): Layer[] {
  const { pixelRatio, medium } = stage;
  const copies = trail
    // Copies of a crowded curve would only fill its gaps.
    .filter((copy) => crowding(shapeOf(copy), view) > CROWDED)
    .map((copy, index) =>
      remembered(memory, `trail${index}`, [view, copy, trail.length], () =>
        layerOf([faded(curveStrokes(copy, GHOST_PEN, view, pixelRatio), (0.8 * (index + 1)) / trail.length)]),
      ),
    );
  const ghosts = remembered(memory, 'ghost', [view, ghost], () =>
    layerOf(
      (ghost ?? []).flatMap((piece) =>
        pieceStrokes(drawnCurve(piece), piece.range, GHOST_PEN, view, pixelRatio, false),
      ),
    ),
  );
  // Later functions lie on top, so that their dashes still show where they follow an earlier one.
  const functions = graph.functions.map(({ pieces }, owner) =>
    remembered(memory, FUNCTION_INKS[owner], [view, pieces, curves[owner]], () =>
      layerOf(
        pieces.flatMap(({ range }, index) =>
          pieceStrokes(
            curves[owner][index],
            range,
            functionPen(owner),
            view,
            pixelRatio,
            medium !== 'worksheet',
          ),
        ),
      ),
    ),
  );
  return copies.concat(ghosts, functions);
}

/** Everything that a frame or a saved image shows, from back to front. */
export function composeScene(input: SceneInput, memory: SceneMemory): Layer[] {
  const { graph, stage, tableShown } = input;
  const arrangement = arrange(input, memory);
  const { axes, names, legend, covers, surroundings } = arrangement;
  const { view, shapes } = surroundings;
  memory.dots = arrangement.dots.filter(({ covered }) => !covered);
  const table = remembered(memory, 'table', [graph, tableShown], () =>
    tableShown ? tablePointsOf(graph) : [],
  );
  const { under, dots, labels } = annotate(input, arrangement, table, memory.type);

  const hiders = covers.concat(labels.map(withElbowRoom)).filter((box) => overlapsAny(box, axes.lanes));
  const numbers = axes.numbers.filter((label) => !overlapsAny(label, hiders)).concat(names);
  const asymptotes = shapes.map((shape) => asymptoteStroke(shape, view));
  // Crowded curves run through every number, and give way to it.
  const crowded = surroundings.crowding < CROWDED;
  const backings = backing(crowded ? numbers.concat(labels) : labels.filter((label) => label.crossed));
  const crossed = crowded ? [] : numbers.filter((box) => isCrossed(box, surroundings));
  const handle = remembered(memory, 'handle', [view], () =>
    stage.medium === 'screen' ? scaleHandleStrokes(view, stage) : [],
  );
  return [layerOf(axes.strokes), layerOf(asymptotes.concat(under))].concat(curveLayers(input, view, memory), [
    layerOf([backings].concat(dots)),
    layerOf(handle),
    remembered(memory, 'halos', crossed, () => ({ halo: true, strokes: [], text: letter(crossed).text })),
    remembered(memory, 'numbers', numbers, () => letter(numbers)),
    letter(labels),
    legend,
  ]);
}
