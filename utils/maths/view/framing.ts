import { type KeyFeatures, keyFeaturesOf } from '../answers/keyPoints';
import type { KeyPoint } from '../answers/types';
import { clamp } from '../clamp';
import { type Graph, selectedFunction } from '../graph/graph';
import { arrange } from '../scene/arrangement';
import { curvesOf } from '../scene/composeScene';
import { drawnCurve } from '../scene/curves';
import { needsLabel } from '../scene/dots';
import { remembered, type SceneMemory } from '../scene/memory';
import type { Stage } from '../scene/types';
import { type Camera, project } from './camera';
import { camerasFor, isNeedle, type Spot } from './fitting';
import { type Box, CARD_HEIGHT, HEADER_GAP } from './screen';

export interface Framing {
  camera: Camera;
  /** The key points that it shows, each with its label. */
  framed: KeyPoint[];
}

/** Points kept free around the key points, for their labels. A wider margin is tried if they still have no room. */
const MARGINS = [36, 64];
const LEAST_ROOM = 40;
const BUTTON_COLUMN = 44;
/** The y-intercept and the origin are left out rather than squeeze a parabola's roots into less of the width. */
const LEAST_ROOT_SHARE = 1 / 6;
/** Nor may they flatten its arch to less of the height. */
const LEAST_ARCH_SHARE = 1 / 8;
const ORIGIN = { x: 0, y: 0 };

const spotOf = ({ x, y }: KeyPoint): Spot => ({ x: x.value, y: y.value });

/** The part of the canvas that is clear of the card, the buttons and the caption. */
export function roomOn(
  { width, height, safeTop, legendWidth, covered, scaleButton }: Stage,
  margin: number,
): Box {
  const top = safeTop + (legendWidth > 0 ? HEADER_GAP + CARD_HEIGHT : 0);
  const foot = Math.min(
    height,
    ...covered
      .concat(scaleButton ?? [])
      .filter((box) => box.top > height / 2)
      .map((box) => box.top + LEAST_ROOM / 3),
  );
  const vertical = clamp((foot - top - LEAST_ROOM) / 4, 0, margin);
  const buttons = covered.filter(
    (box) => box.left === 0 && box.top < height / 2 && box.bottom > top + vertical,
  );
  // Beside a button, the wider margin holds a whole label.
  const left = Math.max(
    margin + 12,
    ...buttons.map((box) => box.right + (margin > MARGINS[0] ? margin : 12)),
  );
  const right = width - (legendWidth > 0 ? BUTTON_COLUMN : 0) - margin;
  return {
    left,
    top: top + vertical,
    right,
    bottom: Math.max(foot - vertical, top + vertical + 1),
  };
}

/** The key points that a camera shows, each with its label. */
export function shownPoints(graph: Graph, camera: Camera, stage: Stage, memory: SceneMemory): KeyPoint[] {
  const curves = remembered(memory, 'curves', [graph], () => curvesOf(graph));
  const { dots } = arrange({ graph, curves, camera, stage }, memory);
  return dots
    .filter(({ point, label, covered }) => label || !(covered || needsLabel(point)))
    .map(({ point }) => point);
}

interface Wish {
  spot: Spot;
  /** It must have its dot and its label. Other spots need only be in view. */
  point?: KeyPoint;
  /** It gives way to a parabola's roots. */
  minor: boolean;
}

/** In the order of their importance. */
function wishesOf({ marks, points }: KeyFeatures): Wish[] {
  const isMinor = (point: KeyPoint): boolean => point.place.kind === 'yIntercept' && point.name === '';
  return [
    ...points
      .filter(({ outside }) => !outside)
      .map((point) => ({ spot: spotOf(point), point, minor: isMinor(point) })),
    ...(marks?.landmarks ?? []).map((spot) => ({ spot, minor: false })),
    ...points
      .filter(({ outside }) => outside)
      .flatMap((vertex) => {
        // The far side of the arch shows that the range stops short of it.
        const mirrored = points
          .slice(0, 2)
          .map(({ x, y }) => ({ x: 2 * vertex.x.value - x.value, y: y.value }));
        return [spotOf(vertex), ...mirrored].map((spot) => ({ spot, minor: true }));
      }),
    { spot: ORIGIN, minor: true },
  ];
}

/**
 * A view of the key points, taken in their order as far as they fit and can be labelled. `usual` is kept if it shows
 * them all. Null if even the first lies beyond the reach of panning.
 */
export function framing(graph: Graph, onStage: Stage, memory: SceneMemory, usual?: Camera): Framing | null {
  const stage = { ...onStage, passing: [] };
  const features = remembered(memory, 'features', [graph], () => keyFeaturesOf(graph));
  const [piece] = selectedFunction(graph)?.pieces ?? [];
  const curve = piece && drawnCurve(piece);
  const roots = features.marks?.vertex ? features.marks.xIntercepts.map(({ x }) => x.value) : [];
  const rootSpan = roots.length === 2 ? roots[1] - roots[0] : Infinity;
  const arch = roots.length === 2 ? Math.abs(features.marks?.vertex?.y.value ?? 0) : Infinity;

  const grants = (camera: Camera, wishes: Wish[]): boolean => {
    const { xMin, xMax, yMin, yMax } = project(camera, stage);
    if (!wishes.every(({ spot: { x, y } }) => x >= xMin && x <= xMax && y >= yMin && y <= yMax)) return false;
    const shown = shownPoints(graph, camera, stage, memory);
    return wishes.every(({ point }) => !point || shown.includes(point));
  };
  const squeezes = (camera: Camera): boolean =>
    rootSpan < camera.width * LEAST_ROOT_SHARE ||
    (camera.stretch < 1 && arch * project(camera, stage).yScale < stage.height * LEAST_ARCH_SHARE);
  const cameraFor = (wishes: Wish[]): Camera | undefined => {
    const spots = wishes.map(({ spot }) => spot);
    const cameras = MARGINS.flatMap((margin) => camerasFor(spots, curve, roomOn(stage, margin), stage));
    const squeezing = wishes.some(({ minor }) => minor) && wishes.length > 1 ? [] : cameras.filter(squeezes);
    return [...cameras.filter((camera) => !squeezes(camera)), ...squeezing].find((camera) =>
      grants(camera, wishes),
    );
  };
  const result = (camera: Camera, wishes: Wish[]): Framing => ({
    camera,
    framed: wishes.flatMap(({ point }) => point ?? []),
  });

  const all = wishesOf(features);
  const isUsual =
    usual && !squeezes(usual) && !(curve && isNeedle(curve, project(usual, stage))) && grants(usual, all);
  const whole = isUsual ? usual : cameraFor(all);
  if (whole) return result(whole, all);

  let best: Framing | null = null;
  const kept: Wish[] = [];
  const wishFor = (wish: Wish): boolean => {
    const camera = cameraFor([...kept, wish]);
    if (camera) best = result(camera, [...kept, wish]);
    if (camera) kept.push(wish);
    return camera !== undefined;
  };
  const granted = all.map(wishFor);
  // Without the origin, the x-axis still gives the heights a meaning.
  if (!granted[all.length - 1] && kept.length > 0)
    wishFor({ spot: { x: kept[0].spot.x, y: 0 }, minor: true });
  return granted[0] || kept.some(({ point }) => point) ? best : null;
}
