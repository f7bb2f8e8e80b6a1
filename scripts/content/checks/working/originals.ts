import { hasRelation } from '../latex/structure';
import { tokenise, type Tokens } from '../latex/tokens';
import { withSymbols } from './quantities';
import type { Story } from './story';

/** What 原式 may stand for: the expressions of this part of the problem, or else of its common text. */
export function originalsOf({ statements }: Story, part: number): Tokens[] {
  const expressionsOf = (number: number): Tokens[] =>
    statements
      .filter((statement) => statement.isGiven && statement.part === number)
      .map(({ latex }) => tokenise(latex.replace(/=\s*$/, '')))
      .filter((tokens) => !hasRelation(tokens) && tokens.length > 2)
      .map(withSymbols);
  const own = expressionsOf(part);
  return own.length ? own : expressionsOf(0);
}
