import { ONE, ratio, ZERO } from '../exact/ratio';
import { isWhole, minus, order, plus, type Real, signOf, times } from '../exact/real';
import { valueQuantity } from '../exact/values';
import { algebraicAt, hasPole } from '../families/algebraic';
import type { Algebraic } from '../families/types';
import type { Range } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { type Quantity, quantityOf } from '../notation/numberText';
import { infinite, isBounded, quantityOrder } from './branches';
import { constantForm, difference, zerosOfForm } from './meetings';
import type { Part } from './parts';
import { joined, single, type Stretch } from './stretches';

/** A part that is no wave. */
export interface Formula {
  form: Algebraic;
  range: Range | null;
  decimals: boolean;
}

/** A single x, or the x between two neighbouring ones, over which the functions keep their order. */
export interface Cell extends Stretch {
  /** The sign of one function less another there. Null if either has no value. */
  signOf: (first: number, second: number) => number | null;
}

export const X_AXIS: Formula[] = [{ form: constantForm(ZERO), range: null, decimals: false }];

/** Null if one of them is a wave. */
export function formulasOf(parts: Part[]): Formula[] | null {
  const formulas = parts.flatMap(({ form, range, decimals }) => (form ? [{ form, range, decimals }] : []));
  return formulas.length === parts.length ? formulas : null;
}

/** A number strictly between two, which may be infinite. */
export function between(from: Quantity, to: Quantity): Real {
  if (!isBounded(from)) return isBounded(to) ? minus(to.real, ONE) : ZERO;
  return isBounded(to) ? times(plus(from.real, to.real), ratio(1, 2)) : plus(from.real, ONE);
}

/** Null if it holds no whole number. */
function wholeNumbersIn({ from, to }: Stretch): Stretch | null {
  if (from.closed) return isWhole(from.at.real) ? { from, to, wholeOnly: true } : null;
  const [first, last] = [Math.floor(from.at.value) + 1, Math.ceil(to.at.value) - 1];
  const bound = (x: number): Stretch['from'] =>
    Number.isFinite(x)
      ? { at: quantityOf(ratio(x), false), closed: true }
      : { at: infinite(x), closed: false };
  return first <= last ? { from: bound(first), to: bound(last), wholeOnly: true } : null;
}

/** Cuts the x-axis at every end of a range, pole and crossing of some functions. */
export function cellsOf(functions: Formula[][]): Cell[] {
  const all = functions.flat();
  const decimals = all.some((formula) => formula.decimals);
  const crossings = functions.flatMap((own, index) =>
    functions
      .slice(index + 1)
      .flat()
      .flatMap((second) =>
        own.flatMap((first) =>
          zerosOfForm(difference(first.form, second.form)).map((x) => ({ first, second, x })),
        ),
      ),
  );
  const cuts = [
    ...all.flatMap(({ range }) =>
      [range?.from, range?.to].flatMap((end) => (end ? [valueQuantity(end.at)] : [])),
    ),
    ...(all.some(({ form }) => hasPole(form)) ? [quantityOf(ZERO, false)] : []),
    ...crossings.map(({ x }) => quantityOf(x, decimals)),
  ]
    .filter((cut, index, found) => found.findIndex((other) => quantityOrder(cut, other) === 0) === index)
    .sort(quantityOrder);

  function cell(stretch: Stretch, x: Real): Cell[] {
    const here = functions.map((formulas) =>
      formulas.find(
        ({ form, range }) =>
          isInRange(range && { ...range, wholeOnly: false }, x) && !(hasPole(form) && signOf(x) === 0),
      ),
    );
    const kept = here.some((formula) => formula?.range?.wholeOnly) ? wholeNumbersIn(stretch) : stretch;
    const signAt = (first: number, second: number): number | null => {
      const [one, other] = [here[first], here[second]];
      if (!one || !other) return null;
      // A crossing that is rounded would not give 0 if it were put in.
      const crosses = crossings.some(
        (found) =>
          one !== other &&
          [found.first, found.second].every((own) => own === one || own === other) &&
          order(found.x, x) === 0,
      );
      return crosses ? 0 : signOf(algebraicAt(difference(one.form, other.form), x) ?? ZERO);
    };
    return kept ? [{ ...kept, signOf: signAt }] : [];
  }

  return [...cuts, infinite(1)].flatMap((to, index) => {
    const from = cuts[index - 1] ?? infinite(-1);
    const open = cell(
      { from: { at: from, closed: false }, to: { at: to, closed: false } },
      between(from, to),
    );
    return isBounded(to) ? [...open, ...cell(single(to), to.real)] : open;
  });
}

/** Where the first function less the second has a sign. */
export function whereSign(cells: Cell[], sign: number): Stretch[] {
  return joined(cells.filter((cell) => cell.signOf(0, 1) === sign));
}
