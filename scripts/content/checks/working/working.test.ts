import fc from 'fast-check';

import { checkWorking } from '..';

const r = String.raw;

const faultsOf = (text, figure, exceptions = {}) => {
  const [problem, solution] = text.split('解：');
  return checkWorking({ problem, solution, figure }, { untrue: [], ...exceptions });
};

/** In `text`, «a»«b» marks a place that is right with a and wrong with b. */
function expectToTell(text, cause, figure) {
  const choosing = (choice) => text.replace(/«(.*?)»«(.*?)»/, choice);
  expect(faultsOf(choosing('$1'), figure)).toEqual([]);
  expect(faultsOf(choosing('$2'), figure)).toEqual([expect.stringContaining(cause)]);
}

// prettier-ignore
test.each([
  ['a chain of equalities', '计算 $(x+1)(x-3)$。解：原式 $=x^2-3x+x-3$\n$=x^2«-»«+»2x-3$。', 'does not follow'],
  ['the first step from 原式', r`计算 $(x+1)^2$。解：原式 $=x^2+«2»«3»x+1$。`, 'not equal to the expression'],
  ['a value put into 原式', r`当 $a=-2$ 时，求 $a^2-a$。解：原式 $=4«+»«-»2$。`, 'not equal to the expression'],
  ['the sign that a condition gives', r`已知 $x<2$，化简 $|x-2|$。解：原式 $=«2-x»«x-2»$。`, 'not equal to the expression'],
  ['a letter that the problem defines', r`已知 $M=(n+1)^2-n^2$，化简。解：$M=2n«+»«-»1$。`, 'contradicts'],
  ['a step of solving', r`解方程 $2(x-1)=x+3$。解：去括号，得 $2x-«2»«1»=x+3$。`, 'contradicts'],
  ['a system', r`解方程组 $\begin{cases}x+y=5\\x-y=1\end{cases}$解：解得 $x=3$，$y=«2»«3»$。`, 'contradicts'],
  ['each root', r`解方程 $x^2=5x-6$。解：解得 $x_1=2$，$x_2=«3»«4»$。`, 'contradicts'],
  ['a root written twice', r`解方程 $x^2-2x=4$。解：解得 $x_1=1+\sqrt5$，$x_2=1«-»«+»\sqrt5$。`, 'loses the solution -1.236'],
  ['a root divided away', r`解方程 $x^2=3x$。解：得 «$x=0$ 或 $x=3$»«$x=3$»。`, 'loses the solution 0'],
  ['an extraneous root', r`解方程 $\frac{1}{x-2}=\frac{4}{x^2-4}$。解：去分母，得 $x+2=«4»«5»$。它的根是增根。`, 'contradicts'],
  ['the discriminant', r`方程 $x^2-4x+m=0$ 有实数根。解：$\Delta=16«-»«+»4m$。`, 'does not follow'],
  ['a second case', r`已知 $|a|=3$，$b=1$。解：当 $a=3$ 时，$a+b=4$；当 $a=-3$ 时，$a+b=«-2»«4»$。`, 'contradicts'],
  ['a second part', '（1）解方程 $2x=6$；\n（2）解方程 $3x=6$。解：（1）解得 $x=3$。\n（2）解得 $x=«2»«3»$。', 'contradicts'],
  ['the direction of an inequality', r`解不等式 $-2x>6$。解：两边除以 $-2$，得 $x«<»«>»-3$。`, 'does not keep the solutions'],
  ['the end of an inequality', r`解不等式 $x+1\le3$。解：移项，得 $x«\le»«<»2$。`, 'does not keep the solutions'],
  ['a function that was worked out', r`求解析式。解：设 $y=kx+b$，则 $k+b=3$，$2k+b=5$。解得 $k=2$，$b=1$。所以 $y=«2»«3»x+1$。`, 'not the function'],
  ['a function in another form', r`抛物线 $y=x^2-2mx$。解：$y=(x-m)^2«-»«+»m^2$。`, 'not the function'],
  ['a value of a function', r`抛物线 $y=x^2-3$。解：当 $x=2$ 时，$y=1$。当 $x=0$ 时，$y=«-3»«3»$。`, 'contradicts'],
  ['a vertex', r`抛物线 $y=x^2-2x$。解：顶点是 $«(1,-1)»«(2,0)»$。`, 'the vertex of none'],
  ['an axis of symmetry', r`抛物线 $y=x^2-2x$。解：对称轴是直线 $x=«1»«-1»$。`, 'contradicts'],
  ['a triangle without a figure', r`在 $\triangle ABC$ 中，$\angle C=90^\circ$，$AB=5$，$BC=3$。解：$\sin A=\frac{«3»«4»}{5}$。`, 'contradicts'],
])('The working is followed through %s', (_, text, cause) => expectToTell(text, cause));

const figure = {
  points: { A: [0, 0], B: [8, 0], C: [8, 6], D: 'mid(A, C)' },
  draw: ['polygon A B C', 'segment B D', 'angle B A C "1"'],
};

// prettier-ignore
test.each([
  ['a length, at any scale', r`如图，$AB=4$。解：$BD=«2.5»«3.5»$。`],
  ['an angle by one letter', r`如图。解：$\angle A+\angle C=«90»«91»^\circ$。`],
  ['an angle by its number', r`如图。解：$\angle1=\angle «ABD»«DBC»$。`],
  ['an area', r`如图，$AB=4$。解：$S_{\triangle ABD}=«3»«6»$。`],
  ['a relation', r`如图。解：$\therefore AB«\perp»«\parallel» BC$。`],
  ['a letter that stands for a length', r`如图，$AB=4$。解：设 $BC=x$，则 $AC=x«+»«-»2$。`],
])('The figure bears out %s', (_, text) => expectToTell(text, 'not so in the figure', figure));

test('A case that the figure does not show is not held to it, nor is a sketch', () => {
  expect(faultsOf('如图，$AB=4$。解：当 $BC=4$ 时，$AB=BC$。', figure)).toEqual([]);
  expect(faultsOf('如图，$AB=BC$。解：', figure)).toHaveLength(1);
  expect(faultsOf('如图，$AB=BC$。解：', { ...figure, sketch: true })).toEqual([]);
});

test('A function is the curve that its figure plots', () => {
  const graph = { draw: ['axes -3 3 -3 3', 'plot "x*x-2"'] };
  expectToTell('如图，抛物线 $y=x^2-«2»«1»$。解：', 'not the curve that the figure plots', graph);
});

test('An assumed statement starts afresh and is followed on, and an unchecked one is passed over', () => {
  const text = (double) => `已知 $a=1$。解：$a=2$，$2a=${double}$。`;
  expect(faultsOf(text(4))).toHaveLength(1);
  expect(faultsOf(text(4), undefined, { assumed: ['a=2'] })).toEqual([]);
  expect(faultsOf(text(5), undefined, { assumed: ['a=2'] })).toHaveLength(1);
  expect(faultsOf('已知 $a=1.5$。解：$[a]=1$。', undefined, { unchecked: ['[a]'] })).toEqual([]);
});

test('The roots of any quadratic are accepted, and refused when one is out by one', () => {
  const root = fc.integer({ min: -40, max: 40 });
  fc.assert(
    fc.property(root, root, fc.integer({ min: 1, max: 9 }), (p, q, a) => {
      const solved = (second) =>
        faultsOf(
          `解方程 $${a}x^2-(${a * (p + q)})x+(${a * p * q})=0$。解：解得 $x_1=${p}$，$x_2=${second}$。`,
        );
      expect(solved(q)).toEqual([]);
      expect(solved(q + 1)).toHaveLength(1);
    }),
  );
});
