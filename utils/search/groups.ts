import type { ContentType } from '../../Types';
import type { Entry } from './entries';
import { RANKS, type Standing } from './ranks';

const TYPES: ContentType[] = ['point', 'formula', 'mistake'];
const CLEAR_LEAD = 1.2;

function isClearlyBetter(one: Standing, other: Standing): boolean {
  if (one.rank <= RANKS.meansTitle) return other.rank > RANKS.meansTitle;
  return other.rank >= RANKS.inMaths && one.score > CLEAR_LEAD * other.score;
}

/** The keyboard hides all but the top group. Groups keep their usual order, so as not to jump, unless that hides the answer. */
export function groupsOf(found: Standing[], entries: Entry[]): ContentType[] {
  const bests = TYPES.flatMap((type) => found.find(({ at }) => entries[at].type === type) ?? []);
  const leader = bests.length > 1 && isClearlyBetter(found[0], bests[0]) ? found[0] : bests[0];
  return [...new Set([leader, ...bests])].filter(Boolean).map(({ at }) => entries[at].type);
}
