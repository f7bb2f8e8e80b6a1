import { type Cover, coversOf } from './cover';
import { weigh, type WeighedWord } from './credit';
import type { Library } from './library';
import type { Reading } from './reading';

/** An item that scores less than this share of the best is left out, unless its names have every word. */
const LEAST_SHARE = 0.45;
const LATER_ROW_SHARE = 0.85;

/** What a reading finds. */
export interface Meaning {
  words: WeighedWord[];
  /** Best first. None, unless some item has enough of the words. */
  covers: Cover[];
}

export async function meaningOf(reading: Reading, library: Library): Promise<Meaning> {
  const words: WeighedWord[] = [];
  for (const word of reading) {
    const weighed = await weigh(word, library);
    const times = reading.filter(({ spellings }) => spellings[0] === word.spellings[0]).length;
    words.push({ ...weighed, weight: weighed.weight / times });
  }
  const covers = coversOf(words, library.entries).sort((a, b) => b.score - a.score);
  const best = covers.find((cover) => cover.isEnough());
  return {
    words,
    covers: best ? covers.filter(({ score, isWhole }) => isWhole || score >= LEAST_SHARE * best.score) : [],
  };
}

/** One sound can be several words, as zhongxin is 中心 and 重心. Each gets a row of a group before any gets many. */
export function takingTurns({ words, covers }: Meaning, { entries }: Library): Meaning {
  const rows = new Map<string, number>();
  const lowered = covers.map((cover) => {
    const { type, gists } = entries[cover.at];
    const key = `${type} ${words[0].gists.find((word) => gists.some((name) => name.includes(word)))}`;
    const earlier = rows.get(key) ?? 0;
    rows.set(key, earlier + 1);
    return earlier === 0 ? cover : { ...cover, score: LATER_ROW_SHARE * cover.score };
  });
  return { words, covers: lowered };
}
