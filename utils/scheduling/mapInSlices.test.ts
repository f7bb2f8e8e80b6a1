import { mapInSlices } from './mapInSlices';

test('A long map gives way to other work, and keeps its order', async () => {
  const done = [];
  jest.spyOn(performance, 'now').mockImplementation(() => done.length * 10);
  setTimeout(() => done.push('tap'));
  const results = await mapInSlices([...'abcde'], (letter, index) => done.push(letter) && letter + index);
  expect(results).toEqual(['a0', 'b1', 'c2', 'd3', 'e4']);
  expect(done).toEqual(['a', 'b', 'c', 'tap', 'd', 'e']);
});
