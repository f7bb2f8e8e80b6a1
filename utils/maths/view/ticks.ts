'worklet';

import { decimalRatio, type Ratio, ratio } from '../exact/ratio';
import { MINUS, type Notation } from '../notation/notation';
import { multipleText, roundedText } from '../notation/numberText';

export interface Tick {
  value: number;
  text: Notation;
}

/** The least distance between two ticks, in points, whatever their labels. */
const LEAST_SPACING = 26;
const LABEL_GAP = 12;
const PI_DIVISORS = [48, 24, 12, 6, 4, 2, 1];

/** The least of 1, 2 and 5 times a power of ten that is at least `least`. */
export function niceStep(least: number): number {
  const power = Math.pow(10, Math.floor(Math.log10(least)));
  const leading = least / power;
  return (leading <= 1 ? 1 : leading <= 2 ? 2 : leading <= 5 ? 5 : 10) * power;
}

function placesOf(step: number): number {
  return Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
}

/** The round step that is at least `spacing` points long on an axis drawn at `scale` points a unit. */
export function stepFor(spacing: number, scale: number): number {
  return niceStep(spacing / scale);
}

/** A whole number of round steps, exactly. */
export function exactMultiple(count: number, step: number): Ratio {
  return decimalRatio(count * step, placesOf(step));
}

export function multiplesBetween(step: number, min: number, max: number): number[] {
  const multiples: number[] = [];
  for (let n = Math.ceil(min / step); n * step <= max; n++) multiples.push(n * step);
  return multiples;
}

function wholeText(value: number): Notation {
  return value < 0 ? MINUS + -value : `${value + 0}`;
}

export function decimalTicks(min: number, max: number, step: number): Tick[] {
  const places = placesOf(step);
  return multiplesBetween(step, min, max).map((value) => ({
    value,
    text: places === 0 ? wholeText(value) : roundedText(value, places),
  }));
}

function piMultiples(min: number, max: number, top: number, bottom: number): Tick[] {
  return multiplesBetween((Math.PI * top) / bottom, min, max).map((value) => ({
    value,
    text: multipleText(ratio(Math.round((value / Math.PI) * bottom), bottom), 'π'),
  }));
}

/**
 * The step of an axis drawn at `scale` points a unit. `characterWidth` is the room that each character of a label
 * takes along the axis: 0 for the y-axis.
 */
export function decimalStep(min: number, max: number, scale: number, characterWidth: number): number {
  const wholeDigits = `${Math.ceil(Math.max(-min, max))}`.length + (min < 0 ? 1 : 0);
  let step = stepFor(LEAST_SPACING, scale);
  for (;;) {
    const places = placesOf(step);
    const room = (wholeDigits + (places > 0 ? places + 0.5 : 0)) * characterWidth + LABEL_GAP;
    if (step * scale >= room) return step;
    step = niceStep(step * 1.5);
  }
}

export function piTicks(min: number, max: number, scale: number, characterWidth: number): Tick[] {
  const farthest = Math.max(-min, max) / Math.PI;
  for (const divisor of PI_DIVISORS) {
    const room = (`${Math.ceil(farthest * divisor)}`.length + 2) * characterWidth + LABEL_GAP;
    if ((Math.PI / divisor) * scale >= room) return piMultiples(min, max, 1, divisor);
  }
  const room = (`${Math.ceil(farthest)}`.length + 2) * characterWidth + LABEL_GAP;
  return piMultiples(min, max, niceStep(room / scale / Math.PI), 1);
}
