import type { Link } from './chains';
import { mayOverrule } from './doubts';
import { mustFollow } from './duties';
import { type Equation, equationOf, symbolsOfAll } from './equations';
import type { Fact, Ledger } from './ledger';
import type { Statement } from './statements';
import { Slip, type Story } from './story';
import { isTransformed } from './wording';

/** One statement of a story, and what has been stated before it. */
export interface Reading {
  story: Story;
  ledger: Ledger;
  now: Statement;
}

/** Undefined for plain arithmetic, which has its own check, and for what is no equation. */
export function equationOfLink({ left, sign, right }: Link): Equation | undefined {
  const equation = sign === '=' ? equationOf(left, right) : undefined;
  return equation?.symbols.length ? equation : undefined;
}

/** A conclusion may go back to an earlier case, but not in the sentence that has just supposed another. */
function earlierCase({ ledger, now }: Reading, equation: Equation): Fact[] | undefined {
  const isSupposedHere = ({ source, equation: supposed }: Fact): boolean =>
    source.isSupposed &&
    source.sentence === now.sentence &&
    supposed.symbols.join() !== equation.symbols.join();
  return now.isSupposed || !ledger.facts.some(isSupposedHere) ? ledger.caseOf(equation, now.part) : undefined;
}

/** The facts under which the equation stands. Throws if there are none. */
export function admit(reading: Reading, link: Link, equation: Equation): Fact[] {
  const { story, ledger, now } = reading;
  let facts = ledger.facts;
  let verdict = ledger.judge(equation);
  if (verdict === 'conflicts') {
    facts = ledger.without(equation, (fact) => mayOverrule(story, now, link, fact));
    verdict = ledger.judge(equation, facts);
  }
  if (verdict === 'conflicts') {
    const startsAfresh = now.isGiven || story.isAssumed(now) || (now.isDenied && !isTransformed(now.before));
    const others = startsAfresh ? ledger.without(equation, () => true) : earlierCase(reading, equation);
    if (others) return others;
    throw new Slip(now, link, 'contradicts what comes before it');
  }
  const known = symbolsOfAll(ledger.settings(equation, facts).flat());
  if (verdict === 'new' && mustFollow(story, now, link, equation, known) && !earlierCase(reading, equation)) {
    throw new Slip(now, link, 'does not follow from what comes before it');
  }
  return facts;
}
