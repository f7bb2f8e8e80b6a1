import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { sample } from './sample';
import { between, FORMULAS, numbersIn, PRESET_IDS, QUADRATICS, typedCurves } from './testing/curves';
import { nearCameras } from './testing/scenes';

const views = fc.tuple(nearCameras, between(0.5, 2)).map(([{ x, y, width }, shape]) => {
  const height = Math.min(width, 24) * shape;
  return { xMin: x - width / 2, xMax: x + width / 2, yMin: y - height / 2, yMax: y + height / 2 };
});

function holds(ids, check) {
  const property = fc.property(
    typedCurves(ids),
    views,
    fc.constantFrom(640, 945, 1170),
    (spec, view, widthPx) => {
      const [family] = spec;
      const values = numbersIn(spec);
      const branches = sample({ family }, values, view, widthPx).map((flat) =>
        Array.from({ length: flat.length / 2 }, (_, index) => ({
          x: flat[2 * index],
          y: flat[2 * index + 1],
        })),
      );
      const hasPoles = family === 'inverse' || (family === 'tangent' && values.A !== 0);
      const reach = hasPoles ? 10 * (view.yMax - view.yMin) : Infinity;
      const pastBand = (y) => Math.abs(y - (view.yMin + view.yMax) / 2) - reach;
      check({
        ...view,
        family,
        values,
        widthPx,
        branches,
        hasPoles,
        pastBand,
        f: (x) => FORMULAS[family](values, x),
      });
    },
  );
  fc.assert(property, { numRuns: 250 });
}

test('Every point is on the curve, in the view, within the clip band and right of the one before', () => {
  holds(PRESET_IDS, ({ branches, f, xMin, xMax, pastBand }) => {
    const isOnCurve = ({ x, y }) => Math.abs(y - f(x)) <= 1e-5 * (1 + Math.abs(y));
    const wrong = branches.flat().filter((point, index, points) => {
      const { x, y } = point;
      return !(
        isOnCurve(point) &&
        x >= xMin &&
        x <= xMax &&
        pastBand(y) <= 1e-9 &&
        !(x <= points[index - 1]?.x)
      );
    });
    expect(wrong).toEqual([]);
  });
});

test('Every pixel whose point is within the band has that point', () => {
  holds(PRESET_IDS, ({ branches, f, xMin, xMax, widthPx, pastBand }) => {
    const pixel = (xMax - xMin) / widthPx;
    const places = branches.flat().map(({ x }) => (x - xMin) / pixel);
    const sampled = new Set(
      places.filter((place) => Math.abs(place - Math.round(place)) < 1e-6).map(Math.round),
    );
    const pixels = Array.from({ length: widthPx + 1 }, (_, index) => index);
    expect(
      pixels.filter((index) => pastBand(f(xMin + index * pixel)) < -1e-3 && !sampled.has(index)),
    ).toEqual([]);
    // The rest are ends, crests and troughs: at most two for each π/4 of x.
    expect(places.length).toBeLessThan(widthPx + 8 + ((xMax - xMin) * 8) / Math.PI);
  });
});

test('A branch runs to the band or to the edge of the view, and never across a pole', () => {
  holds(['inverse', 'tangent'], ({ branches, family, values, xMin, xMax, hasPoles, pastBand }) => {
    const branchOf = (x) =>
      family === 'inverse'
        ? Math.sign(x)
        : hasPoles
          ? Math.round((values.omega * x + values.phi) / Math.PI) + 0
          : 0;
    const ends = branches.flatMap((points) => [points[0], points.at(-1)]);
    expect(ends.filter(({ x, y }) => x !== xMin && x !== xMax && pastBand(y) < -1e-2)).toEqual([]);
    const numbers = branches.map((points) => branchOf(points[0].x));
    expect(branches.map((points) => branchOf(points.at(-1).x))).toEqual(numbers);
    expect(new Set(numbers).size).toBe(branches.length);
  });
});

test('A vertex, crest or trough in view is a point of the curve', () => {
  holds([...QUADRATICS, 'sine', 'cosine'], ({ branches, family, values, xMin, xMax }) => {
    const { a, b, h, A, omega, phi } = values;
    const turns = a ? [h ?? -b / (2 * a)] : [];
    const first = ((family === 'sine' ? Math.PI / 2 : 0) - phi) / omega;
    for (let n = -700; A && n < 700; n++) turns.push(first + (n * Math.PI) / omega);
    const missed = turns.filter(
      (turn) => turn > xMin && turn < xMax && !branches[0].some(({ x }) => Math.abs(x - turn) < 1e-8),
    );
    expect([branches.length, missed]).toEqual([1, []]);
  });
});

test('At a width of 200, tan 4x has all its 255 branches from the band’s foot to its top', () => {
  const view = { xMin: -100, xMax: 100, yMin: -12, yMax: 12 };
  const segments = sample({ family: 'tangent' }, { A: 1, omega: 4, phi: 0, k: 0 }, view, 1170);
  const heights = segments.slice(1, -1).map((segment) => [segment[1], segment.at(-1)].map(Math.round));
  expect(heights).toEqual(Array(253).fill([-240, 240]));
});

test('A view with no width has no points', () => {
  expect(sample({ family: 'direct' }, { k: 1 }, { xMin: 1, xMax: 1, yMin: 0, yMax: 1 }, 100)).toEqual([]);
  expect(sample({ family: 'direct' }, { k: 1 }, { xMin: 0, xMax: 1, yMin: 0, yMax: 1 }, 0)).toEqual([]);
});

test('sample loads in plain Node', () => {
  const script = `const { sample } = require('./utils/maths/sample.ts');
    console.log(JSON.stringify(sample({ family: 'linear' }, { k: 2, b: 1 }, { xMin: 0, xMax: 2, yMin: 0, yMax: 2 }, 2)))`;
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    encoding: 'utf8',
  });
  expect(JSON.parse(printed)).toEqual([[0, 1, 1, 3, 2, 5]]);
});
