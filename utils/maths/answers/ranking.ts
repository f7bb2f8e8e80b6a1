import { nameOf } from '../graph/equations';
import type { Graph } from '../graph/graph';
import { maths } from '../notation/notation';
import { quantityOrder } from './branches';
import { type Cell, cellsOf, formulasOf } from './cells';
import type { Part } from './parts';
import { isSingle, joined, litStretches, statementFor } from './stretches';
import type { Feature } from './types';
import type { FeatureWords } from './words';

/** The functions that none passes on one side, among two or more that have a value. */
function leadersIn(cell: Cell, owners: number[], side: number): number[] {
  const present = owners.filter((owner) => cell.signOf(owner, owner) !== null);
  if (present.length < 2) return [];
  return present.filter((owner) => present.every((other) => cell.signOf(other, owner) !== side));
}

/** Which of three or more functions is least on each stretch, and which greatest. */
export function rankingRows(graph: Graph, functions: Part[][], words: FeatureWords): Feature[] {
  const formulas = functions.map(formulasOf).filter((own) => own !== null);
  if (functions.length < 3 || formulas.length < functions.length) return [];
  const cells = cellsOf(formulas);
  const owners = functions.map((_, owner) => owner);
  return [-1, 1].flatMap((side) => {
    const led = cells.map((cell) => ({ cell, leaders: leadersIn(cell, owners, side) }));
    const teams = new Map(led.map(({ leaders }) => [leaders.join(), leaders]));
    const runs = [...teams]
      .flatMap(([key, leaders]) =>
        joined(led.filter((one) => one.leaders.join() === key).map(({ cell }) => cell)).map((stretch) => ({
          leaders,
          stretch,
        })),
      )
      // A tie at one x is an intersection, which its pair's row gives.
      .filter(({ leaders, stretch }) => leaders.length === 1 || (leaders.length > 1 && !isSingle(stretch)))
      .sort(
        (a, b) =>
          quantityOrder(a.stretch.from.at, b.stretch.from.at) ||
          quantityOrder(a.stretch.to.at, b.stretch.to.at),
      );
    const lines = runs.map(({ leaders, stretch }) =>
      statementFor(
        maths(leaders.map((owner) => nameOf(graph, owner)).join(' = ')),
        [stretch],
        graph.variable,
        words,
      ),
    );
    const stretches = runs.flatMap(({ leaders, stretch }) => litStretches(leaders[0], [stretch]));
    return lines.length > 0 ? [{ heading: words.rank(side < 0), lines, shows: { stretches } }] : [];
  });
}
