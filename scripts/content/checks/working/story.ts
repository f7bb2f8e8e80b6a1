import { type Exceptions, isListed } from '../exceptions';
import { spell, tokenise } from '../latex/tokens';
import type { Link } from './chains';
import { isLetter, symbolsOf } from './quantities';
import { inReadingOrder, type Statement } from './statements';
import { ABOUT_GRAPHS, isDeclared } from './wording';

export class Slip extends Error {
  constructor({ latex }: Statement, link: Link | undefined, cause: string) {
    const written = link && spell(link.written);
    const isWhole = !written || written === spell(tokenise(latex));
    super(isWhole ? `$${latex}$ ${cause}` : `in $${latex}$, "${written}" ${cause}`);
  }
}

export const symbolsIn = (statements: Statement[]): string[] =>
  statements.flatMap(({ latex }) => symbolsOf(tokenise(latex)));

/** A problem and its solution, read as statements. */
export class Story {
  readonly statements: Statement[];
  /** Then x and y run along curves, and take new values without notice. */
  readonly hasGraphs: boolean;
  readonly givenSymbols: string[];

  constructor(
    readonly problem: string,
    private readonly solution: string,
    private readonly exceptions: Exceptions,
  ) {
    const left = [...exceptions.untrue, ...(exceptions.unchecked ?? [])];
    this.statements = inReadingOrder(problem, solution).map((statement) =>
      isListed(statement.latex, left) ? { ...statement, latex: '', options: [] } : statement,
    );
    this.hasGraphs =
      this.says(ABOUT_GRAPHS) || (/\$(l[_\d]*:)?y=[^$]*x/.test(problem) && !this.says(/方程组/));
    this.givenSymbols = symbolsIn(this.statements.filter(({ isGiven }) => isGiven));
  }

  says(words: RegExp): boolean {
    return words.test(this.problem) || words.test(this.solution);
  }

  isAssumed({ latex }: Statement): boolean {
    return isListed(latex, this.exceptions.assumed);
  }

  /** The working has to bear it out. */
  isResult(statement: Statement): boolean {
    const { isGiven, isSupposed, before } = statement;
    return !isGiven && !isSupposed && !isDeclared(before) && !this.isAssumed(statement);
  }

  isRunning(symbols: string[]): boolean {
    return this.hasGraphs && symbols.some((symbol) => symbol === '@x' || symbol === '@y');
  }

  before(statement: Statement): Statement[] {
    return this.statements.slice(0, this.statements.indexOf(statement));
  }

  after(statement: Statement): Statement[] {
    return this.statements.slice(this.statements.indexOf(statement) + 1);
  }

  /** The letters to which 设 gives a new meaning here. */
  declaredBy(statement: Statement): string[] {
    if (statement.isGiven || !isDeclared(statement.before)) return [];
    const sentence = this.statements.filter((other) => other.sentence === statement.sentence);
    const old = [...this.givenSymbols, ...symbolsIn(sentence.slice(0, sentence.indexOf(statement)))];
    return symbolsIn([statement]).filter((symbol) => isLetter(symbol) && !old.includes(symbol));
  }

  /** A part with conditions of its own, whose results need not hold in the next. */
  hasOwnConditions(part: number): boolean {
    return this.statements.some(
      (one) =>
        one.isGiven &&
        one.part === part &&
        (one.scene || /[=<>(]/.test(one.latex) || !/求|证|写出|多少/.test(one.sentence.text)),
    );
  }
}
