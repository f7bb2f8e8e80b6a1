// Equations that follow a slider cannot be typeset ahead. Skia draws them with KaTeX's font files, and SVG with
// the outlines of the same glyphs, both from one layout.
import { readFileSync } from 'node:fs';

import { parse } from 'opentype.js';
import svgpath from 'svgpath';

import type { MathsFont } from '../utils/maths/notation/layout';
import { writeWhole } from './writeWhole';

const UPRIGHT = '0123456789.,:;?%+−±×⋅/^=≈<>≤≥()|√Δ△∠°′→…';
const FUNCTION_LETTERS = 'sincota';
const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const ITALIC = `${LATIN}${LATIN.toUpperCase()}πωφ`;
/** Where KaTeX keeps the stroke that turns = into ≠. */
const NEGATION = '\ue020';

const files = {
  upright: readFileSync(require.resolve('katex/dist/fonts/KaTeX_Main-Regular.ttf')),
  italic: readFileSync(require.resolve('katex/dist/fonts/KaTeX_Math-Italic.ttf')),
};
const faces = {
  upright: parse(new Uint8Array(files.upright).buffer),
  italic: parse(new Uint8Array(files.italic).buffer),
};

const font: MathsFont = {};
const outlines: string[] = [];

function add(key: string, character: string, italic: boolean): void {
  const glyph = faces[italic ? 'italic' : 'upright'].charToGlyph(character);
  if (glyph.index === 0) throw new Error(`The maths font has no glyph for ${character}`);
  // An italic letter may lean past its advance.
  const advance = Math.max(glyph.advanceWidth ?? 0, italic ? glyph.getBoundingBox().x2 : 0);
  font[key] = { index: outlines.length, id: glyph.index, italic, advance: Math.round(advance) };
  const outline = svgpath(glyph.getPath(0, 0, 1000).toPathData(2))
    .round(0)
    .rel()
    .toString();
  outlines.push(outline.replace(/^M/, 'm'));
}

for (const character of UPRIGHT) add(character, character, false);
add('\\not', NEGATION, false);
for (const letter of FUNCTION_LETTERS) add(`\\${letter}`, letter, false);
for (const character of ITALIC) add(character, character, true);

writeWhole('assets/maths-glyphs.json', JSON.stringify({ font, outlines }));
writeWhole(
  'assets/maths-fonts.json',
  JSON.stringify({
    upright: files.upright.toString('base64'),
    italic: files.italic.toString('base64'),
  }),
);
