// Skia's own web view makes a WebGL context on every visit and resize, keeps each one's last picture for good,
// and polls for frames while idle. This one keeps a single context, and frees each picture when the next arrives.
import type { SkPicture } from '@shopify/react-native-skia';
import type { GrDirectContext, SkPicture as RawPicture, Surface as RawSurface } from 'canvaskit-wasm';
import { createRef, useMemo } from 'react';

import type { Surface } from './useSurface';

const canvas = document.createElement('canvas');
canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
const context = CanvasKit.MakeWebGLContext(
  CanvasKit.GetWebGLContext(canvas, { antialias: 0, depth: 0 }),
) as GrDirectContext;
let surface: RawSurface | null = null;
let shown: SkPicture | null = null;

function paint(): void {
  if (!surface || !shown) return;
  surface.getCanvas().drawPicture((shown as SkPicture & { ref: RawPicture }).ref);
  surface.flush();
}

function show(picture: SkPicture, host: HTMLElement | null): void {
  if (!host) return picture.dispose();
  if (canvas.parentNode !== host) host.append(canvas);
  shown?.dispose();
  shown = picture;
  paint();
}

new ResizeObserver(([{ contentRect }]) => {
  const width = Math.round(contentRect.width * devicePixelRatio);
  const height = Math.round(contentRect.height * devicePixelRatio);
  if (width === 0 || height === 0) return;
  if (!surface || width !== canvas.width || height !== canvas.height) {
    surface?.delete();
    Object.assign(canvas, { width, height });
    surface = CanvasKit.MakeOnScreenGLSurface(context, width, height, CanvasKit.ColorSpace.SRGB);
    surface?.getCanvas().scale(devicePixelRatio, devicePixelRatio);
  }
  paint();
}).observe(canvas);

export function useSurface(): Surface {
  return useMemo(() => {
    const host = createRef<HTMLDivElement>();
    return {
      view: <div ref={host} style={{ position: 'absolute', inset: 0 }} />,
      present: (picture) => show(picture, host.current),
    };
  }, []);
}
