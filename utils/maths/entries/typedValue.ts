import type { PresetParam } from '../../../Types';
import { limitsOf, paramNumber, type ParamValue } from '../exact/params';
import { negated, ONE, over, type Ratio, reduced, signOf } from '../exact/ratio';

export const LONGEST_ENTRY = 12;
export const LARGEST_DENOMINATOR = 1000;

export type EntryFault =
  | 'empty'
  | 'tooLong'
  | 'notANumber'
  | 'mixedNumber'
  | 'zeroDenominator'
  | 'tooFine'
  | 'piNotAllowed'
  | 'zero'
  | 'outOfRange';

export type Entry = { value: ParamValue } | { fault: EntryFault };

const DECIMAL = String.raw`\d+\.?\d*|\.\d+`;
const VALUE = new RegExp(`^([+-]?)(${DECIMAL})?(\\*?π)?(?:/(-?)(${DECIMAL}))?$`);

/** Only the full-width forms go through NFKC, which would also turn 2² into 22 and 1½ into 11/2. */
function halfWidth(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[−–—]/g, '-')
    .replace(/[÷⁄]/g, '/')
    .replace(/×/g, '*')
    .replace(/。/g, '.')
    .replace(/pi|Π/gi, 'π');
}

function decimalRatio(text: string | undefined): Ratio {
  if (text === undefined) return ONE;
  const [whole, places = ''] = text.split('.');
  return reduced(BigInt(whole + places), BigInt('1' + '0'.repeat(places.length)));
}

function faultOf(param: PresetParam, value: ParamValue): EntryFault | null {
  const { min, max } = limitsOf(param);
  if (param.nonZero && signOf(value) === 0) return 'zero';
  if (paramNumber(value) < min || paramNumber(value) > max) return 'outOfRange';
  return value.d > LARGEST_DENOMINATOR ? 'tooFine' : null;
}

/** Reads `2`, `-0.75`, `1/3` or `2π/3` exactly. */
export function readValue(param: PresetParam, text: string): Entry {
  const spaced = halfWidth(text);
  if (/\d\s+\d/.test(spaced)) return { fault: spaced.includes('/') ? 'mixedNumber' : 'notANumber' };
  const match = VALUE.exec(spaced.replace(/\s/g, '').replace(/^(-?)\((.*)\)$/, '$1$2'));
  if (!match || (!match[2] && match[3] !== 'π')) return { fault: 'notANumber' };
  const [, sign, top, pi, bottomSign, bottom] = match;
  if (pi && !param.takesPi) return { fault: 'piNotAllowed' };
  if (signOf(decimalRatio(bottom)) === 0) return { fault: 'zeroDenominator' };

  const size = over(decimalRatio(top), decimalRatio(bottom));
  const signed = (sign === '-') === (bottomSign === '-') ? size : negated(size);
  const value: ParamValue = pi && signOf(size) !== 0 ? { ...signed, pi: true } : signed;
  const fault = faultOf(param, value);
  return fault ? { fault } : { value };
}

export function readTypedValue(param: PresetParam, text: string): Entry {
  const length = text.replace(/\s/g, '').length;
  if (length === 0) return { fault: 'empty' };
  return length > LONGEST_ENTRY ? { fault: 'tooLong' } : readValue(param, text);
}

/** The one spelling of a value in the database. `readValue` reads it back. */
export function storedText({ n, d, pi }: ParamValue): string {
  return `${n}${pi ? 'π' : ''}${d === 1n ? '' : `/${d}`}`;
}
