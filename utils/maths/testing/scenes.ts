import fc from 'fast-check';

import { contentSummary } from '../../content/bundledContent';
import { withEntries } from '../entries/applyEntry';
import { ratio } from '../exact/ratio';
import { EMPTY_GRAPH, graphOf } from '../graph/graph';
import { ghostOf } from '../graph/presets';
import { atRest } from '../scene/composeScene';
import { between, curve, typedCurves } from './curves';

const { presets } = contentSummary;

export function typedGraph(entries) {
  const { graph, faults } = withEntries(EMPTY_GRAPH, entries, presets);
  if (faults.length > 0) throw new Error(`${entries} is refused: ${faults[0].cause}`);
  return graph;
}

export const familyGraph = (...spec) => graphOf(curve(...spec));

export const withMovingPoint = (graph, x = ratio(1)) => ({
  ...graph,
  points: [...graph.points, { name: 'P', place: { kind: 'moving', owner: 0, x } }],
});

/** Four functions, a letter, and a triangle on a moving point. */
export const BUSY_GRAPH = {
  ...withMovingPoint(typedGraph('y=-x²+2x+3;y=-x+3;y=kx+1;y=2/x;x=4;B(3,0);C(0,3)')),
  figures: ['PBC'],
};

export const cameraAt = (x, y, width, forWaves = false, stretch = 1) => ({ x, y, width, stretch, forWaves });
const widths = fc.oneof(fc.constantFrom(0.5, 12, 200), between(0.5, 30), between(0.5, 200));
const stretches = fc.oneof(
  { weight: 2, arbitrary: fc.constant(1) },
  between(-3, 1).map((power) => 10 ** power),
);

/** Views that have the origin on the screen or just off it. */
export const nearCameras = fc
  .tuple(between(-1, 1), between(-0.7, 0.7), widths, fc.boolean(), stretches)
  .map(([across, up, width, forWaves, stretch]) =>
    cameraAt(across * width, up * Math.min(width, 20), width, forWaves, stretch),
  );
const far = fc.tuple(fc.constantFrom(0, 1e4, -1e4, 999_999, -999_999), between(-1, 1)).map(([a, b]) => a + b);
export const cameras = fc.oneof(
  nearCameras,
  fc.tuple(far, far, widths).map((place) => cameraAt(...place)),
);

const stage = (width, height, pixelRatio, safeTop) => ({
  width,
  height,
  pixelRatio,
  safeTop,
  legendWidth: width - 112,
  covered: [],
  passing: [],
  scaleButton: null,
  medium: 'screen',
});
export const PHONE = stage(390, 560, 3, 47);
export const stages = fc.constantFrom(
  PHONE,
  stage(320, 284, 2, 20),
  stage(360, 700, 2.625, 24),
  stage(820, 900, 2, 24),
);

export const sceneOf = (graph, camera, onStage, fields = {}) =>
  atRest({
    graph,
    ghost: ghostOf(graph, presets),
    camera,
    stage: onStage,
    tableShown: false,
    traced: null,
    highlight: null,
    ...fields,
  });

const signed = (number) => (number < 0 ? `${number}` : `+${number}`);
const sizes = (most) => fc.integer({ min: -most, max: most }).filter((number) => number !== 0);
const sides = fc.oneof(
  fc.tuple(sizes(8), sizes(12)).map(([k, b]) => `${k}x${signed(b)}`),
  fc.tuple(sizes(120), sizes(900)).map(([k, b]) => `${k}x${signed(b)}`),
  fc.tuple(sizes(3), sizes(9), sizes(9)).map(([a, b, c]) => `${a}x²${signed(b)}x${signed(c)}`),
  fc.tuple(sizes(20), sizes(60), sizes(90)).map(([a, p, q]) => `${a}(x${signed(p)})(x${signed(q)})`),
  sizes(40).map((k) => `${k}/x`),
);
const ranges = fc.oneof(
  { weight: 2, arbitrary: fc.constant('') },
  fc
    .tuple(
      sizes(12),
      fc.integer({ min: 2, max: 40 }),
      fc.constantFrom('<', '≤'),
      fc.constantFrom('', '', '，x为整数'),
    )
    .map(([from, length, sign, whole]) => `(${from}${sign}x≤${from + length}${whole})`),
);

/** Entries like those of a school problem: up to three functions with ranges, and some points. */
export const problems = fc
  .tuple(
    fc.array(fc.tuple(sides, ranges), { minLength: 1, maxLength: 3 }),
    fc.array(fc.tuple(sizes(9), sizes(9)), { maxLength: 2 }),
  )
  .map(([functions, points]) =>
    [
      ...functions.map(([side, range]) => `y=${side}${range}`),
      ...points.map(([x, y], index) => `${'AB'[index]}(${x},${y})`),
    ].join(';'),
  );

const OTHER_KINDS = [
  'y=8(0<x≤3)，1.5x+3.5(x>3);y=2.2x',
  'h=30t-5t²;t=2',
  'y=√3x²-2√3x-√3',
  'y=mx²-2x+m-1(m≤x≤4)',
  'y=sinx(0≤x≤5);y=k/x',
];

/** Any graph, with or without more functions, a ghost, a moving point and the table's points, in any view. */
export const scenes = fc
  .record({
    source: fc.oneof(
      fc.array(typedCurves(), { minLength: 1, maxLength: 2 }),
      problems,
      fc.constantFrom(...OTHER_KINDS),
    ),
    overlay: fc.boolean(),
    moving: fc.constantFrom(false, false, true),
    camera: cameras,
    stage: stages,
    tableShown: fc.boolean(),
  })
  .map((drawn) => {
    const { source, overlay, moving, camera, tableShown } = drawn;
    const graph =
      typeof source === 'string' ? typedGraph(source) : graphOf(...source.map((spec) => curve(...spec)));
    const scene = sceneOf({ ...(moving ? withMovingPoint(graph) : graph), overlay }, camera, drawn.stage, {
      tableShown,
    });
    return Object.defineProperty(scene, fc.toStringMethod, { value: () => JSON.stringify(drawn) });
  });
