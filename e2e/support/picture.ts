import { PNG } from 'pngjs';

import { plotColours } from '../../utils/theme';
import { expect } from './fixtures';

/** The equation and the star lie above this, in points, and have inks of their own. */
const HEADER = 70;
const COLOUR_TOLERANCE = 24;
const PROBES_PER_POINT = 40;

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const { functions, coefficients, ...plainInks } = plotColours;
export const INKS = Object.fromEntries(
  Object.entries({
    ...plainInks,
    curve: functions[0],
    second: functions[1],
    coefficients: coefficients[0],
  }).map(([name, hex]) => [name, channelsOf(hex)]),
);

/** A picture of the canvas. `map` places graph points on it, as `Canvas.map` does. */
export class Picture {
  constructor(bytes, map) {
    this.png = PNG.sync.read(bytes);
    this.map = map;
    this.scale = this.png.width / map.width;
  }

  colourAt({ x, y }) {
    const at = 4 * (Math.floor(y * this.scale) * this.png.width + Math.floor(x * this.scale));
    return [...this.png.data.subarray(at, at + 3)];
  }

  is(ink, spot) {
    const colour = this.colourAt(spot);
    return ink.every((channel, index) => Math.abs(channel - colour[index]) <= COLOUR_TOLERANCE);
  }

  spotsOf(ink, { left = 0, top = HEADER, right = this.map.width, bottom = this.map.height - 1 } = {}) {
    const spots = [];
    for (let y = top; y < bottom; y++)
      for (let x = Math.max(0, left); x < Math.min(right, this.map.width); x++)
        if (this.is(ink, { x, y })) spots.push({ x, y });
    return spots;
  }

  near(ink, { x, y }, reach = 3) {
    return (
      this.spotsOf(ink, { left: x - reach, right: x + reach, top: y - reach, bottom: y + reach }).length > 0
    );
  }

  marks(ink, x, y) {
    return this.near(ink, this.map.spot(x, y));
  }

  /** Each spot of the free canvas that the graph of `f` passes through. */
  course(f) {
    const { width, height, spot, point } = this.map;
    const spots = new Map();
    for (let probe = 0; probe < width * PROBES_PER_POINT; probe++) {
      const { x } = point({ x: probe / PROBES_PER_POINT, y: 0 });
      const at = spot(x, f(x));
      const whole = { x: Math.floor(at.x), y: Math.floor(at.y) };
      if (at.y >= HEADER && at.y < height - 4) spots.set(`${whole.x} ${whole.y}`, whole);
    }
    return [...spots.values()];
  }

  /** How much of the graph of `f` is drawn in `ink`, from 0 to 1. */
  shareDrawn(ink, f) {
    const course = this.course(f);
    return course.filter((spot) => this.near(ink, spot, 4)).length / course.length;
  }

  expectCurve(f) {
    // Buttons, notes and dots cover a little of it.
    expect(this.shareDrawn(INKS.curve, f)).toBeGreaterThan(0.7);
    const course = this.course(f);
    const inside = { top: HEADER + 4, bottom: this.map.height - 8 };
    const isStray = ({ x, y }) => !course.some((on) => Math.abs(on.x - x) <= 3 && Math.abs(on.y - y) <= 3);
    expect(this.spotsOf(INKS.curve, inside).filter(isStray).slice(0, 5)).toEqual([]);
  }
}
