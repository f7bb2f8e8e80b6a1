import type { FunctionPreset } from '../../../Types';
import type { Area, Camera } from '../view/camera';
import type { Graph } from '../graph/graph';
import type { Layout, MathsFont } from '../notation/layout';
import type { Numbers } from '../exact/params';
import type { ExactPoint } from '../exact/points';
import type { ScreenPoint } from '../view/screen';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The free part of the canvas, and what lies over it. */
export interface Stage extends Area {
  pixelRatio: number;
  /** The height of the status bar. */
  safeTop: number;
  /** The room for the equations, between the buttons. */
  legendWidth: number;
  covered: Box[];
}

export type Ink =
  | 'paper'
  | 'text'
  | 'grid'
  | 'hairline'
  | 'axis'
  | 'curve'
  | 'second'
  | 'ghost'
  | 'guide'
  | 'point'
  | 'vertex'
  | `coefficient${1 | 2 | 3 | 4}`;

/** Many lines or dots of one look, drawn with one call. Lines are pairs of points. */
export interface Stroke {
  /** Hairlines and fine lines are one device pixel wide, and only the latter are smoothed. */
  kind: 'hairlines' | 'fineLines' | 'lines' | 'roundLines' | 'squareLines' | 'dashedLines' | 'dots';
  points: ScreenPoint[];
  ink: Ink;
  width: number;
  opacity: number;
}

/** Many glyphs of one look, drawn with one call. */
export interface GlyphRun {
  italic: boolean;
  size: number;
  ink: Ink;
  ids: number[];
  positions: ScreenPoint[];
}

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

export interface TrailCopy {
  preset: FunctionPreset;
  values: Numbers;
  /** A small number that no other copy in the trail has. */
  place: number;
}

export interface SceneInput {
  graph: Graph;
  /** Where the curves are now, which trails `graph` while they ease. */
  first: Numbers;
  second: Numbers | null;
  /** Earlier places of a playing curve, oldest first. */
  trail: TrailCopy[];
  camera: Camera;
  stage: Stage;
  tableShown: boolean;
  traced: ExactPoint | null;
}
