import fc from 'fast-check';

import { featureWords } from '../../strings/features';
import { captionOf } from '../answers/captions';
import { plain } from '../notation/notation';
import {
  ALGEBRAIC,
  curve,
  FORMULAS,
  graphOf,
  numbersIn,
  POLYNOMIALS,
  QUADRATICS,
  typedCurves,
  WAVES,
} from '../testing/curves';
import { GRAPH_EXERCISES } from '../testing/exercises';
import {
  approximately,
  exactly,
  heightOf,
  liesOn,
  order,
  pointsIn,
  same,
  withoutDecimals,
} from '../testing/readBack';
import { inChinese, shownEquation, shownRows } from '../testing/shown';
import { familyOf } from '.';

/** Without the decimals that follow a surd or a long fraction. */
const exactRows = (shown) =>
  Object.fromEntries(
    Object.entries(shownRows(shown)).map(([heading, lines]) => [heading, lines.map(withoutDecimals)]),
  );
const holds = (curves, check) =>
  fc.assert(
    fc.property(curves, (spec) => void check(spec, exactRows(curve(...spec)))),
    { numRuns: 200 },
  );
const PROBES = ['−7', '1/3', '2'];
const isCurve = (spec, equation) =>
  PROBES.every((x) => order(exactly(equation.slice(4), { x }), heightOf(spec, x)) === 0);
const valueOf = (text, n = '0') => approximately(text.replace(/π/g, `(${Math.PI})`).replace(/n/, `(${n})`));
const caption = (shown) => captionOf(graphOf(shown), featureWords).split('\u2003');
const marksOf = (shown) => familyOf(shown).marks(shown.params);
const table = (shown) =>
  familyOf(shown)
    .table(shown.params)
    .map(({ x, y }) => [plain(x.text), y && plain(y.text)]);

test.each(GRAPH_EXERCISES)(
  '$equation is written and described as in a textbook',
  ({ preset, values, equation, rows }) => {
    const shown = shownRows(curve(preset, values));
    expect(shownEquation(curve(preset, values))).toBe(equation);
    for (const [heading, pieces] of Object.entries(rows)) {
      // A piece ends where its number does: "Δ = 1" is not in "Δ = 16".
      const text = ` ${shown[heading].map(withoutDecimals).join(' ')} `.replace(/[,:]/g, ' ');
      for (const piece of pieces) expect(text).toContain(` ${piece.replace(/[,:]/g, ' ')} `);
    }
  },
);

test('Chinese features use the wording of junior school', () => {
  const words = inChinese(() => jest.requireActual('../../strings/features').featureWords);
  expect(shownRows(curve('quadratic-vertex', { a: '-2', h: '-3', k: '0' }), words)).toEqual({
    顶点: ['(−3, 0)', '当 x = −3 时，y 有最大值 0'],
    其他形式: ['y = −2x² − 12x − 18'],
    方程的根: ['Δ = 0，两个相等的实数根', 'x₁ = x₂ = −3'],
    增减性: ['当 x < −3 时，y 随 x 的增大而增大', '当 x > −3 时，y 随 x 的增大而减小'],
    平移: ['由 y = −2x² 向左平移 3 个单位长度得到'],
    开口: ['开口向下'],
    对称轴: ['直线 x = −3'],
    '与 x 轴交点': ['(−3, 0)'],
    '与 y 轴交点': ['(0, −18)'],
    象限: ['第三、四象限'],
    'y 的正负': ['没有使 y > 0 的 x', 'x ≠ −3 时，y < 0'],
    系数符号: expect.arrayContaining(['a < 0', 'abc < 0']),
  });
  expect(shownRows(curve('linear', { k: '-3/4', b: '3' }), words)).toMatchObject({
    象限: ['第一、二、四象限'],
    增减性: ['y 随 x 的增大而减小'],
    面积: ['与坐标轴围成的三角形面积为 6'],
  });
  expect(shownRows(curve('inverse', { k: '6' }), words)).toMatchObject({
    象限: ['第一、三象限'],
    增减性: ['在每个象限内，y 随 x 的增大而减小'],
  });
});

test('A flat line or wave is a constant function, with no period and no asymptote', () => {
  for (const flat of [curve('linear', { k: '0' }), ...WAVES.map((id) => curve(id, { A: '0' }))]) {
    expect(caption(flat)).toEqual(['constant function']);
    expect(Object.keys(shownRows(flat)).join()).not.toMatch(/Period|Asymptotes|Trend/);
    expect(marksOf(flat).guides).toEqual([]);
  }
});

test('All 828 double roots that the sliders reach are two equal roots and one point', () => {
  let count = 0;
  for (let a = -50; a <= 50; a++) {
    for (let b = -100; b <= 100; b++) {
      const c = (b * b) / (4 * a);
      if (!Number.isInteger(c) || Math.abs(c) > 100) continue;
      const touching = curve('quadratic-general', { a: `${a}/10`, b: `${b}/10`, c: `${c}/10` });
      const points = pointsIn(shownRows(touching)['On x-axis'][0]);
      expect(caption(touching)).toEqual(['Δ = 0', 'two equal real roots']);
      expect(points.map(([x]) => same(x, '−b/(2a)', { a: `${a}`, b: `${b}` }))).toEqual([true]);
      count++;
    }
  }
  expect(count).toBe(828);
});

test('The equation on show is the one that was typed', () => {
  holds(typedCurves(ALGEBRAIC), (spec) => expect(isCurve(spec, shownEquation(curve(...spec)))).toBe(true));
});

test('Each stated intercept lies exactly on the curve and on its axis, and is marked there', () => {
  holds(typedCurves(POLYNOMIALS), (spec, rows) => {
    const roots = pointsIn(rows['On x-axis'][0]);
    const [onYAxis] = pointsIn(rows['On y-axis'][0]);
    expect([...roots, onYAxis].filter((point) => !liesOn(spec, point))).toEqual([]);
    expect([onYAxis[0], ...roots.map(([, y]) => y)].join('')).toMatch(/^0+$/);
    marksOf(curve(...spec)).xIntercepts.forEach(({ x }, index) =>
      expect(x.value).toBeCloseTo(approximately(roots[index][0]), 6),
    );
  });
});

test('A parabola has the stated vertex, extreme, Δ and number of roots', () => {
  holds(typedCurves(QUADRATICS), (spec, rows) => {
    const [id, values] = spec;
    const [[h, k]] = pointsIn(rows.Vertex[0]);
    const upwards = !values.a.startsWith('-');
    expect(liesOn(spec, [h, k])).toBe(true);
    expect(order(heightOf(spec, `${h} − 1`), heightOf(spec, `${h} + 1`))).toBe(0);
    expect(rows).toMatchObject({
      Vertex: [expect.anything(), `${upwards ? 'minimum' : 'maximum'} ${k} at x = ${h}`],
      Axis: [`the line x = ${h}`],
      Trend: [`${upwards ? 'falls' : 'rises'} for x < ${h}`, `${upwards ? 'rises' : 'falls'} for x > ${h}`],
    });
    const delta = exactly(id === 'quadratic-general' ? 'b² − 4ac' : '−4ak', values);
    const count = order(delta, exactly('0')) + 1;
    const roots = pointsIn(rows['On x-axis'][0]).map(([x]) => x);
    expect(order(exactly(/Δ = ([^ ,]+)/.exec(rows.Roots[0])[1]), delta)).toBe(0);
    expect(rows.Roots[0]).toMatch([/< 0, no real/, /= 0, two equal/, /> 0, two distinct/][count]);
    expect(roots).toHaveLength(count);
    if (count === 2) expect(order(exactly(roots[0]), exactly(roots[1]))).toBe(-1);
    for (const root of roots) expect(rows.Roots.slice(1).join()).toContain(`= ${root}`);
  });
});

test('The other forms of a parabola, and its shift, expand to the same curve', () => {
  holds(typedCurves(QUADRATICS), (spec, rows) => {
    expect(rows['Other form'].filter((form) => !isCurve(spec, form))).toEqual([]);
    const hasRationalRoots = /^[^√]+\), [^√]+$/.test(rows['On x-axis'][0]);
    expect(rows['Other form']).toHaveLength(hasRationalRoots ? 2 : 1);
    const moved = (way) => new RegExp(`${way} ([^,]+)`).exec(rows.Shift[0])?.[1] ?? '0';
    const shifted = `y = (${spec[1].a})(x + ${moved('left')} − ${moved('right')})² + ${moved('up')} − ${moved('down')}`;
    expect(isCurve(spec, shifted)).toBe(true);
  });
});

test('A line is said to cross the quadrants that probing finds, and to cut off the right triangle', () => {
  holds(typedCurves(['linear', 'direct']), (spec, rows) => {
    const found = [-1e13, -1e-13, 1e-13, 1e13].flatMap((x) => {
      const y = FORMULAS[spec[0]](numbersIn(spec), x);
      return y === 0 ? [] : [y > 0 ? (x > 0 ? 'I' : 'II') : x > 0 ? 'IV' : 'III'];
    });
    expect(rows.Quadrants).toEqual([[...new Set(found)].sort().join(', ') || 'none']);
    const { k, b = 0 } = numbersIn(spec);
    const area = rows.Area
      ? approximately(rows.Area[0].split(' ').pop()) / Math.abs((b * b) / (2 * k))
      : null;
    expect(area).toEqual(k * b === 0 ? null : expect.closeTo(1, 9));
  });
});

test('A wave has the stated period, shift, asymptotes and table', () => {
  holds(
    typedCurves(WAVES).filter((spec) => numbersIn(spec).A !== 0),
    (spec, rows) => {
      const values = numbersIn(spec);
      const { A, omega, phi, k } = values;
      expect(valueOf(rows.Period[0].slice(4)) * omega).toBeCloseTo(
        spec[0] === 'tangent' ? Math.PI : 2 * Math.PI,
        9,
      );
      if (phi !== 0) {
        const [name, shift] = rows['Phase shift'][0].split(' = ');
        expect([name, valueOf(shift)]).toEqual(['−φ/ω', expect.closeTo(-phi / omega, 9)]);
        expect(rows['Phase shift'][1]).toContain(phi > 0 ? 'left' : 'right');
      }
      const isPole = (x) => Math.abs(Math.cos(omega * x + phi)) < 1e-9;
      if (spec[0] === 'tangent') {
        const poles = ['0', '1'].map((n) => valueOf(/x = (.*) for/.exec(rows.Asymptotes[0])[1], n));
        expect([...poles.map(isPole), poles[1] - poles[0]]).toEqual([
          true,
          true,
          expect.closeTo(Math.PI / omega, 9),
        ]);
      } else {
        const range = [k - Math.abs(A), k + Math.abs(A)].map((end) => expect.closeTo(end, 9));
        expect(rows.Range[0].split(' ≤ y ≤ ').map(approximately)).toEqual(range);
      }
      const [onYAxis = ['0', null]] = pointsIn(rows['On y-axis'][0].replace('≈ ', ''));
      for (const [x, y] of [...table(curve(...spec)), onYAxis]) {
        if (y === null) expect([spec[0], isPole(valueOf(x))]).toEqual(['tangent', true]);
        else expect(Math.abs(valueOf(y) - FORMULAS[spec[0]](values, valueOf(x)))).toBeLessThan(0.00501);
      }
    },
  );
});

test.each([
  ['sine', {}, ['x = nπ']],
  ['sine', { A: '2', omega: '2', phi: '-π/3', k: '1' }, ['x = π/12 + nπ', 'x = 3π/4 + nπ']],
  ['sine', { k: '-1' }, ['x = π/2 + 2nπ']],
  ['sine', { A: '3', k: '-1' }, ['x ≈ 0.34 + 2nπ', 'x ≈ 2.8 + 2nπ']],
  ['cosine', { omega: '3' }, ['x = −π/6 + nπ/3']],
  ['cosine', { A: '2', k: '-1' }, ['x = −π/3 + 2nπ', 'x = π/3 + 2nπ']],
  ['cosine', { k: '1.1' }, ['none']],
  ['tangent', { k: '-1' }, ['x = π/4 + nπ']],
  ['tangent', { k: '-2' }, ['x ≈ 1.11 + nπ']],
])('The %s with %j meets the x-axis at %j', (id, values, lines) => {
  const shown = shownRows(curve(id, values))['On x-axis'];
  expect(shown.map((line) => line.replace(' for every integer n', ''))).toEqual(lines);
});

test('A wave’s marked x-intercepts are all those of one period, and the stated ones repeat', () => {
  holds(
    typedCurves(WAVES).filter((spec) => numbersIn(spec).A !== 0),
    (spec, rows) => {
      const values = numbersIn(spec);
      const { A, omega, k } = values;
      const crosses = (x, reach) =>
        Math.abs(FORMULAS[spec[0]](values, x)) < 1e-5 ||
        FORMULAS[spec[0]](values, x - reach) * FORMULAS[spec[0]](values, x + reach) < 0;
      const marked = marksOf(curve(...spec)).xIntercepts;
      expect(marked).toHaveLength(spec[0] === 'tangent' ? 1 : 1 + Math.sign(Math.abs(A) - Math.abs(k)));
      expect(marked.filter(({ x }) => !crosses(x.value, 1e-9 / omega))).toEqual([]);
      rows['On x-axis'].slice(0, marked.length).forEach((line, index) => {
        const [, sign, text] = /x (.) (.*) for/.exec(line);
        expect(valueOf(text)).toBeCloseTo(marked[index].x.value, sign === '=' ? 8 : 1.99);
        expect(crosses(marked[index].x.value + valueOf(text, '1') - valueOf(text), 1e-9 / omega)).toBe(true);
      });
    },
  );
});

test('A table is exact, centred on a parabola’s vertex, and undefined only at a pole', () => {
  holds(typedCurves(ALGEBRAIC), (spec, rows) => {
    const columns = table(curve(...spec));
    expect(columns.filter(([x, y]) => y === null || !liesOn(spec, [x, y]))).toEqual(
      spec[0] === 'inverse' ? [['0', null]] : [],
    );
    if (rows.Vertex) expect([columns[(columns.length - 1) / 2]]).toEqual(pointsIn(rows.Vertex[0]));
  });
});
