import type { GraphPoint } from '../graph/graph';
import { checkBrackets, outerParts, splitAtCommas } from './brackets';
import { withPlainName } from './equation';
import { refuse } from './faults';
import { type EquationEntry, readEquation, type Setting } from './readFunction';
import { CONDITION } from './readRange';
import { respell } from './spelling';
import { readNumber } from './sumValues';

export const LONGEST_ENTRY = 120;
/** More than the fullest graph needs. */
const LONGEST_TEXT = 4000;

export type Entry =
  EquationEntry | { kind: 'point'; point: GraphPoint } | { kind: 'figure'; corners: string };

const FIGURE = /^(?:S?△([A-Za-z]*)|([A-Z]{2,}))$/;
const POINT = /^(?:([A-Za-z])=?)?\((.*,.*)\)$/;

export const isFigure = (text: string): boolean => FIGURE.test(text);

function isPoint(text: string): boolean {
  return (
    POINT.test(text) &&
    !CONDITION.test(text) &&
    outerParts(text).filter((part) => part.length > 1).length === 1
  );
}

/** A comma, too, ends an entry if a point, a figure or another function follows it. */
function splitList(text: string): string[] {
  const entries: string[] = [];
  const nameOf = (entry: string): string => withPlainName(entry).split('=')[0];
  for (const item of splitAtCommas(text.replace(/(,[^(),<≤>≥]*\))(?=[A-Z]?\([^()]*,)/g, '$1,'))) {
    const last = entries.at(-1);
    const isNextPiece = last !== undefined && CONDITION.test(last) && nameOf(last) === nameOf(item);
    const startsEntry = isPoint(item) || isFigure(item) || (item.includes('=') && !isNextPiece);
    if (last === undefined || startsEntry) entries.push(item);
    else if (item !== '') entries[entries.length - 1] += `,${item}`;
  }
  return entries;
}

/** The entries of a text, respelled. */
export function splitEntries(text: string): string[] {
  if (text.length > LONGEST_TEXT) refuse('tooLong');
  return respell(text).split(';').flatMap(splitList).filter(Boolean);
}

export function readEntry(text: string, setting: Setting): Entry {
  if ([...text].length > LONGEST_ENTRY) refuse('tooLong');
  checkBrackets(text);
  const figure = FIGURE.exec(text);
  if (figure) {
    const corners = (figure[1] ?? figure[2]).toUpperCase();
    const counts = text.includes('△') ? [3] : [2, 3];
    if (!counts.includes(corners.length) || new Set(corners).size < corners.length) refuse('badFigure');
    return { kind: 'figure', corners };
  }
  if (!isPoint(text)) return readEquation(text, setting);
  const [, name = '', inside] = POINT.exec(text) as RegExpExecArray;
  const coordinates = splitAtCommas(inside);
  if (coordinates.length !== 2 || coordinates.includes('')) refuse('badPoint');
  const [x, y] = coordinates.map((coordinate) => readNumber(coordinate, true));
  return { kind: 'point', point: { name: name.toUpperCase(), place: { kind: 'typed', x, y } } };
}
