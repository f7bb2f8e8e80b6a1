import { type ExactPoint, exactPoint } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { signOf } from '../exact/real';
import { isDecimal } from '../exact/values';
import { algebraicAt, pointList } from '../families/algebraic';
import type { Algebraic } from '../families/types';
import type { Piece } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { maths } from '../notation/notation';
import { formInLetter, onlyLetter } from './inLetter';
import { zerosOfForm } from './meetings';
import type { Fact } from './types';
import type { FeatureWords } from './words';

/** Where all that multiplies a power of the letter is 0. */
function fixedPointsOf(piece: Piece, letter: string): ExactPoint[] {
  const form = formInLetter(piece, letter);
  if (!form) return [];
  const factorOf = (power: number): Algebraic => ({
    a: form.a.get(power) ?? ZERO,
    b: form.b.get(power) ?? ZERO,
    c: form.c.get(power) ?? ZERO,
    overX: form.overX.get(power) ?? ZERO,
  });
  const powers = new Set(Object.values(form).flatMap((own) => [...own.keys()]));
  const factors = [...powers].filter((power) => power !== 0).map(factorOf);
  const decimals = Object.values(piece.params).some((value) =>
    (value.inLetters?.map(({ coefficient }) => coefficient) ?? [value]).some(isDecimal),
  );
  return factors
    .slice(0, 1)
    .flatMap(zerosOfForm)
    .flatMap((x) => {
      const y = algebraicAt(factorOf(0), x);
      const isFixed = factors.every((factor) => signOf(algebraicAt(factor, x) ?? 1) === 0);
      return y !== null && isFixed && isInRange(piece.range, x) ? [exactPoint(x, y, decimals)] : [];
    });
}

/** The points that the graph passes through whatever its one letter is (恒过定点). */
export function fixedPointFact(pieces: Piece[], words: FeatureWords): Fact | undefined {
  const letter = onlyLetter(pieces);
  const points = letter ? pieces.flatMap((piece) => fixedPointsOf(piece, letter)) : [];
  if (!letter || points.length === 0) return undefined;
  return { lines: [words.fixedPoints(maths(letter), pointList(points, words))], shows: { points } };
}
