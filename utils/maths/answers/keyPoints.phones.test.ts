import { onUi, toJs } from '../../../components/Plot/testing/uiRuntime';
import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { keyFeaturesOf, pointOn, tablePointsOf } from './keyPoints';

const NAMED = [
  { name: 'P', place: { kind: 'moving', owner: 0, x: ratio(3, 2) } },
  { name: 'V', place: { kind: 'vertex', owner: 0, index: 0 } },
  { name: 'O', place: { kind: 'origin' } },
];

test.each([
  'y=−x²+2x+3;y=x+m;x=2;A(1,√2)',
  'y=x²+1;y=3/x;y=x²−7',
  'y=x²−3x(0<x≤9，x为整数)',
  'y=6/x(−2≤x<3)，2(x≥3);y=2',
  'y=2sin(2x−π/3)(0≤x≤2π)',
  'y=tan(x)(x<4)',
  'y=cos(x)(1≤x≤6，x为整数)',
])('The UI thread finds the same key points, figures and table for %s', (text) => {
  const typed = read(text);
  const graph = { ...typed, selected: 0, points: [...typed.points, ...NAMED], figures: ['PVO', 'PO'] };
  expect(keyFeaturesOf(graph).points.length).toBeGreaterThan(1);
  expect(toJs(onUi(keyFeaturesOf)(graph))).toEqual(keyFeaturesOf(graph));
  expect(toJs(onUi(tablePointsOf)(graph))).toEqual(tablePointsOf(graph));
  expect(toJs(onUi(pointOn)(graph, 0, ratio(2)))).toEqual(pointOn(graph, 0, ratio(2)));
});
