import { hasTerm, isTooLong, parseQuery, type Term } from './query';
import { anyOf, gistOf, QUESTION_WORDS, SYNONYMS } from './wording';

function looseSpellings([word]: Term): Term {
  const subject = gistOf(word.replace(new RegExp(`(?:${anyOf(QUESTION_WORDS).source})[求算解画]?`, 'g'), ''));
  const reworded = subject.replace(anyOf(SYNONYMS.keys()), (asked) => SYNONYMS.get(asked)![0]);
  return [subject, reworded].filter(Boolean);
}

/**
 * For short lists that have no index. Tells whether a normalised text has every word of what is typed, as it
 * stands or without its question words and 的.
 */
export function textFilter(typed: string): (normalised: string) => boolean {
  if (isTooLong(typed)) return () => false;
  const words = parseQuery(typed).terms.map((term) => ({ term, loose: looseSpellings(term) }));
  return (text) => words.every(({ term, loose }) => hasTerm(text, term) || hasTerm(gistOf(text), loose));
}
