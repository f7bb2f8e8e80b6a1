import { checkFormula } from '.';

const r = String.raw;
const numbers = { let: { a: 'real(-9, 9)', b: 'real(-9, 9)' } };
const quadratic = {
  let: {
    a: 'nonzero(-5, 5)',
    b: 'real(-9, 9)',
    c: 'real(-9, 9)',
    x: 'pick(...roots(t => a*t*t + b*t + c, -100, 100))',
  },
  where: 'b*b - 4*a*c > 1',
};
const midline = { let: { 'A B C': 'triangle()', D: 'mid(A, B)', E: 'mid(A, C)' } };
const whole = { let: { a: 'int(-3, 3)', b: 'int(-3, 3)' } };

describe.each([
  [r`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`, r`x=\frac{b\pm\sqrt{b^2-4ac}}{2a}`, quadratic],
  [r`(a\pm b)^2=a^2\pm2ab+b^2`, r`(a\pm b)^2=a^2\pm2ab+b`, numbers],
  [r`(a\pm b)^3=a^3\pm3a^2b+3ab^2\pm b^3`, r`(a\pm b)^3=a^3\pm3a^2b+3ab^2+b^3`, numbers],
  [r`|a||b|=\left|ab\right|`, r`|a|b=\left|ab\right|`, numbers],
  [r`8a^3\div2a=4a^2`, r`8a^3\div2a=4a^4`, numbers],
  [r`\sqrt[3]{-a}=-\sqrt[3]a`, r`\sqrt{-a}=-\sqrt a`, numbers],
  [
    r`\begin{aligned}&(a+b)(a-b)\\&=a^2\\&\quad-b^2\end{aligned}`,
    r`\begin{aligned}&(a+b)(a-b)\\&=a^2\\&\quad+b^2\end{aligned}`,
    numbers,
  ],
  [
    r`|a|=\begin{cases}a,&a>0\\0,&a=0\\-a,&a<0\end{cases}`,
    r`|a|=\begin{cases}a,&a>0\\1,&a=0\\-a,&a<0\end{cases}`,
    whole,
  ],
  [r`a^0=1\ (a\ne0)`, r`a^0=1`, whole],
  [r`ab=0\Leftrightarrow a=0\text{ 或 }b=0`, r`ab=0\Leftrightarrow a=0\text{ 且 }b=0`, whole],
  [r`DE\parallel BC,\quad DE=\tfrac12BC`, r`DE\parallel BC,\quad DE=\tfrac13BC`, midline],
  [r`\triangle ADE\backsim\triangle ABC`, r`\triangle ADE\backsim\triangle ACB`, midline],
  [r`S_{\triangle ADE}:S_{DBCE}=1:3`, r`S_{\triangle ADE}:S_{DBCE}=1:4`, midline],
  [r`AD=DB\Rightarrow\angle ADE=\angle ABC`, r`AD=DE\Rightarrow\angle ADE=\angle ABC`, midline],
  [r`\sin^2A+\cos^2A=1`, r`\sin A+\cos^2A=1`, { let: { t: 'real(1, 89)' }, means: { A: 't' } }],
  [
    r`\begin{array}{c|cc}\alpha&30^\circ&45^\circ\\\hline\sin\alpha&\frac12&\frac{\sqrt2}2\end{array}`,
    r`\begin{array}{c|cc}\alpha&30^\circ&45^\circ\\\hline\sin\alpha&\frac12&\frac{\sqrt3}2\end{array}`,
    {},
  ],
])('%s', (right, wrong, check) => {
  test('passes', () => expect(checkFormula({ latex: right, check })).toEqual([]));
  test(`is told from ${wrong}`, () => expect(checkFormula({ latex: wrong, check })[0]).toMatch(/is false/));
});

test.each([
  ['no relation', 'a+b', numbers, /no relation/],
  ['everything skipped', 'a=b', { ...numbers, skip: ['a=b'] }, /no relation/],
  ['everything given a meaning', 'a=b', { means: { 'a=b': true } }, /no relation/],
  ['no accepted draw', 'a=b', { ...numbers, where: 'a > 10' }, /accepts only 0/],
  ['a letter without a value', 'a+c=c+a', numbers, /c has no value/],
  ['a meaning for an absent piece', 'a=a', { ...numbers, means: { 's^2': 1 } }, /not in the LaTeX/],
  ['an absent piece skipped', 'a=a', { ...numbers, skip: [r`\text{和}`] }, /not in the LaTeX/],
  ['text that nothing explains', r`\text{和}=a+b`, numbers, /cannot read 和/],
  ['a sign that is never needed', r`a=\pm\sqrt{a^2}`, { let: { a: 'real(1, 9)' } }, /lower sign/],
  ['an equivalence of two things that never hold', r`a=b\Leftrightarrow a=2b`, numbers, /no draw meets/],
  ['a condition that never holds', r`a=b\ (a>10)`, numbers, /no draw meets/],
  ['two undefined sides', r`\frac a0=\frac a0`, numbers, /is false/],
])('a check with %s does not pass', (_, latex, check, reason) => {
  expect(checkFormula({ latex, check })[0]).toMatch(reason);
});
