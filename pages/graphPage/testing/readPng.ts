// Reads a saved image of the default view, 12 units wide about the origin, from its pixels alone.
import { Skia } from '@shopify/react-native-skia';

import { mathsFont, mathsOutlines } from '../../../utils/typeset/liveMaths';

const rgbAt = ({ data, width }, x, y) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];

/** The share of a curve's points in the lower two thirds of the image that have the given colour. */
export function inkShare(png, colour, f) {
  const ink = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  const unit = png.width / 12;
  const points = Array.from({ length: png.width }, (_, x) => [
    x,
    Math.floor(png.height / 2 - f((x + 0.5) / unit - 6) * unit),
  ]);
  const visible = points.filter(([, y]) => y > png.height / 3 && y < png.height);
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

/** The lines of text on the card at the top, without their spaces. */
export function readEquations(png) {
  const isInk = (x, y) => Math.min(...rgbAt(png, x, y)) < 150;
  const any = (from, to, holds) => runs(from, to, holds).length > 0;
  // The card is what hides the y-axis: its top and bottom rows are blank there.
  const axis = runs(0, png.height / 3, (y) => isInk(png.width / 2, y));
  const [top, bottom] = [axis[0][1] + 8, axis.at(-1)[0] - 8];
  const [left, right] = runs(
    0,
    png.width,
    (x) => !any(top, top + 4, (y) => rgbAt(png, x, y).some((part) => part < 255)),
  ).find(([, to]) => to > png.width / 2);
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
