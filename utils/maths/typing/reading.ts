import type { Entry } from '../entries/readEntry';
import { writtenBounds, writtenExpression, writtenPoint, writtenValue } from '../entries/writeEntry';
import { coefficientLetters } from '../graph/letters';
import type { Notation } from '../notation/notation';

function entryReading(entry: Entry, x: string): Notation {
  switch (entry.kind) {
    case 'function': {
      const sides = entry.function.pieces.map((piece) => {
        const bounds = piece.range && writtenBounds(piece.range, x);
        return writtenExpression(piece, x) + (bounds ? ` (${bounds})` : '');
      });
      return `${entry.function.name} = ${sides.join(', ')}`;
    }
    case 'upright':
      return `${x} = ${writtenValue(entry.at)}`;
    case 'letter':
      return `${entry.name} = ${writtenValue(entry.value)}`;
    case 'point':
      return writtenPoint(entry.point);
    case 'figure':
      return (entry.corners.length === 3 ? '△' : '') + entry.corners;
  }
}

/** How some entries were read: multiplied out, with their letters left in. */
export function readingOf(entries: Entry[], variable: string): Notation {
  return entries.map((entry) => entryReading(entry, variable)).join('; ');
}

/** The m of w = 20m − m², which is read as a slider but was most likely meant to run along the axis. */
export function likelyVariable([entry, ...others]: Entry[]): string | null {
  if (entry.kind !== 'function' || entry.variable !== null || others.length > 0) return null;
  const [letter, ...more] = coefficientLetters(entry.function.pieces);
  const isBare = writtenExpression(entry.function.pieces[0], 'x') === letter;
  return letter && more.length === 0 && !isBare ? letter : null;
}
