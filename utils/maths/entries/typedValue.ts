import type { PresetParam } from '../../../Types';
import { signOf } from '../exact/real';
import { limitsOf, type Value, valueNumber } from '../exact/values';
import { attempt, type Cause } from './faults';
import { respell } from './spelling';
import { readNumber } from './sumValues';

export const LONGEST_VALUE = 32;

export type EntryFault =
  | 'empty'
  | 'tooLong'
  | 'notANumber'
  | 'mixedNumber'
  | 'zeroDenominator'
  | 'tooFine'
  | 'piNotAllowed'
  | 'rootNotAllowed'
  | 'twoRoots'
  | 'zero'
  | 'outOfRange';

const FAULTS: Partial<Record<Cause, EntryFault>> = {
  empty: 'empty',
  mixedNumber: 'mixedNumber',
  divisionByZero: 'zeroDenominator',
  tooFine: 'tooFine',
  tooLarge: 'outOfRange',
  twoRoots: 'twoRoots',
};

export function isWithinLimits(param: PresetParam, value: Value): boolean {
  const { min, max } = limitsOf(param);
  return valueNumber(value) >= min && valueNumber(value) <= max;
}

/** A wave's special angles are worked out in fractions. */
export function takesRoot({ key }: PresetParam): boolean {
  return key !== 'omega' && key !== 'phi';
}

function faultOf(param: PresetParam, value: Value): EntryFault | null {
  if (value.inLetters) return 'notANumber';
  if (value.pi && !param.takesPi) return 'piNotAllowed';
  if (value.root && !takesRoot(param)) return 'rootNotAllowed';
  if (param.nonZero && signOf(value) === 0) return 'zero';
  return isWithinLimits(param, value) ? null : 'outOfRange';
}

/** Reads `2`, `-0.75`, `1/3`, `2 − √3` or `2π/3` exactly. */
export function readTypedValue(param: PresetParam, text: string): { value: Value } | { fault: EntryFault } {
  const trimmed = text.trim();
  if (trimmed.replace(/\s/g, '').length > LONGEST_VALUE) return { fault: 'tooLong' };
  const read = attempt(() => readNumber(respell(trimmed.replace(/\s+/g, ' ')), true));
  if ('fault' in read) return { fault: FAULTS[read.fault.cause] ?? 'notANumber' };
  const fault = faultOf(param, read);
  return fault ? { fault } : { value: read };
}
