'worklet';

import { PointMode, type SkCanvas, type SkPaint, type SkPath } from '@shopify/react-native-skia';

import type { GlyphRun, Layer, Stroke } from '../../utils/maths/scene/types';
import type { Box } from '../../utils/maths/view/screen';
import type { Brushes } from './brushes';
import { linesPath, polygonPath } from './paths';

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

function paintPath(canvas: SkCanvas, path: SkPath | null, paint: SkPaint): void {
  if (!path) return;
  canvas.drawPath(path, paint);
  path.dispose();
}

function paintStroke(
  canvas: SkCanvas,
  { kind, points, ink, width, opacity, copies, spacing }: Stroke,
  brushes: Brushes,
  settings: Settings,
): void {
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
  if (kind === 'fineLines') paintPath(canvas, linesPath(points, copies, spacing), paint);
  else if (kind === 'polygon') paintPath(canvas, polygonPath(points), paint);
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
export function paintScene(canvas: SkCanvas, layers: Layer[], brushes: Brushes): void {
  const settings: Settings = {};
  canvas.clear(brushes.inks.paper);
  for (const { card, strokes } of layers) {
    if (card) paintCard(canvas, card, brushes, settings);
    for (const stroke of strokes) paintStroke(canvas, stroke, brushes, settings);
  }
  // No text lies under a card, and all of it together is one batch for the graphics processor.
  for (const { halo, text } of layers)
    for (const run of text) paintRun(canvas, run, halo === true, brushes, settings);
}
