import { boundsOf } from './paths';
import type { MathJaxGlyph } from './textFont';

/** Where Chinese school books print a sign differently from TeX. */
export const SCHOOL_MACROS = {
  le: '\\leqslant',
  leq: '\\leqslant',
  ge: '\\geqslant',
  geq: '\\geqslant',
  parallel: '\\mathrel{\\text{\uE000}}',
  backsim: '\\mathrel{\\text{\uE001}}',
  cong: '\\mathrel{\\text{\uE002}}',
  parallelogram: '\\mathord{\\text{\uE003}}',
  because: '\\mathord{\\text{\uE004}}',
  therefore: '\\mathord{\\text{\uE005}}',
  odot: '\\mathord{⊙}',
  overarc: ['\\overparen{#1}', 1],
};

/** `path` is in thousandths of an em, with y pointing up. */
function glyph(width: number, path: string): MathJaxGlyph {
  const { top: lowest, bottom: highest } = boundsOf(path);
  return [highest / 1000, -lowest / 1000, width / 1000, { p: path.slice(1, -1) }];
}

/** An S on its side, 340 high, centred on `y`. */
function lyingS(y: number): string {
  return (
    `M270 ${y + 170}c-120 0-210-70-210-170s80-170 185-170c110 0 165 80 222 155s103 141 188 141` +
    'c80 0 141-50 141-126s-66-126-166-126v-44c120 0 210 70 210 170s-80 170-185 170' +
    'c-110 0-165-80-222-155s-103-141-188-141c-80 0-141 50-141 126s66 126 166 126Z'
  );
}

const dot = (x: number, y: number): string =>
  `M${x - 90} ${y}c0 50 40 90 90 90s90-40 90-90s-40-90-90-90s-90 40-90 90Z`;

/** The macros' private-use characters: slanted parallels, similar, congruent, a parallelogram, ∵ and ∴. */
export const SCHOOL_GLYPHS = {
  0xe000: glyph(680, 'M30-90h48l350 830h-48ZM250-90h48l350 830h-48Z'),
  0xe001: glyph(900, lyingS(300)),
  0xe002: glyph(900, `${lyingS(490)}M60 170h780v44h-780ZM60 0h780v44h-780Z`),
  0xe003: glyph(1020, 'M40 0h700l230 580h-700ZM105 44l195 492h605l-195-492Z'),
  0xe004: glyph(1050, dot(130, 570) + dot(690, 570) + dot(410, 80)),
  0xe005: glyph(1050, dot(130, 80) + dot(690, 80) + dot(410, 570)),
};
