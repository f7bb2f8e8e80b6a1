import type { Lexicon } from './lexicon';
import { isChinese } from './normalise';
import type { Term } from './query';
import { splitSyllables } from './syllables';
import { gistOf } from './wording';

/** Two letters are the initials of a great many words. */
const MOST_SPELLINGS = 12;
const LONGEST_NAME = 30;

/** What a name may have, and the query not, between two characters. */
const GAP = '[的与和及其,、:"()]{0,2}';

/** The pattern for one character of a name, from a character, a syllable or its first letters. */
function patternOf(piece: string, isOpen: boolean, { characters, readings }: Lexicon): string {
  const isCut = /^[a-z]/.test(piece) && (isOpen || !characters.has(piece));
  const syllables = isCut
    ? [...characters.keys()].filter((syllable) => syllable.startsWith(piece))
    : (readings.get(piece) ?? [piece]);
  const alike = syllables.map((syllable) => characters.get(syllable) ?? '').join('');
  const itself = piece.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return `(?:${itself}${alike && `|[${alike}]`})`;
}

/** A `de` that the name lacks is a 的 that the pupil has put in. */
function joined(pieces: string[], patterns: string[]): string {
  return patterns
    .map((pattern, at) => (at === 0 ? pattern : `(?:${GAP}${pattern})${pieces[at] === 'de' ? '?' : ''}`))
    .join('');
}

function patternsOf(text: string, isUnfinished: boolean, lexicon: Lexicon): string[] {
  const pieces = (text.match(/[a-z]+|[^的' ,、:?"()。]/g) ?? []).flatMap((run) =>
    /^[a-z]/.test(run) ? splitSyllables(run, lexicon) : run,
  );
  if (pieces.length === 0 || pieces.length > LONGEST_NAME) return [];
  const spelt = joined(
    pieces,
    pieces.map((piece, at) => patternOf(piece, isUnfinished && at === pieces.length - 1, lexicon)),
  );
  // Initials fit so much that they count only from the start of a name or of a part of it.
  const start = '(?<=[\\n的与和:,、])';
  const isSpeltOut = isChinese(pieces[0]) || lexicon.characters.has(pieces[0]);
  const patterns = [isSpeltOut ? spelt : start + spelt];
  if (!/^[a-z]+$/.test(text) || text.length > LONGEST_NAME) return patterns;
  return [...patterns, start + [...text].map((letter) => patternOf(letter, true, lexicon)).join(GAP)];
}

/** A slip changes a character or two. A word in which most differ is another word. */
function keepsMostOf(text: string, stretch: string): boolean {
  const typed = [...gistOf(text)].filter(isChinese);
  return typed.filter((character) => stretch.includes(character)).length >= typed.length / 2;
}

function stretchesOf(text: string, isUnfinished: boolean, lexicon: Lexicon): Term {
  const { names } = lexicon;
  const counts = new Map<string, number>();
  for (const pattern of patternsOf(text, isUnfinished, lexicon)) {
    for (const { 0: stretch, index } of names.matchAll(new RegExp(pattern, 'g'))) {
      const isWhole = names[index - 1] === '\n' && names[index + stretch.length] === '\n';
      counts.set(stretch, (counts.get(stretch) ?? 0) + (isWhole ? names.length : 1));
    }
  }
  return [...counts]
    .filter(([stretch]) => isChinese(gistOf(stretch)) && keepsMostOf(text, stretch))
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST_SPELLINGS)
    .map(([stretch]) => stretch);
}

/**
 * The stretches of titles and aliases that sound like the whole text: by its pinyin, its
 * initials, or characters of the same sound. Whole names come first, and then the commonest.
 */
export function soundAlikes(text: string, lexicon: Lexicon): Term {
  if (text.length < 2) return [];
  const finished = stretchesOf(text, false, lexicon);
  // Only then may a last syllable be the start of a longer one, as xian is of xiang.
  return finished.length === 0 && /[a-z]$/.test(text) ? stretchesOf(text, true, lexicon) : finished;
}
