// Skia's own web view makes a WebGL context on every visit and resize, keeps each one's last picture for good,
// and polls for frames while idle. This one keeps a single context, and paints straight onto it.
import type { SkCanvas } from '@shopify/react-native-skia';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import type { GrDirectContext, Surface as RawSurface } from 'canvaskit-wasm';
import { createRef, useMemo } from 'react';

import type { Painting } from './recorded';
import type { Surface } from './useSurface';

const canvas = document.createElement('canvas');
canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
const context = CanvasKit.MakeWebGLContext(
  CanvasKit.GetWebGLContext(canvas, { antialias: 0, depth: 0 }),
) as GrDirectContext;
let surface: RawSurface | null = null;
let target: SkCanvas | null = null;
let shown: Painting | null = null;

function draw(paint: Painting | null): void {
  if (!surface || !target || !paint) return;
  paint(target);
  surface.flush();
}

function resize(size: { width: number; height: number }): boolean {
  const width = Math.round(size.width * devicePixelRatio);
  const height = Math.round(size.height * devicePixelRatio);
  if (width === 0 || height === 0 || (surface && width === canvas.width && height === canvas.height))
    return false;
  surface?.delete();
  Object.assign(canvas, { width, height });
  surface = CanvasKit.MakeOnScreenGLSurface(context, width, height, CanvasKit.ColorSpace.SRGB);
  target = surface && new JsiSkCanvas(CanvasKit, surface.getCanvas());
  target?.scale(devicePixelRatio, devicePixelRatio);
  return true;
}

function show(paint: Painting, host: HTMLElement | null): void {
  if (!host) return;
  if (canvas.parentNode !== host) host.append(canvas);
  shown = paint;
  draw(paint);
}

new ResizeObserver(([{ contentRect }]) => resize(contentRect) && draw(shown)).observe(canvas);

/** On the one canvas, which is out of the page until a graph has been shown on it. */
export function paintUnseen(paint: Painting): void {
  if (shown) return;
  resize({ width: innerWidth, height: innerHeight });
  draw(paint);
}

export function useSurface(): Surface {
  return useMemo(() => {
    const host = createRef<HTMLDivElement>();
    return {
      view: <div ref={host} style={{ position: 'absolute', inset: 0 }} />,
      present: (paint) => show(paint, host.current),
    };
  }, []);
}
