'worklet';

import { fraction, MINUS, type Notation, toned } from './notation';
import { absolute, endsWithinTwoPlaces, gcd, type Ratio, signOf, toNumber } from '../exact/ratio';
import { type Surd, surdToNumber } from '../exact/surd';

/** A number with the way to write it. */
export interface Quantity {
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

export function ratioText(value: Ratio, decimals: boolean): Notation {
  const size = absolute(value).n;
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
  /** Signed, as `ratioText` writes it. */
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
    const negative = coefficient[0] === MINUS;
    const size = negative ? coefficient.slice(1) : coefficient;
    const shown = size === '1' && factor !== '' ? '' : size;
    if (text === '') text = toned(negative ? MINUS + shown : shown, tone) + factor;
    else text += ` ${negative ? MINUS : '+'} ${toned(shown, tone)}${factor}`;
  }
  return text || '0';
}

export function surdText({ p, q, r }: Surd, decimals: boolean): Notation {
  if (signOf(q) === 0) return ratioText(p, decimals);
  if (signOf(p) === 0) return multipleText(q, `√${r}`);
  const bottom = (p.d * q.d) / gcd(p.d, q.d);
  const top = sumText([
    term(ratioText({ n: (p.n * bottom) / p.d, d: 1n }, false)),
    term(ratioText({ n: (q.n * bottom) / q.d, d: 1n }, false), `√${r}`),
  ]);
  return bottom === 1n ? top : fraction(top, `${bottom}`);
}

export function ratioQuantity(value: Ratio, decimals: boolean): Quantity {
  return { value: toNumber(value), text: ratioText(value, decimals), exact: true };
}

export function surdQuantity(value: Surd, decimals: boolean): Quantity {
  return { value: surdToNumber(value), text: surdText(value, decimals), exact: true };
}

export function roundedQuantity(value: number): Quantity {
  return { value, text: roundedText(value), exact: false };
}
