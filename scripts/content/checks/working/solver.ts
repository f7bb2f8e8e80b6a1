import { seededDice } from '../../expressions/random';
import { type Equation, linkedGroups, symbolsOfAll, type Values } from './equations';
import { descend, tidy } from './newton';
import { isAngle, isMeasure } from './quantities';

/** An inequality, which only narrows the values that are tried. */
export interface Condition {
  symbols: string[];
  holds: (values: Values) => boolean;
}

const EXACT = 1e-8;
const SAMPLES = 20;
const MOST_STARTS = 40;
const SIZES = [3, -3, 12, 1, -12, 60, -1, 6, 400, -60];

const starts = new Map<string, number[]>();
const solved = new Map<string, Values[]>();

/** The same for a symbol wherever it occurs. Signs and sizes vary, so that every root is reached. */
function startOf(symbol: string, attempt: number): number {
  if (!starts.has(symbol)) {
    const { real, int } = seededDice(symbol).helpers as Record<string, (lo: number, hi: number) => number>;
    const stride = [1, 3, 7, 9][int(0, 3)];
    const size = (i: number): number =>
      i < 2 ? 2 + i : SIZES[(i * stride + Math.floor(i / 20)) % SIZES.length];
    const draw = (i: number): number => (isAngle(symbol) ? real(15, 80) : size(i) * real(0.2, 1));
    starts.set(
      symbol,
      Array.from({ length: MOST_STARTS }, (_, i) => draw(i)),
    );
  }
  const start = starts.get(symbol)![attempt];
  return isMeasure(symbol) ? Math.abs(start) : start;
}

/** Neither so large nor so small that one term hides the others. */
function freeValue(symbol: string, index: number): number {
  const start = startOf(symbol, index);
  return isAngle(symbol) ? start : Math.sign(start) * (0.4 + Math.log1p(Math.abs(start)));
}

/** The root of an equation that is linear in its one unknown. */
function linearRoot({ gap }: Equation, unknown: string, values: Values): number | undefined {
  const [low, first, second, high] = [-977, 1, 2, 1013].map((value) => gap(values.set(unknown, value)));
  values.delete(unknown);
  const slope = (high - low) / 1990;
  const isOnLine = (x: number, y: number): boolean =>
    Math.abs(low + slope * (x + 977) - y) < 1e-7 * Math.abs(slope);
  return Math.abs(slope) > 1e-9 && isOnLine(1, first) && isOnLine(2, second)
    ? tidy(1 - first / slope, 1e-10)
    : undefined;
}

/** The values that follow one by one, and the equations that are left. Undefined if they conflict. */
export function forced(
  equations: Equation[],
  tolerance: number = EXACT,
): { values: Values; rest: Equation[] } | undefined {
  const values: Values = new Map();
  let rest = equations;
  for (let known = -1; known < values.size;) {
    known = values.size;
    const open: Equation[] = [];
    for (const equation of rest) {
      const unknowns = equation.symbols.filter((symbol) => !values.has(symbol));
      const root = unknowns.length === 1 ? linearRoot(equation, unknowns[0], values) : undefined;
      if (root !== undefined) {
        if (isMeasure(unknowns[0]) && root < 0) return undefined;
        values.set(unknowns[0], root);
      } else if (unknowns.length) open.push(equation);
      else if (!equation.holds(values, tolerance)) return undefined;
    }
    rest = open;
  }
  return { values, rest };
}

function solveGroup(group: Equation[], known: Values, tolerance: number, wanted: number): Values[] {
  const symbols = symbolsOfAll(group);
  const key = [
    tolerance,
    wanted,
    ...group.map((one) => one.key),
    ...symbols.map((symbol) => known.get(symbol)),
  ].join();
  if (!solved.has(key)) {
    const unknowns = symbols.filter((symbol) => !known.has(symbol));
    const found: Values[] = [];
    for (let attempt = 0; attempt < MOST_STARTS && found.length < wanted; attempt++) {
      const values: Values = new Map(
        symbols.map((symbol) => [symbol, known.get(symbol) ?? startOf(symbol, attempt)]),
      );
      if (descend(group, unknowns, values, tolerance)) found.push(values);
    }
    solved.set(key, found);
  }
  return solved.get(key)!;
}

export function canHold(equations: Equation[], tolerance: number = EXACT): boolean {
  const { values, rest } = forced(equations, tolerance) ?? {};
  if (!values || !rest) return false;
  const groups = linkedGroups(rest, (symbol) => !values.has(symbol));
  return groups.every((group) => solveGroup(group, values, tolerance, 1).length > 0);
}

/** Values of `symbols` that meet the equations, at random where those leave them free. */
export function samplesOf(equations: Equation[], symbols: string[]): Values[] {
  const { values, rest } = forced(equations) ?? {};
  if (!values || !rest) return [];
  const isWanted = (symbol: string): boolean => symbols.includes(symbol) && !values.has(symbol);
  const solutions = linkedGroups(rest, (symbol) => !values.has(symbol))
    .filter((group) => symbolsOfAll(group).some(isWanted))
    .map((group) => solveGroup(group, values, EXACT, SAMPLES));
  if (solutions.some((found) => !found.length)) return [];
  return Array.from({ length: symbols.some(isWanted) ? SAMPLES : 1 }, (_, i) => {
    const chosen = [values, ...solutions.map((found) => found[i % found.length])];
    return new Map(
      symbols.map((symbol) => [
        symbol,
        chosen.find((one) => one.has(symbol))?.get(symbol) ?? freeValue(symbol, i),
      ]),
    );
  });
}

const CLOSE = 1e-9;

/**
 * True if it holds at a solution that was found without it, so that it says nothing new. One is enough, since the
 * words may restrict the letters, as in |a| = −a.
 */
export function follows(equation: Equation, known: Equation[], conditions: Condition[] = []): boolean {
  const bearing = conditions.filter(({ symbols }) =>
    symbols.every((symbol) => equation.symbols.includes(symbol)),
  );
  const samples = samplesOf(known, equation.symbols);
  const allowed = samples.filter((values) => bearing.every(({ holds }) => holds(values)));
  const isFree = !symbolsOfAll(known).some((symbol) => equation.symbols.includes(symbol));
  return (isFree && allowed.length ? allowed : samples).some((values) =>
    equation.holds(values, isFree ? CLOSE : 1e-7),
  );
}

export const isIdentity = (equation: Equation): boolean =>
  follows(equation, []) &&
  samplesOf([], equation.symbols).every(
    (values) => equation.holds(values, CLOSE) || Number.isNaN(equation.gap(values)),
  );
