import type { Link } from './chains';
import { amountOf, type Equation, equationOf } from './equations';
import { impliedBy } from './implied';
import type { Curve } from './ledger';
import type { Reading } from './reading';
import { follows, forced } from './solver';
import type { Statement } from './statements';
import { Slip, type Story } from './story';
import { isDerived, isTransformed } from './wording';

export const isCurve = (run: Link[]): boolean =>
  run[0].left.join() === '@y' && run.every(({ sign, right }) => sign === '=' && right.includes('@x'));

const parametersOf = ({ symbols }: Equation): string[] => symbols.filter((symbol) => !/^@[xy]$/.test(symbol));

/** 直线 AB 的解析式 passes through A and B. */
function missedPoint(
  story: Story,
  now: Statement,
  [{ right }]: Link[],
  facts: Equation[],
): string | undefined {
  const name = story.before(now).at(-1)?.latex ?? '';
  if (!/^[A-Z]{2}$/.test(name) || !/直线\s*\$\s*(的[^$，]*|：\s*)$/.test(now.before)) return undefined;
  const values = forced(facts)?.values;
  return [...name].find((point) => {
    const onLine = equationOf(
      [`@y_${point}`],
      right.map((token) => (token === '@x' ? `@x_${point}` : token)),
    );
    return values && onLine?.symbols.every((symbol) => values.has(symbol)) && !onLine.holds(values, 1e-6);
  });
}

/** Reads y = f(x) = g(x). A function that is worked out must be the one that its letters now make. */
export function readCurve({ story, ledger, now }: Reading, run: Link[]): void {
  const [first, ...rest] = run;
  const equation = equationOf(first.left, first.right);
  if (!equation) return;
  ledger.forget('@x');
  ledger.forget('@y');
  const facts = ledger.facts.map((fact) => fact.equation);
  const same = ledger.curves.filter((curve) => follows(equation, [...facts, curve.equation]));
  if (story.isResult(now)) {
    const values = forced(facts)?.values;
    const isSettled = (curve: Curve): boolean =>
      curve.isOpen && parametersOf(curve.equation).every((symbol) => values?.has(symbol));
    const isWorkedOut =
      !parametersOf(equation).length && isDerived(now.before) && ledger.curves.some(isSettled);
    const isRewritten =
      isTransformed(now.before) ||
      /即\s*$/.test(now.lead) ||
      /(化|写)成(顶点|一般)式[^\n]*$/.test(story.problem);
    if (!same.length && (isWorkedOut || (isRewritten && ledger.curves.length))) {
      throw new Slip(now, first, 'is not the function that the lines before it give');
    }
    const wrong = rest.find(({ left, right }) =>
      [equationOf(left, right)].some((step) => step && !follows(step, facts)),
    );
    if (wrong) throw new Slip(now, wrong, 'is not true for every x');
    const point = missedPoint(story, now, run, facts);
    if (point) throw new Slip(now, first, `does not pass through ${point}`);
  }
  const isOpen = parametersOf(equation).length > 0;
  if (!isOpen) for (const curve of same) curve.isOpen = false;
  ledger.curves.push({ equation, isOpen, implied: impliedBy(amountOf(first.right)!, true, story) });
}
