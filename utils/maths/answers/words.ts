import type { Sentence } from '../notation/notation';

/** The rows that the Features tab can have, in their order. */
export const TOPICS = [
  'equation',
  'ghost',
  'points',
  'fixedPoint',
  'extremes',
  'kind',
  'vertex',
  'otherForm',
  'roots',
  'amplitude',
  'period',
  'range',
  'trend',
  'quadrants',
  'asymptotes',
  'shift',
  'phaseShift',
  'opening',
  'axis',
  'xAxis',
  'yAxis',
  'area',
  'sign',
  'signs',
  'unit',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface ShiftStep {
  direction: 'left' | 'right' | 'up' | 'down';
  distance: Sentence;
}

export type Mirror = 'xAxis' | 'yAxis' | 'origin';

/** How many points two graphs share. `one` is a crossing. */
export const SHARINGS = ['touching', 'one', 'two', 'none'] as const;
export type Sharing = (typeof SHARINGS)[number];

/** What holds for one function. */
export interface FunctionWords {
  headings: Record<Topic, string>;
  constant: Sentence;
  wholeAxis: Sentence;
  /** Numbered 1 to 4; empty for the x-axis itself. */
  quadrants: (numbers: number[]) => Sentence;
  trend: (rising: boolean) => Sentence;
  trendWhere: (condition: Sentence, rising: boolean) => Sentence;
  flatWhere: (condition: Sentence) => Sentence;
  trendInEachQuadrant: (rising: boolean) => Sentence;
  triangleArea: (area: Sentence) => Sentence;
  rectangleArea: (area: Sentence) => Sentence;
  opening: (upwards: boolean) => Sentence;
  extreme: (least: boolean, value: Sentence, where: Sentence) => Sentence;
  /** On a whole stretch. */
  flatExtreme: (least: boolean, value: Sentence, where: Sentence) => Sentence;
  /** `nears` is the value that is never quite reached, if there is one. */
  noExtreme: (least: boolean, nears: Sentence | null) => Sentence;
  emptyRange: Sentence;
  undefinedThere: Sentence;
  outsideRange: (point: Sentence) => Sentence;
  line: (equation: Sentence) => Sentence;
  /** By the number of distinct roots. */
  rootCounts: [Sentence, Sentence, Sentence];
  shift: (original: Sentence, moves: ShiftStep[]) => Sentence;
  reflection: (original: Sentence, mirror: Mirror) => Sentence;
  /** Another way to the same curve. */
  orElse: (way: Sentence) => Sentence;
  everyInteger: (equation: Sentence) => Sentence;
  allNumbers: Sentence;
  radians: Sentence;
  liesOn: (point: Sentence) => Sentence;
  /** `instead` is the curve's y at that x, if it has one. */
  liesOff: (point: Sentence, instead: { x: Sentence; y: Sentence } | null) => Sentence;
  fixedPoints: (letter: Sentence, points: Sentence) => Sentence;
  becameLine: Sentence;
  vanished: Sentence;
  signs: {
    note: Sentence;
    axis: (axis: Sentence, side: 'left' | 'right' | 'on') => Sentence;
    height: (x: Sentence, y: Sentence) => Sentence;
    product: Sentence;
    axisAgainst: (axis: Sentence, upwards: boolean) => Sentence;
  };
}

/** What holds between functions, and between points. */
export interface ComparisonWords {
  /** Between the items of a list. */
  comma: string;
  or: string;
  none: Sentence;
  everyValue: (letter: Sentence) => Sentence;
  wholeOnly: (condition: Sentence, letter: Sentence) => Sentence;
  rounded: (condition: Sentence) => Sentence;
  holdsFor: (statement: Sentence, condition: Sentence) => Sentence;
  holdsNowhere: (statement: Sentence, letter: Sentence) => Sentence;
  pair: (first: string, second: string) => string;
  meetAt: (points: Sentence) => Sentence;
  relations: Record<'identical' | 'parallel' | 'apart' | 'apartInRange' | 'tangent' | 'onlyDrawn', Sentence>;
  widestGap: (gap: Sentence, where: Sentence) => Sentence;
  rank: (least: boolean) => string;
  sharing: Record<Sharing, Sentence>;
  /** Infinity for a shared stretch. */
  commonPoints: (count: number) => Sentence;
  parallel: Sentence;
  apartBy: (gap: string) => string;
  figures: {
    area: string;
    gap: string;
    distance: string;
    sides: string;
    midpoint: (point: Sentence) => Sentence;
    inLine: Sentence;
    gapTo: (length: Sentence, point: Sentence, line: Sentence) => Sentence;
    distanceTo: (length: Sentence, point: Sentence, line: Sentence) => Sentence;
    /** Where the area is greatest. */
    greatestThere: (value: Sentence) => Sentence;
    least: (value: Sentence, at: Sentence) => Sentence;
    whileOn: (point: Sentence, line: Sentence, fact: Sentence) => Sentence;
    axis: (letter: Sentence) => Sentence;
    axisOfSymmetry: (equation: Sentence) => Sentence;
    greatestBetween: (moving: Sentence, ends: Sentence[], value: Sentence, at: Sentence) => Sentence;
    steady: (moving: Sentence) => Sentence;
    rightAngle: (corner: Sentence) => Sentence;
    isosceles: (equalSides: Sentence) => Sentence;
    equilateral: Sentence;
    unplaced: Sentence;
  };
}

/** What holds at some values of a letter. */
export interface LetterWords {
  shape: (letter: string) => string;
  quadrants: (letter: string) => string;
  vertex: (point: Sentence, axis: Sentence) => Sentence;
  throughout: (trend: Sentence) => Sentence;
  /** The leading coefficient is 0. */
  degenerate: (ofParabola: boolean) => Sentence;
  passes: (quadrants: Sentence) => Sentence;
  misses: (quadrant: Sentence) => Sentence;
  throughOrigin: Sentence;
  hasExtreme: (least: boolean, value: Sentence) => Sentence;
  unsolved: Sentence;
  atPresent: Sentence;
}

/** The wording of answers in one language. Arguments are maths, already between dollar signs. */
export interface FeatureWords extends FunctionWords, ComparisonWords {
  letters: LetterWords;
}
