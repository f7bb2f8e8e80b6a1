import { keyFeaturesOf } from '../answers/keyPoints';
import { valueNumber } from '../exact/values';
import type { Graph, Piece } from '../graph/graph';
import { spanOf } from '../graph/ranges';
import { type Camera, project, type Projection, screenPoint, screenX, screenY } from '../view/camera';
import { camerasFor } from '../view/fitting';
import { allLines, outlineOf } from '../view/outline';
import type { ScreenPoint } from '../view/screen';
import { multiplesBetween, stepFor } from '../view/ticks';
import { curvesOf } from './composeScene';
import { drawnCurve } from './curves';

/** A small picture of a graph, as SVG path data. */
export interface Thumbnail {
  grid: string;
  axes: string;
  /** For each function in order. */
  curves: string[];
  /** Segments, triangles and upright lines. */
  figures: string;
  dots: string;
}

const GRID_SPACING = 8;
const MARGIN = 0.15;
const PIXEL_RATIO = 3;

const at = ({ x, y }: ScreenPoint): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

function rulings(view: Projection, xs: number[], ys: number[]): string {
  return [
    ...xs.map((x) => `M${screenX(view, x).toFixed(1)} 0V${view.height}`),
    ...ys.map((y) => `M0 ${screenY(view, y).toFixed(1)}H${view.width}`),
  ].join('');
}

function piecePath(piece: Piece, view: Projection): string {
  const { from, to } = spanOf(piece.range);
  const ends = allLines(outlineOf(drawnCurve(piece), view, PIXEL_RATIO, from, to));
  return ends.map((end, index) => (index % 2 ? 'L' : 'M') + at(end)).join('');
}

export function thumbnailOf(graph: Graph, camera: Camera, size: number): Thumbnail {
  const view = project(camera, { width: size, height: size });
  const { points, figures } = graph.points.length > 0 ? keyFeaturesOf(graph) : { points: [], figures: [] };
  const outlines = figures.map(
    ({ corners }) => `M${corners.map((corner) => at(screenPoint(view, corner))).join('L')}Z`,
  );
  return {
    grid: rulings(
      view,
      multiplesBetween(stepFor(GRID_SPACING, view.xScale), view.xMin, view.xMax),
      multiplesBetween(stepFor(GRID_SPACING, view.yScale), view.yMin, view.yMax),
    ),
    axes: rulings(view, [0], [0]),
    curves: graph.functions.map(({ pieces }) => pieces.map((piece) => piecePath(piece, view)).join('')),
    figures: rulings(view, graph.uprights.map(valueNumber), []) + outlines.join(''),
    dots: points
      .flatMap((point) => (point.entry === undefined ? [] : `M${at(screenPoint(view, point))}h0`))
      .join(''),
  };
}

/** A square view of as many key points as fit, for a picture too small for labels. */
export function thumbnailCamera(graph: Graph, usual: Camera): Camera {
  const area = { width: 1, height: 1 };
  const room = { left: MARGIN, top: MARGIN, right: 1 - MARGIN, bottom: 1 - MARGIN };
  const spots = [
    ...keyFeaturesOf(graph).points.map(({ x, y }) => ({ x: x.value, y: y.value })),
    { x: 0, y: 0 },
  ];
  const { xMin, xMax, yMin, yMax } = project(usual, area);
  if (spots.every(({ x, y }) => x > xMin && x < xMax && y > yMin && y < yMax)) return usual;
  const curve = curvesOf(graph)[graph.selected]?.[0];
  const cameras = spots.flatMap((_, leftOut) =>
    camerasFor(spots.slice(0, spots.length - leftOut), curve, room, area),
  );
  return cameras[0] ?? usual;
}
