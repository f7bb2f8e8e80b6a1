import type { ExactPoint } from '../exact/points';
import type { Place } from '../graph/graph';
import type { Sentence } from '../notation/notation';
import type { Quantity } from '../notation/numberText';
import type { Topic } from './words';

/** A dot on the canvas. */
export interface KeyPoint extends ExactPoint {
  /** What it is, and what a name given to it follows. */
  place: Place;
  /** Its index in `Graph.points`, if it is one of them. */
  entry?: number;
  /** Empty unless it has been named. */
  name: string;
  /** Its name and coordinates on the canvas, once it has been drawn. */
  label?: string;
  /** The end of a range that is left out. */
  hollow?: boolean;
  /** The vertex, or where the greatest or least value is reached. */
  stressed?: boolean;
  /** It belongs to the part of a curve outside its range, so it is framed if there is room, but has no dot. */
  outside?: boolean;
}

/** A segment or a triangle whose corners all have a place at present. */
export interface PlacedFigure {
  /** `AB` or `PBC`. */
  name: string;
  corners: KeyPoint[];
  /** Its length or its area. */
  size: Quantity;
  /** The vertical gap (铅垂高): from a moving corner, straight up or down to the line through the other two. */
  gap?: { from: ExactPoint; to: ExactPoint; length: Quantity };
}

/** The part of the figure that a fact is read from. */
export interface Highlight {
  points?: ExactPoint[];
  /** Upright lines, by their x. */
  uprights?: Quantity[];
  /** Stretches of functions, by their ends in x, which may be infinite. */
  stretches?: { owner: number; from: number; to: number }[];
  /** Outlines, such as a triangle with the axes. */
  polygons?: ExactPoint[][];
}

export interface Fact {
  lines: Sentence[];
  /** What a tap on it lights up. */
  shows?: Highlight;
  /** One for each line, which is then tapped on its own: how it is read from the figure, and where. */
  readings?: { how: Sentence; shows: Highlight }[];
  /** Under such lines, until one is tapped. */
  note?: Sentence;
}

export type Facts = Partial<Record<Topic, Fact>>;

/** A row of a tab. */
export interface Feature extends Fact {
  heading: string;
}
