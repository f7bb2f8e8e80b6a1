'worklet';

import { fraction, MINUS, type Notation, toned } from './notation';
import { endsWithinTwoPlaces, gcd, type Ratio } from '../exact/ratio';
import { absolute, type Real, toNumber } from '../exact/real';

/** A number with the way to write it. */
export interface Quantity {
  /** A double for a multiple of π too, which `text` still gives exactly. */
  real: Real;
  value: number;
  text: Notation;
  /** False when `text` is rounded. */
  exact: boolean;
}

/** At most `places` decimals, and never −0. */
export function roundedText(value: number, places = 2): Notation {
  const size = Number(Math.abs(value).toFixed(places));
  return value < 0 && size > 0 ? MINUS + size : `${size}`;
}

function ratioText(value: Ratio, decimals: boolean): Notation {
  const size = value.n < 0n ? -value.n : value.n;
  const sign = value.n < 0n ? MINUS : '';
  if (value.d === 1n) return sign + size;
  if (!decimals || !endsWithinTwoPlaces(value)) return sign + fraction(`${size}`, `${value.d}`);
  const hundredths = `${(size * 100n) / value.d}`.padStart(3, '0');
  return `${sign}${hundredths.slice(0, -2)}.${hundredths.slice(-2).replace(/0$/, '')}`;
}

/** A rational multiple of a symbol, as in 2π/3 or −√3/2. */
export function multipleText(factor: Ratio, symbol: Notation): Notation {
  if (factor.n === 0n) return '0';
  const size = absolute(factor).n;
  const top = size === 1n ? symbol : size + symbol;
  return (factor.n < 0n ? MINUS : '') + (factor.d === 1n ? top : fraction(top, `${factor.d}`));
}

export interface Term {
  /** Signed, as `realText` writes it. */
  coefficient: Notation;
  factor: Notation;
  tone: number;
}

export function term(coefficient: Notation, factor = '', tone = 0): Term {
  return { coefficient, factor, tone };
}

/** A sum as a teacher writes it: no 1x, no + 0 and no + −3. */
export function sumText(terms: Term[]): Notation {
  let text = '';
  for (const { coefficient, factor, tone } of terms) {
    if (coefficient === '0') continue;
    // A coefficient that is itself a sum, such as 2 − √3, needs brackets before its factor.
    const signed =
      factor !== '' && coefficient.includes(' ') && /^[^{]* /.test(coefficient)
        ? `(${coefficient})`
        : coefficient;
    const negative = signed[0] === MINUS;
    const size = negative ? signed.slice(1) : signed;
    const shown = size === '1' && factor !== '' ? '' : size;
    if (text === '') text = toned(negative ? MINUS + shown : shown, tone) + factor;
    else text += ` ${negative ? MINUS : '+'} ${toned(shown, tone)}${factor}`;
  }
  return text || '0';
}

/** A double is rounded, with no sign of it: a `Quantity` keeps track of that. */
export function realText(value: Real, decimals: boolean): Notation {
  if (typeof value === 'number') return roundedText(value);
  if (!value.root) return ratioText({ n: value.n, d: value.d }, decimals);
  const { times: q, of } = value.root;
  if (value.n === 0n) return multipleText(q, `√${of}`);
  const bottom = (value.d * q.d) / gcd(value.d, q.d);
  const top = sumText([
    term(ratioText({ n: (value.n * bottom) / value.d, d: 1n }, false)),
    term(ratioText({ n: (q.n * bottom) / q.d, d: 1n }, false), `√${of}`),
  ]);
  return bottom === 1n ? top : fraction(top, `${bottom}`);
}

export function quantityOf(real: Real, decimals: boolean): Quantity {
  return { real, value: toNumber(real), text: realText(real, decimals), exact: typeof real !== 'number' };
}

export function roundedQuantity(value: number): Quantity {
  return quantityOf(value, true);
}
