import fc from 'fast-check';

import { dayOf, groupByDay } from './days';
import { studyEvents, weekOf } from './studyHistory';

/** Monday is the 4th. */
const january = (date, hour = 12) => new Date(2027, 0, date, hour).toISOString();

test('The history is newest first even if the clock was set back, and leaves out mastery that is off', () => {
  const reads = [
    { pointId: 'first', firstReadAt: january(9), sequence: 1 },
    { pointId: 'last', firstReadAt: january(2), sequence: 4 },
  ];
  const mastery = [
    { mistakeId: 'second', mastered: true, updatedAt: january(3), sequence: 2 },
    { mistakeId: 'undone', mastered: false, updatedAt: january(3), sequence: 3 },
  ];
  expect(studyEvents(reads, mastery).map(({ id }) => id)).toEqual(['last', 'second', 'first']);
});

test('On any day of a week, the chart counts the events of its Monday to its Sunday', () => {
  const event = fc.record({
    type: fc.constantFrom('point', 'mistake'),
    date: fc.integer({ min: 1, max: 13 }),
    hour: fc.constantFrom(0, 12, 23),
  });
  fc.assert(
    fc.property(fc.array(event, { size: 'medium' }), fc.integer({ min: 4, max: 10 }), (events, today) => {
      const count = (type, date) => events.filter((one) => one.type === type && one.date === date).length;
      const history = groupByDay(events, ({ date, hour }) => january(date, hour));
      expect(weekOf(dayOf(january(today)), history)).toMatchObject(
        [4, 5, 6, 7, 8, 9, 10].map((date) => ({
          read: count('point', date),
          mastered: count('mistake', date),
        })),
      );
    }),
  );
});
