import { featureWords } from '../../strings/features';
import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { withLetters } from '../graph/letters';
import { plainSentence } from '../notation/notation';
import { inChinese, shownRows } from '../testing/shown';
import { captionOf } from './captions';
import { featuresOf } from './features';
import { lookUp } from './lookUp';

const rows = (text, words) => shownRows(read(text), words);

test.each([
  ['w=(x−40)(900−10x)(45≤x≤60)', 'maximum 6000 at x = 60', 'minimum 2250 at x = 45'],
  ['y=x²−2x−3(−1≤x≤4)', 'maximum 5 at x = 4', 'minimum −4 at x = 1'],
  ['y=12/x(2≤x≤8)', 'maximum 6 at x = 2', 'minimum 3/2 at x = 8'],
  ['w=−20x²+100x+6000(1≤x≤20，x为整数)', 'maximum 6120 at x = 2 or x = 3', 'minimum 0 at x = 20'],
  [
    'y=x²−x(−999999<x<999999，x为整数)',
    `maximum ${999998 * 999999} at x = −999998`,
    'minimum 0 at x = 0 or x = 1',
  ],
  ['h=30t−5t²(0<t<6)', 'maximum 45 at t = 3', 'no minimum: h comes close to 0, which is not reached'],
  ['y=6/x(−2≤x≤3)', 'no maximum', 'no minimum'],
  ['y=6/x(−2≤x≤3，x为整数)', 'maximum 6 at x = 1', 'minimum −6 at x = −1'],
  ['y=8(0<x≤3)，1.5x+3.5(x>3)', 'no maximum', 'minimum 8 for 0 < x ≤ 3'],
  ['y=√2x(0≤x≤3)', 'maximum 3√2 ≈ 4.24 at x = 3', 'minimum 0 at x = 0'],
  ['y=2sin(x)(0≤x≤4π/3)', 'maximum 2 at x = π/2', 'minimum −√3 ≈ −1.73 at x = 4π/3'],
  ['y=sin(x)(0≤x≤5，x为整数)', 'maximum ≈ 0.91 at x = 2', 'minimum ≈ −0.96 at x = 5'],
  ['y=tan(x)(0≤x<π/2)', 'no maximum', 'minimum 0 at x = 0'],
  [
    'y=cos(x)(x≥0)',
    'maximum 1 at x = 0 or x = 2π or x = 4π or x = 6π …',
    'minimum −1 at x = π or x = 3π or x = 5π or x = 7π …',
  ],
])('%s has its %s, and %s', (text, ...lines) => {
  expect(rows(text)['Greatest and least']).toEqual(lines);
});

test('A range leaves out what is true only of the whole parabola', () => {
  const shown = rows('w=(x−40)(900−10x)(45≤x≤60)');
  expect(shown).toMatchObject({
    Vertex: ['(65, 6250) is outside the range'],
    Range: ['2250 ≤ w ≤ 6000'],
    Trend: ['rises for 45 ≤ x ≤ 60'],
    'On x-axis': ['none'],
    'On w-axis': ['none'],
  });
  expect(Object.keys(shown).join()).not.toMatch(/Roots|Signs|Shift/);
  expect(captionOf(read('y=x²−1(2≤x≤3)'), featureWords)).toBe('');
});

test('A range that a letter has emptied says so', () => {
  const graph = read('y=x(m≤x≤2)');
  expect(shownRows(withLetters(graph, { m: ratio(3) }))['Greatest and least']).toEqual([
    'the range holds no x',
  ]);
});

test('A surd is followed by its decimal, and a root that needs two kinds is rounded', () => {
  expect(rows('y=−(√3/3)x+√3')).toMatchObject({
    'On x-axis': ['(3, 0)'],
    'On y-axis': ['(0, √3) ≈ (0, 1.73)'],
  });
  expect(rows('y=√3x²−2√3x−3√3').Vertex[0]).toBe('(1, −4√3) ≈ (1, −6.93)');
  expect(rows('y=x²−√2x−1').Roots.slice(1)).toEqual(['x₁ ≈ −0.52', 'x₂ ≈ 1.93']);
});

test('Each typed point is said to lie on the selected function or off it', () => {
  expect(rows('y=−12/x;A(−3,4);(2,6);(0,1)').Points).toEqual([
    'A(−3, 4) lies on the graph',
    '(2, 6) is not on the graph: at x = 2, y = −6',
    '(0, 1) is not on the graph',
  ]);
});

test('Each sign of a parabola shows the place where it is read', () => {
  const { lines, readings } = featuresOf(read('y=−x²+2x+3'), featureWords).find(
    ({ heading }) => heading === 'Signs',
  );
  const signs = lines.map(plainSentence);
  expect(signs.join('; ')).toBe(
    'a < 0; b > 0; c > 0; abc < 0; 2a + b = 0; 2a − b < 0; a + b + c > 0; a − b + c = 0; 4a + 2b + c > 0; 4a − 2b + c < 0',
  );
  const { how, shows } = readings[signs.indexOf('a + b + c > 0')];
  expect([plainSentence(how), shows.points[0].x.value, shows.points[0].y.value]).toEqual([
    'at x = 1, y = a + b + c = 4',
    1,
    4,
  ]);
});

test.each([
  ['y=kx+2k+1', ['passes through (−2, 1) whatever k is']],
  ['y=ax²−2ax−3a', ['passes through (−1, 0), (3, 0) whatever a is']],
  ['y=a(x−1)²+4', ['passes through (1, 4) whatever a is']],
  ['y=x²−2mx+m²−1', undefined],
  ['y=kx+2k+1(x≥0)', undefined],
  ['y=k/x', undefined],
])('The fixed points of %s are %j', (text, lines) => {
  expect(rows(text)['Fixed point']).toEqual(lines);
});

test('The letter that makes a parabola a line is counted among those with one point on the x-axis', () => {
  expect(rows('y=kx²−2x+1')['On x-axis'].slice(1)).toEqual([
    'touching at one point for k = 1',
    'crossing at one point for k = 0',
    'two common points for k < 0 or 0 < k < 1',
    'no common point for k > 1',
  ]);
});

test('The caption gives Δ only for a curve alone, and says when a letter has changed the kind of curve', () => {
  const caption = (text) => captionOf({ ...read(text), selected: 0 }, featureWords);
  expect(caption('y=x²+1')).toMatch(/^Δ = −4 < 0\sno real roots$/);
  expect(['y=x²+1;y=x+3', 'y=x²+1;A(1,2);OA'].map(caption)).toEqual(['', '']);
  expect(caption('y=ax²+x;y=3;a=0')).toBe('y₁: no x² term: a line now');
  expect(caption('y=ax²+x;a=0')).toBe('no x² term: a line now');
  expect(caption('y=k/x;k=0')).toBe('the numerator is 0: no hyperbola');
});

test.each([
  ['h=30t−5t²(0≤t≤6)', 'y', 40, 't = 2 or t = 4'],
  ['h=30t−5t²(0≤t≤3)', 'y', 40, 't = 2'],
  ['h=30t−5t²', 'y', 46, 'h = 46 for no t'],
  ['y=x²', 'y', 2, 'x = −√2 ≈ −1.41 or x = √2 ≈ 1.41'],
  ['y=8(0<x≤3)，1.5x+3.5(x>3)', 'y', 8, '0 < x ≤ 3'],
  ['y=8(0<x≤3)，1.5x+3.5(x>3)', 'x', 10, 'y = 18.5'],
  ['y=8(0<x≤3)，1.5x+3.5(x>3)', 'x', 0, 'x = 0 is outside the range'],
  ['y=6/x', 'x', 0, 'y is undefined there'],
  ['y=2sin(x)(0≤x≤2π)', 'y', 1, 'x = π/6 or x = 5π/6'],
  ['y=2sin(x)', 'y', 2, 'x = π/2 + 2nπ for every integer n'],
])('The table of %s, given %s = %d, answers %s', (text, given, value, answer) => {
  expect(lookUp(read(text), { given, value: ratio(value) }, featureWords).lines.map(plainSentence)).toEqual([
    answer,
  ]);
});

test('Chinese gives the greatest value in the words of junior school', () => {
  const words = inChinese(() => jest.requireActual('../../strings/features').featureWords);
  expect(rows('w=x(10−x)(2≤x<9)', words).最值).toEqual([
    '当 x = 5 时，w 有最大值 25',
    '没有最小值：w 无限接近 9，但取不到',
  ]);
});
