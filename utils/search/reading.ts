import { FUNCTION_NAMES } from '../typeset/latexSigns';
import { type Lexicon, soundsOf } from './lexicon';
import { isChinese } from './normalise';
import type { Query, Term } from './query';
import { splitWords } from './splitWords';
import { splitSyllables } from './syllables';
import { kindOf, MATHS_RUN, mathsSpellings } from './typedMaths';
import { FILLERS, LIGHT_WORDS, SYNONYMS } from './wording';

export interface Word {
  spellings: Term;
  synonyms: Term;
  /** See `LIGHT_WORDS`. */
  isLight: boolean;
  /** A character that is no term, and no part of one. */
  isStray: boolean;
  /** A stretch of a name, found by its sound. */
  isOfName?: boolean;
  /** Which of the query's spaced parts it is in. An item must have something of each part. */
  part: number;
}

/** One way to understand a query: its words, without those that only make it a question. */
export type Reading = Word[];

const PIECE = new RegExp(`${MATHS_RUN.source}|[\\u4e00-\\u9fff]+?`, 'g');
/** Brackets that pair up around maths are kept, since they may be part of it. */
const OUTER_PUNCTUATION = /^[?!,.;:"'~)\]]+|[?!,.;:"'~([]+$|^\((?!.*\))|(?<!\(.*)\)$/g;
/** Shorter runs of letters are taken for maths, such as the k of a function or the side AB. */
const SHORTEST_PINYIN = 4;

export function isPinyin(text: string): boolean {
  return /^[a-z' ]+$/.test(text);
}

function syllablesIn(run: string, lexicon: Lexicon): string[] | undefined {
  if (!isPinyin(run) || run.length < SHORTEST_PINYIN || FUNCTION_NAMES.has(run.slice(0, 3))) return undefined;
  const syllables = run.split(/[' ]/).flatMap((letters) => splitSyllables(letters, lexicon));
  const whole = syllables.filter((syllable) => lexicon.characters.has(syllable));
  return syllables.slice(0, -1).every((syllable, at) => syllable === whole[at]) ? whole : undefined;
}

function termsIn(text: string, lexicon: Lexicon): Term[] {
  const terms: Term[] = [];
  const pieces: string[] = [];
  const endSentence = (): unknown => terms.push(...splitWords(pieces.splice(0), lexicon));
  for (const piece of text.match(PIECE) ?? []) {
    const run = piece.replace(OUTER_PUNCTUATION, '');
    const spoken = run.length === 1 && isChinese(run) ? [run] : syllablesIn(run, lexicon);
    if (spoken) pieces.push(...spoken);
    else endSentence();
    if (!spoken && run) terms.push(mathsSpellings(run));
  }
  endSentence();
  return terms;
}

function synonymsOf(text: string, isStray: boolean, { readings, wordsBySound }: Lexicon): Term {
  if (!isStray) return SYNONYMS.get(text) ?? [];
  // It may be a slip for a term of one character, as 园 is for 圆.
  const alike = soundsOf([readings.get(text) ?? []]).flatMap((sound) => wordsBySound.get(sound) ?? []);
  return alike.filter((word) => !FILLERS.has(word)).slice(0, 1);
}

function wordOf(spellings: Term, lexicon: Lexicon, part: number): Word {
  const [text] = spellings;
  const isStray = text.length === 1 && isChinese(text) && !lexicon.costs.has(text);
  return {
    spellings,
    synonyms: synonymsOf(text, isStray, lexicon),
    isLight: LIGHT_WORDS.has(text),
    isStray,
    part,
  };
}

/** Two question words that together are a name, as 如果那么 is, are the subject. */
function withoutFillers(terms: Term[], { names }: Lexicon): Term[] {
  return terms.flatMap((term, at) => {
    if (!FILLERS.has(term[0])) return [term];
    const [next] = terms[at + 1] ?? [];
    return FILLERS.has(next) && names.includes(`\n${term[0]}${next}\n`) ? [[term[0] + next]] : [];
  });
}

/** Splits a query into the content's own terms, mending a character of the wrong sound or spelling out pinyin. */
export function readWords({ terms, phrase }: Query, lexicon: Lexicon): Reading {
  const parts = isPinyin(phrase[0]) ? [phrase] : terms;
  return parts.flatMap(([text], part) =>
    withoutFillers(termsIn(text, lexicon), lexicon).map((spellings) => wordOf(spellings, lexicon, part)),
  );
}

/** The whole query as one word, from the stretches of names that sound like it. */
export function readStretches(spellings: Term): Reading {
  return [{ spellings, synonyms: [], isLight: false, isStray: false, isOfName: true, part: 0 }];
}

/** Lets the textbook's name for a piece of maths stand for it. */
export function withKinds(reading: Reading): Reading {
  return reading.map((word) => ({ ...word, synonyms: [...word.synonyms, ...kindOf(word.spellings[0])] }));
}
