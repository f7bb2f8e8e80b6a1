import { parallel } from '../../expressions/geometry';
import { type Chain, hasBothSigns, parseChain } from './relations';
import { AND, hasRelation, lastGroupStart, OR, RELATIONS, split, splitAt, statementRows } from './structure';
import { tableEquations } from './tables';
import { parseTerm } from './terms';
import { isText, spell, type Tokens } from './tokens';
import { isShape, type Setting, show } from './values';

/** Gives the reason why it is false, or undefined where it is true. */
type Test = (setting: Setting) => string | undefined;

export interface Claim {
  objection: Test;
  chains: Chain[];
  /** What some draw must meet, lest a part of the claim go untested. */
  cases: string[];
}

const all =
  (tests: Test[]): Test =>
  (setting) =>
    tests.map((test) => test(setting)).find(Boolean);

/** Reads LaTeX that is true or false: relations, joined by commas, rows, 或, 且 and arrows. */
export function parseClaim(source: Tokens): Claim {
  const chains: Chain[] = [];
  const cases: string[] = [];
  const hasOneArrow = source.filter((token) => token === '\\Rightarrow').length === 1;

  function asCase(test: Test, description: string): Test {
    const name = cases.includes(description) ? `${description} (${cases.length + 1})` : description;
    cases.push(name);
    return (setting) => {
      const objection = test(setting);
      if (!objection) setting.met?.add(name);
      return objection;
    };
  }

  function any(tests: Test[], descriptions: string[]): Test {
    const choices = tests.map((test, i) => asCase(test, descriptions[i]));
    return (setting) => {
      const objections = choices.map((choice) => choice(setting));
      return objections.every(Boolean) ? objections.join(', and ') : undefined;
    };
  }

  function provided(condition: Tokens, consequence: Test): Test {
    const premise = asCase(rows(condition), spell(condition));
    return (setting) => (premise(setting) ? undefined : consequence(setting));
  }

  function rows(tokens: Tokens): Test {
    return all(statementRows(tokens).flatMap((row) => split(row, ';').map(equivalence)));
  }

  function equivalence(tokens: Tokens): Test {
    const sides = split(tokens, '\\Leftrightarrow');
    if (sides.length < 2) return all(sides.map(implication));
    const tests = sides.map((side) => asCase(implication(side), spell(side)));
    return (setting) => {
      const objections = tests.map((test) => test(setting));
      const holding = sides.find((_, i) => !objections[i]);
      const objection = objections.find(Boolean);
      return holding && objection && `"${spell(holding)}" holds, but ${objection}`;
    };
  }

  function implication(tokens: Tokens): Test {
    const [premise = [], ...consequences] = split(tokens, '\\Rightarrow');
    // Several implications are the cases of one rule, and no draw can meet them all.
    if (hasOneArrow || !consequences.length) return all([premise, ...consequences].map(list));
    return provided(premise, all(consequences.map(list)));
  }

  function list(tokens: Tokens): Test {
    return all(split(tokens, ',').map(alternatives));
  }

  function alternatives(tokens: Tokens): Test {
    const choices = split(tokens, OR);
    const tests = choices.map((choice) => all(split(choice, AND).map(statement)));
    return tests.length > 1 ? any(tests, choices.map(spell)) : all(tests);
  }

  function environment(before: Tokens, name: string, body: Tokens): Test {
    if (before.length) {
      // A value by cases: each row is a value and then its condition.
      return all(
        split(body, '\\\\').map((row) => {
          const [value, ...conditions] = split(row, '&', ',', '\\quad');
          const test = statement([...before, ...value]);
          return conditions.length
            ? provided(
                conditions.flatMap((part) => [...part, ',']),
                test,
              )
            : test;
        }),
      );
    }
    const isTable = name.includes('array') && body.includes('&') && !hasRelation(split(body, '\\\\').at(-1)!);
    return isTable ? all(tableEquations(body).map(relation)) : rows(body);
  }

  function statement(written: Tokens): Test {
    const hasBrace = written.some((token) => token.startsWith('\\begin'));
    const tokens = hasBrace ? written.filter((token) => token !== '\\{' && token !== '\\}') : written;
    const start = lastGroupStart(tokens);
    if (start < 0) return relation(tokens);
    const [before, opener, inside] = [tokens.slice(0, start), tokens[start], tokens.slice(start + 1, -1)];
    if (opener.startsWith('\\begin')) return environment(before, opener, inside);
    if (opener !== '(') return relation(tokens);
    if (hasRelation(inside)) return before.length ? provided(inside, statement(before)) : rows(inside);
    const isRemark = inside.every((token) => isText(token) || token === ',');
    if (isRemark) return before.length ? statement(before) : () => undefined;
    // A(1, 2) says where A is.
    const isPlace = before.length === 1 && split(inside, ',').length === 2;
    return relation(isPlace ? [...before, '=', ...tokens.slice(start)] : tokens);
  }

  function truth(tokens: Tokens): Test {
    const term = parseTerm(tokens);
    return (setting) => {
      let value = term(setting);
      if (tokens[0] === '\\parallelogram' && isShape(value)) {
        const [a, b, c, d] = value;
        value = parallel(a, b, d, c, setting.tolerance) && parallel(a, d, b, c, setting.tolerance);
      }
      if (typeof value !== 'boolean' && tokens[0] !== '\\triangle') {
        throw new Error(`"${spell(tokens)}" is not a relation`);
      }
      return value ? undefined : `"${spell(tokens)}" is false`;
    };
  }

  function relation(tokens: Tokens): Test {
    const { parts, between } = splitAt(tokens, RELATIONS);
    if (!between.length) return truth(tokens);
    if (parts.some((part) => !part.length)) throw new Error(`a side is missing in "${spell(tokens)}"`);
    const chain = parseChain(parts, between);
    chains.push(chain);
    const test: Test = (setting) =>
      chain.holds(setting)
        ? undefined
        : `"${spell(tokens)}" is false: its sides are ${chain.values(setting).map(show).join(' and ')}`;
    if (!hasBothSigns(tokens)) return test;
    const bySign = [1, -1].map(
      (sign): Test =>
        (setting) =>
          test({ ...setting, sign }),
    );
    // With ± on both sides it is two identities; with ± on one, a choice.
    if (hasBothSigns(parts[0]) && parts.slice(1).some(hasBothSigns)) return all(bySign);
    return any(
      bySign,
      ['upper', 'lower'].map((sign) => `the ${sign} sign of ${spell(tokens)}`),
    );
  }

  return { objection: rows(source), chains, cases };
}
