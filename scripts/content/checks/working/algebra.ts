import { relates } from '../latex/relations';
import { show } from '../latex/values';
import { type Link, runsOf } from './chains';
import { isCurve, readCurve } from './curves';
import { mayOverrule } from './doubts';
import { mustFollow } from './duties';
import { amountOf, anyOf, type Equation, equationOf, symbolsOfAll } from './equations';
import { AXIS, impliedBy, triangleRules } from './implied';
import { type Fact, Ledger } from './ledger';
import { originalsOf } from './originals';
import { isLone } from './quantities';
import { canHold, follows, forced, isIdentity, samplesOf } from './solver';
import type { Statement } from './statements';
import { Slip, type Story } from './story';
import { isDenied, isDerived, isTransformed } from './wording';

const equationOfLink = ({ left, sign, right }: Link): Equation | undefined =>
  [sign === '=' ? equationOf(left, right) : undefined].find((equation) => equation?.symbols.length);

/** Reads one statement against the equations before it, and adds it to them. */
class Step {
  constructor(
    private readonly story: Story,
    private readonly ledger: Ledger,
    private readonly now: Statement,
  ) {}

  private readonly isDoubtful = (link: Link) => (fact: Fact) => mayOverrule(this.story, this.now, link, fact);

  /** The facts under which the equation stands. */
  private admit(link: Link, equation: Equation): Fact[] {
    const { story, ledger, now } = this;
    const isAtOdds = ledger.judge(equation) === 'conflicts';
    const facts = isAtOdds ? ledger.without(equation, this.isDoubtful(link)) : ledger.facts;
    const verdict = ledger.judge(equation, facts);
    const followsSupposition =
      !now.isSupposed &&
      ledger.facts.some(
        (fact) =>
          fact.source.isSupposed &&
          fact.source.sentence === now.sentence &&
          fact.equation.symbols.join() !== equation.symbols.join(),
      );
    const earlierCase = (): Fact[] | undefined => (followsSupposition ? undefined : ledger.caseOf(equation));
    if (
      verdict === 'conflicts' &&
      (now.isGiven || story.isAssumed(now) || (isDenied(now.sentence.text) && !isTransformed(now.before)))
    ) {
      return ledger.without(equation, () => true);
    }
    if (verdict === 'conflicts') return earlierCase() ?? this.fail(link, 'contradicts what comes before it');
    const known = symbolsOfAll(ledger.settings(equation, facts).flat());
    const isUnfounded = verdict === 'new' && mustFollow(story, now, link, equation, known) && !earlierCase();
    return isUnfounded ? this.fail(link, 'does not follow from what comes before it') : facts;
  }

  private fail(link: Link | undefined, cause: string): never {
    throw new Slip(this.now, link, cause);
  }

  private readOriginal(link: Link): void {
    const { story, ledger, now } = this;
    const equations = originalsOf(story, now.part).map((original) => equationOf(original, link.right));
    if (!equations.length || !story.isResult(now) || isDenied(now.sentence.text)) return;
    if (
      equations.some((equation) => !equation || isIdentity(equation) || ledger.judge(equation) === 'follows')
    )
      return;
    this.fail(link, 'is not equal to the expression of the problem');
  }

  private readComparison(link: Link): void {
    const { story, ledger, now } = this;
    const [left, right] = [amountOf(link.left), amountOf(link.right)];
    if (!left || !right || isDenied(now.sentence.text)) return;
    const symbols = symbolsOfAll([left, right]);
    const holds = (values: Map<string, number>): boolean =>
      relates(left.at(values), link.sign, right.at(values), link.right, {
        names: {},
        tolerance: link.sign === '\\approx' ? 0.004 : undefined,
      });
    if (link.sign !== '\\approx') ledger.conditions.push({ symbols, holds, source: now });
    const isClaimed = isDerived(now.before) || /∵|因为|验/.test(now.before) || link.position > 0;
    if (!symbols.length || !isClaimed || !story.isResult(now)) return;
    const firm = ledger.facts.filter((fact) => !this.isDoubtful(link)(fact));
    const values = forced(firm.map((fact) => fact.equation))?.values;
    if (values && symbols.every((symbol) => values.has(symbol)) && !holds(values))
      this.fail(link, 'is false of the values before it');
  }

  /** Solving keeps every root. */
  private countRoots(links: Link[], answer: Equation, facts: Fact[]): void {
    const { story, ledger, now } = this;
    const [unknown] = answer.symbols;
    if (answer.symbols.length > 1 || !story.isResult(now) || !links.every(({ left }) => isLone(left))) return;
    const isWholeAnswer =
      links.length > 1
        ? isTransformed(now.before) || (/方程/.test(story.problem) && unknown === '@x')
        : /^解方程(?!组)/.test(story.problem) &&
          !story.after(now).some(({ latex }) => latex.includes('=')) &&
          !story.says(/舍|增根|；/);
    if (!isWholeAnswer) return;
    const roots = samplesOf(ledger.settings(answer, facts)[0], [unknown]);
    const lost = roots.find((values) => !answer.holds(values, 1e-4));
    const isFinite = new Set(roots.map((values) => values.get(unknown)!.toFixed(3))).size <= 3;
    if (lost && isFinite && !story.says(/舍去?负|负值|绝对值/))
      this.fail(undefined, `loses the solution ${show(lost.get(unknown))}`);
  }

  private readLink(link: Link): void {
    const { story, ledger, now } = this;
    if (!link.left.length)
      return /原式\s*$/.test(now.lead) && link.sign === '=' ? this.readOriginal(link) : undefined;
    if (/^([<>]|\\(le|ge|ne|approx))$/.test(link.sign)) return this.readComparison(link);
    const equation = equationOfLink(link);
    if (!equation || isIdentity(equation)) return;
    const implied = link.right.join() === '0' ? impliedBy(amountOf(link.left)!, false, story) : [];
    if (implied.length) ledger.implied = implied;
    if (!canHold([equation]) && story.says(/无|没有|不存在|不能|矛盾|消失/)) return;
    const facts = this.admit(link, equation);
    this.countRoots([link], equation, facts);
    // It may pick one of several solutions, and a later line another.
    if (facts !== ledger.facts || !isForced(equation, facts)) ledger.closeCase();
    ledger.facts = [...facts, { equation, source: now }];
  }

  /** Each option must be possible, and from then on one of them holds. */
  private readOptions(options: Link[][]): void {
    const { ledger, now } = this;
    const start = ledger.facts;
    let kept = start;
    for (const option of options) {
      for (const link of option) {
        const equation = equationOfLink(link);
        // A root of the last equation may fail the conditions before it, and is then thrown out.
        const last = start
          .slice(-1)
          .filter((fact) => fact.equation.symbols.join() === equation?.symbols.join());
        const isCandidate = equation && last.length > 0 && follows(equation, [last[0].equation]);
        if (equation && !(isCandidate && ledger.judge(equation) === 'conflicts'))
          ledger.facts = [...this.admit(link, equation), { equation, source: now }];
      }
      kept = kept.filter((fact) => ledger.facts.includes(fact));
      ledger.closeCase();
      ledger.facts = start;
    }
    const firsts = options.map(([link]) => link && equationOfLink(link));
    if (!firsts.every((equation) => equation !== undefined)) return;
    const either = anyOf(firsts);
    if (kept.length === start.length)
      this.countRoots(
        options.map(([link]) => link),
        either,
        kept,
      );
    ledger.facts =
      ledger.judge(either, kept) === 'conflicts' ? kept : [...kept, { equation: either, source: now }];
  }

  read(): void {
    const { story, ledger, now } = this;
    for (const symbol of story.declaredBy(now)) ledger.forget(symbol);
    if (/(对称轴|直线)[^，]*$/.test(now.lead) && /^x\s*=[^xy]*$/.test(now.latex)) {
      if (!now.sentence.text.includes('对称')) return;
      return now.options[0].forEach((link) =>
        this.readLink(link.position ? link : { ...link, left: [AXIS] }),
      );
    }
    if (now.options.length > 1) return this.readOptions(now.options);
    for (const run of runsOf(now.options.flat())) {
      if (story.hasGraphs && isCurve(run)) readCurve(story, ledger, now, run);
      else run.forEach((link) => this.readLink(link));
    }
  }
}

function isForced({ symbols }: Equation, facts: Fact[]): boolean {
  const values = forced(facts.map(({ equation }) => equation))?.values;
  return symbols.every((symbol) => values?.has(symbol));
}

/** Throws at the first equation that cannot be true together with those before it. */
export function checkAlgebra(story: Story, hasFigure: boolean): void {
  const ledger = new Ledger(hasFigure ? [] : triangleRules(story));
  story.statements.forEach((now, i) => {
    const previous = story.statements[i - 1];
    if (previous?.scene !== now.scene || previous?.part !== now.part) ledger.moveTo(now);
    new Step(story, ledger, now).read();
  });
}
