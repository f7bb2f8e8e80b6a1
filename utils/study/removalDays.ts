import type { RemovedFavourite } from '../../Types';
import { type Day, dayOf } from './days';

export const KEPT_DAYS = 30;

/** 0 on the last day that a removed favourite is kept. */
export function daysLeft({ removedAt }: RemovedFavourite, today: Day): number {
  return Math.min(KEPT_DAYS, dayOf(removedAt) + KEPT_DAYS - today);
}
