import { readFileSync } from 'node:fs';

import { type Font, parse } from 'opentype.js';
import svgpath from 'svgpath';

import { boundsOf } from './paths';

/** Height, depth and width in ems, and path data without its first M and last Z. */
export type MathJaxGlyph = [number, number, number, { p: string }];

/** Maths is drawn a tenth larger than prose, so this gives Chinese the same size in both. */
const SIZE = 900;

let font: Font | undefined;

function loadFont(): Font {
  const file = require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf');
  return parse(new Uint8Array(readFileSync(file)).buffer, { lowMemory: true });
}

/** A character that the maths font lacks, from Noto Sans SC. */
export function textGlyph(character: string): MathJaxGlyph {
  font ??= loadFont();
  const glyph = font.charToGlyph(character);
  if (!glyph.index) throw new Error(`no font has the character ${character}`);
  const width = (glyph.advanceWidth! * SIZE) / font.unitsPerEm / 1000;
  const drawn = glyph.getPath(0, 0, SIZE).toPathData(1);
  if (!drawn) return [0, 0, width, { p: '' }];
  const { top, bottom } = boundsOf(drawn);
  const upright = svgpath(drawn).scale(1, -1).toString();
  return [-top / 1000, bottom / 1000, width, { p: upright.replace(/^M|Z$/g, '') }];
}
