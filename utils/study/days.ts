import { calendarStrings } from '../strings/calendar';

/** A date on the device's calendar, counted from 1 January 1970. A day of 23 or 25 hours still counts 1. */
export type Day = number;

export interface Group<Item> {
  key: string;
  title: string;
  items: Item[];
}

export const DAY_MS = 86_400_000;

export function dayOf(moment: string | number): Day {
  const local = new Date(moment);
  return Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()) / DAY_MS;
}

/** The day's first moment in the device's time zone, written as stored times are. */
export function startOf(day: Day): string {
  return new Date(1970, 0, 1 + day).toISOString();
}

/** 0 for Monday. */
export function weekdayOf(day: Day): number {
  return (new Date(day * DAY_MS).getUTCDay() + 6) % 7;
}

export function dayTitle(day: Day, today: Day): string {
  if (day === today) return calendarStrings.today;
  if (day === today - 1) return calendarStrings.yesterday;
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  return year === new Date(today * DAY_MS).getUTCFullYear()
    ? calendarStrings.thisYear(
        calendarStrings.weekdays[weekdayOf(day)],
        date.getUTCMonth(),
        date.getUTCDate(),
      )
    : calendarStrings.otherYear(year, date.getUTCMonth(), date.getUTCDate());
}

export function weekTitle(monday: Day, today: Day): string {
  if (today - monday < 14) return today - monday < 7 ? calendarStrings.thisWeek : calendarStrings.lastWeek;
  const [first, last, now] = [monday, monday + 6, today].map((day) => new Date(day * DAY_MS));
  const [from, to] = [first, last].map((date) => calendarStrings.date(date.getUTCMonth(), date.getUTCDate()));
  const year = last.getUTCFullYear();
  return `${from} – ${year === now.getUTCFullYear() ? to : calendarStrings.otherYear(year, last.getUTCMonth(), last.getUTCDate())}`;
}

/** Groups neighbours and never reorders, so after the clock was set back a day can have two groups. */
export function groupByDay<Item>(items: Item[], momentOf: (item: Item) => string, today: Day): Group<Item>[] {
  const groups: (Group<Item> & { day: Day })[] = [];
  const groupsOfDay = new Map<Day, number>();
  for (const item of items) {
    const day = dayOf(momentOf(item));
    const last = groups.at(-1);
    if (last?.day === day) last.items.push(item);
    else {
      const earlier = groupsOfDay.get(day) ?? 0;
      groupsOfDay.set(day, earlier + 1);
      groups.push({ key: `${day}/${earlier}`, title: dayTitle(day, today), day, items: [item] });
    }
  }
  return groups;
}
