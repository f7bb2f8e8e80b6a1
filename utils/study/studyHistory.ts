import type { Deed, LogEntry } from '../../Types';
import { type Day, dayOf, type Group, groupByDay, startOf } from './days';

export type Series = 'read' | 'mastered' | 'revised';
export type DayOfWeek = { day: Day } & Record<Series, number>;

/** Taking a mastery off is no study, so it is neither counted nor listed. */
const SERIES_OF: Record<Deed, Series | null> = {
  read: 'read',
  mastered: 'mastered',
  reread: 'revised',
  again: 'revised',
  remembered: 'revised',
  forgot: 'revised',
  unmastered: null,
  reset: null,
};

/** The stretch of the log that `weekOf` needs. */
export function weekSpan(monday: Day): { monday: Day; from: string; until: string } {
  return { monday, from: startOf(monday), until: startOf(monday + 7) };
}

export function weekOf(monday: Day, entries: LogEntry[]): DayOfWeek[] {
  const week = Array.from({ length: 7 }, (_, weekday) => ({
    day: monday + weekday,
    read: 0,
    mastered: 0,
    revised: 0,
  }));
  for (const { deed, at } of entries) {
    const [counts, series] = [week[dayOf(at) - monday], SERIES_OF[deed]];
    if (counts && series) counts[series]++;
  }
  return week;
}

/** Unless `entries` reach the start of the log, their last day may be cut short, and is left out. */
export function historyOf(entries: LogEntry[], today: Day, isWhole: boolean): Group<LogEntry>[] {
  const days = groupByDay(
    entries.filter(({ deed }) => SERIES_OF[deed]),
    ({ at }) => at,
    today,
  );
  return isWhole ? days : days.slice(0, -1);
}
