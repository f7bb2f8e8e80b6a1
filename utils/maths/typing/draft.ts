/** Text that is being typed. `from` and `to` are the ends of its selection, and are equal for a caret. */
export interface Draft {
  text: string;
  from: number;
  to: number;
}

/** A place that waits to be filled in. The caret selects it, so that typing replaces it. */
export const BLANK = '□';

/** What the caret steps over, and Delete removes, in one go. */
export interface Cell {
  text: string;
  start: number;
  end: number;
}

const CELL =
  /sin|cos|tan|sqrt|pi|[<>]=|\^2(?![\d.])|为(?:正?整|自然)数| is (?:whole|natural|a positive integer)|[^]/giu;

export function cellsOf(text: string): Cell[] {
  return [...text.matchAll(CELL)].map((match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function caretAt(text: string, index: number): Draft {
  return { text, from: index, to: text[index] === BLANK ? index + 1 : index };
}

/** The caret goes to the first blank after `index`, or else to the end. */
export function atNextBlank(text: string, index: number): Draft {
  const blank = text.indexOf(BLANK, index);
  return caretAt(text, blank < 0 ? text.length : blank);
}

/** After a keyboard or a paste has changed the text: the caret follows what is new. */
export function retyped(draft: Draft, text: string): Draft {
  let kept = 0;
  const most = Math.min(draft.text.length - draft.to, text.length);
  while (kept < most && text[text.length - 1 - kept] === draft.text[draft.text.length - 1 - kept]) kept++;
  return caretAt(text, text.length - kept);
}
