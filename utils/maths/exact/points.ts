'worklet';

import type { Notation } from '../notation/notation';
import { type Quantity, roundedQuantity } from '../notation/numberText';

export interface ExactPoint {
  x: Quantity;
  y: Quantity;
}

/** Characters of one coordinate that still make a tidy label: (−1 − 2√13)/10 does. */
const LONGEST_LABEL_NUMBER = 14;

export function pointText({ x, y }: ExactPoint): Notation {
  return `${x.exact && y.exact ? '' : '≈ '}(${x.text}, ${y.text})`;
}

export function equalsText(name: Notation, quantity: Quantity): Notation {
  return `${name} ${quantity.exact ? '=' : '≈'} ${quantity.text}`;
}

/** The quantity, rounded if its exact form is too long for a label on the canvas. */
export function shortened(quantity: Quantity): Quantity {
  return quantity.text.length > LONGEST_LABEL_NUMBER ? roundedQuantity(quantity.value) : quantity;
}

export function pointLabel({ x, y }: ExactPoint): Notation {
  return pointText({ x: shortened(x), y: shortened(y) });
}
