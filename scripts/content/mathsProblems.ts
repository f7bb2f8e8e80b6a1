import { type Cache, cached } from './cache';
import {
  checkArithmetic,
  checkFormula,
  checkMistake,
  checkWorking,
  type Passage,
  unusedExceptions,
} from './checks';
import { passagesOfMistake, passagesOfPoint } from './passages';
import { type Place, type Problem, problemAt } from './problems';
import { type Prose, proseOfFormula, proseOfPoint } from './prose';
import type { FormulaSource, MistakeSource, PointSource, Sources } from './readSources';

/** Each field gives its wrong arithmetic, or else the first slip in its working. */
export function fieldFaults(
  item: Parameters<typeof checkWorking>[1],
  prose: Prose,
  passages: Record<string, Passage> = {},
): string[] {
  return Object.entries(prose).flatMap(([field, text]) => {
    const wrong = checkArithmetic(text, item.untrue);
    const causes = wrong.length || !passages[field] ? wrong : checkWorking(passages[field], item);
    return causes.slice(0, 1).map((cause) => `${field}: ${cause}`);
  });
}

export function pointFaults(point: PointSource): string[] {
  const prose = proseOfPoint(point);
  return [
    ...fieldFaults(point, prose, passagesOfPoint(point)),
    ...unusedExceptions(Object.values(prose), point),
  ];
}

function formulaFaults(formula: FormulaSource): string[] {
  const prose = { latex: `$${formula.latex}$`, ...proseOfFormula(formula) };
  const wrong = checkFormula(formula).map((cause) => `check: ${cause}`);
  return wrong.length
    ? wrong
    : [...fieldFaults(formula, prose), ...unusedExceptions(Object.values(prose), formula)];
}

function mistakeFaults(mistake: MistakeSource): string[] {
  const { problem, correctSolution, answer } = mistake;
  const wrong = checkMistake(mistake).map((cause) => `check: ${cause}`);
  if (wrong.length) return wrong;
  return [
    ...fieldFaults(mistake, { correctSolution, answer }, passagesOfMistake(mistake)),
    ...unusedExceptions([problem, correctSolution, answer], mistake),
  ];
}

export function mathsProblems({ points, formulas, mistakes }: Sources, cache: Cache): Problem[] {
  const checked = <Item extends Place>(items: Item[], faultsOf: (item: Item) => string[]): Problem[] =>
    items.flatMap((item) =>
      cached(cache, ['check', item], () => faultsOf(item)).map((cause) => problemAt(item, cause)),
    );
  return [
    ...checked(points, pointFaults),
    ...checked(formulas, formulaFaults),
    ...checked(mistakes, mistakeFaults),
  ];
}
