import glyphs from '../../assets/maths-glyphs.json';
import type { Outlines, RichText, Typeset, Typesetting } from '../../Types';
import { BAR_THICKNESS, type Layout, layOut, type MathsFont } from '../maths/notation/layout';
import { maths, type Notation, plain, type Sentence } from '../maths/notation/notation';

export const mathsFont: MathsFont = glyphs.font;
export const mathsOutlines: Outlines = glyphs.outlines;

/** A layout in the form that the content's maths has, so that the same components draw both. */
export function typesetLayout({ width, ascent, descent, glyphs: placed, bars }: Layout): Typeset {
  return {
    box: [width, ascent, descent],
    glyphs: placed.flatMap(({ glyph, x, y, scale }) => [glyph.index, x, y, Math.round(scale * 100)]),
    rules: bars
      .map((bar) => `M${bar.x} ${bar.y - BAR_THICKNESS / 2}h${bar.width}v${BAR_THICKNESS}h${-bar.width}z`)
      .join(''),
  };
}

export function typesetNotation(notation: Notation): Typeset {
  return typesetLayout(layOut(notation, mathsFont));
}

/** Up to and including each sign that is outside brackets and fractions. */
const PIECE = /(?:\([^)]*\)|\{[^}]*\}|.)+?(?: [=≈+−] |$)/g;
/** A shorter formula is moved to the next line whole. */
const LONGEST_UNBROKEN = 22;

export function typesetSentence(sentence: Sentence): { text: RichText; typesetting: Typesetting } {
  const inline: Typesetting['inline'] = {};
  const text = sentence.replace(/\$(.*?)\$/g, (_, notation: Notation) => {
    const pieces = notation.length > LONGEST_UNBROKEN ? (notation.match(PIECE) ?? []) : [notation];
    inline[plain(notation)] = pieces.map(typesetNotation);
    return maths(plain(notation));
  });
  return { text, typesetting: { inline, outlines: mathsOutlines } };
}
