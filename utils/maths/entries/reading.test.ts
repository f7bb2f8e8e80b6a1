import { faultText } from '../../strings/entries';
import { EMPTY_GRAPH } from '../graph/graph';
import { plain } from '../notation/notation';
import { inChinese } from '../testing/shown';
import { withEntries } from './applyEntry';
import { equations, presets, read, typed } from './testing/read';
import { entryText, writtenPoint, writtenValue } from './writeEntry';

const chinese = inChinese(() => jest.requireActual('../../strings/entries'));
const fromModel = (graph) =>
  entryText(
    { ...graph, functions: graph.functions.map(({ typed: _, ...rest }) => rest) },
    { kind: 'function', index: 0 },
  );
const letterValues = ({ letters }) =>
  Object.entries(letters).map(([name, value]) => `${name}=${plain(writtenValue(value))}`);

test.each([
  [
    'y = −6x + 5',
    'linear',
    [
      'y=-6x+5',
      '5-6x',
      '6x+y-5=0',
      '-6x+5=y',
      'y=-6*x+5。',
      'y₁=−6x+5',
      'y1 = -6x + 5',
      'f(x)=-6x+5',
      'y甲=-6x+5',
      '直线y=-6x+5.',
    ],
  ],
  [
    'y = 10x + 20',
    'linear',
    ['ｙ＝１０ｘ＋２０', '\ufeff y = 10x + 20\r\n', '𝑦=10𝑥+20', 'y=10[x+2]', 'y=10·x+20;'],
  ],
  ['y = −20x + 28', 'linear', ['Y = 28 - 20X']],
  ['y = −(3/4)x + 3', 'linear', ['-3/4x+3', 'y=-¾x+3', 'y=3-3x÷4', '$y=-\\frac{3}{4}x+3$', 'x/4+y/3=1']],
  ['y = −(4/3)x + 7/3', 'linear', ['y=(7-4x)/3']],
  ['y = −(2/3)x + 2', 'linear', ['2x+3y=6', 'x=3-3y/2']],
  ['y = −0.2x + 36', 'linear', ['y=0.4x+0.6×(60-x)', 'y=40%x+60%(60-x)']],
  ['y = (1/2)x + 0.5', 'linear', ['y=x/2+.5']],
  ['y = 2x + 1', 'linear', ['y=(x+1)²-x²', 'y-3=2(x-1)', `y=${'('.repeat(50)}2x+1${')'.repeat(50)}`]],
  [
    'y = √3x − 6',
    'linear',
    ['y=√3x-6', 'y=sqrt(3)x-6', 'y=√12/2x-6', 'y=3/√3x-6', 'y=根号3x-6', 'y=\\sqrt{3}x-6'],
  ],
  ['y = (2 − √3)x', 'direct', ['y=x/(2+√3)']],
  ['y = 4', 'linear', ['y=4', '4', '2y=8', 'y=0x+4']],
  ['s = 60t', 'direct', ['s=60t', 's(t)=60t', '60t=s']],
  ['y = 1/(2x)', 'inverse', ['y=1/(2x)', '2xy=1']],
  ['y = −12/x', 'inverse', ['xy=-12', 'y=-12x^-1', 'y=-12x⁻¹', 'y=12/-x', 'x=-12/y', 'y=-12/x(x≠0)']],
  ['y = 10000/x', 'inverse', ['y=10000/x', 'y=10^4/x']],
  ['v = 100/t', 'inverse', ['vt=100']],
  ['h = −5t² + 30t', 'quadratic-general', ['h=30t-5t^2', 'h=30t-5t**2', 'h=30t-5t^{2}', 'h=5t(6-t)']],
  ['w = −10x² + 1300x − 36000', 'quadratic-general', ['w=(x-40)(900-10x)', 'w=-10(x-65)²+6250']],
  ['S = −2x² + 30x', 'quadratic-general', ['S=x（30-2x）']],
  ['y = 2(x + 3)² − 1', 'quadratic-vertex', ['y=2(x+3)²-1', 'y=-1+2(-3-x)^2', 'y+1=2(x+3)²']],
  [
    'y = 2sin(2x − π/3) + 1',
    'sine',
    ['y=2sin(2x-π/3)+1', 'Y=2SIN(2X-PI/3)+1', 'y=1-2sin(π/3-2x)', 'y=2sin2(x-π/6)+1'],
  ],
  ['y = cos(2x) + 1', 'cosine', ['y=cos2x+1', 'y = cos 2x + 1', 'y=cos(-2x)+1']],
])('%s is read however it is typed', (equation, family, spellings) => {
  for (const text of spellings) {
    const graph = read(text);
    expect([text, ...equations(graph), graph.functions[0].pieces[0].family]).toEqual([
      text,
      equation,
      family,
    ]);
  }
});

test.each([
  [
    'y=2x(0≤x≤5)',
    [
      'y=2x，0≤x≤5',
      'y=2x (0<=x<=5)',
      'y=2x（0≦x⩽5）。',
      'y=2x(5>=x>=0)',
      'y=2x(x≥0且x≤5)',
      'y=2x 0≤x≤5',
      'y=2x，当0≤x≤5时',
      '直线l：y=2x(0≤x≤5)',
      'y=2x，其中0≤x≤5',
      'y=2x(0\\le x\\leqslant 5)',
    ],
  ],
  [
    'y=2x(x≥0,x为整数)',
    [
      'y=2x(x≥0，x为整数)',
      'y=2x(x为非负整数)',
      'y=2x,x∈N',
      'y=2x(x≥0，且x是整数)',
      'y=2x(x>=0, x is an integer)',
      'y=2x(0≤x)(x is whole)',
    ],
  ],
  ['y=2x(1≤x≤20,x为整数)', ['y=2x(x≤20，x为正整数)', 'y=2x(1≤x≤20且为整数)', 'y=2x(1≤x≤20的整数)']],
  [
    'y=8(0<x≤3),1.5x+3.5(x>3)',
    [
      'y=8(0<x≤3)，1.5x+3.5(x>3)',
      'y=1.5x+3.5(x>3),y=8(0<x≤3)',
      '当0<x≤3时，y=8；当x>3时，y=1.5x+3.5。',
      'y={8,0<x≤3,1.5x+3.5,x>3}',
      'y=8(0<x≤3),1.5x+3.5(x≥3)',
    ],
  ],
  ['s=60(0≤t≤2)', ['s=60,0≤t≤2']],
  ['y=sin(x)(0≤x≤2π)', ['y=sinx(0≤x≤2π)']],
  ['y=x²(m≤x≤m+2)', ['y=x²,m≤x≤m+2']],
  ['y=a(x−1)²+4', ['y=a(x-1)^2+4(a≠0)']],
  ['y=kx+b', ['一次函数y=kx+b(k、b为常数，k≠0)']],
  ['y=(m−1)/x', ['xy=m-1']],
  ['y=−(1/k)x+2', ['y=2-x/k']],
])('%s keeps its ranges and letters however it is typed', (text, spellings) => {
  for (const spelling of spellings) expect([spelling, fromModel(read(spelling))]).toEqual([spelling, text]);
});

test.each([
  [
    /Only lines, parabolas/,
    [
      'y=x³',
      'y=x+1/x',
      'y=x^999999',
      'y=1/(x+1)',
      'y=√x',
      'y=2^x',
      'y=xsinx',
      'y=sinx+cosx',
      'y=sin²x',
      'y=lnx',
      'y=((x^12)^12)^12',
    ],
  ],
  [/not a function of x/, ['x²+y²=4', 'y²=x', 'x²=4', 'xy=0', 'y=y', '1=2']],
  [/bracket is not closed/, ['y=2(x+1', 'y=x(0≤x≤1']],
  [/was not opened/, ['y=x+1)']],
  [/Division by 0/, ['y=x/0', 'y=1/(x-x)', 'y=x/m;m=0']],
  [
    /one kind of square root in a graph/,
    ['y=√2x+√3', 'y=(√2+√3)x', 'y=√2x;(√3,1)', 'y=√(1+√2)x', 'y=√2mx;m=√3'],
  ],
  [/range is empty/, ['y=x(5≤x≤1)', 'y=x(1<x≤1)', 'y=x(1<x<2,x为整数)', 'y=x(x>3,x<1)']],
  [/pieces overlap/, ['y=x(x≤2)，2x(x≥1)', 'y=x(x≤2),2x(x≥2)', 'y=x(x>0),2x(x>5)']],
  [/missing after \+/, ['y=2x+', 'y=(x+)', 'y=2x+(x>0)']],
  [/missing after =/, ['y=']],
  [/missing before ×/, ['y=*x']],
  [/between −1000000 and 1000000/, ['y=99999999x', 'y=(x+5000)(x+5000)', '(1,1000001)', 'y=((9^12)^12)^12']],
  [/denominator can be at most 1000000/, ['y=0.0000001x']],
  [/at most 120 characters/, [`y=${'('.repeat(60)}x${')'.repeat(60)}`, ' '.repeat(1e6)]],
  [/too high/, ['y=9^999999']],
  [/subscript/, ['y=k₁x+b', 'y=k_2/x', 'y=k1x+b']],
  [/no value at x = 0/, ['y=x²/x', 'y=(x²+x)/x(x≥0)', 'y/x=2', 'y=x²x^−1']],
  [/absolute value in pieces/, ['y=|x|', 'y=abs(x−1)']],
  [/mixed number/, ['y=1 1/2x', 'y=1½x']],
  [/cannot follow x/, ['y=x2-2x']],
  [/“你” cannot be read/, ['y=2x你好']],
  [/1\.2\.3 is not a number/, ['y=1.2.3x']],
  [/at most 3 letters/, ['y=ax²+bx+c+d']],
  [/not a sum with one/, ['y=x/(m+1)']],
  [/y is a variable/, ['w=2x+y', '(1,y)']],
  [/π can only/, ['S=πx²', 'y=sin(πx)', 'y=sin(x+π+1)']],
  [/−3 ≤ A ≤ 3/, ['y=5sinx', 'y=asinx;a=4']],
  [/0\.1 ≤ ω ≤ 4/, ['y=sin9x']],
  [/a number or one letter/, ['y=2asinx', 'y=sin(√2x)']],
  [/its own range/, ['y=8,2x(x>3)']],
  [/at most 3 pieces/, ['y=1(x<1),2(1<x<2),3(2<x<3),4(x>3)']],
  [
    /Write a range/,
    ['y=x(1<2)', 'y=x(0<x>2)', 'y=x(x≠1)', 'y=x(x≠0)', 'y=x(y>0)', 'y=x(0<t<2)', 'y=x(2x>1)'],
  ],
  [/inequality/, ['y>2x', 'x>3']],
  [/two coordinates/, ['(1,2,3)']],
  [/no point C/, ['A(1,2);B(0,1);△ABC']],
  [/Name two different points/, ['△AB', 'AA', 'ABCD']],
  [/at most 4 functions/, ['x;2x;3x;4x;5x']],
  [/Type an equation/, ['', ' ; ', 'hello', 'y', '3x-2y']],
])('A refusal says %s, in Chinese too', (cause, texts) => {
  for (const text of texts) {
    const { fault } = typed(text);
    expect([text.slice(0, 40), fault && faultText(fault)]).toEqual([
      text.slice(0, 40),
      expect.stringMatching(cause),
    ]);
    expect(chinese.faultText(fault)).toMatch(/[\u4e00-\u9fa5]/);
  }
});

test.each([
  ['I=36/R(R>0)', 'R', ['I = 36/R']],
  ['S=a(10-a)(0<a<10)', 'a', ['S = −a² + 10a']],
  ['t=120/v，v≥60', 'v', ['t = 120/v']],
  ['W=20m+100(1≤m≤9，m为整数)', 'm', ['W = 20m + 100']],
  ['I=U/R(R>0);U=12', 'R', ['I = 12/R']],
  ['I=36/R(R>0);I=2R;R=3', 'R', ['I₁ = 36/R', 'I₂ = 2R']],
  ['y=m(m>2)', 'x', ['y = 3']],
  ['y=mx;y=2m(m>0)', 'x', ['y₁ = x', 'y₂ = 2']],
  ['y=(x²+x)/x(x>0)', 'x', ['y = x + 1']],
])('%s is drawn against %s', (text, variable, expected) => {
  const graph = read(text);
  expect([graph.variable, equations(graph)]).toEqual([variable, expected]);
});

test('m = 3 is a letter’s value, an upright line or a constant function, by what m is in the graph', () => {
  expect(equations(read('y=x²−2mx+m²−1;m=3'))).toEqual(['y = x² − 6x + 8']);
  expect(equations(read('m=3;y=mx'))).toEqual(['y = 3x']);
  expect(read('s=60t;t=3').uprights.map(writtenValue)).toEqual(['3']);
  expect(read('x=3;2x=1').uprights.map(writtenValue)).toEqual(['3', '{1|2}']);
  expect(equations(read('y=x;m=3'))).toEqual(['y = x', 'm = 3']);
});

test('A graph has one variable, and y = t beside a function of x is a level line with a slider', () => {
  expect(equations(read('s=100;s=60t;s=2x'))).toEqual(['s₁ = 100', 's₂ = 60t', 's₃ = 2t']);
  expect(letterValues(read('y=x²;y=t'))).toEqual(['t=1']);
  expect(equations(read('y=x²;s=60t'))).toEqual(['y = x²', 's = 60x']);
});

test('A new letter starts at 1, unless that hides the shape, empties the range or breaks its condition', () => {
  expect(letterValues(read('y=ax²+bx+c'))).toEqual(['a=1', 'b=1', 'c=1']);
  expect(letterValues(read('y=(m-1)x²+x'))).toEqual(['m=2']);
  expect(letterValues(read('y=k/x(k<0)'))).toEqual(['k=−1']);
  expect(letterValues(read('y=x(2≤x≤m)'))).toEqual(['m=3']);
  expect(letterValues(read('y=x(a<x<b),2x(b<x<c)'))).toEqual(['a=1', 'b=2', 'c=3']);
  expect(letterValues(read('y=kx;k=5;y=k/x'))).toEqual(['k=5']);
});

test('Points may be listed as in print, a name typed again moves its point, and O is the origin', () => {
  const graph = read('△oab;点A（-1，0）和点B的坐标为(3,0)、(1/2,m)C(0,√3);A=(2,2);线段AB;BA');
  expect(graph.points.map((point) => plain(writtenPoint(point)))).toEqual([
    'A(2, 2)',
    'B(3, 0)',
    '(1/2, m)',
    'C(0, √3)',
    'O',
  ]);
  expect(graph.figures).toEqual(['OAB', 'BA']);
});

test('A link keeps its good entries and selects the first function', () => {
  const { graph, faults } = withEntries(EMPTY_GRAPH, 'y=20x(x≥0);y=x³;y=10x+150(x≥0)', presets);
  expect([equations(graph), graph.selected]).toEqual([['y₁ = 20x', 'y₂ = 10x + 150'], 0]);
  expect(faults.map(({ cause }) => cause)).toEqual(['otherKind']);
});

test.each([
  ['linear', 'y=2x', ['y = 2x'], 'linear'],
  ['quadratic-general', 'y=(x-1)²-4', ['y = x² − 2x − 3'], 'quadratic-general'],
  ['quadratic-vertex', 'y=x²-2x-3', ['y = (x − 1)² − 4'], 'quadratic-vertex'],
  ['quadratic-vertex', 'y=6x²+12x', ['y₁ = x', 'y₂ = 6x² + 12x'], 'direct'],
  ['direct', 'y=2x+1', ['y₁ = x', 'y₂ = 2x + 1'], 'direct'],
])('On the %s page, %s takes the family’s form or else is added', (family, text, shown, firstFamily) => {
  const { graph, addedInstead } = typed(text, read('y=x'), {
    family,
    target: { kind: 'function', index: 0 },
  });
  expect([equations(graph), graph.functions[0].pieces[0].family]).toEqual([shown, firstFamily]);
  expect([addedInstead, graph.selected]).toEqual([shown.length > 1, shown.length - 1]);
});

test('Typing over an entry replaces it, forgets its letters and keeps the figures of a renamed point', () => {
  const graph = read('y=mx;y=3;A(1,2);B(0,0);AB');
  const over = (kind, index, text) => read(text, graph, { target: { kind, index } });
  expect([equations(over('function', 0, 'y=2x')), over('function', 0, 'y=2x').letters]).toEqual([
    ['y₁ = 2x', 'y₂ = 3'],
    {},
  ]);
  expect([equations(over('function', 1, 'x=3')), over('function', 1, 'x=3').uprights.length]).toEqual([
    ['y = x'],
    1,
  ]);
  expect(equations(over('function', 0, 'm=4'))).toEqual(['y₁ = 4x', 'y₂ = 3']);
  expect(over('point', 0, 'P(1,2)').figures).toEqual(['PB']);
  expect(entryText(read('w = (x-40)(900-10x)'), { kind: 'function', index: 0 })).toBe('w=(x−40)(900−10x)');
});
