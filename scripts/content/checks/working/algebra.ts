import { type Link, runsOf } from './chains';
import { isComparison, readComparison } from './comparisons';
import { isCurve, readCurve } from './curves';
import { amountOf } from './equations';
import { AXIS, impliedBy, triangleRules } from './implied';
import { Ledger } from './ledger';
import { readOriginal } from './originals';
import { admit, equationOfLink, type Reading } from './reading';
import { countRoots, readOptions } from './roots';
import { canHold, forced, isIdentity } from './solver';
import type { Story } from './story';
import { ABOUT_IMPOSSIBILITY } from './wording';

function readLink(reading: Reading, link: Link): void {
  const { story, ledger, now } = reading;
  if (!link.left.length) return readOriginal(reading, link);
  if (isComparison(link)) return readComparison(reading, link);
  const equation = equationOfLink(link);
  if (!equation || isIdentity(equation)) return;
  const implied = link.right.join() === '0' ? impliedBy(amountOf(link.left)!, false, story) : [];
  if (implied.length) ledger.implied = implied;
  if (!link.position && !canHold([equation]) && story.says(ABOUT_IMPOSSIBILITY)) return;
  const facts = admit(reading, link, equation);
  countRoots(reading, [link], equation, facts);
  // It may pick one of several solutions, and a later line another.
  const values = forced(facts.map((fact) => fact.equation))?.values;
  if (facts !== ledger.facts || !equation.symbols.every((symbol) => values?.has(symbol))) ledger.closeCase();
  ledger.facts = [...facts, { equation, source: now }];
}

function readStatement(reading: Reading): void {
  const { story, ledger, now } = reading;
  for (const symbol of story.declaredBy(now)) ledger.forget(symbol);
  // The line x = 1 gives x no value.
  if (/(对称轴|直线)[^，]*$/.test(now.lead) && /^x\s*=[^xy]*$/.test(now.latex)) {
    const links = /对称轴都?[是为]?(直线)?\s*$|关于直线\s*$/.test(now.lead) ? now.options[0] : [];
    return links.forEach((link) => readLink(reading, link.position ? link : { ...link, left: [AXIS] }));
  }
  if (now.options.length > 1) return readOptions(reading);
  for (const run of runsOf(now.options.flat())) {
    if (story.hasGraphs && isCurve(run)) readCurve(reading, run);
    else run.forEach((link) => readLink(reading, link));
  }
}

/** Throws at the first equation that cannot be true together with those before it. */
export function checkAlgebra(story: Story, hasFigure: boolean): void {
  const ledger = new Ledger(hasFigure ? [] : triangleRules(story));
  story.statements.forEach((now, i) => {
    const previous = story.statements[i - 1];
    if (previous?.scene !== now.scene || previous?.part !== now.part) ledger.moveTo(now);
    readStatement({ story, ledger, now });
  });
}
