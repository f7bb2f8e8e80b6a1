'worklet';

import type { KeyPoint } from '../answers/types';
import { pointLabel } from '../exact/points';
import { numbersOf } from '../exact/values';
import { familyOf } from '../families';
import type { Handle } from '../families/types';
import { type Graph, selectedFunction } from '../graph/graph';
import type { Notation } from '../notation/notation';
import { type Projection, screenPoint, screenX, screenY } from '../view/camera';
import { type Box, boxAround, overlapsAny, type ScreenPoint } from '../view/screen';
import { layoutOf, stroke } from './lettering';
import { AROUND, place, type Surroundings } from './placement';
import type { Dot, Ink, Stroke, Typesetter } from './types';

const DOT_WIDTH = 8;
const RING_WIDTH = 11;
const HOLE_WIDTH = 4.5;
const HALO_WIDTH = 24;
const HALO_OPACITY = 0.2;
/** Of two dots that are closer together than this, only the more important one is shown. */
const LEAST_DISTANCE = 9;
const LABEL_GAP = 6;

/** The handle of the selected function, unless letters or pieces leave a drag no one meaning. */
export function handleOf(graph: Graph): Handle | undefined {
  const pieces = selectedFunction(graph)?.pieces;
  if (pieces?.length !== 1 || Object.values(pieces[0].params).some(({ inLetters }) => inLetters))
    return undefined;
  return familyOf(pieces[0]).handle;
}

/** The key points that are on the screen. */
export function visibleDots(
  graph: Graph,
  points: KeyPoint[],
  view: Projection,
  safeTop: number,
  covers: Box[],
): Dot[] {
  const handle = handleOf(graph)?.at(numbersOf(graph.functions[graph.selected].pieces[0].params));
  const handleX = handle ? screenX(view, handle.x) : NaN;
  const handleY = handle ? screenY(view, handle.y) : NaN;
  const dots: Dot[] = [];
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    const { x, y } = screenPoint(view, point);
    if (point.outside || !(x >= 0 && x <= view.width && y >= safeTop && y <= view.height)) continue;
    const covered = overlapsAny(boxAround({ x, y }, DOT_WIDTH / 2), covers);
    let isHidden = false;
    for (let j = 0; j < dots.length; j++)
      isHidden ||= Math.hypot(dots[j].x - x, dots[j].y - y) < LEAST_DISTANCE;
    const isHandle = Math.abs(handleX - x) + Math.abs(handleY - y) < 0.01;
    const draggable = !covered && (isHandle || point.place.kind === 'moving');
    if (!isHidden) dots.push({ x, y, point, covered, draggable, label: null });
  }
  return dots;
}

/** The origin has its O, unless it was given another name. */
export function needsLabel({ x, y, name }: KeyPoint): boolean {
  return x.value !== 0 || y.value !== 0 || (name !== '' && name !== 'O');
}

function labelText(point: KeyPoint, decimals: boolean): Notation {
  const { place, name, x } = point;
  const coordinates = pointLabel(point, decimals || (place.kind === 'moving' && x.text.includes('.')));
  return name !== '' && coordinates[0] === '≈' ? `${name} ${coordinates}` : name + coordinates;
}

/** Gives each dot the label that there is room for, the most important first. */
export function labelDots(
  dots: Dot[],
  surroundings: Surroundings,
  namesOnly: boolean,
  type: Typesetter,
): void {
  for (let i = 0; i < dots.length; i++) {
    const dot = dots[i];
    if (dot.covered || !needsLabel(dot.point) || (namesOnly && dot.point.name === '')) continue;
    // A key point outlives the frame while only the view changes.
    dot.point.label ??= labelText(dot.point, surroundings.decimals);
    const layout = layoutOf(type, namesOnly ? dot.point.name : dot.point.label);
    dot.label = place(surroundings, layout, 'text', [dot], AROUND, LABEL_GAP);
  }
}

export function plainDots(points: ScreenPoint[], ink: Ink): Stroke[] {
  return [stroke('dots', points, 'paper', RING_WIDTH), stroke('dots', points, ink, DOT_WIDTH)];
}

/** A dot that can be dragged has a halo, and the end of a range that is left out has a hole. */
export function dotStrokes(dots: Dot[], showsHalos: boolean): Stroke[] {
  const isStressed = ({ point }: Dot): boolean => point.stressed === true || point.place.kind === 'moving';
  return [
    stroke(
      'dots',
      dots.filter((dot) => showsHalos && dot.draggable),
      'vertex',
      HALO_WIDTH,
      HALO_OPACITY,
    ),
    stroke('dots', dots, 'paper', RING_WIDTH),
    stroke(
      'dots',
      dots.filter((dot) => !isStressed(dot)),
      'point',
      DOT_WIDTH,
    ),
    stroke('dots', dots.filter(isStressed), 'vertex', DOT_WIDTH),
    stroke(
      'dots',
      dots.filter(({ point }) => point.hollow),
      'paper',
      HOLE_WIDTH,
    ),
  ];
}
