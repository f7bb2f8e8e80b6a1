type Curve = (x: number) => number;

const STEPS = 2000;
const ZERO = 1e-9;

const grid = (lo: number, hi: number): number[] =>
  Array.from({ length: STEPS + 1 }, (_, i) => lo + ((hi - lo) * i) / STEPS);

/** Prefers 2 to 1.9999999999, so that a root can be compared exactly or found to be a pole. */
function tidy(x: number): number {
  const rounded = Math.round(x * 1e4) / 1e4 + 0;
  return Math.abs(rounded - x) < 1e-10 ? rounded : x;
}

function bisect(isLeft: (x: number) => boolean, lo: number, hi: number): number {
  for (let i = 0; i < 60; i++) {
    const middle = (lo + hi) / 2;
    if (isLeft(middle)) lo = middle;
    else hi = middle;
  }
  return (lo + hi) / 2;
}

/** The top of a single hump. Values alone fix a smooth top to 8 digits; a wide slope fixes it to 12. */
function summit(f: Curve, lo: number, hi: number): number {
  const rising = (step: number): number => bisect((x) => f(x + step) > f(x - step), lo, hi);
  const [smooth, sharp] = [rising(1e-4), rising(1e-9)];
  return tidy(f(sharp) - f(smooth) > 1e-12 * (1 + Math.abs(f(smooth))) ? sharp : smooth);
}

export function argmax(f: Curve, lo: number, hi: number): number {
  const xs = grid(lo, hi);
  const heights = xs.map((x) => f(x)).map((y) => (Number.isNaN(y) ? -Infinity : y));
  const best = heights.indexOf(Math.max(...heights));
  const top = summit(f, xs[Math.max(0, best - 1)], xs[Math.min(STEPS, best + 1)]);
  return f(top) >= heights[best] ? top : tidy(xs[best]);
}

export const argmin = (f: Curve, lo: number, hi: number): number => argmax((x) => -f(x), lo, hi);

/** Ascending, with a double root once and no poles. */
export function roots(f: Curve, lo: number, hi: number): number[] {
  const xs = grid(lo, hi);
  const ys = xs.map((x) => f(x));
  const found: number[] = [];
  const crossing = (from: number, to: number): void => {
    const side = Math.sign(f(from));
    const x = tidy(bisect((t) => Math.sign(f(t)) === side, from, to));
    if (Math.abs(f(x)) < 1e-6) found.push(x);
  };
  ys.forEach((y, i) => {
    if (y === 0) found.push(tidy(xs[i]));
    // A root on the grid may hide a second one within the same step.
    if (y === 0 && ys[i + 1] * f(xs[i] + 1e-6) < 0) crossing(xs[i] + 1e-6, xs[i + 1]);
    if (y === 0 && ys[i - 1] * f(xs[i] - 1e-6) < 0) crossing(xs[i - 1], xs[i] - 1e-6);
    if (y * ys[i + 1] < 0) crossing(xs[i], xs[i + 1]);
    const side = Math.sign(y);
    if (side * ys[i - 1] > side * y * (1 + ZERO) && side * ys[i + 1] >= side * y * (1 - ZERO)) {
      const turn = summit((x) => -side * f(x), xs[i - 1], xs[i + 1]);
      if (Math.abs(f(turn)) < ZERO) found.push(turn);
      else if (side * f(turn) < 0) {
        crossing(xs[i - 1], turn);
        crossing(turn, xs[i + 1]);
      }
    }
  });
  return found.sort((a, b) => a - b).filter((x, i) => i === 0 || x - found[i - 1] > 1e-5);
}
