'worklet';

import { FIRST_TONE_MARK, LAST_TONE_MARK, type Notation, SUBSCRIPT_END, SUBSCRIPT_START } from './notation';

/** Lengths are thousandths of an em. */
export interface GlyphMetrics {
  /** The glyph's place in the table of outlines. */
  index: number;
  /** Its id in the upright or the italic font file. */
  id: number;
  italic: boolean;
  advance: number;
}

/** By character. A letter is italic, unless it is looked up as `\s`, as in a function's name. */
export type MathsFont = Record<string, GlyphMetrics>;

export interface PlacedGlyph {
  glyph: GlyphMetrics;
  x: number;
  y: number;
  scale: number;
  tone: number;
}

export interface Bar {
  x: number;
  y: number;
  width: number;
  tone: number;
}

/** Measured from the start of the baseline, with y pointing down. */
export interface Layout {
  width: number;
  ascent: number;
  descent: number;
  glyphs: PlacedGlyph[];
  bars: Bar[];
}

export const BAR_THICKNESS = 50;
/** The height of a minus sign and of a fraction bar. */
const MATHS_AXIS = 250;
const SPACE = 240;
const SCRIPT_SCALE = 0.7;
const FRACTION_SCALE = 0.85;
const FRACTION_PADDING = 70;
const TALL_BRACKET_SCALE = 1.7;
export const RADICAL_TOP = 780;
const SUPERSCRIPT_Y = -400;
const SUBSCRIPT_Y = 160;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
const LOOKALIKES: Record<string, string> = { '-': '−', '·': '⋅', '，': ',', "'": '′' };

interface Pen {
  layout: Layout;
  font: MathsFont;
  tone: number;
}

function put(pen: Pen, character: string, x: number, y: number, scale: number): number {
  // An error in a worklet ends the app, so a character that the font lacks is drawn as a question mark.
  const glyph = pen.font[character] ?? pen.font[LOOKALIKES[character] ?? '?'];
  pen.layout.glyphs.push({ glyph, x, y, scale, tone: pen.tone });
  return x + glyph.advance * scale;
}

/** Sets text that has no fraction, and gives the x at which it ends. */
function setRun(
  pen: Pen,
  text: string,
  start: number,
  y: number,
  scale: number,
  tallBrackets: boolean,
): number {
  let x = start;
  for (let i = 0; i < text.length; i++) {
    const character = text[i];
    const code = text.charCodeAt(i);
    if (code >= FIRST_TONE_MARK && code <= LAST_TONE_MARK) pen.tone = code - FIRST_TONE_MARK;
    else if (character === ' ') x += SPACE * scale;
    else if (character === SUBSCRIPT_START) {
      while (++i < text.length && text[i] !== SUBSCRIPT_END)
        x = put(pen, text[i], x, y + SUBSCRIPT_Y * scale, scale * SCRIPT_SCALE);
    } else if (code > 127 && SUPERSCRIPTS.includes(character)) {
      const lift = SUPERSCRIPT_Y * (tallBrackets && text[i - 1] === ')' ? TALL_BRACKET_SCALE : scale);
      x = put(pen, `${SUPERSCRIPTS.indexOf(character)}`, x, y + lift, scale * SCRIPT_SCALE);
    } else if (code > 127 && SUBSCRIPTS.includes(character)) {
      x = put(pen, `${SUBSCRIPTS.indexOf(character)}`, x, y + SUBSCRIPT_Y * scale, scale * SCRIPT_SCALE);
    } else if (character === '≠') {
      put(pen, '\\not', x, y, scale);
      x = put(pen, '=', x, y, scale);
    } else if (tallBrackets && (character === '(' || character === ')')) {
      x = put(pen, character, x, y + MATHS_AXIS * (TALL_BRACKET_SCALE - 1), TALL_BRACKET_SCALE);
    } else if (character === '√') {
      const from = put(pen, character, x, y, scale);
      x = from;
      while (text[i + 1] >= '0' && text[i + 1] <= '9') x = put(pen, text[++i], x, y, scale);
      if (x > from)
        pen.layout.bars.push({ x: from, y: y - RADICAL_TOP * scale, width: x - from, tone: pen.tone });
    } else if (code >= 99 && /^(sin|cos|tan)/.test(text.slice(i, i + 3))) {
      if (i > 0 && text[i - 1] !== ' ') x += (SPACE / 2) * scale;
      for (const letter of text.slice(i, i + 3)) x = put(pen, `\\${letter}`, x, y, scale);
      i += 2;
    } else x = put(pen, character, x, y, scale);
  }
  return x;
}

function widthOfRun(font: MathsFont, text: string): number {
  const scratch = { width: 0, ascent: 0, descent: 0, glyphs: [], bars: [] };
  return setRun({ layout: scratch, font, tone: 0 }, text, 0, 0, FRACTION_SCALE, false);
}

function setFraction(pen: Pen, top: string, bottom: string, x: number): number {
  const topWidth = widthOfRun(pen.font, top);
  const bottomWidth = widthOfRun(pen.font, bottom);
  const width = Math.max(topWidth, bottomWidth) + 2 * FRACTION_PADDING;
  const middle = x + FRACTION_PADDING + width / 2;
  pen.layout.bars.push({ x: middle - width / 2, y: -MATHS_AXIS, width, tone: pen.tone });
  setRun(pen, top, middle - topWidth / 2, top.includes('√') ? -520 : -440, FRACTION_SCALE, false);
  setRun(pen, bottom, middle - bottomWidth / 2, /[√²]/.test(bottom) ? 560 : 470, FRACTION_SCALE, false);
  return x + width + 2 * FRACTION_PADDING;
}

export function layOut(notation: Notation, font: MathsFont): Layout {
  const layout: Layout = { width: 0, ascent: 850, descent: 260, glyphs: [], bars: [] };
  const pen: Pen = { layout, font, tone: 0 };
  const tallBrackets = /\([^)]*\{/.test(notation);
  let done = 0;
  for (let open = notation.indexOf('{'); open >= 0; open = notation.indexOf('{', done)) {
    const divider = notation.indexOf('|', open);
    const close = notation.indexOf('}', divider);
    if (divider < 0 || close < 0) break;
    const x = setRun(pen, notation.slice(done, open), layout.width, 0, 1, tallBrackets);
    layout.width = setFraction(pen, notation.slice(open + 1, divider), notation.slice(divider + 1, close), x);
    layout.ascent = 1220;
    layout.descent = 640;
    done = close + 1;
  }
  layout.width = setRun(pen, notation.slice(done), layout.width, 0, 1, tallBrackets);
  return layout;
}
