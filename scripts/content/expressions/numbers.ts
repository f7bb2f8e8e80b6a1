const DEGREE: number = Math.PI / 180;

/** Equal but for rounding noise. Whole numbers carry none, however large they are. */
export function near(a: number, b: number, tolerance: number = 1e-7): boolean {
  if (!Number.isFinite(a) || !Number.isFinite(b)) return false;
  if (tolerance <= 1e-7 && Number.isSafeInteger(a) && Number.isSafeInteger(b)) return a === b;
  return Math.abs(a - b) <= Math.max(1e-10, tolerance * Math.max(Math.abs(a), Math.abs(b)));
}

export const sin = (degrees: number): number => Math.sin(degrees * DEGREE);
export const cos = (degrees: number): number => Math.cos(degrees * DEGREE);
export const tan = (degrees: number): number => Math.tan(degrees * DEGREE);
export const asin = (ratio: number): number => Math.asin(ratio) / DEGREE;
export const acos = (ratio: number): number => Math.acos(ratio) / DEGREE;
export const atan = (ratio: number): number => Math.atan(ratio) / DEGREE;
export const atan2 = (y: number, x: number): number => Math.atan2(y, x) / DEGREE;

export const range = (lo: number, hi: number): number[] =>
  Array.from({ length: Math.max(0, Math.floor(hi - lo) + 1) }, (_, i) => lo + i);

type Data = (number | number[])[];

export const min = (...data: Data): number => Math.min(...data.flat());
export const max = (...data: Data): number => Math.max(...data.flat());
export const sum = (...data: Data): number => data.flat().reduce((total, value) => total + value, 0);
export const mean = (...data: Data): number => sum(...data) / data.flat().length;

export function median(...data: Data): number {
  const sorted = data.flat().sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export const pairs = <P, Q>(first: P[], second: Q[]): [P, Q][] =>
  first.flatMap((p) => second.map((q): [P, Q] => [p, q]));

export const chance = <T>(outcomes: T[], test: (outcome: T) => boolean): number =>
  outcomes.filter(test).length / outcomes.length;
