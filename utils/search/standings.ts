import type { Library } from './library';
import { type Meaning, meaningOf, takingTurns } from './meaning';
import type { Query } from './query';
import { literalStandings, RANKS, type Standing } from './ranks';
import { isPinyin, readStretches, readWords, withKinds } from './reading';
import { soundAlikes } from './soundAlikes';

/** A reading word by word finds more, so it is kept unless it is clearly worse. */
const SOUND_HANDICAP = 0.1;

/** The better of two readings: word by word, or as one stretch of a name that sounds the same. */
async function bestMeaning(query: Query, literal: Standing[], library: Library): Promise<Meaning> {
  const { lexicon } = library;
  const [text] = query.phrase;
  const words = readWords(query, lexicon);
  const byWords = (): Promise<Meaning> => meaningOf(literal.length > 0 ? words : withKinds(words), library);
  // Characters that are found as they stand are no slip, and letters that are an alias, such as HL, no initials.
  const isMeant = literal.some(({ rank }) => !isPinyin(text) || rank === RANKS.isAlias);
  const alikes = isMeant ? [] : soundAlikes(text, lexicon);
  if (alikes.length === 0) return byWords();
  const bySound = await meaningOf(readStretches(alikes), library);
  if (isPinyin(text)) return takingTurns(bySound, library);
  const spelt = await byWords();
  const whole = spelt.covers.find(({ isWhole }) => isWhole);
  return whole && whole.score >= (bySound.covers[0]?.score ?? 0) - SOUND_HANDICAP ? spelt : bySound;
}

export interface Standings {
  /** Best first. */
  found: Standing[];
  meaning: Meaning;
  /** Whether the best item is there for its meaning, and does not have the query as it stands. */
  isReworded: boolean;
}

/** Joins what the query finds as it stands with what it finds by its meaning. */
export async function standingsOf(query: Query, library: Library): Promise<Standings> {
  const { entries } = library;
  const literal = await literalStandings(query, library);
  const meaning = await bestMeaning(query, literal, library);
  const isSpelt = isPinyin(query.phrase[0]) && !query.phrase.includes(meaning.words[0]?.spellings[0]);
  const titled = new Set(
    literal.filter(({ rank }) => rank <= RANKS.inTitle).map(({ at }) => entries[at].type),
  );

  const standings = new Map(literal.map((standing) => [standing.at, standing]));
  const reworded = new Set<number>();
  meaning.covers.forEach(({ at, rank, score, isWhole }) => {
    const asItStands = standings.get(at);
    if (isSpelt && asItStands && asItStands.rank < RANKS.pinyin) return;
    if (asItStands && !isSpelt) {
      standings.set(at, { at, rank: Math.min(rank, asItStands.rank), score: score + asItStands.score });
    } else if (isWhole || !titled.has(entries[at].type)) {
      // Where titles have the query as it stands, a part of it is no answer.
      standings.set(at, { at, rank: isSpelt ? RANKS.pinyin : rank, score });
      reworded.add(at);
    }
  });
  const found = [...standings.values()].sort((a, b) => a.rank - b.rank || b.score - a.score || a.at - b.at);
  return { found, meaning, isReworded: reworded.has(found[0]?.at) };
}
