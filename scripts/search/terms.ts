import type { SearchTables } from '../../Types';
import { LONGEST_WORD } from '../../utils/search/splitWords';
import { anyOf, PARTICLES, QUESTION_WORDS } from '../../utils/search/wording';

/** What parts one phrase from the next: all but Chinese characters, and a few that are in no term. */
const BREAK = /[^\u4e00-\u9fff]+|及其|[的与是在把吗]/;
/** A longer term is kept if it makes up this share of the uses of a term inside it, as 三角形 does of 三角. */
const LEAST_SHARE = 0.3;
const COMMON_COUNT = 12;
const RARE_COUNT = 3;

function tally(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** A term is a run of characters that begins some phrases and ends others. Its count is the mean of the two. */
function candidatesIn(text: string): Map<string, number> {
  const [starts, ends] = [new Map<string, number>(), new Map<string, number>()];
  for (const phrase of text.split(BREAK)) {
    for (let length = 1; length <= Math.min(phrase.length, LONGEST_WORD); length++) {
      tally(starts, phrase.slice(0, length));
      tally(ends, phrase.slice(-length));
    }
  }
  const both = [...starts].filter(([term]) => ends.has(term));
  return new Map(both.map(([term, count]) => [term, Math.round(Math.sqrt(count * ends.get(term)!))]));
}

/** Search covers a query with short terms, so 二次函数 is left to 二次 and 函数, and 求面积 to 面积. */
function isCompound(term: string, counts: Map<string, number>): boolean {
  for (let cut = 1; cut < term.length; cut++) {
    const known = [term.slice(0, cut), term.slice(cut)].filter((part) => part.length > 1 && counts.has(part));
    if (known.length === 2 || known.some((part) => counts.get(term)! < LEAST_SHARE * counts.get(part)!))
      return true;
  }
  return false;
}

/** What is left of the names around the commonest terms, which sets free the 韦达 of 韦达定理. */
function remaindersOf(names: string, counts: Map<string, number>): string {
  const common = [...counts].filter(([term, count]) => term.length > 1 && count >= COMMON_COUNT);
  return names.split(anyOf(common.map(([term]) => term))).join('\n');
}

/** A chance pairing with a word that search passes over, such as 哪个角 or 找点, and unlike 中点. */
function isPadded(term: string, count: number): boolean {
  const has = (word: string): boolean => term.includes(word);
  return QUESTION_WORDS.some(has) || (count < RARE_COUNT && PARTICLES.some(has));
}

/** The content's own terms, found from how its names and its text use them. */
export function termsOf(names: string, text: string): Pick<SearchTables, 'nameTerms' | 'textTerms'> {
  const content = `${names}\n${text}`;
  const counts = candidatesIn(`${content}\n${remaindersOf(names, candidatesIn(content))}`);
  const wholeNames = new Set(names.split(BREAK));
  const simple = [...counts].filter(
    ([term, count]) => !isCompound(term, counts) && (wholeNames.has(term) || !isPadded(term, count)),
  );
  const isOfNames = (term: string): boolean =>
    term.length > 1 ? names.includes(term) : wholeNames.has(term);
  const isOfText = (term: string): boolean =>
    term.length === 2 && !isOfNames(term) && !PARTICLES.some((particle) => term.includes(particle));
  return {
    nameTerms: Object.fromEntries(simple.filter(([term]) => isOfNames(term))),
    textTerms: Object.fromEntries(simple.filter(([term]) => isOfText(term))),
  };
}
