import { keypadSigns } from '../entries/spelling';
import { type Bar, type Layout, layOut, type MathsFont, RADICAL_TOP } from '../notation/layout';
import { BLANK, caretAt, type Cell, cellsOf, type Draft } from './draft';

/** Lengths are thousandths of an em, as in a layout. */
export interface PlacedCell extends Cell {
  shown: string;
  /** Null for a blank, and for words that the maths font cannot set. */
  layout: Layout | null;
  line: number;
  x: number;
  width: number;
  /** The room before its ink. */
  lead: number;
}

const SIGN_GAP = 200;
const BLANK_WIDTH = 900;
export const WORDS_SCALE = 0.85;
/** A line is broken at a better place only if that leaves it at least this full. */
const LEAST_FILL = 0.3;

function sized(cell: Cell, previous: string, font: MathsFont): PlacedCell {
  const shown = keypadSigns(cell.text);
  const placed = { ...cell, shown, line: 0, x: 0, lead: 0 };
  if (shown === BLANK) return { ...placed, layout: null, width: BLANK_WIDTH };
  const layout = layOut(shown, font);
  if (shown.length > 3 || layout.glyphs.some(({ glyph }) => glyph === font['?'])) {
    const ems = [...cell.text].reduce((sum, character) => sum + (character <= '~' ? 0.5 : 1), 0);
    return { ...placed, shown: cell.text, layout: null, width: ems * 1000 * WORDS_SCALE };
  }
  const isSpaced = /[=<≤>≥≠×]/.test(shown) || (/[+−]/.test(shown) && /[^=<≤>≥(,;×/^]/.test(previous));
  const lead = isSpaced ? SIGN_GAP : 0;
  const width =
    shown === ' ' ? SIGN_GAP / 4 : lead + layout.width + (isSpaced || /[,;]/.test(shown) ? SIGN_GAP : 0);
  return { ...placed, layout, lead, width };
}

/** How good a place the start of a cell is for a new line. */
function breakMerit(cells: PlacedCell[], index: number): number {
  const rest = cells
    .slice(index)
    .map(({ shown }) => shown)
    .join('');
  const previous = cells[index - 1].shown;
  if (previous === ';' || (previous === ',' && cells[index - 2]?.shown === ')')) return 3;
  if (/^\([^()]*[<≤>≥]/.test(rest)) return 2;
  return /[+−=,]/.test(previous) || rest[0] === '(' ? 1 : 0;
}

/** Sets typed text one cell after another, so that a caret can stand between any two, in lines of a width. */
export function typedCells(text: string, font: MathsFont, width: number): PlacedCell[] {
  const cells: PlacedCell[] = [];
  for (const cell of cellsOf(text))
    cells.push(sized(cell, cells.findLast(({ shown }) => shown !== ' ')?.shown ?? '', font));
  for (let first = 0, line = 0; first < cells.length; line++) {
    let next = first;
    for (let x = 0; next < cells.length && (next === first || x + cells[next].width <= width); next++) {
      Object.assign(cells[next], { line, x });
      x += cells[next].width;
    }
    let best = next;
    for (let at = next - 1; next < cells.length && at > first && cells[at].x > width * LEAST_FILL; at--)
      if (breakMerit(cells, at) > breakMerit(cells, best)) best = at;
    first = best;
  }
  return cells;
}

/** One line's maths. Each √ has a bar over the number or the bracket that it takes. */
export function lineLayout(cells: PlacedCell[]): Layout {
  const bars = cells.flatMap(({ shown, x, width }, index): Bar[] => {
    if (shown !== '√') return [];
    const rest = cells.slice(index + 1);
    const taken = /^(?:[\d.]+|\((?:[^()]|\([^()]*\))*\)?)/.exec(
      rest.map((cell) => cell.shown[0] ?? ' ').join(''),
    );
    const covered = rest.slice(0, taken?.[0].length ?? 0).reduce((sum, cell) => sum + cell.width, 0);
    return covered > 0 ? [{ x: x + width, y: -RADICAL_TOP, width: covered, tone: 0 }] : [];
  });
  const glyphs = cells.flatMap(({ layout, x, lead }) =>
    (layout?.glyphs ?? []).map((glyph) => ({ ...glyph, x: glyph.x + x + lead })),
  );
  const last = cells[cells.length - 1];
  return { width: last.x + last.width, ascent: 850, descent: 260, glyphs, bars };
}

export function caretPlace(cells: PlacedCell[], index: number): { line: number; x: number } {
  const next = cells.find(({ end }) => end > index);
  const last = cells.at(-1);
  return next ?? { line: last?.line ?? 0, x: last ? last.x + last.width : 0 };
}

/** Where a tap puts the caret. A blank is small, so it draws taps from as far as its own width. */
export function tappedAt(text: string, cells: PlacedCell[], line: number, x: number): Draft {
  const row = cells.filter((cell) => cell.line === line);
  const blank = row.find(
    (cell) => cell.shown === BLANK && Math.abs(cell.x + cell.width / 2 - x) < cell.width,
  );
  const next = blank ?? row.find((cell) => x < cell.x + cell.width / 2);
  return caretAt(text, next?.start ?? row.at(-1)?.end ?? text.length);
}
