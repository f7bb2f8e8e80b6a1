import type { Link } from './chains';
import type { Equation } from './equations';
import { isLone, isMeasure, symbolsOf } from './quantities';
import type { Statement } from './statements';
import type { Story } from './story';
import { isDenied, isTransformed } from './wording';

function isSolvedLater(story: Story, now: Statement, { symbols }: Equation): boolean {
  return story
    .after(now)
    .filter(({ isSupposed, isGiven, part }) => !isSupposed && !isGiven && part === now.part)
    .flatMap(({ options }) => options.flat())
    .filter(
      ({ left, sign, right }) =>
        sign === '=' && left.length > 0 && (isLone(left) || !symbolsOf(right).length),
    )
    .some(({ left }) => symbolsOf(left).some((symbol) => symbols.includes(symbol.replace(/_\d$/, ''))));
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
  if (!story.isResult(now) || isDenied(now.sentence.text)) return false;
  const isKnown = equation.symbols.every((symbol) => known.includes(symbol));
  if (link.position === 0 && isKnown && isTransformed(now.before)) return true;
  const sides = [link.left, link.right];
  if (sides.some((side) => isLone(side) || !symbolsOf(side).length)) return false;
  if (equation.symbols.some((symbol) => isMeasure(symbol) || symbol.startsWith('#'))) return false;
  if (!isKnown && !symbolsOf(link.right).every((symbol) => link.left.includes(symbol))) return false;
  const goesOn = now.options
    .flat()
    .some(({ left, right }) => left.join() === link.right.join() && symbolsOf(right).length > 0);
  return link.position > 0 || goesOn || !isSolvedLater(story, now, equation);
}
