import fc from 'fast-check';

import { contentSummary } from '../content/bundledContent';
import { equationOf } from '../maths/graph/equations';
import { plain } from '../maths/notation/notation';
import { composeScene } from '../maths/scene/composeScene';
import { freshMemory } from '../maths/scene/memory';
import {
  BUSY_GRAPH,
  cameraAt,
  familyGraph,
  PHONE,
  sceneOf,
  scenes,
  typedGraph,
} from '../maths/testing/scenes';
import { fromFormatOne } from '../storage/formatOneGraph';
import { fixtureGraph } from '../testing/fixtureContent';
import { mathsFont } from '../typeset/liveMaths';
import { graphId } from './graphId';
import { setupOf, storedOpening } from './graphSetup';
import { equationsIn } from './graphWords';

const VIEW = { xMin: 1, xMax: 5, yMin: -9, yMax: 3 };
const viaDisk = (setup) => JSON.parse(JSON.stringify(setup));

test('A stored graph comes back exactly, with its view and its y scale', () => {
  fc.assert(
    fc.property(scenes, ({ graph, camera: { x, y, width, stretch }, stage }) => {
      const opening = storedOpening(
        viaDisk(setupOf('typed', graph, cameraAt(x, y, width, false, stretch), stage)),
      );
      expect(opening.graph).toEqual(graph);
      expect(opening.camera).toMatchObject({
        x: expect.closeTo(x, 5),
        y: expect.closeTo(y, 5),
        width: expect.closeTo(width, 5),
        stretch,
      });
    }),
  );
});

test('A graph of format 1 opens with its second curve, its pin and its view, and knows its star', () => {
  const { graph, camera } = storedOpening(
    fromFormatOne({
      presetId: 'sine',
      paramValues: { A: '3/2', omega: '1/3', phi: '-2π/3', k: '80' },
      viewport: VIEW,
      second: { presetId: 'inverse', paramValues: { k: '2' } },
      pinned: { A: '1', omega: '1', phi: '0', k: '1/2' },
      overlay: true,
    }),
  );
  expect(equationsIn(graph).map(plain)).toEqual(['y₁ = 1.5sin((1/3)x − 2π/3) + 80', 'y₂ = 2/x']);
  expect(plain(equationOf({ ...graph, functions: [{ name: 'y', pieces: graph.pinned }] }, 0))).toBe(
    'y = sin x + 0.5',
  );
  expect([graph.overlay, camera]).toEqual([true, cameraAt(3, -3, 4, true)]);
  expect(graphId(graph)).toBe('sine(A=3/2,k=80,omega=1/3,phi=-2π/3);inverse(k=2)');
});

test('A graph opens as stored when its slider no longer reaches it, or its preset is gone', () => {
  const presets = jest.replaceProperty(contentSummary, 'presets', []);
  expect(equationsIn(storedOpening(fixtureGraph('77777777')).graph).map(plain)).toEqual(['y = 77777777x']);
  presets.restore();
});

test.each(['junk', '1/0', null, {}, undefined])(
  'A coefficient stored as %j makes the graph unreadable, and no other graph',
  (k) => {
    const { graph, ...rest } = fixtureGraph();
    graph.functions[0].pieces[0].params.k = k;
    expect(storedOpening(viaDisk({ ...rest, graph }))).toBeNull();
  },
);

test('A graph whose view is damaged opens, to be framed', () => {
  expect(storedOpening(fixtureGraph('2', { viewport: { ...VIEW, xMax: 1 } }))).toMatchObject({
    camera: null,
  });
});

test('Whichever part of a stored graph is damaged, it is unreadable or can be drawn', () => {
  const whole = setupOf(
    'typed',
    { ...BUSY_GRAPH, pinned: typedGraph('y=x(0<x≤√2)').functions[0].pieces, overlay: true },
    cameraAt(0, 0, 12),
    PHONE,
  );
  const paths = (part, path) =>
    part && typeof part === 'object'
      ? Object.keys(part).flatMap((key) => [[...path, key], ...paths(part[key], [...path, key])])
      : [];
  fc.assert(
    fc.property(
      fc.constantFrom(...paths(whole, [])),
      fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, '0', 7)),
      (path, junk) => {
        const setup = viaDisk(whole);
        path.slice(0, -1).reduce((part, key) => part[key], setup)[path.at(-1)] = junk;
        const opening = storedOpening(viaDisk(setup));
        const draw = () =>
          opening &&
          composeScene(
            sceneOf(opening.graph, opening.camera ?? cameraAt(0, 0, 12), PHONE),
            freshMemory(mathsFont),
          );
        expect(draw).not.toThrow();
      },
    ),
    { numRuns: 1500 },
  );
});

test('A graph is told by its entries, and not by their spelling, its ghost or the selected function', () => {
  const id = graphId(typedGraph('y=1/2x+1;y=2/x'));
  expect(graphId({ ...typedGraph('2y=x+2;xy=2'), selected: 1, overlay: true })).toBe(id);
  expect(graphId(familyGraph('linear', { k: '0.5', b: '1' }))).toBe('linear(b=1,k=1/2)');
  const others = [
    'y=x+1',
    'y=x+1(x≥0)',
    'y=x+1(x>0)',
    'y=x+1(x≥0，x为整数)',
    'w=x+1',
    'y=t+1',
    'y=kx+1',
    'y=kx+1;k=2',
    'y=x+b',
    'y=x+1;x=1',
    'y=x+1;(1,2)',
    'y=x+1;A(1,2)',
    'y=√2x+1',
  ];
  expect(new Set(others.map((entries) => graphId(typedGraph(entries)))).size).toBe(others.length);
});
