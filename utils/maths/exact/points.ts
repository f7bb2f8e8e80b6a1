'worklet';

import type { Notation } from '../notation/notation';
import { type Quantity, quantityOf, roundedQuantity, roundedText } from '../notation/numberText';
import { endsWithinTwoPlaces } from './ratio';
import { isRational, type Real } from './real';

export interface ExactPoint {
  x: Quantity;
  y: Quantity;
}

/** Characters of one coordinate that still make a tidy label: (−1 − 2√13)/10 does. */
const LONGEST_LABEL_NUMBER = 14;

export function exactPoint(x: Real, y: Real, decimals: boolean): ExactPoint {
  return { x: quantityOf(x, decimals), y: quantityOf(y, decimals) };
}

export function isSamePlace(a: ExactPoint, b: ExactPoint): boolean {
  return Math.abs(a.x.value - b.x.value) < 1e-9 && Math.abs(a.y.value - b.y.value) < 1e-9;
}

export function pointText({ x, y }: ExactPoint): Notation {
  return `${x.exact && y.exact ? '' : '≈ '}(${x.text}, ${y.text})`;
}

export function equalsText(name: Notation, quantity: Quantity): Notation {
  return `${name} ${quantity.exact ? '=' : '≈'} ${quantity.text}`;
}

/** What is worked out from such a number is written in decimals too. */
export function isWrittenAsDecimal({ exact, text }: Quantity): boolean {
  return exact && text.includes('.');
}

/** A surd, or a fraction with a number of four or more digits. */
function isHardToSize({ text }: Quantity): boolean {
  return text.includes('√') || (text.includes('{') && /\d{4}/.test(text));
}

/** A number as the tabs give it: followed by its decimal where its size is hard to see. */
export function quantityFact(quantity: Quantity): Notation {
  if (!quantity.exact) return `≈ ${quantity.text}`;
  return isHardToSize(quantity) ? `${quantity.text} ≈ ${roundedText(quantity.value)}` : quantity.text;
}

export function equalsFact(name: Notation, quantity: Quantity): Notation {
  return `${name} ${quantity.exact ? '= ' : ''}${quantityFact(quantity)}`;
}

/** A point as the tabs give it: (0, √3) ≈ (0, 1.73). */
export function pointFact(point: ExactPoint): Notation {
  const { x, y } = point;
  if (!x.exact || !y.exact || !(isHardToSize(x) || isHardToSize(y))) return pointText(point);
  return `${pointText(point)} ≈ (${roundedText(x.value)}, ${roundedText(y.value)})`;
}

/** The quantity for a label on the canvas: rounded if it is too long, or if the equation has a decimal. */
export function shortened(quantity: Quantity, decimals: boolean): Quantity {
  const { real, text } = quantity;
  const isUnlikeDecimals = decimals && (text.includes('{') || text.includes('√')) && !text.includes('π');
  if (text.length <= LONGEST_LABEL_NUMBER && !isUnlikeDecimals) return quantity;
  return isRational(real) && endsWithinTwoPlaces(real)
    ? quantityOf(real, true)
    : roundedQuantity(quantity.value);
}

export function pointLabel({ x, y }: ExactPoint, decimals: boolean): Notation {
  return pointText({ x: shortened(x, decimals), y: shortened(y, decimals) });
}
