import { type Amount, amountOf, equate, type Equation, equationOf, type Values } from './equations';
import { measureToken } from './quantities';
import { samplesOf } from './solver';
import { type Story, symbolsIn } from './story';
import { isDeclared } from './wording';

export const AXIS = '#"axis';
const X = '@x';

type Rule = (a: number, b: number, c: number) => number;

const COEFFICIENTS: [string[], Rule][] = [
  [['@a'], (a) => a],
  [['@b'], (_, b) => b],
  [['@c'], (_, __, c) => c],
  [['@Delta'], (a, b, c) => b * b - 4 * a * c],
];
const OF_EQUATION: [string[], Rule][] = [
  ...COEFFICIENTS,
  [['@x_1', '+', '@x_2'], (a, b) => -b / a],
  [['@x_1', '@x_2'], (a, _, c) => c / a],
];
const OF_PARABOLA: [string[], Rule][] = [
  ...COEFFICIENTS,
  [[AXIS], (a, b) => -b / (2 * a)],
  [['@h'], (a, b) => -b / (2 * a)],
  [['@k'], (a, b, c) => c - (b * b) / (4 * a)],
];
const OF_LINE: [string[], Rule][] = [
  [['@k'], (_, b) => b],
  [['@b'], (_, __, c) => c],
];

/** What a school book means by a, b, c, Δ, k, x₁ and x₂ beside y = f(x) or f(x) = 0, unless the text uses them otherwise. */
export function impliedBy(f: Amount, isCurve: boolean, story: Story): Equation[] {
  if (!f.symbols.includes(X)) return [];
  const symbols = f.symbols.filter((symbol) => symbol !== X);
  const own: Values = new Map();
  const at = (values: Values, x: number): number => {
    for (const symbol of symbols) own.set(symbol, values.get(symbol)!);
    return f.at(own.set(X, x));
  };
  const coefficients = (values: Values): [number, number, number] => {
    const [low, c, high] = [-1, 0, 1].map((x) => at(values, x));
    return [(low + high) / 2 - c, (high - low) / 2, c];
  };
  const [sample] = samplesOf([], symbols);
  const [a, b, c] = coefficients(sample);
  if (!(Math.abs(at(sample, -7) - (49 * a - 7 * b + c)) < 1e-6)) return [];
  const rules = Math.abs(a) > 1e-9 ? (isCurve ? OF_PARABOLA : OF_EQUATION) : isCurve ? OF_LINE : [];
  const taken = [
    ...story.givenSymbols.filter((symbol) => !/^@(x_[12]|Delta)$/.test(symbol)),
    ...symbolsIn(story.statements.filter(({ latex, before }) => isDeclared(before) || /y=.*x/.test(latex))),
  ];
  return rules
    .filter(([name]) => !name.some((symbol) => taken.includes(symbol) || symbols.includes(symbol)))
    .map(([name, rule]) =>
      equate(amountOf(name)!, {
        key: `${name} of ${f.key}`,
        symbols,
        at: (values) => rule(...coefficients(values)),
      }),
    );
}

/** The angle sum and the sine rule, for a text about one triangle that has no figure to be measured. */
export function triangleRules(story: Story): Equation[] {
  const corners = [...new Set(symbolsIn(story.statements).filter((symbol) => /^@[A-Z]$/.test(symbol)))];
  if (corners.length !== 3 || !story.problem.includes('\\triangle')) return [];
  const [a, b, c] = corners.map((corner) => measureToken('∠', [corner]));
  const [bc, ac, ab] = corners.map((corner) =>
    measureToken(
      '',
      corners.filter((other) => other !== corner),
    ),
  );
  return [
    equationOf([a, '+', b, '+', c], ['180'])!,
    equationOf([bc, '\\sin', b], [ac, '\\sin', a])!,
    equationOf([bc, '\\sin', c], [ab, '\\sin', a])!,
  ];
}
