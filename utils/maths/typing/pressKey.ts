import { openBrackets } from '../entries/brackets';
import { BLANK, caretAt, cellsOf, type Draft } from './draft';

export const ERASE = '⌫';
export const LEFT = '‹';
export const RIGHT = '›';
export const SQUARE = 'x²';

const RELATION = /^[<≤>≥]/;
/** A piece, a range or a point as its button added it. */
const UNTOUCHED = /,□\([^()]*\)|\(□[<≤].[<≤]□\)|;?[A-Z]\(□,□\)/g;

const startBefore = (text: string, index: number): number =>
  cellsOf(text).findLast(({ start }) => start < index)?.start ?? 0;

function erased({ text, from, to }: Draft): Draft {
  const isBlank = text.slice(from, to) === BLANK;
  const template = [...text.matchAll(UNTOUCHED)].find(
    (match) => match.index <= from && to < match.index + match[0].length,
  );
  if (isBlank && template)
    return caretAt(
      text.slice(0, template.index) + text.slice(template.index + template[0].length),
      template.index,
    );
  const start = from < to ? from : startBefore(text, from);
  const [before, after] = [text.slice(0, start), text.slice(to)];
  const leavesGap = !isBlank && /\([<≤>≥,]|[<≤>≥,]\)/.test(before.slice(-1) + after.slice(0, 1));
  return caretAt(before + (leavesGap ? BLANK : '') + after, start);
}

function steppedRight({ text, from, to }: Draft): Draft {
  // It skips to a blank over what a button wrote, which includes the start of a new piece's range.
  const toBlank = /^(?:\([^()□]*|[^\d□]*)□/.exec(text.slice(to));
  if (toBlank) return caretAt(text, to + toBlank[0].length - 1);
  return caretAt(text, from < to ? to : (cellsOf(text).find(({ end }) => end > to)?.end ?? to));
}

/** A sign that is typed beside another takes its place, which is how ≤ becomes <. */
function withRelation(draft: Draft, sign: string): Draft | null {
  const { text, from, to } = draft;
  const at = [to, from - 1].find((index) => RELATION.test(text[index] ?? ''));
  if (at === undefined) return null;
  const changed = text.slice(0, at) + sign + text.slice(at + 1);
  return at === from ? caretAt(changed, at + 1) : { ...draft, text: changed };
}

/** Typing what a button has already written steps over it. */
function steppedOver({ text, from, to }: Draft, key: string): Draft | null {
  const rest = text.slice(from);
  if (rest[0] === BLANK && RELATION.test(rest.slice(1)) && rest[2] === key) return caretAt(text, from + 3);
  if (from < to || rest[0] !== key) return null;
  const isWritten =
    key === ')'
      ? openBrackets(text) <= 0
      : (key === ',' && rest[1] === BLANK) || (/[a-z]/i.test(key) && RELATION.test(text[from - 1] ?? ''));
  return isWritten ? caretAt(text, from + 1) : null;
}

export function pressKey(draft: Draft, key: string, variable: string): Draft {
  const { text, from, to } = draft;
  if (key === ERASE) return erased(draft);
  if (key === RIGHT) return steppedRight(draft);
  if (key === LEFT) return caretAt(text, from < to && text[from] !== BLANK ? from : startBefore(text, from));
  const handled = RELATION.test(key) ? withRelation(draft, key) : steppedOver(draft, key);
  if (handled) return handled;

  const before = text.slice(0, from);
  const square = /[a-z)]$/i.test(before) ? '²' : `${variable}²`;
  const typed = key === SQUARE ? square : /^(sin|cos|tan)$/.test(key) ? `${key}(` : key;
  return caretAt(before + typed + text.slice(to), from + typed.length);
}
