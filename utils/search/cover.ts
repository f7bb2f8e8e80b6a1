import { CREDITS, type WeighedWord } from './credit';
import type { Entry } from './entries';
import { type Fit, fitOf } from './fit';
import { RANKS, type Standing } from './ranks';

/** How well an item answers a reading. */
export interface Cover extends Standing {
  /** Whether its names have every word that matters. */
  isWhole: boolean;
  /** Whether it has enough of the words to be an answer, and not a chance meeting. */
  isEnough(): boolean;
}

/** Of the best item's. One with less cannot make up for it by the fit of a name. */
const LEAST_CREDIT = 0.28;

/** A query that says this much of a name is about it, whatever else it says. */
const WHOLE_NAME = 0.85;

/** For having every word somewhere, as a definition does that a pupil has put in their own words. */
const ALL_WORDS_SCORE = 0.4;

const sum = (words: WeighedWord[], of: (word: WeighedWord) => number): number =>
  words.reduce((total, word) => total + of(word), 0);

const sizeOf = (words: WeighedWord[]): number => sum(words, ({ size }) => (size > 1 ? size : 0.7));

/** An item that has a word of two characters or more, and most of the rest. */
function hasMostOf(needed: WeighedWord[], at: number): boolean {
  // A stray character is in some name or other by chance.
  const held = needed.filter(({ credits, isStray }) => credits[at] > 0 && !isStray);
  const named = held.filter(({ credits }) => credits[at] > CREDITS.context);
  if (named.length === needed.length) return true;
  if (!held.some(({ size }) => size > 1)) return false;
  if (named.length === 0) return held.length === needed.length;
  const isTelling =
    named.some(({ isSubject }) => isSubject) || sizeOf(named.filter(({ size }) => size > 1)) >= 3;
  return sizeOf(held) >= (isTelling ? 0.33 : 0.75) * sizeOf(needed);
}

/** Measures each item that has something of every spaced part of the query, and a fair share of its weight. */
export function coversOf(words: WeighedWord[], entries: Entry[]): Cover[] {
  const heavy = words.filter(({ isLight }) => !isLight);
  const needed = heavy.some(({ isStray }) => !isStray) ? heavy : words;
  const parts = [...new Set(needed.map(({ part }) => part))].map((part) =>
    needed.filter((word) => word.part === part),
  );
  const weight = sum(words, (word) => word.weight);
  const neededWeight = sum(needed, (word) => word.weight);
  const isUnbroken = ({ joined }: Fit): boolean => joined === words.length - 1;
  const worthOf = ({ said, share, joined }: Fit): number =>
    (said / weight) * (0.2 + 0.6 * share) + (0.15 * joined) / words.length;

  function rankOf([title, ...aliases]: Fit[]): number {
    if (title.said >= neededWeight && title.share === 1) return RANKS.meansTitle;
    if (title.said >= neededWeight && isUnbroken(title)) return RANKS.inTitle;
    const meansAlias = aliases.some(({ said, share }) => said >= weight && share === 1);
    return meansAlias ? RANKS.isAlias : RANKS.inMaths;
  }

  const creditOf = (at: number): number => sum(words, (word) => word.weight * word.credits[at]) / weight;

  function coverOf(at: number): Cover {
    const { gists } = entries[at];
    const named = needed.filter(({ credits }) => credits[at] > CREDITS.context).length;
    const fits = named > 0 ? gists.map((name) => fitOf(name, words)) : [];
    const bestFit = fits.reduce(
      (best, fit, place) => Math.max(best, worthOf(fit) * (place === 0 ? 1 : 0.9)),
      0,
    );
    const heldShare = sum(words, (word) => (word.credits[at] > 0 ? word.weight : 0)) / weight;
    const isWhole = named === needed.length;
    return {
      at,
      rank: isWhole ? rankOf(fits) : RANKS.inMaths,
      score: creditOf(at) + bestFit + ALL_WORDS_SCORE * heldShare ** 3,
      isWhole,
      isEnough: () =>
        hasMostOf(needed, at) ||
        fits.some((fit) => fit.joined > 0 && isUnbroken(fit)) ||
        (words.some(({ size, credits }) => size > 1 && credits[at] > 0) &&
          fits.some(({ share }) => share > WHOLE_NAME)),
    };
  }

  const candidates = [...new Set(needed.flatMap(({ holders }) => holders))].filter((at) =>
    parts.every((part) => part.some(({ credits }) => credits[at] > 0)),
  );
  const credits = candidates.map(creditOf);
  const least = LEAST_CREDIT * credits.reduce((most, credit) => Math.max(most, credit), 0);
  return candidates.filter((_, place) => credits[place] >= least).map(coverOf);
}
