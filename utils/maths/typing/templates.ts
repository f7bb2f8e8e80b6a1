import { openBrackets } from '../entries/brackets';
import { MOST_PIECES } from '../graph/graph';
import { atNextBlank, BLANK, type Draft } from './draft';

/** A range in its own brackets or after a comma, at the end of a text. */
const LAST_RANGE =
  /(?:\((?:[^()]|\([^()]*\))*(?:[<≤>≥为]| is )(?:[^()]|\([^()]*\))*\)|,[^,()]*(?:[<≤>≥为]| is )[^,]*)\s*$/;
const WHOLE = /,?[a-zA-Z]?(?:为(?:正?整|自然)数| is (?:whole|natural|a positive integer))/;

const closed = (text: string): string => text + ')'.repeat(Math.max(0, openBrackets(text)));
const lastEntry = (text: string): string => text.slice(text.lastIndexOf(';') + 1);
const lastRange = (text: string): string => LAST_RANGE.exec(closed(lastEntry(text)))?.[0] ?? '';
const appended = (text: string, template: string): Draft => atNextBlank(closed(text) + template, text.length);

export const hasRange = (text: string): boolean => lastRange(text) !== '';
export const isWholeOnly = (text: string): boolean => WHOLE.test(lastRange(text));
export const endsInPoint = (text: string): boolean =>
  /^(?:[A-Z]?\([^()<≤>≥]*,|[A-Z]\(|△)/.test(lastEntry(text));

export function hasRoomForPiece(text: string): boolean {
  return lastEntry(text).split(/\),/).length < MOST_PIECES;
}

export function withRange(text: string, x: string): Draft {
  return appended(text, `(${BLANK}≤${x}≤${BLANK})`);
}

/** The new piece starts where the last one ends. */
export function withPiece(text: string, x: string): Draft {
  const ranged = hasRange(text) ? closed(text) : withRange(text, x).text;
  const [, sign = '≤', end = BLANK] = new RegExp(`${x}([<≤])([^,()]+)`).exec(lastRange(ranged)) ?? [];
  return atNextBlank(`${ranged},${BLANK}(${end}${sign === '≤' ? '<' : '≤'}${x}≤${BLANK})`, text.length);
}

/** `clause` says, in the pupil's language, that the variable is whole. The caret stays where it is. */
export function withWholeToggled(draft: Draft, clause: string): Draft {
  const range = lastRange(draft.text);
  const head = closed(draft.text).slice(0, -range.length);
  const changed = WHOLE.test(range)
    ? range
        .replace(WHOLE, '')
        .replace(/^\(,?\)$/, '')
        .replace('(,', '(')
    : range.replace(range[0] === '(' ? /(?=\)\s*$)/ : /$/, `,${clause}`);
  const text = head + changed;
  return draft.to < Math.min(draft.text.length, text.length)
    ? { ...draft, text }
    : atNextBlank(text, text.length);
}

/** Adds points that are named by the first capitals that are free. */
export function withPoints(text: string, count: number, taken: string[]): Draft {
  const free = [...'ABCDEFGHMNPQ'].filter((name) => !taken.includes(name) && !text.includes(name));
  const points = Array.from({ length: count }, (_, index) => `${free[index] ?? ''}(${BLANK},${BLANK})`);
  return appended(text, (text === '' ? '' : ';') + points.join(';'));
}

/** An empty end is no limit, and an empty point is no point. Any other blank stays. */
export function withoutBlanks(text: string): string {
  return text
    .replace(/□[<≤>≥][a-zA-Z][<≤>≥]□|□[<≤>≥]|[<≤>≥]□/g, '')
    .replace(/\(,?\)(?=,|;|$)/g, (empty) => (text.includes(empty) ? empty : ''))
    .replace(/\(,(?=[a-zA-Z])/g, '(')
    .replace(/;?[A-Z]?\(□,□\)/g, '');
}

/** As much of a half-typed text as can be drawn. */
export function soFar(text: string): string {
  const filled = withoutBlanks(text)
    .replace(/,□(\([^()]*\))?/g, (piece, range, at: number, all: string) =>
      range || !all[at + 2] ? '' : piece,
    )
    .split(';')
    .filter((entry) => !entry.includes(BLANK))
    .join(';');
  return closed(filled.replace(/(?:[-+−*×/^(√,<≤>≥\s]|sin|cos|tan)+$/, ''));
}
