'worklet';

import type { Curve, Value } from '../exact/values';

export interface RangeEnd {
  at: Value;
  /** The end itself belongs to the range. */
  closed: boolean;
}

/** The x for which a piece holds. A missing end is unbounded. */
export interface Range {
  from: RangeEnd | null;
  to: RangeEnd | null;
  wholeOnly: boolean;
}

export interface Piece extends Curve {
  range: Range | null;
}

export interface GraphFunction {
  /** The pupil's letter for it, such as y or w. */
  name: string;
  /** From left to right. */
  pieces: Piece[];
  /** The entry as it was typed, until a slider changes a coefficient. */
  typed?: string;
  /** The pieces before a slider first changed one, for Reset. */
  entered?: Piece[];
}

/** Which key point a name follows. `owner` and `other` are indices of functions, and `index` counts from the left. */
export type KeyPlace =
  | { kind: 'vertex' | 'xIntercept' | 'yIntercept' | 'end' | 'extreme'; owner: number; index: number }
  | { kind: 'intersection'; owner: number; other: number; index: number }
  /** Where a function meets upright line number `index`. */
  | { kind: 'upright'; owner: number; index: number }
  | { kind: 'origin' };

export type Place =
  | { kind: 'typed'; x: Value; y: Value }
  /** A point that is dragged along a function. */
  | { kind: 'moving'; owner: number; x: Value }
  | KeyPlace;

export interface GraphPoint {
  /** A capital, or empty for a typed point that has none. */
  name: string;
  place: Place;
}

/** All that is on the canvas. It is plain data, and knows no preset. */
export interface Graph {
  /** The pupil's letter for the x-axis. */
  variable: string;
  functions: GraphFunction[];
  /** The function that the tabs, the sliders and the card show. 0 while there is none. */
  selected: number;
  uprights: Value[];
  points: GraphPoint[];
  /** Segments and triangles, as the names of two or three points: `AB`, `PBC`. */
  figures: string[];
  /** In the order of their sliders. */
  letters: Record<string, Value>;
  /** The curve that was pinned, or left behind by a shift or a reflection. */
  pinned: Piece[] | null;
  /** A ghost is shown: the pinned curve, or else the selected family's default one. */
  overlay: boolean;
}

export const MOST_FUNCTIONS = 4;
export const MOST_PIECES = 3;
export const MOST_UPRIGHTS = 4;
export const MOST_POINTS = 12;
export const MOST_LETTERS = 3;
export const MOST_FIGURES = 6;

export const EMPTY_GRAPH: Graph = {
  variable: 'x',
  functions: [],
  selected: 0,
  uprights: [],
  points: [],
  figures: [],
  letters: {},
  pinned: null,
  overlay: false,
};

export function functionOf({ family, params }: Curve): GraphFunction {
  return { name: 'y', pieces: [{ family, params, range: null }] };
}

export function graphOf(...curves: Curve[]): Graph {
  return { ...EMPTY_GRAPH, functions: curves.map(functionOf) };
}

export function selectedFunction(graph: Graph): GraphFunction | undefined {
  return graph.functions[graph.selected];
}

/** A copy of a list with one item changed. */
export function replaced<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((old, at) => (at === index ? item : old));
}

export function isEmpty({ functions, uprights, points }: Graph): boolean {
  return functions.length + uprights.length + points.length === 0;
}
