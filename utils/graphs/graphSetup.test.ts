import fc from 'fast-check';

import { linkTo } from './curveSpec';
import { linkedOpening, setupOf, storedOpening } from './graphSetup';
import { curve, graphOf, typedCurves } from '../maths/testing/curves';
import { shownEquation } from '../maths/testing/shown';
import { fixtureGraph } from '../testing/fixtureContent';

const { preset: linear } = curve('linear');
const { preset: sine } = curve('sine');
const VIEW = { xMin: 1, xMax: 5, yMin: -9, yMax: 3 };
const summary = ({ graph, camera }) => [shownEquation(graph.first), camera];

test('A stored graph comes back exactly, with its ghost, its second curve and its view', () => {
  fc.assert(
    fc.property(typedCurves(), typedCurves(), fc.boolean(), (first, second, overlay) => {
      const graph = graphOf(curve(first[0]), {
        second: curve(...second),
        pinned: curve(...first).params,
        overlay,
      });
      for (const stored of [graph, graphOf(curve(...first))]) {
        const row = JSON.parse(JSON.stringify(setupOf(stored, VIEW)));
        expect(storedOpening(stored.first.preset, row)).toEqual({
          graph: stored,
          camera: { x: 3, y: -3, width: 4 },
        });
      }
    }),
  );
});

test('A first visit has the family’s defaults', () => {
  expect(summary(storedOpening(curve('quadratic-vertex').preset))).toEqual([
    'y = (x − 1)² − 2',
    { x: 0, y: 0, width: 12 },
  ]);
});

test.each([{ k: '6' }, { k: 'junk' }, { k: '1/0' }, { k: null }, { b: {} }, null, undefined])(
  'Stored values %j fall back to the defaults, and the view is kept',
  (paramValues) => {
    const opening = storedOpening(linear, fixtureGraph('2', { paramValues, viewport: VIEW }));
    expect(summary(opening)).toEqual(['y = x', { x: 3, y: -3, width: 4 }]);
  },
);

test.each([null, {}, { ...VIEW, xMax: 1 }, { ...VIEW, yMin: null }, { ...VIEW, xMin: '1' }])(
  'A stored view %j falls back to the default, and the values are kept',
  (viewport) => {
    expect(summary(storedOpening(linear, fixtureGraph('2', { viewport })))).toEqual([
      'y = 2x',
      { x: 0, y: 0, width: 12 },
    ]);
  },
);

test('Whatever JSON a stored graph holds, it opens as one that can be drawn and stored again', () => {
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(
      fc.constantFrom('k', 'b', 'presetId', 'paramValues'),
      fc.oneof(fc.jsonValue(), fc.constant('inverse')),
    ),
  );
  const viewport = fc.oneof(
    junk,
    fc.record({ xMin: fc.double(), xMax: fc.double(), yMin: fc.double(), yMax: fc.double() }),
  );
  fc.assert(
    fc.property(
      fc.record({ paramValues: junk, viewport, second: junk, pinned: junk, overlay: junk }),
      (setup) => {
        const { graph, camera } = storedOpening(linear, setup);
        expect([
          camera.width >= 0.5,
          camera.width <= 200,
          Math.abs(camera.x) <= 1e6,
          Math.abs(camera.y) <= 1e6,
        ]).not.toContain(false);
        expect(storedOpening(linear, setupOf(graph, VIEW)).graph).toEqual(graph);
      },
    ),
    { numRuns: 500 },
  );
});

test('A link’s values are read like typed ones, and the rest keep their defaults', () => {
  const opening = linkedOpening(sine, { presetId: 'sine', A: '２', OMEGA: '3/2', phi: '-π/3', width: '500' });
  expect(summary(opening)).toEqual(['y = 2sin(1.5x − π/3)', { x: 0, y: 0, width: 200 }]);
  expect(opening.complaints).toEqual([]);
  expect(linkedOpening(sine, { presetId: 'sine', from: 'book' })).toBeNull();
});

test('A link’s bad values are each named, and its good ones are used', () => {
  const opening = linkedOpening(sine, { A: '9', k: '1', omega: '', width: '-3' });
  expect(summary(opening)).toEqual(['y = sin x + 1', { x: 0, y: 0, width: 14 }]);
  expect(opening.complaints).toEqual(
    [/A must be between/, /ω was not used/, /above 0/].map((cause) => expect.stringMatching(cause)),
  );
});

test('A link to a family’s default curve opens that curve, and not the stored one', () => {
  const opening = linkedOpening(sine, linkTo({ presetId: 'sine', paramValues: {} }));
  expect(shownEquation(opening.graph.first)).toBe('y = sin x');
});
