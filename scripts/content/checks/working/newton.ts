import type { Equation, Values } from './equations';
import { isMeasure } from './quantities';

const MOST_STEPS = 50;
/** After so many steps it has to be closing in. */
const PATIENCE = 12;
const DAMPING = 0.003;
const SMALLEST_MEASURE = 1e-3;
const LARGEST = 1e8;

/** Gaussian elimination on rows that end in their right side. The matrix is positive definite. */
function solveLinear(rows: number[][]): number[] {
  const size = rows.length;
  for (let i = 0; i < size; i++) {
    for (let j = 0; j < size; j++) {
      const factor = j === i ? 0 : rows[j][i] / rows[i][i];
      if (factor) for (let k = i; k <= size; k++) rows[j][k] -= factor * rows[i][k];
    }
  }
  return rows.map((row, i) => row[size] / row[i]);
}

/** A length or an angle moves by a factor, so that it stays positive. */
const moved = (symbol: string, value: number, step: number): number =>
  isMeasure(symbol) ? value * Math.exp(Math.max(-1, Math.min(1, step))) : value + step;

/** The shortest move that would close every gap if the equations were linear. */
function nextStep(
  equations: Equation[],
  unknowns: string[],
  values: Values,
): { step: number[]; distance: number } {
  const rows = unknowns.map(() => Array<number>(unknowns.length + 1).fill(0));
  let distance = 0;
  for (const { symbols, gap } of equations) {
    const here = gap(values);
    const slopes: [number, number][] = [];
    for (const symbol of symbols) {
      const index = unknowns.indexOf(symbol);
      if (index < 0) continue;
      const value = values.get(symbol)!;
      const nudge = isMeasure(symbol) ? 1e-7 : 1e-7 * (Math.abs(value) + 0.01);
      slopes.push([index, (gap(values.set(symbol, moved(symbol, value, nudge))) - here) / nudge]);
      values.set(symbol, value);
    }
    const weight = 1 / (slopes.reduce((total, [, slope]) => total + slope ** 2, 0) + 1e-30);
    // An identity has no slope but that of its rounding noise.
    if (Math.abs(here) < 1e-9 && weight > 1e8) continue;
    distance += weight * here ** 2;
    for (const [i, slope] of slopes) {
      for (const [j, other] of slopes) rows[i][j] += weight * slope * other;
      rows[i][unknowns.length] -= weight * slope * here;
    }
  }
  // Far from a solution, equations that say the same have slopes that almost agree, and would send it anywhere.
  rows.forEach((row, i) => (row[i] += 1e-10 + DAMPING * Math.min(1, distance)));
  return { step: solveLinear(rows), distance };
}

/** Prefers 2 to 1.9999999, which may be a pole or a double root. */
export function tidy(value: number, reach: number): number {
  const round = Math.round(value * 120) / 120 + 0;
  return Math.abs(round - value) < reach ? round : value;
}

/** Moves the unknowns in `values` to a solution by the Gauss–Newton method, and says whether it found one. */
export function descend(
  equations: Equation[],
  unknowns: string[],
  values: Values,
  tolerance: number,
): boolean {
  const allHold = (within: number): boolean => equations.every(({ holds }) => holds(values, within));
  const isDefined = (): boolean => equations.every(({ gap }) => Number.isFinite(gap(values)));
  if (!isDefined()) return false;
  const distances: number[] = [];
  while (distances.length < MOST_STEPS && !allHold(1e-12)) {
    const from = unknowns.map((symbol) => values.get(symbol)!);
    const { step, distance } = nextStep(equations, unknowns, values);
    if (distances.push(distance) > PATIENCE && distance > distances.at(-6)! / 2) break;
    let share = 2;
    do {
      if ((share /= 2) < 0.01) return false;
      unknowns.forEach((symbol, i) => values.set(symbol, moved(symbol, from[i], share * step[i])));
    } while (!isDefined());
    if (step.every((length) => Math.abs(length) < 1e-9)) break;
  }
  if (!allHold(tolerance)) return false;
  const found = unknowns.map((symbol) => values.get(symbol)!);
  unknowns.forEach((symbol, i) => values.set(symbol, tidy(found[i], 2e-5)));
  if (!isDefined()) return false;
  if (!allHold(tolerance)) unknowns.forEach((symbol, i) => values.set(symbol, found[i]));
  return found.every(
    (value, i) => Math.abs(value) < LARGEST && (!isMeasure(unknowns[i]) || value > SMALLEST_MEASURE),
  );
}
