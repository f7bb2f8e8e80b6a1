// Model-checked exercises. `values` are typed as a pupil would type them, and the answers are plain text,
// as a screen reader gives it. This file imports nothing, so the browser tests can use it too.

export interface TypedCurve {
  preset: string;
  values: Record<string, string>;
}

export interface GraphExercise extends TypedCurve {
  equation: string;
  /** By the English heading of a row of the Features tab: pieces of text that the row holds. */
  rows: Record<string, string[]>;
}

export interface CompareExercise {
  first: TypedCurve;
  second: TypedCurve;
  relation: 'identical' | 'parallel' | 'apart' | 'tangent' | 'crossing';
  intersections: string[];
  /** Where y₁ > y₂, in English. */
  firstAbove: string;
}

const line = (k, b) => ({ preset: 'linear', values: { k, b } });
const direct = (k) => ({ preset: 'direct', values: { k } });
const general = (a, b, c) => ({ preset: 'quadratic-general', values: { a, b, c } });
const vertex = (a, h, k) => ({ preset: 'quadratic-vertex', values: { a, h, k } });
const inverse = (k) => ({ preset: 'inverse', values: { k } });
const wave = (preset, A, omega, phi, k) => ({ preset, values: { A, omega, phi, k } });

const graph = (curve, equation, rows) => ({ ...curve, equation, rows });
const cuts = (y, ...xs) => ({
  'On y-axis': [`(0, ${y})`],
  'On x-axis': [xs.map((x) => `(${x}, 0)`).join(', ') || 'none'],
});
const turns = (h, k, delta) => ({ Vertex: [`(${h}, ${k})`], Axis: [`x = ${h}`], Roots: [`Δ = ${delta}`] });
const CONSTANT = { Kind: ['constant function'] };
const ON_AXES = { Asymptotes: ['x = 0', 'y = 0'] };

// prettier-ignore
export const GRAPH_EXERCISES: GraphExercise[] = [
  graph(line('2', '0'), 'y = 2x', cuts('0', '0')),
  graph(line('-1', '3'), 'y = −x + 3', { ...cuts('3', '3'), Area: ['9/2'] }),
  graph(line('0', '0'), 'y = 0', { ...CONSTANT, 'On y-axis': ['(0, 0)'], 'On x-axis': ['every point'] }),
  graph(line('0', '-2.5'), 'y = −2.5', { ...CONSTANT, ...cuts('−2.5'), Quadrants: ['III, IV'] }),
  graph(line('1/3', '-1'), 'y = (1/3)x − 1', { ...cuts('−1', '3'), Quadrants: ['I, III, IV'] }),
  graph(line('0.3', '0.1'), 'y = 0.3x + 0.1', { ...cuts('0.1', '−1/3'), Area: ['1/60'] }),
  graph(line('-3/4', '3'), 'y = −(3/4)x + 3', { ...cuts('3', '4'), Quadrants: ['I, II, IV'], Trend: ['falls'] }),
  graph(direct('-0.5'), 'y = −0.5x', { ...cuts('0', '0'), Quadrants: ['II, IV'] }),

  graph(general('1', '-2', '-3'), 'y = x² − 2x − 3', {
    ...cuts('−3', '−1', '3'), ...turns('1', '−4', '16'),
    'Other form': ['y = (x − 1)² − 4', 'y = (x + 1)(x − 3)'],
  }),
  graph(general('1', '-1', '-1'), 'y = x² − x − 1', { ...cuts('−1', '(1 − √5)/2', '(1 + √5)/2'), ...turns('1/2', '−5/4', '5') }),
  graph(general('-1', '2', '1'), 'y = −x² + 2x + 1', { ...cuts('1', '1 − √2', '1 + √2'), ...turns('1', '2', '8') }),
  graph(general('3', '0', '-4'), 'y = 3x² − 4', { ...cuts('−4', '−2√3/3', '2√3/3'), ...turns('0', '−4', '48') }),
  graph(general('0.1', '0.6', '0.9'), 'y = 0.1x² + 0.6x + 0.9', {
    ...cuts('0.9', '−3'), ...turns('−3', '0', '0'), Roots: ['Δ = 0', 'two equal real roots'],
  }),
  graph(general('2', '-3', '4'), 'y = 2x² − 3x + 4', { ...cuts('4'), ...turns('3/4', '23/8', '−23') }),
  graph(general('-1/3', '2', '3'), 'y = −(1/3)x² + 2x + 3', {
    ...cuts('3', '3 − 3√2', '3 + 3√2'), ...turns('3', '6', '8'), 'Other form': ['y = −(1/3)(x − 3)² + 6'],
  }),
  graph(general('-5', '30', '0'), 'y = −5x² + 30x', {
    ...cuts('0', '0', '6'), Vertex: ['(3, 45)', 'maximum 45'], 'Other form': ['y = −5x(x − 6)'],
  }),
  graph(general('1', '-4', '-12'), 'y = x² − 4x − 12', { ...cuts('−12', '−2', '6'), ...turns('2', '−16', '64') }),
  graph(vertex('1', '0', '0'), 'y = x²', { ...cuts('0', '0'), ...turns('0', '0', '0') }),
  graph(vertex('-1', '-2', '3'), 'y = −(x + 2)² + 3', { ...cuts('−1', '−2 − √3', '−2 + √3'), ...turns('−2', '3', '12') }),
  graph(vertex('0.5', '1', '-2'), 'y = 0.5(x − 1)² − 2', { ...cuts('−1.5', '−1', '3'), ...turns('1', '−2', '4') }),
  graph(vertex('2', '-3', '-1'), 'y = 2(x + 3)² − 1', {
    Shift: ['y = 2x² moved left 3, down 1'], 'Other form': ['y = 2x² + 12x + 17'],
  }),

  graph(inverse('-6'), 'y = −6/x', { ...ON_AXES, Quadrants: ['II, IV'], Trend: ['within each quadrant, y rises'] }),
  graph(inverse('1/3'), 'y = 1/(3x)', { ...ON_AXES, Area: ['|k| = 1/3'] }),

  graph(wave('sine', '2', '2', '-π/3', '1'), 'y = 2sin(2x − π/3) + 1', {
    Period: ['T = π'], Range: ['−1 ≤ y ≤ 3'], 'Phase shift': ['right π/6'], 'On y-axis': ['(0, 1 − √3)'],
  }),
  graph(wave('sine', '0', '2', '0', '1'), 'y = 1', CONSTANT),
  graph(wave('cosine', '-1', '3', '0', '0'), 'y = −cos(3x)', { Period: ['T = 2π/3'], Amplitude: ['1'] }),
  graph(wave('tangent', '1', '0.5', 'π/4', '0'), 'y = tan(0.5x + π/4)', {
    Period: ['T = 2π'], Asymptotes: ['x = π/2 + 2nπ'], 'On y-axis': ['(0, 1)'],
  }),
];

const pair = (first, second, relation, firstAbove, ...intersections) => ({
  first,
  second,
  relation,
  firstAbove,
  intersections,
});

// prettier-ignore
export const COMPARE_EXERCISES: CompareExercise[] = [
  pair(line('2', '-1'), line('-1', '3'), 'crossing', 'x > 4/3', '(4/3, 5/3)'),
  pair(line('2', '1'), line('2', '-3'), 'parallel', 'every x'),
  pair(line('1', '1'), inverse('2'), 'crossing', '−2 < x < 0 or x > 1', '(−2, −1)', '(1, 2)'),
  pair(inverse('4'), line('-1', '4'), 'tangent', '0 < x < 2 or x > 2', '(2, 2)'),
  pair(inverse('-3'), line('1', '0'), 'apart', 'x < 0'),
  pair(inverse('2'), inverse('5'), 'apart', 'x < 0'),
  pair(inverse('6'), line('0', '2'), 'crossing', '0 < x < 3', '(3, 2)'),
  pair(general('1', '-2', '-3'), line('1', '1'), 'crossing', 'x < −1 or x > 4', '(−1, 0)', '(4, 5)'),
  pair(line('1', '1'), general('1', '0', '0'), 'crossing', '(1 − √5)/2 < x < (1 + √5)/2',
    '((1 − √5)/2, (3 − √5)/2)', '((1 + √5)/2, (3 + √5)/2)'),
  pair(general('1', '2', '0'), general('1', '-2', '4'), 'crossing', 'x > 1', '(1, 3)'),
  pair(line('2', '-1'), general('1', '0', '0'), 'tangent', 'no x', '(1, 1)'),
  pair(general('1', '-2', '-3'), vertex('1', '1', '-4'), 'identical', 'no x'),
];

export const RELATIONS = {
  identical: 'The two curves are identical',
  parallel: 'The lines are parallel and never meet',
  apart: 'The curves never meet',
  tangent: 'Tangent: they touch at one point',
};
