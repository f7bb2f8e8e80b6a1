import { keyFeaturesOf } from '../answers/keyPoints';
import { presets, read } from '../entries/testing/read';
import { pointText } from '../exact/points';
import { ratio } from '../exact/ratio';
import { plain } from '../notation/notation';
import { comparedRows, shownEquation } from '../testing/shown';
import { pointsOnOffer, withChosenPoints, withFamily, withMovingPoint } from './adding';
import { EMPTY_GRAPH } from './graph';
import { withLetters } from './letters';

const VIEW = { xMin: -6, xMax: 6, yMin: -6, yMax: 6 };
const written = (point) => point.name + plain(pointText(point));
const dots = (graph) => keyFeaturesOf(graph).points.map(written);
const choose = (graph, ...texts) =>
  withChosenPoints(
    graph,
    texts.map((text) => pointsOnOffer(graph).find((point) => written(point) === text)),
  );

test('Key points come once each: typed ones, intersections, ends, the vertex, then the intercepts', () => {
  const graph = { ...read('y=x²−2x−3(−2≤x<5);y=x+1;A(3,0)'), selected: 0 };
  expect(dots(graph)).toEqual(['A(3, 0)', '(−1, 0)', '(4, 5)', '(−2, 5)', '(5, 12)', '(1, −4)', '(0, −3)']);
});

test('Four curves of one family never hide behind each other', () => {
  for (const preset of presets) {
    const graph = [1, 2, 3, 4].reduce((old) => withFamily(old, preset), EMPTY_GRAPH);
    const sides = graph.functions.map((_, selected) => shownEquation({ ...graph, selected }).split(' = ')[1]);
    expect(new Set(sides).size).toBe(4);
  }
});

test('Chosen points are named on the way, and the names follow a slider', () => {
  const graph = choose(read('y=x²−m;m=4'), '(2, 0)', '(0, −4)', '(0, 0)');
  expect(comparedRows(graph).Area).toEqual(['S△ABO = 4']);
  expect(dots(withLetters(graph, { m: ratio(9) }))).toEqual(['A(3, 0)', 'B(0, −9)', 'O(0, 0)', '(−3, 0)']);
  expect(comparedRows(withLetters(graph, { m: ratio(-1) }))).toEqual({
    '△ABO': ['one of its points does not exist at these values'],
  });
});

test('A figure is not drawn twice, and a full graph takes no more names', () => {
  expect(choose(read('A(1,2);B(3,4);AB'), 'B(3, 4)', 'A(1, 2)').figures).toEqual(['AB']);
  const twelve = Array.from({ length: 12 }, (_, index) => `(${index},50)`).join(';');
  expect(choose(read(`y=x+1;${twelve}`), '(0, 1)')).toBeNull();
});

test.each([
  ['y=−x²+2x+3', 'P(2, 3)'],
  ['y=2x(1<x<2)', 'P(3/2, 3)'],
  ['y=4/x(x>0)', 'P(1, 4)'],
])('A moving point on %s starts at %s', (text, start) => {
  expect(dots(withMovingPoint(read(text), VIEW))[0]).toBe(start);
});

test('The triangle of two lines and the x-axis is chosen without changing the selection', () => {
  expect(comparedRows(choose(read('y=x+2;y=−2x+8'), '(2, 4)', '(−2, 0)', '(4, 0)')).Area).toEqual([
    'S△ABC = 12',
  ]);
});
