import type { Mastery, ReadMark } from '../../Types';
import { type Day, dayOf, type Group, weekdayOf } from './days';

export interface StudyEvent {
  type: 'point' | 'mistake';
  id: string;
  at: string;
  sequence: number;
}

export interface DayOfWeek {
  day: Day;
  read: number;
  mastered: number;
}

/** First readings and masterings, the latest first whatever the clock said. */
export function studyEvents(reads: Iterable<ReadMark>, mastery: Iterable<Mastery>): StudyEvent[] {
  const events: StudyEvent[] = [];
  for (const { pointId, firstReadAt, sequence } of reads)
    events.push({ type: 'point', id: pointId, at: firstReadAt, sequence });
  for (const { mistakeId, mastered, updatedAt, sequence } of mastery)
    if (mastered) events.push({ type: 'mistake', id: mistakeId, at: updatedAt, sequence });
  return events.sort((a, b) => b.sequence - a.sequence);
}

/** Monday to Sunday of the week that holds `today`. */
export function weekOf(today: Day, history: Group<StudyEvent>[]): DayOfWeek[] {
  const monday = today - weekdayOf(today);
  return Array.from({ length: 7 }, (_, weekday) => {
    const day = monday + weekday;
    const events = history.flatMap((group) => (dayOf(group.items[0].at) === day ? group.items : []));
    const read = events.filter(({ type }) => type === 'point').length;
    return { day, read, mastered: events.length - read };
  });
}
