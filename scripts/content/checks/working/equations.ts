import { near } from '../../expressions/numbers';
import { parseTerm } from '../latex/terms';
import type { Tokens } from '../latex/tokens';
import { toNumber } from '../latex/values';
import { symbolsOf } from './quantities';

export type Values = Map<string, number>;

export interface Amount {
  /** Equal for equal amounts, so that what was solved once is not solved again. */
  key: string;
  symbols: string[];
  at: (values: Values) => number;
}

export interface Equation {
  key: string;
  symbols: string[];
  /** 0 where it holds. */
  gap: (values: Values) => number;
  holds: (values: Values, tolerance: number) => boolean;
}

const NO_NAMES = {};
const amounts = new Map<string, Amount | undefined>();

function read(tokens: Tokens, key: string): Amount | undefined {
  try {
    const term = parseTerm(tokens);
    const symbols = symbolsOf(tokens);
    const at = (means: Values): number => toNumber(term({ names: NO_NAMES, means }));
    at(new Map(symbols.map((symbol) => [symbol, 1])));
    return { key, symbols, at };
  } catch {
    return undefined;
  }
}

/** Undefined for what is no number, such as a triangle or a sum with dots in it. */
export function amountOf(tokens: Tokens): Amount | undefined {
  const key = tokens.join('\t');
  if (!amounts.has(key)) amounts.set(key, read(tokens, key));
  return amounts.get(key);
}

export const symbolsOfAll = (items: { symbols: string[] }[]): string[] => [
  ...new Set(items.flatMap(({ symbols }) => symbols)),
];

export const equate = (left: Amount, right: Amount): Equation => ({
  key: `${left.key}=${right.key}`,
  symbols: symbolsOfAll([left, right]),
  gap: (values) => left.at(values) - right.at(values),
  holds(values, tolerance) {
    const [a, b] = [left.at(values), right.at(values)];
    // Beside 0 there is no size for an error to be a share of.
    return near(a, b, tolerance) || (a * b === 0 && Math.abs(a - b) < tolerance);
  },
});

export function equationOf(left: Tokens, right: Tokens): Equation | undefined {
  const [first, second] = [amountOf(left), amountOf(right)];
  return first && second && equate(first, second);
}

export const anyOf = (equations: Equation[]): Equation => ({
  key: equations.map(({ key }) => key).join('或'),
  symbols: symbolsOfAll(equations),
  gap: (values) => equations.reduce((product, { gap }) => product * gap(values), 1),
  holds: (values, tolerance) => equations.some(({ holds }) => holds(values, tolerance)),
});

/** The equations in groups that share no unknown. */
export function linkedGroups(equations: Equation[], isUnknown: (symbol: string) => boolean): Equation[][] {
  let groups: { unknowns: string[]; members: Equation[] }[] = [];
  for (const equation of equations) {
    const unknowns = equation.symbols.filter(isUnknown);
    const touched = groups.filter((group) => group.unknowns.some((symbol) => unknowns.includes(symbol)));
    groups = groups.filter((group) => !touched.includes(group));
    groups.push({
      unknowns: [...touched.flatMap((group) => group.unknowns), ...unknowns],
      members: [...touched.flatMap((group) => group.members), equation],
    });
  }
  return groups.map(({ members }) => members);
}
