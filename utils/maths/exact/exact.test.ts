import fc from 'fast-check';

import { reduced } from './ratio';
import { rootOfRatio } from './surd';

const euclid = (a, b) => (b === 0n ? (a < 0n ? -a : a) : euclid(b, a % b));
/** On both sides of the size at which doubles give way to BigInts. */
const wholes = fc.oneof(
  fc.bigInt(1n, 1000n),
  fc.bigInt(2n ** 53n - 20n, 2n ** 53n + 20n),
  fc.bigInt(1n, 2n ** 80n),
);
const signs = fc.constantFrom(1n, -1n);

test('A reduced fraction keeps its value, and has lowest terms and a positive denominator', () => {
  fc.assert(
    fc.property(wholes, wholes, fc.oneof(fc.constant(1n), wholes), signs, signs, (a, b, both, up, down) => {
      const [top, bottom] = [up * a * both, down * b * both];
      const { n, d } = reduced(top, bottom);
      expect(n * bottom === top * d && d > 0n && euclid(n, d) === 1n).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('A square root squares to its number, and no small square is left under its sign', () => {
  fc.assert(
    fc.property(wholes, fc.bigInt(1n, 1000n), (rest, factor) => {
      const square = rest * factor * factor;
      const { n, root } = rootOfRatio({ n: square, d: 1n });
      const [outside, inside] = root ? [root.times.n, root.of] : [n, 1n];
      expect(outside * outside * inside === square && outside % factor === 0n).toBe(true);
    }),
    { numRuns: 300 },
  );
});
