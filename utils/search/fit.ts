import { SYNONYM_SHARE, type WeighedWord } from './credit';

/** How the words of a reading lie in one name. */
export interface Fit {
  /** The weight of the words that it has. */
  said: number;
  /** How much of the name they are, from 0 to 1. */
  share: number;
  /** How many of them directly follow the word before. */
  joined: number;
}

const NO_FIT: Fit = { said: 0, share: 0, joined: 0 };

/** The parts of a name that hardly count when a pupil leaves them out. */
const SLIGHT = /[与和及其()]|专题|概念|定义|公式|法则|问题/g;

function firstIn(name: string, spellings: string[]): string | undefined {
  for (let at = 0; at < spellings.length; at++) if (name.includes(spellings[at])) return spellings[at];
  return undefined;
}

export function fitOf(name: string, words: WeighedWord[]): Fit {
  let said = 0;
  let joined = 0;
  let end = -1;
  let unsaid = name;
  for (let at = 0; at < words.length; at++) {
    const { gists, synonyms, weight } = words[at];
    const spelling = firstIn(name, gists);
    const found = spelling ?? firstIn(name, synonyms);
    if (found === undefined) {
      end = -1;
      continue;
    }
    said += weight * (spelling ? 1 : SYNONYM_SHARE);
    const isJoined = end >= 0 && name.startsWith(found, end);
    if (isJoined) joined++;
    end = (isJoined ? end : name.indexOf(found)) + found.length;
    unsaid = unsaid.replace(found, '');
  }
  if (said === 0) return NO_FIT;
  const used = name.length - unsaid.length;
  return {
    said,
    share: used / (used + 0.8 * unsaid.replace(SLIGHT, '').length + 0.2 * unsaid.length),
    joined,
  };
}
