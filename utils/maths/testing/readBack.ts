// Reads displayed maths back exactly, with arithmetic that shares nothing with the app's.
// A number is (a + b√r)/d with d > 0, never reduced.

const number = (a, b = 0n, d = 1n, r = 0n) => (d < 0n ? { a: -a, b: -b, d: -d, r } : { a, b, d, r });

function radicand(x, y) {
  if (x.b !== 0n && y.b !== 0n && x.r !== y.r) throw new Error(`√${x.r} meets √${y.r}`);
  return x.b !== 0n ? x.r : y.r;
}

const add = (x, y) => number(x.a * y.d + y.a * x.d, x.b * y.d + y.b * x.d, x.d * y.d, radicand(x, y));
const negate = (x) => number(-x.a, -x.b, x.d, x.r);
const multiply = (x, y, r = radicand(x, y)) =>
  number(x.a * y.a + x.b * y.b * r, x.a * y.b + x.b * y.a, x.d * y.d, r);

function invert({ a, b, d, r }) {
  if (a === 0n && b === 0n) throw new RangeError('Division by 0');
  return number(a * d, -b * d, a * a - b * b * r, r);
}

/** The sign of x − y. */
export function order(x, y) {
  const { a, b, r } = add(x, negate(y));
  const lead = a * a > b * b * r ? a : b;
  return lead > 0n ? 1 : lead < 0n ? -1 : 0;
}

/** The value of plain text such as `−(1/3)x² + 2x` or `(1 − √5)/2`. Letters take the given texts' values. */
export function exactly(text, letters = {}) {
  const tokens = text.match(/√?\d+(\.\d+)?|\S/g);
  const takes = (...signs) => signs.includes(tokens[0]) && tokens.shift();
  function atom() {
    const token = tokens.shift();
    if (token in letters) return exactly(letters[token]);
    if (token[0] === '√') return number(0n, 1n, 1n, BigInt(token.slice(1)));
    if (token !== '(')
      return number(BigInt(token.replace('.', '')), 0n, BigInt(10 ** (token.split('.')[1]?.length ?? 0)));
    const inner = sum();
    if (!takes(')')) throw new Error(`An open bracket in ${text}`);
    return inner;
  }
  function power() {
    const base = atom();
    return takes('²') ? multiply(base, base) : base;
  }
  function product() {
    let value = power();
    while (/^[^+−)]/.test(tokens[0] ?? '')) value = multiply(value, takes('/') ? invert(power()) : power());
    return value;
  }
  function sum() {
    let value = takes('−', '-') ? negate(product()) : product();
    for (let sign; (sign = takes('+', '−'));)
      value = add(value, sign === '+' ? product() : negate(product()));
    return value;
  }
  const value = sum();
  if (tokens.length > 0) throw new Error(`Cannot read ${text}`);
  return value;
}

export const same = (left, right, letters) => order(exactly(left, letters), exactly(right, letters)) === 0;

/** To about 16 digits, however nearly the two parts cancel. */
export function approximately(text) {
  const { a, b, d, r } = exactly(text);
  const root = Number(b) * Math.sqrt(Number(r));
  return (a * b < 0n ? Number(a * a - b * b * r) / (Number(a) - root) : Number(a) + root) / Number(d);
}

/** The `[x, y]` texts of a list such as `((1 − √5)/2, 0), (3, 0)`. */
export function pointsIn(list) {
  const parts = list.includes('(') ? list.split(', ') : [];
  return parts.flatMap((part, index) => (index % 2 ? [] : [[part.slice(1), parts[index + 1].slice(0, -1)]]));
}

const RIGHT_SIDES = {
  linear: 'kx + b',
  direct: 'kx',
  'quadratic-general': 'ax² + bx + c',
  'quadratic-vertex': 'a(x − h)² + k',
  inverse: 'k/x',
};

/** The exact y of an algebraic `[presetId, values]` at the x of a text. */
export const heightOf = ([presetId, values], x) => exactly(RIGHT_SIDES[presetId], { ...values, x });
export const liesOn = (spec, [x, y]) => order(heightOf(spec, x), exactly(y)) === 0;

/** A tab's line without the decimals that follow its surds and long fractions. */
export const withoutDecimals = (line) => line.replace(/(?<=[\d)]) ≈ (\(−?[\d.]+, −?[\d.]+\)|−?[\d.]+)/g, '');
