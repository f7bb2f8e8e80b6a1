import fc from 'fast-check';

import { checkArithmetic, unusedExceptions } from '.';

const r = String.raw;

test.each([
  [r`$-1\frac12=-1.5$`, r`$-1\frac12=-0.5$`],
  [r`$30^\circ15'36''=30.26^\circ$`, r`$30^\circ15'=30.15^\circ$`],
  [r`$\frac{3}{12}\times100\%=25\%$`, r`$\frac{3}{12}\times100\%=2.5\%$`],
  [r`$0.1\dot6=\frac16$`, r`$0.\dot1\dot6=\frac16$`],
  [r`$\sqrt3\approx1.73$`, r`$\sqrt3\approx1.74$`],
  [r`$30542\approx3.05\times10^4$`, r`$30542\approx3.06\times10^4$`],
  [r`$2:4:6=1:2:3$`, r`$2:4:6=1:2:4$`],
  [r`$\pm\sqrt9=\pm3$`, r`$\sqrt9=\pm3$`],
  [r`$S=3\times4=12(\text{cm}^2)$`, r`$S=3\times4=14(\text{cm}^2)$`],
  [r`$3\times10^{-8}>3\times10^{-9}$`, r`$3\times10^{-8}=3\times10^{-9}$`],
  ['原式 $=2+3$\n$=5$', '原式 $=2+3$\n$=6$'],
  [r`$x=\tan45^\circ=1$`, r`$x=\tan60^\circ=1$`],
])('%s is true and %s is not', (right, wrong) => {
  expect(checkArithmetic(right, [])).toEqual([]);
  expect(checkArithmetic(wrong, [])).toHaveLength(1);
});

test('letters and changes of unit are left alone', () => {
  expect(checkArithmetic(r`$x+1=3$，$1\,\text{m}=100\,\text{cm}$，$\angle1=30^\circ$`, [])).toEqual([]);
});

test('a falsehood may be listed, but only one that is in the text', () => {
  expect(checkArithmetic('得 $0=1$，矛盾。', ['0 = 1'])).toEqual([]);
  expect(unusedExceptions(['$1=1$'], { untrue: ['0=1'] })[0]).toMatch(/not in the checked text/);
});

test('signs, brackets and precedence agree with integer arithmetic', () => {
  const whole = fc.integer({ min: -99, max: 99 });
  fc.assert(
    fc.property(whole, whole, whole, (a, b, c) => {
      const sum = (result) => r`$${a}-(${b})\times(${c})^2=${result}$`;
      expect(checkArithmetic(sum(a - b * c * c), [])).toEqual([]);
      expect(checkArithmetic(sum(a - b * c * c + 1), [])).toHaveLength(1);
    }),
  );
});
