// Reads a saved image of a view about the origin from its pixels alone.
import { Skia } from '@shopify/react-native-skia';

import { mathsFont, mathsOutlines } from '../../../utils/typeset/liveMaths';

const rgbAt = ({ data, width }, x, y) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];

const isInkAt = (png, x, y) => Math.min(...rgbAt(png, x, y)) < 150;

/** The row at which the band of equations starts: the y-axis ends there. */
function bandTop(png) {
  let y = Math.round(png.height * 0.6);
  const isBlank = (row) =>
    Array.from({ length: png.width }, (_, x) => rgbAt(png, x, row))
      .flat()
      .every((part) => part === 255);
  while (!isBlank(y)) y++;
  return y;
}

/** The share of the line y = kx that has the given colour. */
export function inkShare(png, colour, k) {
  const ink = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  const height = bandTop(png);
  const points = Array.from({ length: png.width }, (_, x) => [
    x,
    Math.floor(height / 2 - k * (x + 0.5 - png.width / 2)),
  ]);
  const visible = points.filter(([, y]) => y >= 0 && y < height - 4);
  return (
    visible.filter(([x, y]) => rgbAt(png, x, y).every((part, index) => Math.abs(part - ink[index]) < 30))
      .length / visible.length
  );
}

/** The stretches `[from, to)` within a range for which `holds` is true. */
function runs(from, to, holds) {
  const found = [];
  for (let at = from; at < to; at++) {
    if (!holds(at)) continue;
    if (found.at(-1)?.[1] === at) found.at(-1)[1]++;
    else found.push([at, at + 1]);
  }
  return found;
}

const GRID = Array.from({ length: 400 }, (_, index) => [
  ((index % 20) + 0.5) / 20,
  (Math.floor(index / 20) + 0.5) / 20,
]);

/** The character whose outline best matches the ink in a box. */
function characterIn(isInk, [left, right], [top, bottom]) {
  const seen = GRID.map(([u, v]) =>
    isInk(Math.floor(left + u * (right - left)), Math.floor(top + v * (bottom - top))),
  );
  const misses = [...'0123456789xy=+−'].map((character) => {
    const outline = Skia.Path.MakeFromSVGString(mathsOutlines[mathsFont[character].index]);
    const { x, y, width, height } = outline.computeTightBounds();
    const wrong = GRID.filter(
      ([u, v], index) => outline.contains(x + u * width, y + v * height) !== seen[index],
    ).length;
    return {
      character,
      miss:
        wrong / GRID.length + Math.abs(Math.log((width / height) * ((bottom - top) / (right - left)))) / 4,
    };
  });
  const [best] = misses.sort((a, b) => a.miss - b.miss);
  return best.miss < 0.3 ? best.character : '?';
}

/** The lines of text in the band, without their spaces. */
export function readEquations(png) {
  const isInk = (x, y) => isInkAt(png, x, y);
  const any = (from, to, holds) => runs(from, to, holds).length > 0;
  const [top, bottom, left, right] = [bandTop(png), png.height, 0, png.width];
  const lines = runs(top, bottom, (y) => any(left, right, (x) => isInk(x, y)));
  return lines.map((line) =>
    runs(left, right, (x) => any(...line, (y) => isInk(x, y)))
      .map((columns) => {
        const rows = runs(...line, (y) => any(...columns, (x) => isInk(x, y)));
        return characterIn(isInk, columns, [rows[0][0], rows.at(-1)[1]]);
      })
      .join('')
      // A sample of the curve's line comes before its equation.
      .replace(/^[^y]*/, ''),
  );
}
