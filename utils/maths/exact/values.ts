'worklet';

import type { FamilyId, PresetParam } from '../../../Types';
import type { Notation } from '../notation/notation';
import { multipleText, type Quantity, realText } from '../notation/numberText';
import { endsWithinTwoPlaces } from './ratio';
import { isRational, type Real, toNumber } from './real';
import type { Surd } from './surd';

/** One term of a sum in letters, such as −2m or m²/k. A power is never 0. */
export interface LetterTerm {
  coefficient: Value;
  powers: Record<string, number>;
}

/** A number that the pupil gave: a coefficient, a letter, a coordinate or the end of a range. */
export interface Value extends Surd {
  /** The number is a multiple of π. */
  pi?: true;
  /** It was typed or solved as a fraction, and is written as one until a slider moves it. */
  asFraction?: true;
  /** Its slider's track runs from −reach to reach, since a typed value passed the usual ends. */
  reach?: number;
  /** It is this sum at the letters' present values, and follows their sliders. */
  inLetters?: LetterTerm[];
  /** A letter's value that the pupil typed. Solve keeps it when the points alone are not enough. */
  given?: true;
  /** A letter's value that Solve found, with all the letters that it found then: `kb`. */
  solvedWith?: string;
}

export type Params = Record<string, Value>;
export type Numbers = Record<string, number>;

export interface Curve {
  family: FamilyId;
  params: Params;
}

/** The limit on a typed value's size, and on its denominator. */
export const LARGEST_VALUE = 1_000_000;

export function limitsOf({ bounded, min, max }: PresetParam): { min: number; max: number } {
  return bounded ? { min, max } : { min: -LARGEST_VALUE, max: LARGEST_VALUE };
}

export function valueNumber(value: Value): number {
  return toNumber(value) * (value.pi ? Math.PI : 1);
}

export function valueReal(value: Value): Real {
  return value.pi ? valueNumber(value) : value;
}

export function numbersOf(params: Params): Numbers {
  const numbers: Numbers = {};
  for (const key of Object.keys(params)) numbers[key] = valueNumber(params[key]);
  return numbers;
}

export function isDecimal(value: Value): boolean {
  const { d, pi, asFraction } = value;
  return d > 1n && !pi && !asFraction && isRational(value) && endsWithinTwoPlaces(value);
}

export function valueText(value: Value): Notation {
  return value.pi ? multipleText({ n: value.n, d: value.d }, 'π') : realText(value, !value.asFraction);
}

export function valueQuantity(value: Value): Quantity {
  return { real: valueReal(value), value: valueNumber(value), text: valueText(value), exact: true };
}

/** Computed values follow the equation: they are decimals only if it has one. */
export function usesDecimals(params: Params): boolean {
  return Object.values(params).some(isDecimal);
}
