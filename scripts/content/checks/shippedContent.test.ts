import { mutantsOf } from './testing/mutations';

const mutants = mutantsOf('content');

test.each([
  ['formula', 120, 0.95],
  ['mistake', 150, 0.99],
])('a changed sign or digit in a checked %s is rejected', (kind, fewestItems, leastShare) => {
  const ofKind = mutants.filter((mutant) => mutant.kind === kind);
  const survivors = ofKind.filter((mutant) => !mutant.isRejected);
  // Most changes that survive leave a true statement, as when 0 < sin A < 1 becomes 0 < sin A < 2.
  process.stdout.write(
    `${kind}s: ${ofKind.length - survivors.length} of ${ofKind.length} changes rejected\n`,
  );
  expect(new Set(ofKind.map((mutant) => mutant.id)).size).toBeGreaterThanOrEqual(fewestItems);
  expect(1 - survivors.length / ofKind.length).toBeGreaterThanOrEqual(leastShare);
});
