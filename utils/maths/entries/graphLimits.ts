import type { FunctionPreset } from '../../../Types';
import { signOf } from '../exact/real';
import { familyOf } from '../families';
import { type Graph, MOST_FIGURES, MOST_FUNCTIONS, MOST_POINTS, MOST_UPRIGHTS } from '../graph/graph';
import { valuesIn } from '../graph/letters';
import { presetOf } from '../graph/presets';
import { roundedText } from '../notation/numberText';
import { attempt, type Fault, refuse } from './faults';
import { isWithinLimits, takesRoot } from './typedValue';

function checkWaves({ functions }: Graph, presets: FunctionPreset[]): void {
  for (const piece of functions.flatMap(({ pieces }) => pieces).filter((one) => familyOf(one).angular)) {
    for (const param of presetOf(presets, piece.family)?.params ?? []) {
      const value = piece.params[param.key];
      if (value.root && !takesRoot(param)) refuse('waveForm');
      if (param.bounded && !isWithinLimits(param, value))
        refuse('waveLimits', `${roundedText(param.min)} ≤ ${param.label} ≤ ${roundedText(param.max)}`);
    }
  }
}

/** The rules that hold for a graph as a whole. */
export function checkGraph(graph: Graph, presets: FunctionPreset[]): Graph {
  if (graph.functions.length > MOST_FUNCTIONS) refuse('tooManyFunctions');
  if (graph.uprights.length > MOST_UPRIGHTS) refuse('tooManyUprights');
  if (graph.points.length > MOST_POINTS) refuse('tooManyPoints');
  if (graph.figures.length > MOST_FIGURES) refuse('tooManyFigures');
  if (graph.variable in graph.letters) refuse('notACoefficient', graph.variable);

  const values = valuesIn(graph);
  const terms = values.flatMap(({ inLetters }) => inLetters ?? []);
  const numbers = [
    ...values,
    ...terms.map(({ coefficient }) => coefficient),
    ...Object.values(graph.letters),
  ];
  if (new Set(numbers.flatMap(({ root }) => (root ? [root.of] : []))).size > 1) refuse('twoRoots');
  for (const [letter, power] of terms.flatMap(({ powers }) => Object.entries(powers)))
    if (power < 0 && signOf(graph.letters[letter]) === 0) refuse('divisionByZero');
  checkWaves(graph, presets);
  return graph;
}

export function graphFault(graph: Graph, presets: FunctionPreset[]): Fault | null {
  const checked = attempt(() => checkGraph(graph, presets));
  return 'fault' in checked ? checked.fault : null;
}
