import { createHash } from 'node:crypto';

import { angle, type Point } from './geometry';

export interface Dice {
  helpers: Record<string, unknown>;
  /** False while everything computed so far would come out the same on another draw. */
  wasRolled: () => boolean;
}

/** The random functions of a check. The same seed gives the same values on every machine. */
export function seededDice(seed: number | string): Dice {
  let rolls = 0;
  let bytes: Buffer;
  const unit = (): number => {
    if (rolls % 8 === 0) bytes = createHash('sha256').update(`${seed} ${rolls}`).digest();
    return bytes.readUInt32BE((rolls++ % 8) * 4) / 2 ** 32;
  };
  const real = (lo: number, hi: number): number => lo + unit() * (hi - lo);
  const int = (lo: number, hi: number): number => Math.floor(real(Math.ceil(lo), Math.floor(hi) + 1));
  const nonzero = (lo: number, hi: number): number =>
    (Number.isInteger(lo) && Number.isInteger(hi) ? int(lo, hi) : real(lo, hi)) || nonzero(lo, hi);
  const pick = <T>(...choices: T[]): T => choices[int(0, choices.length - 1)];
  const ints = (count: number, lo: number, hi: number): number[] =>
    Array.from({ length: count }, () => int(lo, hi));
  const point = (): Point => [real(-9, 9), real(-9, 9)];
  const triangle = (): Point[] => {
    const [a, b, c] = [point(), point(), point()];
    return Math.min(angle(a, b, c), angle(b, c, a), angle(c, a, b)) > 15 ? [a, b, c] : triangle();
  };
  return { helpers: { real, int, nonzero, pick, ints, point, triangle }, wasRolled: () => rolls > 0 };
}
