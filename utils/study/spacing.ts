import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import type { Memory } from '../../Types';
import { DAY_MS } from './days';

const scheduler = fsrs({ enable_short_term: false, maximum_interval: 365 });

/** Lateness beyond this earns no longer gap, since it may only be a clock that jumped. */
const CREDITED_LATENESS = 30;

/** FSRS needs only the days between two answers, so every card's last answer is put at this moment. */
const START = new Date(0);

function answered(card: Card, days: number, remembered: boolean): Memory {
  const next = scheduler.next(card, new Date(days * DAY_MS), remembered ? Rating.Good : Rating.Again).card;
  return { stability: next.stability, difficulty: next.difficulty, gap: next.scheduled_days };
}

/** Mastering or starring an item counts as its first good answer. */
export const FIRST_MEMORY = answered(createEmptyCard(START), 0, true);

/** `days` have passed since the last answer. Below 0 the clock was set back, and the check counts as on time. */
export function memoryAfter(
  { stability, difficulty, gap }: Memory,
  days: number,
  remembered: boolean,
): Memory {
  const card = { ...createEmptyCard(START), state: State.Review, last_review: START, stability, difficulty };
  return answered(card, days < 0 ? gap : Math.min(days, gap + CREDITED_LATENESS), remembered);
}
