'worklet';

import {
  BlendMode,
  PointMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  VertexMode,
} from '@shopify/react-native-skia';

import type { GlyphRun, Layer, Stroke } from '../../utils/maths/scene/types';
import type { Box, ScreenPoint } from '../../utils/maths/view/screen';
import type { Brushes } from './brushes';
import { linesPath } from './linesPath';
import { dropUnused, paintPart, type Stills } from './stills';

const CARD_RADIUS = 15;

/** What the brushes were last set to in this frame. On a phone each setting is a native call, so none is repeated. */
type Settings = Record<string, string | number>;

function changes(settings: Settings, name: string, value: string | number): boolean {
  if (settings[name] === value) return false;
  settings[name] = value;
  return true;
}

function paintCard(
  canvas: SkCanvas,
  { left, top, right, bottom }: Box,
  { fill, inks }: Brushes,
  settings: Settings,
): void {
  const rect = { x: left, y: top, width: right - left, height: bottom - top };
  const edge = { x: left - 1, y: top - 0.5, width: rect.width + 2, height: rect.height + 2.5 };
  fill.setColor(inks.grid);
  canvas.drawRRect({ rect: edge, rx: CARD_RADIUS + 1, ry: CARD_RADIUS + 1 }, fill);
  fill.setColor(inks.paper);
  settings.fill = 'paper';
  canvas.drawRRect({ rect, rx: CARD_RADIUS, ry: CARD_RADIUS }, fill);
}

function paintFineLines(canvas: SkCanvas, { points, copies, spacing }: Stroke, paint: SkPaint): void {
  const path = linesPath(points, copies, spacing);
  if (!path) return;
  canvas.drawPath(path, paint);
  path.dispose();
}

/** Its sides are drawn over it, so it needs no smoothing, and Skia no more than it has for the grid. */
function paintPolygon(canvas: SkCanvas, corners: ScreenPoint[], paint: SkPaint): void {
  const fan = Skia.MakeVertices(VertexMode.TriangleFan, corners);
  canvas.drawVertices(fan, BlendMode.SrcOver, paint);
  fan.dispose();
}

/** Skia dashes a line in one go only if it is level, so the paper is turned. */
function paintStraight(canvas: SkCanvas, ends: ScreenPoint[], paint: SkPaint): void {
  const { x, y } = ends[0];
  const run = ends[1].x - x;
  const rise = ends[1].y - y;
  canvas.save();
  canvas.rotate((Math.atan2(rise, run) * 180) / Math.PI, x, y);
  canvas.drawLine(x, y, x + Math.hypot(run, rise), y, paint);
  canvas.restore();
}

function paintStroke(canvas: SkCanvas, stroke: Stroke, brushes: Brushes, settings: Settings): void {
  const { kind, points, ink, width, opacity } = stroke;
  // On a phone an empty list throws.
  if (points.length === 0) return;
  const paint = brushes.strokes[kind];
  // Setting a colour also makes it opaque.
  if (changes(settings, kind, ink)) {
    paint.setColor(brushes.inks[ink]);
    settings[`${kind}Opacity`] = 1;
  }
  if (changes(settings, `${kind}Opacity`, opacity)) paint.setAlphaf(opacity);
  if (changes(settings, `${kind}Width`, width)) paint.setStrokeWidth(width);
  if (kind === 'fineLines') paintFineLines(canvas, stroke, paint);
  else if (kind === 'polygon') paintPolygon(canvas, points, paint);
  else if (kind === 'dashedStraight' || kind === 'dottedStraight') paintStraight(canvas, points, paint);
  else canvas.drawPoints(kind === 'dots' ? PointMode.Points : PointMode.Lines, points, paint);
}

function paintRun(
  canvas: SkCanvas,
  run: GlyphRun,
  halo: boolean,
  brushes: Brushes,
  settings: Settings,
): void {
  const font = run.italic ? brushes.italic : brushes.upright;
  if (changes(settings, run.italic ? 'italic' : 'upright', run.size)) font.setSize(run.size);
  if (!halo && changes(settings, 'fill', run.ink)) brushes.fill.setColor(brushes.inks[run.ink]);
  canvas.drawGlyphs(run.ids, run.positions, 0, 0, font, halo ? brushes.halo : brushes.fill);
}

/** The one drawing routine, for the screen and for the saved image. */
export function paintScene(canvas: SkCanvas, layers: Layer[], brushes: Brushes, stills: Stills): void {
  const settings: Settings = {};
  canvas.clear(brushes.inks.paper);
  layers.forEach(({ card, strokes }) => {
    if (!card && strokes.length === 0) return;
    paintPart(canvas, stills, strokes, (onto) => {
      if (card) paintCard(onto, card, brushes, settings);
      for (const stroke of strokes) paintStroke(onto, stroke, brushes, settings);
    });
  });
  // No text lies under a card, and all of it together is one batch for the graphics processor.
  layers.forEach(({ halo, text }) => {
    if (text.length === 0) return;
    paintPart(canvas, stills, text, (onto) => {
      for (const run of text) paintRun(onto, run, halo === true, brushes, settings);
    });
  });
  dropUnused(stills);
}
