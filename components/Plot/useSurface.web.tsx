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

function repaint(): void {
  if (!surface || !target || !shown) return;
  shown(target);
  surface.flush();
}

function show(paint: Painting, host: HTMLElement | null): void {
  if (!host) return;
  if (canvas.parentNode !== host) host.append(canvas);
  shown = paint;
  repaint();
}

new ResizeObserver(([{ contentRect }]) => {
  const width = Math.round(contentRect.width * devicePixelRatio);
  const height = Math.round(contentRect.height * devicePixelRatio);
  if (width === 0 || height === 0) return;
  if (!surface || width !== canvas.width || height !== canvas.height) {
    surface?.delete();
    Object.assign(canvas, { width, height });
    surface = CanvasKit.MakeOnScreenGLSurface(context, width, height, CanvasKit.ColorSpace.SRGB);
    target = surface && new JsiSkCanvas(CanvasKit, surface.getCanvas());
    target?.scale(devicePixelRatio, devicePixelRatio);
  }
  repaint();
}).observe(canvas);

export function useSurface(): Surface {
  return useMemo(() => {
    const host = createRef<HTMLDivElement>();
    return {
      view: <div ref={host} style={{ position: 'absolute', inset: 0 }} />,
      present: (paint) => show(paint, host.current),
    };
  }, []);
}
