import { digestOf } from '../cache';
import { pointFaults } from '../mathsProblems';
import { mutantsByKind } from '../mutants';
import { readSources } from '../readSources';

const { sources } = readSources('content');
const mutants = mutantsByKind(sources);

/** The same slips on every run, spread over all items. `npm run content:slips` tries them all. */
const sampleOf = (all, size) =>
  all
    .map((mutant) => ({ mutant, rank: digestOf(mutant.text) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .slice(0, size)
    .map(({ mutant }) => mutant);

// That the content passes as it is written is the build's own check.
test.each([
  ['formulas', 225, 400, 0.97],
  ['answers', 310, 100, 0.97],
  ['examples', 355, 300, 0.9],
  ['examExamples', 150, 300, 0.9],
  ['correctSolutions', 275, 400, 0.93],
  ['keyPoints', 110, 200, 0.62],
])('A changed sign or digit in the %s is rejected', (kind, fewestItems, size, leastShare) => {
  const sample = sampleOf(mutants[kind], size);
  const rejected = sample.filter((mutant) => mutant.isRejected()).length;
  const items = new Set(mutants[kind].map(({ id }) => id)).size;
  process.stdout.write(
    `${kind}: ${rejected} of ${sample.length} rejected, out of ${mutants[kind].length} slips in ${items} items\n`,
  );
  expect(items).toBeGreaterThanOrEqual(fewestItems);
  expect(rejected / sample.length).toBeGreaterThanOrEqual(leastShare);
});

test('A wrong sign in the proof of Pythagoras is rejected', () => {
  const proof = sources.points.find(({ id }) => id === 'proving-pythagoras-by-area');
  const keyPoints = proof.keyPoints.map((text) => text.replace('c^2=a^2+b^2', 'c^2=a^2-b^2'));
  expect(pointFaults({ ...proof, keyPoints })).toEqual([
    expect.stringContaining('$c^2=a^2-b^2$ does not follow'),
  ]);
});
