import type { GraphSetup } from '../../Types';
import { keyFeaturesOf } from '../maths/answers/keyPoints';
import type { Value } from '../maths/exact/values';
import { expressionOf } from '../maths/graph/equations';
import {
  type Graph,
  type GraphFunction,
  MOST_FIGURES,
  MOST_FUNCTIONS,
  MOST_PIECES,
  MOST_POINTS,
  MOST_UPRIGHTS,
  type Piece,
  type Place,
  type RangeEnd,
} from '../maths/graph/graph';
import { lettersIn, valuesIn } from '../maths/graph/letters';
import { computeOnce } from '../scheduling/computeOnce';
import { readStoredText, storedText } from './storedValue';

/** Parsed JSON. The readers below throw on a part that is missing or of the wrong kind. */
type Stored = Record<string, never>;

const PLACE_KINDS = [
  'vertex',
  'xIntercept',
  'yIntercept',
  'end',
  'extreme',
  'intersection',
  'upright',
  'moving',
];

/** A graph as JSON. A number is its text, or a record with its text if more is known about it. */
export function storedGraph(graph: Graph): object {
  const json = JSON.stringify(graph, (_, part) => {
    if (typeof part?.n !== 'bigint') return part;
    const { n, d, root, pi, ...known } = part as Value;
    const text = storedText({ n, d, root, pi });
    return Object.keys(known).length > 0 ? { text, ...known } : text;
  });
  return JSON.parse(json);
}

function ensure(holds: boolean): void {
  if (!holds) throw new Error('not a graph');
}

function text(stored: unknown): string {
  ensure(typeof stored === 'string');
  return stored as string;
}

function list<Item>(stored: unknown, most: number, read: (item: Stored) => Item): Item[] {
  const items = (stored ?? []) as Stored[];
  ensure(items.length <= most);
  return items.map(read);
}

function readValue(stored: Stored): Value {
  if (typeof stored === 'string') return readStoredText(stored);
  const { text: number, inLetters, ...known } = stored;
  const value: Value = { ...known, ...readStoredText(number) };
  ensure(value.reach === undefined || value.reach > 0);
  if (!inLetters) return value;
  const terms = list(inLetters, Infinity, ({ coefficient, powers }) => ({
    coefficient: readValue(coefficient),
    powers,
  }));
  ensure(terms.every(({ powers }) => Object.values<number>(powers).every((power) => Math.abs(power) < 100)));
  return { ...value, inLetters: terms };
}

function readValues(stored: Stored): Record<string, Value> {
  return Object.fromEntries(Object.entries(stored).map(([key, value]) => [key, readValue(value)]));
}

function readEnd(stored: Stored | null): RangeEnd | null {
  return stored && { at: readValue(stored.at), closed: stored.closed === true };
}

function readPiece({ family, params, range }: Stored): Piece {
  const { from, to, wholeOnly } = (range ?? {}) as Stored;
  const piece = {
    family,
    params: readValues(params),
    range: range ? { from: readEnd(from), to: readEnd(to), wholeOnly } : null,
  };
  // Throws if the family is unknown or a coefficient is missing.
  expressionOf(piece);
  return piece;
}

function readPieces(stored: unknown): Piece[] {
  const pieces = list(stored, MOST_PIECES, readPiece);
  ensure(pieces.length > 0);
  return pieces;
}

function readFunction({ name, pieces, typed, entered }: Stored): GraphFunction {
  const read: GraphFunction = { name: text(name), pieces: readPieces(pieces) };
  if (typed) read.typed = text(typed);
  if (entered) read.entered = readPieces(entered);
  return read;
}

function readPlace(stored: Stored, functions: number): Place {
  const { kind, owner, other = owner, x, y } = stored as Stored & { kind: string };
  if (kind === 'origin') return { kind };
  if (kind === 'typed') return { kind, x: readValue(x), y: readValue(y) };
  ensure(PLACE_KINDS.includes(kind) && [owner, other].every((index) => index >= 0 && index < functions));
  return kind === 'moving' ? { kind, owner, x: readValue(x) } : (stored as unknown as Place);
}

function read(stored: Stored): Graph {
  const functions = list(stored.functions, MOST_FUNCTIONS, readFunction);
  const graph: Graph = {
    variable: text(stored.variable ?? 'x'),
    functions,
    selected: functions[stored.selected] ? stored.selected : 0,
    uprights: list(stored.uprights, MOST_UPRIGHTS, readValue),
    points: list(stored.points, MOST_POINTS, ({ name, place }) => ({
      name: text(name),
      place: readPlace(place, functions.length),
    })),
    figures: list(stored.figures, MOST_FIGURES, text),
    letters: readValues(stored.letters ?? {}),
    pinned: stored.pinned ? readPieces(stored.pinned) : null,
    overlay: stored.overlay === true,
  };
  ensure(lettersIn(valuesIn(graph)).every((name) => name in graph.letters));
  // An error in a frame would end the app, so whatever else is wrong has to show here.
  keyFeaturesOf(graph);
  return graph;
}

/** The graph exactly as it was stored, whatever the presets now are. Null if it cannot be read. */
export const readStoredGraph = computeOnce(({ graph, viewport }: GraphSetup): Graph | null => {
  try {
    ensure('xMin' in viewport);
    return read(graph as Stored);
  } catch {
    return null;
  }
});
