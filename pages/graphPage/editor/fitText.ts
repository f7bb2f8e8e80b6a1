import { clamp } from '../../../utils/maths/clamp';
import type { Draft } from '../../../utils/maths/typing/draft';
import { caretPlace, type PlacedCell, typedCells } from '../../../utils/maths/typing/typedLines';
import { mathsFont } from '../../../utils/typeset/liveMaths';

/** Typed text as its field shows it. Lengths are points. */
export interface FittedText {
  cells: PlacedCell[];
  size: number;
  lineHeight: number;
  top: number;
  firstLine: number;
  lines: number;
}

const SIZES = [22, 19, 16, 14];
const LINE_SPACING = 1.28;
/** Setting a text costs time, and no entry that can be read is near this long. */
const LONGEST_SHOWN = 600;

/** At the largest size that shows all of it. Past the smallest, the lines around the caret are shown. */
export function fitText({ text, from }: Draft, width: number, height: number): FittedText {
  const fit = (size: number): FittedText & { whole: boolean } => {
    const cells = typedCells(text.slice(0, LONGEST_SHOWN), mathsFont, (width * 1000) / size);
    const lineHeight = size * LINE_SPACING;
    const all = (cells.at(-1)?.line ?? 0) + 1;
    const lines = Math.min(all, Math.floor(height / lineHeight));
    const firstLine = clamp(caretPlace(cells, from).line - Math.floor(lines / 2), 0, all - lines);
    return {
      cells,
      size,
      lineHeight,
      top: (height - lines * lineHeight) / 2 + 2,
      firstLine,
      lines,
      whole: lines === all,
    };
  };
  return SIZES.slice(1).reduce((fitted, size) => (fitted.whole ? fitted : fit(size)), fit(SIZES[0]));
}
