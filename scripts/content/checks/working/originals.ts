import { hasRelation } from '../latex/structure';
import { tokenise, type Tokens } from '../latex/tokens';
import type { Link } from './chains';
import { equationOf } from './equations';
import { withSymbols } from './quantities';
import type { Reading } from './reading';
import { isIdentity } from './solver';
import { Slip, type Story } from './story';

/** What 原式 may stand for: the expressions of this part of the problem, or else of its common text. */
function originalsOf({ statements }: Story, part: number): Tokens[] {
  const expressionsOf = (number: number): Tokens[] =>
    statements
      .filter((statement) => statement.isGiven && statement.part === number)
      .map(({ latex }) => tokenise(latex.replace(/=\s*$/, '')))
      .filter((tokens) => !hasRelation(tokens) && tokens.length > 2)
      .map(withSymbols);
  const own = expressionsOf(part);
  return own.length ? own : expressionsOf(0);
}

/** Reads a link whose left side is in words. */
export function readOriginal({ story, ledger, now }: Reading, link: Link): void {
  if (!/原式\s*$/.test(now.lead) || link.sign !== '=' || !story.isResult(now) || now.isDenied) return;
  const equations = originalsOf(story, now.part).map((original) => equationOf(original, link.right));
  const isMet = equations.some(
    (equation) => !equation || isIdentity(equation) || ledger.judge(equation) === 'follows',
  );
  if (equations.length && !isMet) throw new Slip(now, link, 'is not equal to the expression of the problem');
}
