import { clamp } from '../clamp';
import { familyOf } from '../families';
import { shapeOf } from '../scene/curves';
import {
  type Area,
  type Camera,
  FARTHEST_CENTRE,
  graphPoint,
  limited,
  NARROWEST_VIEW,
  project,
  type Projection,
  WIDEST_VIEW,
} from './camera';
import type { DrawnCurve } from './outline';
import type { Box } from './screen';

/** A place in graph units. */
export interface Spot {
  x: number;
  y: number;
}

/** At 1 : 1, a view is no narrower than this unless its points could then not be told apart. */
const ROOMY_WIDTH = 6;
/** Places that lie this many times farther apart one way than the other, for the room there is, need two scales. */
const LOPSIDED = 6;
/** A curve that is in view over less of the width than this is a needle. */
const NEEDLE = 1 / 8;
const PROBES = 48;

function span(values: number[]): { middle: number; length: number } {
  const least = Math.min(...values);
  const most = Math.max(...values);
  return { middle: (least + most) / 2, length: most - least };
}

/** The camera that has `centre` in the middle of `room`, at scales in points a unit. */
function centredIn(
  room: Box,
  area: Area,
  centre: Spot,
  xScale: number,
  stretch: number,
  forWaves: boolean,
): Camera {
  const scaled = limited({ x: 0, y: 0, width: area.width / xScale, stretch, forWaves });
  const at = graphPoint(project(scaled, area), (room.left + room.right) / 2, (room.top + room.bottom) / 2);
  return limited({ ...scaled, x: centre.x - at.x, y: centre.y - at.y });
}

export function isNeedle(curve: DrawnCurve, view: Projection): boolean {
  const { at, branches, turns } = shapeOf(curve);
  if (branches || turns) return false;
  const heights = Array.from({ length: PROBES }, (_, probe) =>
    at(view.xMin + ((probe + 0.5) * (view.xMax - view.xMin)) / PROBES),
  );
  return heights.filter((y) => y >= view.yMin && y <= view.yMax).length < NEEDLE * PROBES;
}

/** With a scale of its own, a parabola needs room to open, and a lone point a stretch of its curve. */
function withRoomToOpen(spots: Spot[], curve: DrawnCurve | undefined): Spot[] {
  if (!curve) return spots;
  const { at, vertexX } = shapeOf(curve);
  const x = span(spots.map((spot) => spot.x));
  const y = span(spots.map((spot) => spot.y));
  const beside = (middle: number, reach: number): Spot[] =>
    [middle - reach, middle + reach]
      .map((place) => ({ x: place, y: at(place) }))
      .filter((spot) => Number.isFinite(spot.y));
  if (y.length === 0) return [...spots, ...beside(x.middle, Math.max(x.length, ROOMY_WIDTH) / 2)];
  if (vertexX === undefined || Math.abs(vertexX - x.middle) > x.length / 2 + 1e-9) return spots;
  const reach = Math.sqrt(y.length / 3 / Math.abs(at(vertexX + 1) - at(vertexX)));
  return reach > x.length && reach < WIDEST_VIEW / 4 ? [...spots, ...beside(vertexX, reach)] : spots;
}

/** Cameras that hold some spots within `room`, the most natural first. None if the widest view is too narrow. */
export function camerasFor(spots: Spot[], curve: DrawnCurve | undefined, room: Box, area: Area): Camera[] {
  const forWaves = curve !== undefined && familyOf(curve).angular === true;
  const [roomWidth, roomHeight] = [room.right - room.left, room.bottom - room.top];
  const leastScale = area.width / WIDEST_VIEW;
  const x = span(spots.map((spot) => spot.x));
  const y = span(spots.map((spot) => spot.y));
  if (x.length * leastScale > roomWidth) return [];
  // Far from the origin, a close view of one point would show nothing of how the curves get there.
  const roomyScale = area.width / clamp(Math.abs(x.middle) * 0.7, ROOMY_WIDTH, WIDEST_VIEW);
  const [xFit, yFit] = [roomWidth / x.length, roomHeight / y.length];
  const tight = Math.min(xFit, yFit);
  const trueScale = (tight < leastScale ? [] : [Math.min(tight, roomyScale), tight])
    .filter(Number.isFinite)
    .map((scale) => centredIn(room, area, { x: x.middle, y: y.middle }, scale, 1, forWaves));

  const wider = withRoomToOpen(spots, curve);
  const [wideX, wideY] = [span(wider.map((spot) => spot.x)), span(wider.map((spot) => spot.y))];
  const ownX = clamp(
    wideX.length > 0 ? roomWidth / wideX.length : roomyScale,
    leastScale,
    area.width / NARROWEST_VIEW,
  );
  const unit = project({ x: 0, y: 0, width: area.width / ownX, stretch: 1, forWaves }, area).yScale;
  // The centre goes farther up and down only as y is squeezed.
  const stretch = Math.min(
    wideY.length > 0 ? roomHeight / wideY.length / unit : 1,
    FARTHEST_CENTRE / 2 / Math.abs(wideY.middle),
  );
  const ownScale = centredIn(room, area, { x: wideX.middle, y: wideY.middle }, ownX, stretch, forWaves);

  const isLopsided = y.length > 0 && (stretch > LOPSIDED || stretch < 1 / LOPSIDED) && tight < roomyScale;
  const sound = isLopsided
    ? []
    : trueScale.filter((camera) => !curve || !isNeedle(curve, project(camera, area)));
  return [
    ...sound.slice(0, 1),
    ...(isLopsided || sound.length < trueScale.length
      ? [ownScale, ...trueScale]
      : [...sound.slice(1), ownScale]),
  ];
}
