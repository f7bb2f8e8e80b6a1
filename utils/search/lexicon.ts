import type { SearchTables } from '../../Types';
import { LIGHT_WORDS, PARTICLES, QUESTION_WORDS, SYNONYMS } from './wording';

/** The build's tables, ready for look-up. */
export interface Lexicon {
  /** How unlikely each word is. A query is split into the words whose costs add up to the least. */
  costs: Map<string, number>;
  /** The words of titles and aliases and those of `wording.ts`, by their blurred sounds. The likeliest is first. */
  wordsBySound: Map<string, string[]>;
  readings: Map<string, string[]>;
  /** The characters of titles and aliases, by syllable. */
  characters: Map<string, string>;
  simplified: Map<string, string>;
  /** Every title and alias once, each between line breaks. */
  names: string;
}

const RAREST_COST = 12;
const LISTED_COST = 7;
const QUESTION_COST = 5;

/** Without the differences that many accents lack: z and zh, in and ing. */
export function blurred(syllable: string): string {
  return syllable.replace(/^([zcs])h/, '$1').replace(/([ie]n)g$/, '$1');
}

/** Each way to pronounce a run of characters, from the readings of each. */
export function soundsOf(readings: string[][]): string[] {
  return readings.reduce(
    (sounds, next) => [...new Set(sounds.flatMap((sound) => next.map((one) => `${sound} ${blurred(one)}`)))],
    [''],
  );
}

function file(lists: Map<string, string[]>, key: string, value: string): void {
  lists.set(key, [...(lists.get(key) ?? []), value]);
}

/** Content 1.0, which is still shown if an update fails, has no tables. */
const NO_TABLES: SearchTables = { nameTerms: {}, textTerms: {}, syllables: {}, simplified: {} };

export function lexiconOf(
  names: string,
  { nameTerms, textTerms, syllables, simplified } = NO_TABLES,
): Lexicon {
  const readings = new Map<string, string[]>();
  const characters = new Map<string, string>();
  for (const [syllable, [used, others]] of Object.entries(syllables)) {
    if (used) characters.set(syllable, used);
    for (const character of used + others) file(readings, character, syllable);
  }

  const costs = new Map<string, number>();
  const offer = (word: string, cost: number): unknown =>
    costs.set(word, Math.min(cost, costs.get(word) ?? cost));
  for (const [term, count] of Object.entries(nameTerms)) offer(term, RAREST_COST - Math.log(count));
  for (const word of [...LIGHT_WORDS, ...SYNONYMS.keys(), ...PARTICLES]) offer(word, LISTED_COST);
  for (const word of QUESTION_WORDS) offer(word, QUESTION_COST);

  const wordsBySound = new Map<string, string[]>();
  for (const [word] of [...costs].sort((a, b) => a[1] - b[1])) {
    const sounds = soundsOf([...word].map((character) => readings.get(character) ?? []));
    for (const sound of sounds) file(wordsBySound, sound, word);
  }
  for (const [term, count] of Object.entries(textTerms)) offer(term, RAREST_COST - Math.log(count));
  return {
    names,
    costs,
    wordsBySound,
    readings,
    characters,
    simplified: new Map(Object.entries(simplified)),
  };
}
