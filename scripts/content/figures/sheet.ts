import type { FigureShape } from '../../../Types';
import { along, direction, type Point, polar } from '../expressions/geometry';
import { chainPath, ellipsePath, ellipsePoints } from './paths';

export type Style = FigureShape['style'];

/** Where a label may go: `gap` from `from` towards `heading` (degrees on the page), or centred without one. */
export interface Spot {
  from: Point;
  heading?: number;
  gap?: number;
  cost: number;
}

export interface LabelRequest {
  latex: string;
  spots: Spot[];
  size?: number;
  /** Labels with less freedom are placed first. */
  rank: number;
}

/** A figure being drawn at one scale. All but `place` works on the page: in points, with y pointing down. */
export class Sheet {
  readonly shapes: FigureShape[] = [];
  /** What labels must keep clear of. */
  readonly strokes: [Point, Point][] = [];
  readonly labels: LabelRequest[] = [];
  /** The coordinates that the figure has to show. */
  readonly reach: Point[] = [];

  constructor(readonly scale: Point) {}

  place(point: Point): Point {
    this.reach.push(point);
    return [point[0] * this.scale[0], -point[1] * this.scale[1]];
  }

  trace(path: string, outline: Point[], styles: Style[]): void {
    this.shapes.push(...styles.map((style) => ({ path, style })));
    outline.slice(1).forEach((point, i) => this.strokes.push([outline[i], point]));
  }

  chain(points: Point[], ...styles: Style[]): void {
    this.trace(chainPath(points), points, styles);
  }

  polygon(points: Point[], ...styles: Style[]): void {
    this.trace(`${chainPath(points)}Z`, [...points, points[0]], styles);
  }

  arc(centre: Point, radius: number, from: number, to: number, style: Style): void {
    const radii: Point = [radius, radius];
    this.trace(ellipsePath(centre, radii, from, to), ellipsePoints(centre, radii, from, to, 6), [style]);
  }

  dot(centre: Point, style: 'dot' | 'hollow'): void {
    this.arc(centre, style === 'dot' ? 2.2 : 2.8, 0, 360, style);
  }

  arrow(tail: Point, tip: Point, style: Style): void {
    const back = direction(tip, tail);
    const notch = polar(tip, 5.5, back);
    this.chain([tail, along(tip, notch, 0.8)], style);
    this.polygon([tip, polar(tip, 8, back + 20), notch, polar(tip, 8, back - 20)], 'dot');
  }
}
