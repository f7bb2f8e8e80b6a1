import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { dayOf, dayTitle, groupByDay, weekdayOf } from './days';

const noon = (year, month, date) => new Date(year, month - 1, date, 12).toISOString();
const moment = fc.date({ min: new Date(2026, 11, 28), max: new Date(2027, 0, 4), noInvalidDate: true });

/** A process keeps the time zone that it started in, so each zone gets one of its own. */
function daysIn(zone, moments) {
  const script = `
    const days = ${JSON.stringify(moments)}.map(${dayOf});
    console.log(JSON.stringify(days.map((day) => new Date(day * DAY_MS).toISOString().slice(0, 10))));`;
  const output = execFileSync(process.execPath, ['-e', `const DAY_MS = 864e5; ${script}`], {
    env: { ...process.env, TZ: zone },
  });
  return JSON.parse(output.toString());
}

test('A day starts at midnight on the device, not in Greenwich', () => {
  const moments = ['2027-01-05T15:59:59Z', '2027-01-05T16:00:00Z'];
  expect(daysIn('Asia/Shanghai', moments)).toEqual(['2027-01-05', '2027-01-06']);
  expect(daysIn('Pacific/Honolulu', moments)).toEqual(['2027-01-05', '2027-01-05']);
});

test('A day of 23 or 25 hours is one day', () => {
  const spring = [
    '2027-03-14T04:59:00Z',
    '2027-03-14T05:00:00Z',
    '2027-03-15T03:59:00Z',
    '2027-03-15T04:00:00Z',
  ];
  const autumn = [
    '2027-11-07T03:59:00Z',
    '2027-11-07T04:00:00Z',
    '2027-11-08T04:59:00Z',
    '2027-11-08T05:00:00Z',
  ];
  expect(daysIn('America/New_York', [...spring, ...autumn])).toEqual([
    ...['2027-03-13', '2027-03-14', '2027-03-14', '2027-03-15'],
    ...['2027-11-06', '2027-11-07', '2027-11-07', '2027-11-08'],
  ]);
});

test('Weekdays count from Monday', () => {
  expect([4, 6, 10].map((date) => weekdayOf(dayOf(noon(2027, 1, date))))).toEqual([0, 2, 6]);
});

test('A day is named as today, yesterday, a date of this year or a date of another', () => {
  const title = (...date) => dayTitle(dayOf(noon(...date)), dayOf(noon(2027, 1, 6)));
  expect([
    title(2027, 1, 6),
    title(2027, 1, 5),
    title(2027, 1, 4),
    title(2026, 12, 31),
    title(2027, 1, 7),
  ]).toEqual(['Today', 'Yesterday', 'Monday 4 Jan', '31 Dec 2026', 'Thursday 7 Jan']);
});

test('Groups keep the order of their items, hold one date each, and have keys of their own', () => {
  fc.assert(
    fc.property(fc.array(moment), (dates) => {
      const groups = groupByDay(dates, (date) => date.toISOString(), 0);
      const names = groups.map(({ items }) => [...new Set(items.map((date) => date.toDateString()))]);
      expect(groups.flatMap(({ items }) => items)).toEqual(dates);
      expect(names.filter((name) => name.length !== 1)).toEqual([]);
      expect(names.filter(([name], index) => name === names[index - 1]?.[0])).toEqual([]);
      expect(new Set(groups.map(({ key }) => key)).size).toBe(groups.length);
    }),
  );
});
