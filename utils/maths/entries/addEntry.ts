import type { Value } from '../exact/values';
import { EMPTY_GRAPH, type Graph, type GraphPoint, MOST_LETTERS, replaced } from '../graph/graph';
import { lettersIn, valuesIn, withLetters } from '../graph/letters';
import { refuse } from './faults';
import { orderedPieces } from './pieces';
import type { Entry } from './readEntry';
import { ones, startValues } from './startValues';

/** Puts an item at an index, or else at the end. */
function put<Item>(items: Item[], index: number, item: Item): Item[] {
  return index >= 0 && index < items.length ? replaced(items, index, item) : [...items, item];
}

function newLetters(graph: Graph, values: Value[]): string[] {
  const letters = lettersIn(values);
  if (letters.length > MOST_LETTERS) refuse('tooManyLetters');
  return letters.filter((letter) => !(letter in graph.letters));
}

function addFunction(graph: Graph, entry: Extract<Entry, { kind: 'function' }>, index: number): Graph {
  const names = newLetters(graph, valuesIn({ ...EMPTY_GRAPH, functions: [entry.function] }));
  const letters = startValues(entry.function, names, graph.letters, entry.conditions);
  const selected = index >= 0 ? index : graph.functions.length;
  const added = withLetters(
    { ...graph, functions: put(graph.functions, index, entry.function), selected },
    letters,
  );
  const ordered = { ...entry.function, pieces: orderedPieces(added.functions[selected].pieces) };
  return { ...added, functions: replaced(added.functions, selected, ordered) };
}

/** A name is given once: typing A again moves A. */
function addPoint(graph: Graph, point: GraphPoint, index: number): Graph {
  const namesake = graph.points.findIndex(({ name }) => name !== '' && name === point.name);
  if (index >= 0 && namesake >= 0 && namesake !== index) refuse('nameTaken', point.name);
  const points = put(graph.points, index >= 0 ? index : namesake, point);
  const oldName = graph.points[index]?.name;
  const figures = graph.figures
    .map((figure) => (oldName ? figure.replace(oldName, point.name) : figure))
    .filter((figure, at) => figure.length === graph.figures[at].length);
  const names = newLetters(graph, valuesIn({ ...EMPTY_GRAPH, points: [point] }));
  return withLetters({ ...graph, points, figures }, ones(names));
}

function addFigure(graph: Graph, corners: string): Graph {
  const missing = [...corners].filter((corner) => !graph.points.some(({ name }) => name === corner));
  const unknown = missing.find((corner) => corner !== 'O');
  if (unknown) refuse('unknownPoint', unknown);
  const points: GraphPoint[] =
    missing.length > 0 ? [...graph.points, { name: 'O', place: { kind: 'origin' } }] : graph.points;
  const key = (figure: string): string => [...figure].sort().join('');
  const same = graph.figures.findIndex((figure) => key(figure) === key(corners));
  return { ...graph, points, figures: put(graph.figures, same, corners) };
}

/** `index` is that of the function, upright line or point that the entry replaces, or −1. */
export function addEntry(graph: Graph, entry: Entry, index: number): Graph {
  switch (entry.kind) {
    case 'function':
      return addFunction(graph, entry, index);
    case 'point':
      return addPoint(graph, entry.point, index);
    case 'figure':
      return addFigure(graph, entry.corners);
    case 'letter':
      return withLetters(graph, { [entry.name]: { ...entry.value, given: true } });
    case 'upright': {
      const uprights = put(graph.uprights, index, entry.at);
      return withLetters({ ...graph, uprights }, ones(newLetters(graph, [entry.at])));
    }
  }
}
