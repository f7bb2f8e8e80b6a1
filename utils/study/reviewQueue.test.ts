import fc from 'fast-check';

import { syllabusOf } from '../content/syllabus';
import { idsInScope, postpone, reviewQueue } from './reviewQueue';
import { fixtureContent, fixtureMistake } from '../testing/fixtureContent';

const syllabus = syllabusOf(
  fixtureContent({
    mistakeCategories: [{ id: 'signs' }, { id: 'circles' }],
    mistakes: [
      fixtureMistake('c1', { categoryId: 'circles' }),
      fixtureMistake('s1'),
      fixtureMistake('s2'),
      fixtureMistake('c2', { categoryId: 'circles' }),
    ],
  }),
);

test('A scope is everything, a category or the starred mistakes, in category and item order', () => {
  const starred = new Set(['c2', 'gone', 's2']);
  expect(idsInScope(syllabus, 'all', starred)).toEqual(['s1', 's2', 'c1', 'c2']);
  expect(idsInScope(syllabus, 'circles', starred)).toEqual(['c1', 'c2']);
  expect(idsInScope(syllabus, 'favourites', starred)).toEqual(['s2', 'c2']);
  expect(idsInScope(syllabus, 'constructor', starred)).toBeNull();
});

test('Any run of Mastered and Again moves the queue as it would move a pile of cards', () => {
  const ids = [...'abcdef'];
  fc.assert(
    fc.property(fc.subarray(ids), fc.array(fc.boolean(), { maxLength: 30 }), (known, answers) => {
      const mastered = new Set(known);
      const pile = ids.filter((id) => !mastered.has(id));
      let postponed = [];
      for (const isKnown of answers) {
        const top = pile.shift();
        if (top === undefined) break;
        if (isKnown) mastered.add(top);
        else {
          pile.push(top);
          postponed = postpone(postponed, top);
        }
        expect(reviewQueue(ids, (id) => mastered.has(id), postponed)).toEqual(pile);
      }
    }),
  );
});
