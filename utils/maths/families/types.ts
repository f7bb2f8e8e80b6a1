import type { Facts } from '../answers/types';
import type { ExactPoint } from '../exact/points';
import type { Polynomial } from '../exact/polynomial';
import type { Real } from '../exact/real';
import type { Numbers, Params } from '../exact/values';
import type { Notation, Sentence } from '../notation/notation';
import type { Quantity } from '../notation/numberText';
import type { FeatureWords } from '../answers/words';
import type { Wave } from './waveValues';

/** The values first + n·spacing for every whole n. */
export interface Lattice {
  first: number;
  spacing: number;
}

/** A curve in floating point, for drawing. */
export interface Shape {
  at: (x: number) => number;
  /** For a curve with poles: the ends in x of each branch's part between two heights, in pairs, left to right. */
  branches?: (xMin: number, xMax: number, low: number, high: number) => number[];
  vertexX?: number;
  /** Crests and troughs. */
  turns?: Lattice;
  /** Asymptotes that repeat. */
  poles?: Lattice;
}

export interface Guide {
  axis: 'x' | 'y';
  at: Quantity;
  /** One of `Shape.poles`, which are all drawn already: it only needs its label. */
  repeats?: boolean;
}

/** The key features, derived once for the canvas, the Features tab and the screen reader. */
export interface Marks {
  vertex?: ExactPoint;
  xIntercepts: ExactPoint[];
  yIntercept?: ExactPoint;
  guides: Guide[];
  /** One period, to be bracketed from `from` at height `y`. */
  period?: { from: number; y: number; length: Quantity };
  /** Other places that Fit keeps in view, the most important first. */
  landmarks?: { x: number; y: number }[];
}

/** y = ax² + bx + c + overX/x */
export interface Algebraic extends Polynomial {
  overX: Real;
}

export interface TableColumn {
  x: Quantity;
  /** Null at a pole. */
  y: Quantity | null;
}

/** A point that can be dragged on the canvas. */
export interface Handle {
  at: (values: Numbers) => { x: number; y: number };
  /** The parameters that bring it to a place. `snap` gives the value that a parameter will really take. */
  moveTo: (x: number, y: number, values: Numbers, snap: (key: string, value: number) => number) => Numbers;
}

export interface Family {
  /** The right-hand side in letters. */
  template: Notation;
  /** Measured in radians: ticks in multiples of π, and a limit on how flat zooming out makes it. */
  angular?: boolean;
  /** The coefficient at whose 0 the curve leaves the family. */
  leading?: string;
  shape: (values: Numbers) => Shape;
  /** The right-hand side, with each coefficient in its slider's tone. */
  expression: (params: Params) => Notation;
  /** Null when the curve is not of that form. */
  algebraic: (params: Params) => Algebraic | null;
  /** The f of a curve y = A·f(ωx + φ) + k. */
  wave?: Wave;
  marks: (params: Params) => Marks;
  /** The table of values. A periodic family gives the period that holds `nearX`, or else its first. */
  table: (params: Params, nearX?: number) => TableColumn[];
  /** What is special to the family, for a curve with no range. */
  facts: (params: Params, words: FeatureWords) => Facts;
  /** Short lines that stay on the canvas. */
  caption?: (params: Params, words: FeatureWords) => Sentence[];
  handle?: Handle;
}
