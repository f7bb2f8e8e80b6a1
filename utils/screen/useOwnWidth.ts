import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type View } from 'react-native';

import { COLUMN_WIDTH, space } from '../theme';

interface Measuring {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The width of a card's content, which is the commonest answer and so spares a second render. */
const PAGE_AND_CARD_PADDING = 2 * (space.l + space.m);

/**
 * The width of the view that is given the second value as props. It is measured before the first paint.
 * `beside` is the width of what shares the card with it, and only improves the first guess.
 */
export function useOwnWidth(beside = 0): [number, Measuring] {
  const likely = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - PAGE_AND_CARD_PADDING - beside;
  const [width, setWidth] = useState(likely);
  const ref = useRef<View>(null);
  // A screen that is hidden under another measures 0 on the web.
  const adopt = (measured = 0): void => (measured > 0 ? setWidth(Math.round(measured)) : undefined);
  useLayoutEffect(() => adopt(ref.current?.offsetWidth), []);
  return [width, { ref, onLayout: (event) => adopt(event.nativeEvent.layout.width) }];
}
