import type { RichText } from '../../Types';

const UNFINISHED = /(，|：|则|得)$/;
const CARRIES_ON = /^\$\s*(=|\\approx)/;

/** One row for each inference or calculation: ∵ stays with its ∴, and a line that starts with = with the last. */
export function solutionRows(lines: RichText[]): RichText[] {
  const rows: RichText[] = [];
  for (const line of lines) {
    const last = rows.at(-1);
    if (last && (UNFINISHED.test(last) || CARRIES_ON.test(line))) rows[rows.length - 1] += `\n${line}`;
    else rows.push(line);
  }
  return rows;
}
