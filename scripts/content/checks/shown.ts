import type { Bindings } from '../expressions';
import { type Claim, parseClaim } from './latex/claims';
import { RELATIONS, splitUnit } from './latex/structure';
import { parseTerm } from './latex/terms';
import { bindingOf, isCapital, isName, tokenise, type Tokens } from './latex/tokens';
import { isShape, Ratio, toNumber } from './latex/values';
import { piecesOf } from './prose';

type Reading = (names: Bindings) => unknown;

export interface Problem {
  /** Provides `shown`, which reads the problem's LaTeX with `names` and any that the call adds. */
  helpers: (names: Bindings) => Bindings;
  /** The relations that `shown` has read so far. */
  claims: Claim[];
}

/** Drops a point's name from A(1, 2). */
export const withoutPointName = (tokens: Tokens): Tokens =>
  isCapital(tokens[0]) && tokens[1] === '(' && tokens.includes(',') ? tokens.slice(1) : tokens;

function readValue(tokens: Tokens): Reading {
  const term = parseTerm(withoutPointName(splitUnit(tokens).amount));
  return (names) => {
    const value = term({ names });
    const isAmount = value instanceof Ratio ? value.parts.length === 2 : isShape(value) && value.length === 2;
    return isAmount ? toNumber(value) : value;
  };
}

export function readProblem(problem: string): Problem {
  const pieces = piecesOf(problem);
  const readings = new Map<number, Reading>();
  const claims: Claim[] = [];

  function read(position: number): Reading {
    if (!pieces[position - 1]) throw new Error(`the problem has only ${pieces.length} $…$`);
    const written = tokenise(pieces[position - 1].latex);
    const tokens = written.at(-1) === '=' ? written.slice(0, -1) : written;
    if (!tokens.some((token) => RELATIONS.includes(token))) return readValue(tokens);
    const claim = parseClaim(splitUnit(tokens).amount);
    claims.push(claim);
    const truth: Reading = (names) => !claim.objection({ names });
    if (!isName(tokens[0]) || tokens[1] !== '=' || claim.chains.length > 1 || tokens.lastIndexOf('=') > 1)
      return truth;
    // While y has no value, y = 2x + 1 stands for the value that it gives y.
    let value: Reading | undefined;
    return (names) =>
      bindingOf(tokens[0]) in names ? truth(names) : (value ??= readValue(tokens.slice(2)))(names);
  }

  const helpers = (names: Bindings): Bindings => ({
    shown: (position: number, more?: Bindings): unknown => {
      if (!readings.has(position)) readings.set(position, read(position));
      return readings.get(position)!(more ? { ...names, ...more } : names);
    },
  });
  return { helpers, claims };
}
