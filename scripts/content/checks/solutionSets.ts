import { type Bindings, type Expression, namesIn, sourceOf } from '../expressions';
import { range } from '../expressions/numbers';
import { roots } from '../expressions/solving';
import { conditionOf } from './answers';
import { type Conditions, type Draw, drawOnce } from './draws';
import type { Claim } from './latex/claims';
import { show, toNumber } from './latex/values';
import type { Problem } from './shown';

const GRID: number[] = [
  ...range(-120, 120).map((n) => n / 12),
  ...range(-50, 50).map((n) => n / 5),
  ...range(-200, 200),
  ...[-1e4, -1e3, 1e3, 1e4],
];

/** Where the two sides of any relation meet: the only places, poles aside, where a claim can change. */
function boundaries(claim: Claim, namesAt: (x: number) => Bindings): number[] {
  return claim.chains.flatMap((chain) =>
    [1, -1].flatMap((sign) => {
      const sidesAt = (x: number): number[] => chain.values({ names: namesAt(x), sign }).map(toNumber);
      const [start, shifted] = [sidesAt(0.37), chain.values({ names: namesAt(0.37), sign: 1 }).map(toNumber)];
      if (sign < 0 && show(start) === show(shifted)) return [];
      return start.slice(1).flatMap((_, i) => {
        const gap = (x: number): number => {
          const sides = sidesAt(x);
          return sides[i] - sides[i + 1];
        };
        const found = [...roots(gap, -50, 50), ...roots(gap, -1e4, 1e4)];
        // Sides that agree everywhere have no boundary.
        return found.length > 40 ? [] : found;
      });
    }),
  );
}

/** Finds a value of `unknown` at which the answer and the expression disagree. */
export function disagreement(
  answer: string,
  check: Conditions & { solves: Expression; for: string },
  given: Bindings,
  problem: Problem,
): string | undefined {
  const unknown = check.for;
  const dependsOnUnknown = namesIn(sourceOf(Object.values(check.let ?? {}))).includes(unknown);
  let compared = 0;
  for (let seed = 0; seed < 200 && compared < 3; seed++) {
    const drawAt = (x: number): Draw => drawOnce(check, seed, { ...given, [unknown]: x }, problem.helpers);
    const draw = drawAt(0.37);
    const namesAt = (x: number): Bindings => ({
      ...(dependsOnUnknown ? drawAt(x) : draw).names,
      [unknown]: x,
    });
    const isAllowed = (x: number): boolean => Boolean(draw.compute(check.where ?? true, namesAt(x)));
    const solves = (x: number): boolean => {
      const truth = draw.compute(check.solves, namesAt(x));
      if (typeof truth !== 'boolean') throw new Error(`"solves" gives ${show(truth)}, not true or false`);
      return truth;
    };
    const grid = GRID.filter(isAllowed);
    if (grid.length) {
      const truths = new Map(grid.map((x) => [x, solves(x)]));
      const condition = conditionOf(answer, unknown, draw.names);
      const edges = [condition, ...problem.claims.filter((claim) => canRead(claim, namesAt(0.37)))]
        .flatMap((claim) => boundaries(claim, namesAt))
        .flatMap((x) => [0, -0.01, 0.01].map((step) => x + step * Math.max(1, Math.abs(x))));
      for (const x of [...grid, ...edges.filter(isAllowed)]) {
        const truth = truths.get(x) ?? solves(x);
        if (truth === !condition.objection({ names: namesAt(x) })) continue;
        return `${unknown} = ${show(x)} ${truth ? 'is a solution that it leaves out' : 'is in it, but is no solution'}`;
      }
      compared++;
    }
    if (!draw.isRandom()) break;
  }
  if (!compared) throw new Error('"where" accepts no value');
  return undefined;
}

/** False for a relation that `shown` read with letters of its own, as in `shown(1, { x: 2 })`. */
function canRead(claim: Claim, names: Bindings): boolean {
  try {
    claim.chains.forEach((chain) => chain.values({ names, sign: 1 }).map(toNumber));
    return true;
  } catch {
    return false;
  }
}
