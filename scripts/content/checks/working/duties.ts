import type { Link } from './chains';
import type { Equation } from './equations';
import { isLone, isMeasure, symbolsOf } from './quantities';
import type { Statement } from './statements';
import type { Story } from './story';
import { isTransformed } from './wording';

function isSolvedLater(story: Story, now: Statement, { symbols }: Equation): boolean {
  return story
    .after(now)
    .filter(({ isSupposed, isGiven, part }) => !isSupposed && !isGiven && part === now.part)
    .flatMap(({ options }) => options.flat())
    .filter(({ left, sign, right }) => sign === '=' && (isLone(left) || right.join() === '0'))
    .some(({ left }) => symbolsOf(left).some((symbol) => symbols.includes(symbol.replace(/_\d$/, ''))));
}

const linksOf = (statements: Statement[]): Link[] => statements.flatMap(({ options }) => options.flat());

/** The problem says what the letter stands for, as in M = 2x + 1. Δ always stands for something. */
function isDefined({ statements }: Story, now: Statement, symbol: string): boolean {
  const given = statements.filter(({ isGiven, part }) => isGiven && (!part || part === now.part));
  return (
    symbol === '@Delta' ||
    (symbol !== '@y' && linksOf(given).some(({ left, sign }) => sign === '=' && left.join() === symbol))
  );
}

/** 即, after an equation in the same letters. */
function restatesPrevious(story: Story, now: Statement, { symbols }: Equation): boolean {
  const [previous] = linksOf(story.before(now).slice(-1));
  const written = previous?.sign === '=' ? [...previous.left, ...previous.right] : [];
  return /^，?即\s*$/.test(now.lead) && symbols.every((symbol) => written.includes(symbol));
}

/**
 * An equation that says something new is usually a condition taken from the words. It is a slip where it claims
 * to be the line before in another form, or where it rewrites an expression and nothing goes on to solve it.
 */
export function mustFollow(
  story: Story,
  now: Statement,
  link: Link,
  equation: Equation,
  known: string[],
): boolean {
  if (!story.isResult(now) || now.isDenied) return false;
  const isKnown = equation.symbols.every((symbol) => known.includes(symbol));
  if (link.position === 0 && isKnown && isTransformed(now.before)) return true;
  if (link.position === 0 && restatesPrevious(story, now, equation)) return true;
  if (!symbolsOf(link.left).length || !symbolsOf(link.right).length || isLone(link.right)) return false;
  if (isLone(link.left) && !(isKnown && isDefined(story, now, link.left[0]))) return false;
  if (equation.symbols.some((symbol) => isMeasure(symbol) || symbol.startsWith('#'))) return false;
  if (!isKnown && !symbolsOf(link.right).every((symbol) => link.left.includes(symbol))) return false;
  const goesOn = now.options
    .flat()
    .some(({ left, right }) => left.join() === link.right.join() && symbolsOf(right).length > 0);
  return link.position > 0 || goesOn || !isSolvedLater(story, now, equation);
}
