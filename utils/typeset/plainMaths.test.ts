import fc from 'fast-check';

import { plainMaths, plainText, unreadableCommands } from './plainMaths';

test.each([
  ['y = kx + b', 'y=kx+b'],
  ['x=\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}', 'x=(−b±√(b²−4ac))/(2a)'],
  ['y=\\dfrac kx', 'y=k/x'],
  ['\\frac12 ah', '(1/2)ah'],
  ['6\\div\\frac23', '6÷(2/3)'],
  ['-2\\frac13', '−2 1/3'],
  ['2\\frac{a}{b}', '2(a/b)'],
  ['\\frac{\\frac12}{(x+1)^2}', '(1/2)/(x+1)²'],
  ['\\frac{(a+b)(a-b)}{(a+b)c}', '(a+b)(a−b)/((a+b)c)'],
  ['\\frac{4}{|k|}', '4/|k|'],
  ['\\left(\\frac{p}{2}\\right)^2', '(p/2)²'],
  ['x_{k+1}+x_{i+1}', 'xₖ₊₁+x(i+1)'],
  ['\\sqrt[3]{-8}+\\sqrt{12}', '³√(−8)+√12'],
  ['10^{-12}a^{m+n}a^{2k}', '10⁻¹²aᵐ⁺ⁿa^(2k)'],
  ['x_1+S_{\\triangle ABC}+S_\\text{侧}', 'x₁+S△ABC+S侧'],
  ["\\sin 30^\\circ 15'20''", 'sin30°15′20″'],
  ['AB\\parallel CD,\\quad\\overarc{AB}\\le 5\\,\\text{cm}', 'AB∥CD, ⌒AB≤5 cm'],
  ['\\bar x=0.\\dot3=50\\%', 'x̄=0.3̇=50%'],
  ['\\begin{cases}x=1,\\\\[4pt]y=2\\end{cases}', 'x=1; y=2'],
  ['\\begin{aligned}a&=b\\\\&=c\\end{aligned}', 'a=b =c'],
  ['\\begin{array}{c|c}x&1\\\\\\hline y&2\\end{array}', 'x 1; y 2'],
])('%s reads %s', (latex, plain) => expect(plainMaths(latex)).toBe(plain));

test('Prose keeps its words and lines', () => {
  expect(plainText('当 $a\\ne0$ 时，\n$x^2$ 是 well-known。')).toBe('当 a≠0 时，\nx² 是 well-known。');
});

test('Only commands that would be spelt out are unreadable', () => {
  expect(unreadableCommands('\\left(\\dfrac\\pi2\\right.\\sin\\vec a\\\\AB\\quad\\text{米}')).toEqual([
    '\\vec',
  ]);
});

test('Broken LaTeX of any kind gives text without a backslash', () => {
  const part = fc.constantFrom(
    ...'{ } [ ] ^ _ & x 2 \\frac \\sqrt \\text \\bar \\left \\begin{cases} \\nope'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 30 }), (parts) => !plainMaths(parts.join('')).includes('\\')),
  );
});
