import type { Highlight, KeyPoint } from '../answers/types';
import type { ExactPoint } from '../exact/points';
import type { Graph, Piece } from '../graph/graph';
import type { Layout, MathsFont } from '../notation/layout';
import type { Area, Camera } from '../view/camera';
import type { DrawnCurve } from '../view/outline';
import type { Box, ScreenPoint } from '../view/screen';

/** The free part of the canvas, and what lies over it. */
export interface Stage extends Area {
  pixelRatio: number;
  /** The height of the status bar. */
  safeTop: number;
  /** The room for the equation's card, between the buttons. 0 for none. */
  legendWidth: number;
  /** The buttons and the caption. */
  covered: Box[];
  /** What lies over the canvas for a moment, such as a hint. Labels avoid it, but framing does not. */
  passing: Box[];
  /** Where the 1 : 1 button is while y has its own scale. */
  scaleButton: Box | null;
  /** A saved picture has nothing to drag, and a worksheet gives away no equation or coordinate. */
  medium: 'screen' | 'picture' | 'worksheet';
}

export type Ink =
  | 'paper'
  | 'text'
  | 'grid'
  | 'hairline'
  | 'axis'
  | `function${0 | 1 | 2 | 3}`
  | 'shade'
  | 'ghost'
  | 'guide'
  | 'point'
  | 'vertex'
  | `coefficient${1 | 2 | 3 | 4}`;

/** Many lines or dots of one look, drawn with one call. Lines are pairs of points. */
export interface Stroke {
  /**
   * Hairlines and fine lines are one device pixel wide, and only the latter are smoothed. A straight is one line,
   * at any slope. A polygon is convex.
   */
  kind:
    | 'hairlines'
    | 'fineLines'
    | 'lines'
    | 'squareLines'
    | 'dashedLines'
    | 'dashedStraight'
    | 'dottedStraight'
    | 'dots'
    | 'polygon';
  points: ScreenPoint[];
  ink: Ink;
  width: number;
  opacity: number;
  /** Fine lines are drawn this many times, each `spacing` points to the right of the last. */
  copies: number;
  spacing: number;
}

/** Many glyphs of one look, drawn with one call. */
export interface GlyphRun {
  italic: boolean;
  size: number;
  ink: Ink;
  ids: number[];
  positions: ScreenPoint[];
}

/** A layer that a frame takes from the last one keeps its lists, and the painter its pictures of them. */
export interface Layer {
  /** A white card behind the layer. */
  card?: Box;
  /** The text is only outlined in white, to part the same text in a later layer from a curve. */
  halo?: boolean;
  strokes: Stroke[];
  text: GlyphRun[];
}

/** Text in its place. */
export interface Label extends Box {
  layout: Layout;
  baseline: number;
  size: number;
  ink: Ink;
  /** A line may run through it. */
  crossed?: boolean;
}

/** A font, and the layouts made with it lately. */
export interface Typesetter {
  font: MathsFont;
  layouts: Map<string, Layout>;
}

/** A point that a held finger reads off a function. */
export interface Traced extends ExactPoint {
  owner: number;
}

/** A key point at its place on the screen. */
export interface Dot extends ScreenPoint {
  point: KeyPoint;
  /** A button, the card or the caption may lie over it. */
  covered: boolean;
  draggable: boolean;
  /** Its label, if there is room for one. */
  label: Label | null;
}

export interface SceneInput {
  graph: Graph;
  /** Where each piece of each function is now, which trails `graph` while they ease. */
  curves: DrawnCurve[][];
  /** The curve that "Overlay original" shows. */
  ghost: Piece[] | null;
  /** Earlier places of a playing curve, oldest first. */
  trail: DrawnCurve[];
  camera: Camera;
  stage: Stage;
  tableShown: boolean;
  traced: Traced | null;
  highlight: Highlight | null;
}
