import { absolute, plus, signOf } from '../exact/real';
import { isDecimal, type Value, valueQuantity } from '../exact/values';
import { nameOf } from '../graph/equations';
import type { Graph } from '../graph/graph';
import { maths, plain } from '../notation/notation';
import { cellsOf, type Formula, formulasOf, whereSign } from './cells';
import { partsOf, pointAbove } from './parts';
import { isSingle, statementFor, type Stretch } from './stretches';
import type { Feature } from './types';
import type { FeatureWords } from './words';

/** The selected function with each other one, by their indices. Waves are left out. */
export function gapPairsOf({ functions, selected }: Graph): number[][] {
  return functions
    .map((_, other) => [Math.min(selected, other), Math.max(selected, other)])
    .filter(([first, second]) => first !== second)
    .filter((pair) => pair.every((owner) => formulasOf(partsOf(functions[owner].pieces))));
}

/** Where the first is `by` above the second. */
function whereAbove(first: Formula[], second: Formula[], by: Value): Stretch[] {
  const raised = second.map(({ form, range, decimals }) => ({
    form: { ...form, c: plus(form.c, by) },
    range,
    decimals: decimals || isDecimal(by),
  }));
  return whereSign(cellsOf([first, raised]), 0);
}

/** Every x at which two functions are a typed distance apart, as when one traveller is 40 km from the other. */
export function givenGapRow(graph: Graph, value: Value, words: FeatureWords): Feature {
  const gap = { ...value, ...absolute(value) };
  const { text } = valueQuantity(gap);
  const found = gapPairsOf(graph).flatMap((pair) =>
    (signOf(gap) === 0 ? [pair] : [pair, [pair[1], pair[0]]]).map((owners) => {
      const parts = owners.map((owner) => partsOf(graph.functions[owner].pieces));
      const [upper, lower] = parts.map((own) => formulasOf(own) ?? []);
      const where = whereAbove(upper, lower, gap);
      const statement = maths(`${owners.map((owner) => nameOf(graph, owner)).join(' − ')} = ${text}`);
      return {
        line: statementFor(statement, where, graph.variable, words),
        bars: where
          .filter(isSingle)
          .map(({ from }) => parts.flatMap((own) => pointAbove(own, from.at) ?? [])),
      };
    }),
  );
  const bars = found.flatMap((one) => one.bars);
  return {
    heading: words.apartBy(plain(text)),
    lines: found.map(({ line }) => line),
    shows: { points: bars.flat(), polygons: bars },
  };
}
