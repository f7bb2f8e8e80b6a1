import type { Typed } from '../maths/entries/applyEntry';
import type { Fault } from '../maths/entries/faults';
import { plain } from '../maths/notation/notation';
import { BLANK, type Draft } from '../maths/typing/draft';
import { likelyVariable, readingOf } from '../maths/typing/reading';
import { editorStrings } from './editor';
import { faultText } from './entries';

/** What to do next with a text that is being typed. Null when its reading says all. */
export function draftHint({ text, from, to }: Draft, outcome: Typed | { fault: Fault }): string | null {
  if (text === '') return editorStrings.example;
  if (text[from] === BLANK)
    return /[<≤]/.test(text.slice(from - 1, to + 1)) ? editorStrings.openEnds : editorStrings.fillBlanks;
  if ('fault' in outcome)
    return outcome.fault.cause === 'empty' && text.includes(BLANK)
      ? editorStrings.fillBlanks
      : faultText(outcome.fault);
  const { entries, graph, addedInstead } = outcome;
  const letter = likelyVariable(entries);
  if (letter) return editorStrings.notTheVariable(letter, graph.variable);
  return addedInstead ? editorStrings.addedInstead(plain(readingOf(entries, graph.variable))) : null;
}
