'worklet';

import type { FunctionPreset, Viewport } from '../../../Types';
import { familyOf } from '../families';
import { clamp } from '../clamp';

/** What is looked at, in graph units. It does not depend on the screen's shape. */
export interface Camera {
  x: number;
  y: number;
  width: number;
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
/** Zooming out of a trigonometric graph shows no more units of y than this. */
const TALLEST_WAVE_VIEW = 24;

export function limited({ x, y, width }: Camera): Camera {
  return {
    x: clamp(x, -FARTHEST_CENTRE, FARTHEST_CENTRE),
    y: clamp(y, -FARTHEST_CENTRE, FARTHEST_CENTRE),
    width: clamp(width, NARROWEST_VIEW, WIDEST_VIEW),
  };
}

export function cameraOf({ xMin, xMax, yMin, yMax }: Viewport): Camera {
  return limited({ x: (xMin + xMax) / 2, y: (yMin + yMax) / 2, width: xMax - xMin });
}

export function project(preset: FunctionPreset, camera: Camera, { width, height }: Area): Projection {
  const xScale = width / camera.width;
  const defaultScale = width / (preset.defaultViewport.xMax - preset.defaultViewport.xMin);
  const leastYScale = familyOf(preset).angular ? Math.min(height / TALLEST_WAVE_VIEW, defaultScale) : 0;
  const yScale = Math.max(xScale, leastYScale);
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

export function graphPoint(view: Projection, x: number, y: number): { x: number; y: number } {
  return { x: view.xMin + x / view.xScale, y: view.yMax - y / view.yScale };
}

export function panned(preset: FunctionPreset, camera: Camera, area: Area, dx: number, dy: number): Camera {
  const { xScale, yScale } = project(preset, camera, area);
  return limited({ x: camera.x - dx / xScale, y: camera.y + dy / yScale, width: camera.width });
}

/** Zooms in by `factor`, keeping the graph point under the screen point (x, y) in place. */
export function zoomed(
  preset: FunctionPreset,
  camera: Camera,
  area: Area,
  factor: number,
  x: number,
  y: number,
): Camera {
  // Two fingers on one spot give a factor of 0, ∞ or NaN.
  if (!(factor > 0 && factor < Infinity)) return camera;
  const scaled = limited({ ...camera, width: camera.width / factor });
  const before = graphPoint(project(preset, camera, area), x, y);
  const after = graphPoint(project(preset, scaled, area), x, y);
  return limited({ x: camera.x + before.x - after.x, y: camera.y + before.y - after.y, width: scaled.width });
}
