import type { Tokens } from '../latex/tokens';
import type { Link } from './chains';
import { amountOf, type Equation, equationOf } from './equations';
import { impliedBy } from './implied';
import type { Curve } from './ledger';
import type { Reading } from './reading';
import { canHold, follows, forced } from './solver';
import { Slip } from './story';
import { isDeclared, isDerived, isTransformed } from './wording';

const PROBES = ['0.7', '1.9', '4.3', '6.1'];

export const isCurve = (run: Link[]): boolean =>
  run[0].left.join() === '@y' && run.every(({ sign, right }) => sign === '=' && right.includes('@x'));

const parametersOf = ({ equation }: Curve): string[] =>
  equation.symbols.filter((symbol) => !/^@[xy]$/.test(symbol));
const at = (rule: Tokens, x: string): Tokens =>
  rule.flatMap((token) => (token === '@x' ? ['(', x, ')'] : [token]));

/** It is the other curve in a new form, or with numbers for its letters. */
function isFormOf(curve: Curve, other: Curve, facts: Equation[]): boolean {
  if (parametersOf(curve).length || !parametersOf(other).length)
    return follows(curve.equation, [...facts, other.equation]);
  return canHold([
    ...facts,
    ...PROBES.flatMap((x) => equationOf(at(curve.rule, x), at(other.rule, x)) ?? []),
  ]);
}

/** Whether the words say that it is one of the curves before it, or name no other that it could be. */
function claimsToBeKnown({ story, ledger, now }: Reading, curve: Curve, facts: Equation[]): boolean {
  if (now.isGiven || isDeclared(now.before) || story.isAssumed(now) || !ledger.curves.length) return false;
  if (
    isTransformed(now.before) ||
    /即\s*$/.test(now.lead) ||
    /(化|写)成(顶点|一般)式[^\n]*$/.test(story.problem)
  )
    return true;
  if (story.problem && /^(（\d）)?(联立|代入)?\s*$/.test(now.before)) return true;
  const values = forced(facts)?.values;
  const isSettled = (other: Curve): boolean =>
    other.isOpen && parametersOf(other).every((symbol) => values?.has(symbol));
  return (
    !now.isSupposed && !parametersOf(curve).length && isDerived(now.before) && ledger.curves.some(isSettled)
  );
}

/** 直线 AB passes through A and B. */
function missedPoint({ story, now }: Reading, { rule }: Curve, facts: Equation[]): string | undefined {
  const name = story.before(now).at(-1)?.latex ?? '';
  if (!/^[A-Z]{2}$/.test(name) || !/直线\s*\$\s*(的[^$，]*|[：是为]\s*)$/.test(now.before)) return undefined;
  const values = forced(facts)?.values;
  return [...name].find((point) => {
    const onLine = equationOf([`@y_${point}`], at(rule, `@x_${point}`));
    return values && onLine?.symbols.every((symbol) => values.has(symbol)) && !onLine.holds(values, 1e-6);
  });
}

/** Reads y = f(x) = g(x). */
export function readCurve(reading: Reading, [first, ...rest]: Link[]): void {
  const { story, ledger, now } = reading;
  const equation = equationOf(first.left, first.right);
  if (!equation) return;
  ledger.forget('@x');
  ledger.forget('@y');
  const facts = ledger.facts.map((fact) => fact.equation);
  const curve: Curve = {
    equation,
    rule: first.right,
    isOpen: false,
    implied: impliedBy(amountOf(first.right)!, true, story),
  };
  curve.isOpen = parametersOf(curve).length > 0;
  // What a part with conditions of its own found need not hold in this one.
  const firm = ledger.facts
    .filter(({ source: { part } }) => !part || part === now.part || !story.hasOwnConditions(part))
    .map((fact) => fact.equation);
  const same = ledger.curves.filter((other) => isFormOf(curve, other, facts) || isFormOf(curve, other, firm));
  if (!same.length && claimsToBeKnown(reading, curve, facts)) {
    throw new Slip(now, first, 'is not the function that the lines before it give');
  }
  if (story.isResult(now)) {
    const wrong = rest.find(({ left, right }) =>
      [equationOf(left, right)].some((step) => step && !follows(step, facts)),
    );
    if (wrong) throw new Slip(now, wrong, 'is not true for every x');
    const point = missedPoint(reading, curve, facts);
    if (point) throw new Slip(now, first, `does not pass through ${point}`);
  }
  if (!curve.isOpen && !now.isGiven) {
    for (const other of same) other.isOpen = false;
    const isFinal = !now.scene && !(now.part && story.hasOwnConditions(now.part));
    if (isFinal) ledger.curves = ledger.curves.filter((other) => !same.includes(other));
  }
  ledger.curves.push(curve);
}
