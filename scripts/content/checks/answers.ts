import type { Bindings } from '../expressions';
import { isPoint } from '../expressions/geometry';
import { type Claim, parseClaim } from './latex/claims';
import { hasBothSigns, relates } from './latex/relations';
import { AND, hasRelation, OR, RELATIONS, split, splitAt, splitUnit, statementRows } from './latex/structure';
import { parseTerm } from './latex/terms';
import { bindingOf, isName, spell, tokenise, type Tokens } from './latex/tokens';
import { UnboundName } from './latex/values';
import { piecesOf } from './prose';
import { withoutPointName } from './shown';

const NEVER = /无解|无实数?[根解]|没有(实数)?[根解]|不存在|无意义|没有意义|没有(算术)?平方根/;
const ALWAYS = /(全体|任意|一切|任何|所有)实数/;

/** A `$…$` that only names what is being given, as in "∠A 为 40°". */
function isLabel(tokens: Tokens, names: Bindings): boolean {
  const letters = /^\\(angle|triangle|odot|parallelogram)$/.test(tokens[0]) ? tokens.slice(1) : tokens;
  const isUnknown = (token: string): boolean => isName(token) && typeof names[bindingOf(token)] !== 'number';
  return letters.every(isUnknown) || (tokens[0] === '\\angle' && letters.length === 1);
}

/** The statements of an answer, in groups that 或 separates. */
function alternativesOf(answer: string, names: Bindings): Tokens[][] {
  const pieces = piecesOf(answer).map(({ latex, before }) => ({ tokens: tokenise(latex), before }));
  const stated = pieces.filter(({ tokens }) => !isLabel(tokens, names));
  const tokens = (stated.length ? stated : pieces).flatMap(({ tokens: piece, before }) => [
    before.includes('或') ? OR : ',',
    ...piece.map((token) => (/^\\(begin|end)/.test(token) ? ',' : token)),
  ]);
  if (!tokens.length) throw new Error('it has no $…$ to evaluate');
  return split(tokens, OR)
    .map((group) => statementRows(group).flatMap((row) => split(row, ',', ';', AND)))
    .map((group) => group.map((statement) => splitUnit(statement).amount))
    .filter((group) => group.length > 0);
}

const signsOf = (tokens: Tokens): number[] => (hasBothSigns(tokens) ? [1, -1] : [1]);

/** The value after the last =. Sides before it that are plain numbers must agree with it. */
function finalValue(statement: Tokens, names: Bindings, sign: number): unknown {
  const { parts, between } = splitAt(statement, ['=', '\\approx']);
  const last = withoutPointName(parts.at(-1)!);
  const value = parseTerm(last)({ names, sign });
  const previous = parts.at(-2);
  if (!previous?.length || parts.length < 3) return value;
  try {
    const earlier = parseTerm(previous)({ names, sign });
    return relates(earlier, between.at(-1)!, value, last, { names }) ? value : NaN;
  } catch (error) {
    if (error instanceof UnboundName) return value;
    throw error;
  }
}

export function valuesOf(answer: string, names: Bindings): unknown[] {
  if (NEVER.test(answer)) return [];
  return alternativesOf(answer, names)
    .flat()
    .flatMap((statement) => signsOf(statement).map((sign) => finalValue(statement, names, sign)));
}

const joined = (parts: Tokens[], separator: string): Tokens => parts.flatMap((part) => [...part, separator]);

export function claimOf(answer: string, names: Bindings): Claim {
  return parseClaim(
    joined(
      alternativesOf(answer, names).map((group) => joined(group, AND)),
      OR,
    ),
  );
}

/** The answer as a condition on `unknown`. A list of equations or of bare values means any of them. */
export function conditionOf(answer: string, unknown: string, names: Bindings): Claim {
  if (NEVER.test(answer)) return { objection: () => 'it says never', chains: [], cases: [] };
  const [variable] = tokenise(unknown.length > 1 && /^[a-z]+$/.test(unknown) ? `\\${unknown}` : unknown);
  const isRoot = (token: string): boolean => token.replace(/_[\d ,]+$/, '') === variable;
  if (ALWAYS.test(answer) && !piecesOf(answer).some(({ latex }) => hasRelation(tokenise(latex)))) {
    return { objection: () => undefined, chains: [], cases: [] };
  }
  const groups = alternativesOf(answer, names).map((group) => {
    const statements = group
      .map((statement) => statement.map((token) => (isRoot(token) ? variable : token)))
      .map((statement) => (hasRelation(statement) ? statement : [variable, '=', ...statement]));
    const areRoots = statements.every((statement) =>
      splitAt(statement, RELATIONS).between.every((sign) => sign === '='),
    );
    return joined(statements, areRoots ? OR : AND);
  });
  return parseClaim(joined(groups, OR));
}

/** Each set of values that the answer offers. */
export function assignmentsOf(answer: string, names: Bindings): Bindings[] {
  if (NEVER.test(answer)) return [];
  return alternativesOf(answer, names).flatMap((group) =>
    signsOf(group.flat()).map((sign) => {
      const assigned = { ...names };
      for (const statement of group) {
        const isPlace = withoutPointName(statement) !== statement;
        const sides = isPlace ? [statement.slice(0, 1)] : split(statement, '=').slice(0, -1);
        const targets = sides
          .map((side) => side.filter((token) => token !== '\\angle'))
          .filter((side) => side.every(isName));
        if (!targets.length) throw new Error(`"${spell(statement)}" gives no letter a value`);
        const value = finalValue(statement, assigned, sign);
        if (isPlace && !isPoint(value)) throw new Error(`"${spell(statement)}" is not a point`);
        for (const target of targets) assigned[target.map(bindingOf).join('')] = value;
      }
      return assigned;
    }),
  );
}
