import type { Sentence } from '../notation/notation';

type Heading =
  | 'kind'
  | 'xAxis'
  | 'yAxis'
  | 'quadrants'
  | 'trend'
  | 'area'
  | 'vertex'
  | 'roots'
  | 'otherForm'
  | 'opening'
  | 'axis'
  | 'shift'
  | 'asymptotes'
  | 'amplitude'
  | 'period'
  | 'range'
  | 'phaseShift'
  | 'unit';

export type Direction = 'left' | 'right' | 'up' | 'down';

/** The wording of features in one language. Arguments are maths, already between dollar signs. */
export interface FeatureWords {
  headings: Record<Heading, string>;
  /** Between the items of a list. */
  comma: string;
  none: Sentence;
  constant: Sentence;
  wholeAxis: Sentence;
  /** Numbered 1 to 4; empty for the x-axis itself. */
  quadrants: (numbers: number[]) => Sentence;
  trend: (rising: boolean) => Sentence;
  trendWhere: (condition: Sentence, rising: boolean) => Sentence;
  trendInEachQuadrant: (rising: boolean) => Sentence;
  triangleArea: (area: Sentence) => Sentence;
  rectangleArea: (area: Sentence) => Sentence;
  opening: (upwards: boolean) => Sentence;
  extreme: (least: boolean, value: Sentence, where: Sentence) => Sentence;
  line: (equation: Sentence) => Sentence;
  /** By the number of distinct roots. */
  rootCounts: [Sentence, Sentence, Sentence];
  shift: (original: Sentence, moves: { direction: Direction; distance: Sentence }[]) => Sentence;
  everyInteger: (equation: Sentence) => Sentence;
  allNumbers: Sentence;
  radians: Sentence;
}
