// Functions as a pupil types them, each with a plain evaluation that shares nothing with the app's.
import fc from 'fast-check';

import { approximately, pointsIn, withoutDecimals } from '../../testing/readBack';

const whole = (reach) => fc.integer({ min: -reach, max: reach });
const halves = (reach) => whole(2 * reach).map((n) => n / 2);
const nonZero = (numbers) => numbers.filter((n) => n !== 0);
const typed = (n) => `(${2 * n}/2)`;

export const lines = fc
  .tuple(halves(3), whole(6))
  .map(([k, b]) => ({ text: `${typed(k)}x+${typed(b)}`, at: (x) => k * x + b }));
const parabolas = fc.tuple(nonZero(halves(2)), whole(5), whole(6)).map(([a, b, c]) => ({
  text: `${typed(a)}x²+${typed(b)}x+${typed(c)}`,
  at: (x) => a * x * x + b * x + c,
}));
const hyperbolas = nonZero(whole(8)).map((k) => ({
  text: `${typed(k)}/x`,
  at: (x) => (x === 0 ? undefined : k / x),
}));
export const rules = fc.oneof(lines, parabolas, hyperbolas);

function piece(rule, from, to, [holdsFrom, holdsTo], wholeOnly) {
  const left = from === -Infinity ? '' : `${from}${holdsFrom ? '≤' : '<'}`;
  const right = to === Infinity ? '' : `${holdsTo ? '≤' : '<'}${to}`;
  const holds = (x) =>
    (x > from || (holdsFrom && x === from)) &&
    (x < to || (holdsTo && x === to)) &&
    (!wholeOnly || Number.isInteger(x));
  const range =
    left + right ? `(${left}x${right}${wholeOnly ? '，x为整数' : ''})` : wholeOnly ? '(x为整数)' : '';
  return { text: rule.text + range, at: (x) => (holds(x) ? rule.at(x) : undefined) };
}

const flags = fc.tuple(fc.boolean(), fc.boolean());
const sometimes = (value, otherwise) => fc.oneof(fc.constant(value), otherwise, otherwise);
const onePiece = fc
  .tuple(
    rules,
    halves(5),
    sometimes(Infinity, fc.integer({ min: 3, max: 7 })),
    fc.boolean(),
    flags,
    sometimes(true, fc.constant(false)),
  )
  .map(([rule, start, width, isOpenLeft, closed, wholeOnly]) => [
    isOpenLeft && width > 5
      ? piece(rule, -Infinity, start + width, closed, wholeOnly)
      : piece(rule, start, start + width, closed, wholeOnly),
  ]);
const twoPieces = fc
  .tuple(rules, rules, whole(3), flags, fc.boolean())
  .map(([first, second, joint, [holdsFrom, holdsJoint], endless]) => [
    piece(first, joint - 3, joint, [holdsFrom, holdsJoint], false),
    piece(second, joint, endless ? Infinity : joint + 4, [!holdsJoint, true], false),
  ]);

/** `at` is undefined where the function has no value. */
export const functions = fc
  .oneof(
    rules.map((rule) => [rule]),
    onePiece,
    onePiece,
    twoPieces,
  )
  .map((pieces) => ({
    text: `y=${pieces.map(({ text }) => text).join('，')}`,
    at: (x) => pieces.map(({ at }) => at(x)).find((y) => y !== undefined),
  }));

/** Every end of a range is among them, and so is every vertex but those at thirds. */
export const PROBES = [-1e6, ...Array.from({ length: 225 }, (_, index) => (index - 112) / 8), 1e6];

export const numberIn = (text) => approximately(withoutDecimals(text).replace('≈ ', ''));

export const placesIn = (text) =>
  pointsIn(withoutDecimals(text).replace(/≈ /g, '')).map((point) => point.map(numberIn));

/** Reads a condition such as `x < −2 or 0 < x ≤ 1 (whole x)` as a test. It says null too near a rounded end. */
export function conditionIn(text) {
  const slack = /rounded|≈/.test(text) ? 0.006 : 0;
  const options = text.replace(/ \((whole .|rounded)\)/g, '').split(' or ');
  const SIGNS = { '<': [-1], '≤': [-1, 0], '=': [0], '≈': [0], '≠': [-1, 1], '≥': [0, 1], '>': [1] };
  return (x) => {
    if (text.startsWith('no ') || (text.includes('whole') && !Number.isInteger(x))) return false;
    if (text.startsWith('every')) return true;
    const chains = options.map((option) => option.split(/ ([<≤=≈≠≥>]) /));
    const valueOf = (part) => (/^[a-z]$/.test(part) ? x : approximately(part));
    const steps = chains.map((chain) =>
      chain.flatMap((part, index) =>
        index % 2 ? [[SIGNS[part], valueOf(chain[index - 1]) - valueOf(chain[index + 1])]] : [],
      ),
    );
    if (steps.flat().some(([, gap]) => Math.abs(gap) < slack)) return null;
    return steps.some((own) =>
      own.every(([signs, gap]) => signs.includes(Math.abs(gap) < 1e-9 ? 0 : Math.sign(gap))),
    );
  };
}

/** The probes at which a stated condition and a plain test disagree. */
export function disagreements(text, isTrue, probes = PROBES) {
  const isStated = conditionIn(text);
  return probes.filter((x) => isStated(x) === !isTrue(x));
}
