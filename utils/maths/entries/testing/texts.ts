import fc from 'fast-check';

// Each arbitrary gives `{ text, at }`: an expression as it is typed, and its value in doubles for x and the letters.
const whole = fc.integer({ min: 1, max: 30 });
const given = (text, value) => ({ text, at: () => value });

const numbers = fc.oneof(
  whole.map((n) => given(`${n}`, n)),
  whole.map((n) => given(`${n / 10}`, n / 10)),
  fc.tuple(whole, whole).map(([n, d]) => given(`(${n}/${d})`, n / d)),
  fc.constantFrom(3, 12).map((n) => given(`√${n}`, Math.sqrt(n))),
);

const symbols = fc
  .constantFrom('x', 'x', 'x', 'm', 'k')
  .map((name) => ({ text: name, at: (values) => values[name] }));

const OPERATIONS = [
  [(a, b) => `(${a}+${b})`, (a, b) => a + b],
  [(a, b) => `(${a} - ${b})`, (a, b) => a - b],
  [(a, b) => `(${a}*${b})`, (a, b) => a * b],
  [(a, b) => `((${a})(${b}))`, (a, b) => a * b],
  [(a, b) => `(${a}/${b})`, (a, b) => a / b],
  [(a, b) => `(-${a}^2+${b})`, (a, b) => -(a * a) + b],
  [(a, b) => `(3/4(${a})²−${b})`, (a, b) => 0.75 * a * a - b],
];

export const { expressions } = fc.letrec((tie) => ({
  expressions: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(numbers, symbols),
    ...Array(3).fill(
      fc
        .tuple(fc.constantFrom(...OPERATIONS), tie('expressions'), tie('expressions'))
        .map(([[write, work], a, b]) => ({
          text: write(a.text, b.text),
          at: (values) => work(a.at(values), b.at(values)),
        })),
    ),
  ),
}));

export const waves = fc
  .tuple(
    fc.constantFrom('sin', 'cos', 'tan'),
    fc.constantFrom(1, -2, 0.5),
    fc.constantFrom(1, -2, 0.5, 3),
    fc.integer({ min: -6, max: 6 }),
    numbers,
  )
  .map(([name, size, omega, sixths, k]) => ({
    text: `${k.text}+${size}${name}(${sixths}π/6+${omega}x)`,
    at: ({ x }) =>
      k.at() +
      size * { sin: Math.sin, cos: Math.cos, tan: Math.tan }[name]((sixths * Math.PI) / 6 + omega * x),
  }));

/** Keys and scraps of entries in any order. */
export const mashed = fc.string({
  unit: fc.constantFrom(
    ...'xxxyyt===0112399..++--//(()),;²^√≤<>≥≠πmkABO△% {}|□二😀',
    ...[
      'sin',
      'tan(',
      'y=',
      '(x>1)',
      '(0≤x≤2)',
      '(1,2)',
      'x为整数',
      '^999999',
      '^-1',
      '\\frac',
      '999999',
      '\n',
    ],
  ),
  maxLength: 16,
});
