import {
  PaintStyle,
  type SkColor,
  type SkFont,
  Skia,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import fonts from '../../assets/maths-fonts.json';

import { FUNCTION_DASHES } from '../../utils/maths/scene/dashes';
import type { Ink, Stroke } from '../../utils/maths/scene/types';
import { colours, plotColours } from '../../utils/theme';

/** Skia objects that are made once and restyled as a scene is painted, so only one thread may use a set. */
export interface Brushes {
  strokes: Record<Stroke['kind'], SkPaint>;
  fill: SkPaint;
  halo: SkPaint;
  upright: SkFont;
  italic: SkFont;
  inks: Record<Ink, SkColor>;
}

const HALO_WIDTH = 3;

const { coefficients, functions, ...plainInks } = plotColours;
const INKS: Record<Ink, string> = {
  function0: functions[0],
  function1: functions[1],
  function2: functions[2],
  function3: functions[3],
  ...plainInks,
  paper: colours.card,
  text: colours.ink,
  coefficient1: coefficients[0],
  coefficient2: coefficients[1],
  coefficient3: coefficients[2],
  coefficient4: coefficients[3],
};

/** For a worksheet, which is copied in black and white. Curves still differ by their dashes. */
const BLACK_INKS = Object.keys(INKS).map((ink) => [
  ink,
  { paper: '#ffffff', shade: '#999999' }[ink] ?? '#000000',
]);

function pen(cap: StrokeCap, dashes?: number[]): SkPaint {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(cap);
  if (dashes) paint.setPathEffect(Skia.PathEffect.MakeDash(dashes));
  return paint;
}

function fontFrom(base64: string): SkFont {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBase64(base64));
  if (!typeface) throw new Error('The bundled maths font could not be read');
  return Skia.Font(typeface);
}

export function makeBrushes(inBlack = false): Brushes {
  // Without smoothing, Skia draws lines of width 0 in one go.
  const hairlines = pen(StrokeCap.Butt);
  hairlines.setAntiAlias(false);
  const halo = pen(StrokeCap.Round);
  halo.setColor(Skia.Color(INKS.paper));
  halo.setStrokeWidth(HALO_WIDTH);
  halo.setStrokeJoin(StrokeJoin.Round);
  return {
    strokes: {
      hairlines,
      fineLines: pen(StrokeCap.Butt),
      lines: pen(StrokeCap.Butt),
      squareLines: pen(StrokeCap.Square),
      dashedLines: pen(StrokeCap.Butt, [6, 4]),
      dashedStraight: pen(StrokeCap.Square, FUNCTION_DASHES[1]),
      dottedStraight: pen(StrokeCap.Square, FUNCTION_DASHES[2]),
      dots: pen(StrokeCap.Round),
      polygon: Skia.Paint(),
    },
    fill: Skia.Paint(),
    halo,
    upright: fontFrom(fonts.upright),
    italic: fontFrom(fonts.italic),
    inks: Object.fromEntries(
      (inBlack ? BLACK_INKS : Object.entries(INKS)).map(([ink, colour]) => [ink, Skia.Color(colour)]),
    ) as Brushes['inks'],
  };
}

/** The UI thread's set. */
export const screenBrushes = makeBrushes();
