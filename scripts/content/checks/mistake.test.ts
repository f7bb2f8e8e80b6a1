import { checkMistake, mistakeCheckSchema } from '.';

const r = String.raw;
const solve = { solves: 'shown(1)', for: 'x' };
const figure = { points: { C: [0, 0], B: [4, 0], A: [0, 3] } };

describe.each([
  ['$x^2=3x$', '$x=0$ 或 $x=3$', '$x=3$', solve],
  ['$x^2=2$', r`$x_1=\sqrt2$，$x_2=-\sqrt2$`, r`$x=\sqrt2$`, solve],
  ['$49x^2-14x+1=0$', r`$x_1=x_2=\frac17$`, '无实数根', solve],
  [r`$\frac{x}{x-2}=\frac{2}{x-2}$`, '原方程无解', '$x=2$', solve],
  [r`$-7x\ge3$`, r`$x\le-\frac37$`, r`$x<-\frac37$`, solve],
  [r`$\begin{cases}x>-1\\2x\le6\end{cases}$`, r`$-1<x\le3$`, r`$x>-1$ 或 $x\le3$`, solve],
  [r`$\frac{\sqrt{x-1}}{x-2}$`, r`$x\ge1$ 且 $x\ne2$`, r`$x\ge1$`, { solves: '!isNaN(shown(1))', for: 'x' }],
  ['$-2^2$', '$-4$', '$4$', { value: 'shown(1)' }],
  ['$16$ 的平方根', r`$\pm4$`, '$4$', { value: 'roots(t => t*t - shown(1), -9, 9)' }],
  ['$a-(a-1)^2$', '原式 $=-a^2+3a-1$', '$-a^2-a+1$', { let: { a: 'real(-9, 9)' }, value: 'shown(1)' }],
  [
    '$y=x^2-2x$',
    '$P(1,-1)$',
    '$(-1,1)$',
    { let: { h: 'argmin(x => shown(1, { x }), -9, 9)' }, value: '[[h, shown(1, { x: h })]]' },
  ],
  ['', r`$AB$ 为 $5\,\text{cm}$`, '$AB=7$', { value: 'dist(A, B)' }],
  ['', '约 $36.9$ 度', '$37.1$', { value: 'angle(A, B, C)', within: 0.05 }],
  [
    r`$\begin{cases}x+y=5\\x-y=1\end{cases}$`,
    r`$\begin{cases}x=3\\y=2\end{cases}$`,
    '$x=2$，$y=3$',
    { satisfies: 'shown(1)' },
  ],
])('%s with the answer %s', (problem, answer, wrongAnswer, check) => {
  const mistake = { problem, answer, wrongAnswer, check, figure };

  test('passes', () => expect(checkMistake(mistake)).toEqual([]));

  test('fails with the answers swapped', () => {
    expect(checkMistake({ ...mistake, answer: wrongAnswer, wrongAnswer: answer })[0]).toMatch(
      /fails its check/,
    );
  });

  test('fails when the wrong answer is right', () => {
    expect(checkMistake({ ...mistake, wrongAnswer: answer })[0]).toMatch(/passes the check/);
  });
});

test.each([r`$\frac{4}{}$`, '$4k$', '四', '$x>4$'])(
  'the unreadable wrong answer %s is an error',
  (wrongAnswer) => {
    const mistake = { problem: '$-2^2$', answer: '$-4$', wrongAnswer, check: { value: 'shown(1)' } };
    expect(checkMistake(mistake)[0]).toMatch(/cannot check wrongAnswer/);
  },
);

test.each(['$-4$ 或 $5$', '$y=1-6=-4$'])(
  'the answer %s fails, though its last value is checked',
  (answer) => {
    const mistake = { problem: '$-2^2$', answer, wrongAnswer: '$4$', check: { value: 'shown(1)' } };
    expect(checkMistake(mistake)[0]).toMatch(/fails its check/);
  },
);

test.each([{}, { value: [3, 5] }, { value: 'x', satisfies: 'x > 1' }, { solves: 'x > 1' }])(
  'the check %j is malformed',
  (check) => {
    expect(mistakeCheckSchema.safeParse(check).success).toBe(false);
  },
);
