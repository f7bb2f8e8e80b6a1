import { show } from '../latex/values';
import type { Link } from './chains';
import { anyOf, type Equation } from './equations';
import type { Fact } from './ledger';
import { isLone } from './quantities';
import { admit, equationOfLink, type Reading } from './reading';
import { follows, samplesOf } from './solver';
import { Slip } from './story';
import { isTransformed } from './wording';

/** More different values than this mean that the letter is still free. */
const MOST_ROOTS = 3;

/** Several values are all the roots of the equation before them. One is, where it ends the solving of an equation. */
function isWholeAnswer({ story, now }: Reading, count: number, unknown: string): boolean {
  if (!story.isResult(now) || story.says(/舍去?负|负值|绝对值/)) return false;
  if (count > 1) return isTransformed(now.before) || (unknown === '@x' && story.problem.includes('方程'));
  const isLast = !story.after(now).some(({ latex }) => latex.includes('='));
  return isLast && /^解方程(?!组)/.test(story.problem) && !story.says(/舍|增根|；/);
}

/** Throws if `answer`, which gives a letter its values, leaves out a solution of the facts. */
export function countRoots(reading: Reading, links: Link[], answer: Equation, facts: Fact[]): void {
  const [unknown, ...others] = answer.symbols;
  if (others.length || !links.every(({ left }) => isLone(left))) return;
  if (!isWholeAnswer(reading, links.length, unknown)) return;
  const roots = samplesOf(reading.ledger.settings(answer, facts)[0], [unknown]);
  const lost = roots.find((values) => !answer.holds(values, 1e-4));
  if (lost && new Set(roots.map((values) => values.get(unknown)!.toFixed(3))).size <= MOST_ROOTS) {
    throw new Slip(reading.now, undefined, `loses the solution ${show(lost.get(unknown))}`);
  }
}

/** A root of the last equation that fails the conditions before it, and will be thrown out. */
function isSpareRoot({ ledger }: Reading, root: Equation): boolean {
  const last = ledger.facts.at(-1)?.equation;
  return (
    last?.symbols.join() === root.symbols.join() &&
    follows(root, [last]) &&
    ledger.judge(root) === 'conflicts'
  );
}

/** Reads a statement with 或 or ±. Each option must be possible, and from then on one of them holds. */
export function readOptions(reading: Reading): void {
  const { ledger, now } = reading;
  const start = ledger.facts;
  let kept = start;
  for (const option of now.options) {
    for (const link of option) {
      const equation = equationOfLink(link);
      if (!equation || isSpareRoot(reading, equation)) continue;
      ledger.facts = [...admit(reading, link, equation), { equation, source: now }];
    }
    kept = kept.filter((fact) => ledger.facts.includes(fact));
    ledger.closeCase();
    ledger.facts = start;
  }
  const firsts = now.options.map(([link]) => link);
  const equations = firsts.map((link) => link && equationOfLink(link));
  if (!equations.every((equation) => equation !== undefined)) return;
  const either = anyOf(equations);
  if (kept.length === start.length) countRoots(reading, firsts, either, kept);
  ledger.facts =
    ledger.judge(either, kept) === 'conflicts' ? kept : [...kept, { equation: either, source: now }];
}
