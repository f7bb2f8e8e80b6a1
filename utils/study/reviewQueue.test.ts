import fc from 'fast-check';

import { reviewQueue } from './reviewQueue';

test('Any run of Mastered and Again moves the queue as it would move a pile of cards', () => {
  const ids = [...'abcdef'];
  fc.assert(
    fc.property(fc.subarray(ids), fc.array(fc.boolean(), { maxLength: 30 }), (known, answers) => {
      const mastered = new Set(known);
      const pile = ids.filter((id) => !mastered.has(id));
      const postponed = [];
      for (const isKnown of answers) {
        const top = pile.shift();
        if (top === undefined) break;
        if (isKnown) mastered.add(top);
        else {
          pile.push(top);
          postponed.push(top);
        }
        expect(reviewQueue(ids, (id) => mastered.has(id), postponed)).toEqual(pile);
      }
    }),
  );
});
