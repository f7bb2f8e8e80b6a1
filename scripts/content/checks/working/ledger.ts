import type { Tokens } from '../latex/tokens';
import { type Equation, linkedGroups } from './equations';
import { canHold, type Condition, follows } from './solver';
import type { Statement } from './statements';

export interface Fact {
  equation: Equation;
  source: Statement;
}

/** A graph y = f(x). Only one holds at a time. */
export interface Curve {
  equation: Equation;
  /** Its right side. */
  rule: Tokens;
  implied: Equation[];
  /** It has letters that are still to be found. */
  isOpen: boolean;
}

type Verdict = 'follows' | 'new' | 'conflicts';

/** The equations that a text has stated so far. */
export class Ledger {
  facts: Fact[] = [];
  curves: Curve[] = [];
  /** What the latest quadratic equation says of a, b, c, Δ, x₁ and x₂. */
  implied: Equation[] = [];
  conditions: (Condition & { source: Statement })[] = [];
  /** The facts as they stood at the end of each earlier case. */
  private readonly cases: Fact[][] = [];

  /** `rules` hold throughout. */
  constructor(private readonly rules: Equation[]) {}

  /** The facts with each curve in turn, where the equation bears on a curve. */
  settings(equation: Equation, facts: Fact[] = this.facts): Equation[][] {
    const plain = [...facts.map((fact) => fact.equation), ...this.rules];
    const named = [equation, ...plain].flatMap(({ symbols }) => symbols);
    const used = (implied: Equation[]): Equation[] =>
      implied.filter(({ symbols }) => named.includes(symbols[0]));
    const onCurves = this.curves.map((curve) => [
      ...(named.includes('@y') ? [curve.equation] : []),
      ...used(curve.implied),
    ]);
    const extras = [...onCurves.reverse(), used(this.implied)].filter((extra) => extra.length > 0);
    return extras.length ? extras.map((extra) => [...plain, ...extra]) : [plain];
  }

  judge(equation: Equation, facts: Fact[] = this.facts): Verdict {
    const possible = this.settings(equation, facts).filter((known) => canHold([...known, equation]));
    if (!possible.length) return 'conflicts';
    return possible.some((known) => follows(equation, known, this.conditions)) ? 'follows' : 'new';
  }

  closeCase(): void {
    this.cases.push(this.facts);
  }

  moveTo({ part, scene }: Statement): void {
    this.closeCase();
    this.conditions = this.conditions.filter(
      ({ source }) =>
        (!source.part || source.part === part) && (!source.scene || source.scene === scene || source.isGiven),
    );
  }

  /** The latest earlier case of this part in which the equation is true. */
  caseOf(equation: Equation, part: number): Fact[] | undefined {
    const isOwn = ({ source }: Fact): boolean => !source.part || source.part === part;
    return this.cases.findLast((facts) => this.judge(equation, facts.filter(isOwn)) === 'follows');
  }

  /** Without the facts that may be let go and that bear on the equation. */
  without(equation: Equation, mayGo: (fact: Fact) => boolean): Fact[] {
    const all = [
      ...this.facts.map((fact) => fact.equation),
      ...this.curves.flatMap((curve) => [curve.equation, ...curve.implied]),
      ...this.implied,
      ...this.rules,
      equation,
    ];
    const linked = linkedGroups(all, () => true).at(-1)!;
    return this.facts.filter((fact) => !mayGo(fact) || !linked.includes(fact.equation));
  }

  forget(symbol: string): void {
    this.facts = this.facts.filter(({ equation }) => !equation.symbols.includes(symbol));
    this.curves = this.curves.filter(
      ({ equation }) => /^@[xy]$/.test(symbol) || !equation.symbols.includes(symbol),
    );
  }
}
