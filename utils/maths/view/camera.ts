'worklet';

import type { Viewport } from '../../../Types';
import { clamp } from '../clamp';
import type { ExactPoint } from '../exact/points';
import type { ScreenPoint } from './screen';

/** What is looked at, in graph units. It does not depend on the screen's shape. */
export interface Camera {
  x: number;
  y: number;
  width: number;
  /** The length of a unit of y, in units of x. */
  stretch: number;
  /** Zooming out widens x alone in the end, or waves would flatten and a tangent would pass for upright lines. */
  forWaves: boolean;
}

/** The part of the canvas that the sheet leaves free, in points. */
export interface Area {
  width: number;
  height: number;
}

/** A camera on an area. Screen x is (x − xMin)·xScale, and screen y is (yMax − y)·yScale. */
export interface Projection extends Viewport, Area {
  xScale: number;
  yScale: number;
}

export const NARROWEST_VIEW = 0.5;
export const WIDEST_VIEW = 200;
/** The centre stops here, where a double is still a million times finer than a pixel. */
export const FARTHEST_CENTRE = 1_000_000;
const LEAST_STRETCH = 1e-8;
const GREATEST_STRETCH = 1e4;
/** Zooming out of waves shows no more units of y than this, unless their first view already does. */
const TALLEST_WAVE_VIEW = 24;
const FIRST_WAVE_WIDTH = 14;
/** A stretch this near to 1 is taken for it. */
const TRUE_SCALE_SNAP = 0.06;

export function limited({ x, y, width, stretch: asked, forWaves }: Camera): Camera {
  const stretch = clamp(asked, LEAST_STRETCH, GREATEST_STRETCH);
  const farthestY = FARTHEST_CENTRE / Math.min(1, stretch);
  return {
    x: clamp(x, -FARTHEST_CENTRE, FARTHEST_CENTRE),
    y: clamp(y, -farthestY, farthestY),
    width: clamp(width, NARROWEST_VIEW, WIDEST_VIEW),
    stretch,
    forWaves,
  };
}

export function cameraOf({ xMin, xMax, yMin, yMax }: Viewport, forWaves = false, stretch = 1): Camera {
  return limited({ x: (xMin + xMax) / 2, y: (yMin + yMax) / 2, width: xMax - xMin, stretch, forWaves });
}

export function project(camera: Camera, { width, height }: Area): Projection {
  const xScale = width / camera.width;
  const leastScale = camera.forWaves ? Math.min(height / TALLEST_WAVE_VIEW, width / FIRST_WAVE_WIDTH) : 0;
  const yScale = Math.max(xScale, leastScale) * camera.stretch;
  return {
    xMin: camera.x - camera.width / 2,
    xMax: camera.x + camera.width / 2,
    yMin: camera.y - height / yScale / 2,
    yMax: camera.y + height / yScale / 2,
    width,
    height,
    xScale,
    yScale,
  };
}

export function screenX(view: Projection, x: number): number {
  return (x - view.xMin) * view.xScale;
}

export function screenY(view: Projection, y: number): number {
  return (view.yMax - y) * view.yScale;
}

export function screenPoint(view: Projection, { x, y }: ExactPoint): ScreenPoint {
  return { x: screenX(view, x.value), y: screenY(view, y.value) };
}

export function graphPoint(view: Projection, x: number, y: number): { x: number; y: number } {
  return { x: view.xMin + x / view.xScale, y: view.yMax - y / view.yScale };
}

export function panned(camera: Camera, area: Area, dx: number, dy: number): Camera {
  const { xScale, yScale } = project(camera, area);
  return limited({ ...camera, x: camera.x - dx / xScale, y: camera.y + dy / yScale });
}

/** `scaled`, moved so that the graph point under the screen point (x, y) is the one that `camera` has there. */
function anchored(camera: Camera, scaled: Camera, area: Area, x: number, y: number): Camera {
  const before = graphPoint(project(camera, area), x, y);
  const after = graphPoint(project(scaled, area), x, y);
  return limited({ ...scaled, x: scaled.x + before.x - after.x, y: scaled.y + before.y - after.y });
}

/** Zooms in by `factor`, keeping the graph point under the screen point (x, y) in place. */
export function zoomed(camera: Camera, area: Area, factor: number, x: number, y: number): Camera {
  // Two fingers on one spot give a factor of 0, ∞ or NaN.
  if (!(factor > 0 && factor < Infinity)) return camera;
  return anchored(camera, limited({ ...camera, width: camera.width / factor }), area, x, y);
}

/** Changes the scale of y alone. The x-axis stays where it is, or the middle of the view if it is out of sight. */
export function withStretch(camera: Camera, area: Area, stretch: number): Camera {
  const axis = screenY(project(camera, area), 0);
  const scaled = limited({ ...camera, stretch: Math.abs(stretch - 1) < TRUE_SCALE_SNAP ? 1 : stretch });
  return anchored(camera, scaled, area, 0, axis >= 0 && axis <= area.height ? axis : area.height / 2);
}
