import { type Cache, cached } from './cache';
import { checkArithmetic, checkFormula, checkMistake } from './checks';
import { type Place, type Problem, problemAt } from './problems';
import { proseOfFormula, proseOfPoint } from './prose';
import type { Sources } from './readSources';

export function mathsProblems({ points, formulas, mistakes }: Sources, cache: Cache): Problem[] {
  const checked = <Item extends Place>(item: Item, check: (item: Item) => string[]): Problem[] =>
    cached(cache, ['check', item], () => check(item)).map((cause) => problemAt(item, `check: ${cause}`));
  const arithmetic = (item: Place & { untrue: string[] }, texts: string[]): Problem[] =>
    checkArithmetic(texts, item.untrue).map((cause) => problemAt(item, cause));
  return [
    ...points.flatMap((point) => arithmetic(point, Object.values(proseOfPoint(point)))),
    ...formulas.flatMap((formula) => [
      ...checked(formula, checkFormula),
      ...arithmetic(formula, [`$${formula.latex}$`, ...Object.values(proseOfFormula(formula))]),
    ]),
    ...mistakes.flatMap((mistake) => [
      ...checked(mistake, checkMistake),
      ...arithmetic(mistake, [mistake.correctSolution, mistake.answer]),
    ]),
  ];
}
