import type { Link } from './chains';
import { type Equation, equationOf } from './equations';
import type { Fact } from './ledger';
import { isLone } from './quantities';
import { samplesOf } from './solver';
import type { Statement } from './statements';
import type { Story } from './story';
import { ABOUT_SOLVABILITY, isDerived, isDirectResult, isTransformed } from './wording';

/** Whether x and y are still where an earlier fact put them. */
function staysOnPoint({ source, equation }: Fact, now: Statement, link: Link): boolean {
  if (source.sentence === now.sentence) {
    const isSecondValue =
      isLone(link.left) && source.options.flat().some(({ left }) => left.join() === link.left[0]);
    return !isSecondValue || (isDirectResult(now.lead) && equation.symbols.length === 1);
  }
  if (now.isSupposed) return now.after.includes('代入');
  return (
    isTransformed(now.before) || (isLone(link.left) && isDirectResult(now.lead) && !/和|与/.test(now.after))
  );
}

/** Clearing denominators may bring in a root at which the equation has no meaning. */
function isPoleOf({ symbols, gap }: Equation, { left, right }: Link): boolean {
  const step = equationOf(left, right);
  return Boolean(step) && samplesOf([step!], symbols).some((values) => Number.isNaN(gap(values)));
}

/** Whether a link may contradict an earlier fact, because the text has moved on from it. */
export function mayOverrule(story: Story, now: Statement, link: Link, fact: Fact): boolean {
  const { source, equation } = fact;
  if (source === now) return false;
  if (now.isGiven || story.isAssumed(now)) return true;
  if (now.isDenied && !isTransformed(now.before)) return true;
  // A paragraph with no problem lists cases and counter-examples, and works something out only where it says so.
  if (!story.problem && !isDerived(now.lead)) return true;
  const isLastCondition =
    source.isGiven &&
    story
      .after(source)
      .every((next) => !next.isGiven || next.part !== source.part || next.scene === source.scene);
  if (source.scene && source.scene !== now.scene && !isLastCondition) return true;
  if (source.part && source.part !== now.part) {
    if (
      now.scene ||
      story.hasOwnConditions(source.part) ||
      equation.symbols.some((symbol) => /^@[xt]$/.test(symbol))
    )
      return true;
  }
  if (equation.symbols.includes('@x')) {
    const isAboutParameter = equation.symbols.length > 1 && ![...link.left, ...link.right].includes('@x');
    if (isAboutParameter && story.says(ABOUT_SOLVABILITY)) return true;
    if (story.says(/增根|无解/) && isPoleOf(equation, link)) return true;
    if (/原方程(就是|为|是)\s*$/.test(now.lead)) return true;
  }
  return story.isRunning(equation.symbols) && !staysOnPoint(fact, now, link);
}
