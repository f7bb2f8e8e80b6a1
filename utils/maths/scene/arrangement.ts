'worklet';

import { type KeyFeatures, keyFeaturesOf } from '../answers/keyPoints';
import { valueNumber } from '../exact/values';
import { graphUsesDecimals } from '../graph/equations';
import { selectedFunction } from '../graph/graph';
import { project, screenPoint, screenX } from '../view/camera';
import { type Box, boxAround } from '../view/screen';
import { type Axes, composeAxes } from './axes';
import { crowding, shapeOf } from './curves';
import { labelDots, visibleDots } from './dots';
import { sidesOf } from './figures';
import { bracketBox } from './guides';
import { composeLegend } from './legend';
import { remembered, type SceneMemory } from './memory';
import { crossesCurve, type Surroundings } from './placement';
import { scaleHandleAt } from './scaleHandle';
import type { Dot, Label, Layer, SceneInput } from './types';

/** Where the axes, the card and the key points are. Frames draw it, and framing tries cameras with it. */
export interface Arrangement {
  axes: Axes;
  /** The letters of the axes, and O. */
  names: Label[];
  legend: Layer;
  covers: Box[];
  features: KeyFeatures;
  dots: Dot[];
  /** Labels that come later keep clear of all this. */
  surroundings: Surroundings;
}

export function arrange(
  input: Pick<SceneInput, 'graph' | 'curves' | 'camera' | 'stage'>,
  memory: SceneMemory,
): Arrangement {
  const { graph, camera, stage } = input;
  const { type } = memory;
  const letters = { x: graph.variable, y: selectedFunction(graph)?.name ?? 'y' };
  const view = remembered(memory, 'view', [camera, stage], () => project(camera, stage));
  const axes = remembered(memory, 'axes', [view, letters.x, letters.y], () =>
    composeAxes(view, camera.forWaves, stage, letters, type),
  );
  const legend = remembered(memory, 'legend', [graph, stage], () => composeLegend(graph, stage, type));
  const features = remembered(memory, 'features', [graph], () =>
    keyFeaturesOf(graph, (name, needs, make) => remembered(memory, name, needs, make)),
  );
  const decimals = remembered(memory, 'decimals', [graph], () => graphUsesDecimals(graph));

  const shapes = input.curves.flat().map(shapeOf);
  const origin =
    axes.origins.find((box) => !shapes.some((shape) => crossesCurve(shape, box, view))) ?? axes.origins[0];
  const names = origin ? axes.names.concat(origin) : axes.names;
  const covers = stage.covered.concat(
    stage.passing,
    legend.card ?? [],
    (camera.stretch !== 1 && stage.scaleButton) || [],
  );
  const isWorksheet = stage.medium === 'worksheet';
  const points = isWorksheet
    ? features.points.filter(({ name, place }) => name !== '' || place.kind === 'end')
    : features.points;
  const dots = visibleDots(graph, points, view, stage.safeTop, covers);
  const uprights = (features.marks?.guides ?? [])
    .filter(({ axis }) => axis === 'x')
    .map(({ at }) => at.value)
    .concat(graph.uprights.map(valueNumber))
    .map((x) => screenX(view, x));
  const surroundings = {
    view,
    safeTop: stage.safeTop,
    taken: covers.concat(
      names,
      boxAround(scaleHandleAt(view, stage), 11),
      dots.map((dot) => boxAround(dot, 4)),
    ),
    lanes: axes.lanes.concat(
      uprights.map((x) => ({ left: x - 1, top: 0, right: x + 1, bottom: view.height })),
      features.marks?.period ? bracketBox(features.marks.period, view) : [],
    ),
    uprights,
    shapes,
    sides: features.figures.flatMap(({ corners }) =>
      sidesOf(corners.map((corner) => screenPoint(view, corner))),
    ),
    crowding: Math.min(...shapes.map((shape) => crowding(shape, view))),
    dots,
    letters,
    decimals,
  };
  labelDots(dots, surroundings, isWorksheet, type);
  return { axes, names, legend, covers, features, dots, surroundings };
}
