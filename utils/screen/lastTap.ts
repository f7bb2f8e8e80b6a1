import { create } from 'zustand';

/** A place in the window, in points. */
export interface Place {
  x: number;
  y: number;
}

interface Tap extends Place {
  /** The touch's own time, which stays true however late a busy app hears of it. */
  time: number;
}

/** Longer than the gap between the taps of a double tap, and shorter than it takes to read what appeared. */
export const HURRY_MS = 400;
/** A finger comes down again within this of where it was, and the middle of the next control lies beyond. */
export const HURRY_REACH = 30;

/** `shielded` is the place that `TapShield` covers. */
export const useLastTap = create<{ tap: Tap | null; shielded: Place | null }>(() => ({
  tap: null,
  shielded: null,
}));

/** For a moment, nothing at this place can be touched. A gesture that acts as a tap calls it too. */
export function shieldPlace(place: Place | null): void {
  useLastTap.setState({ shielded: place });
}

/**
 * The one rule for hurried fingers: a tap soon after another and at the same place does nothing, whatever is
 * there by then, unless the first was on a key that `repeats`. The shield stops most such taps. This stops
 * those that were made while the app was too busy to raise it.
 */
export function admitTap(tap: Tap, repeats: boolean): boolean {
  const last = useLastTap.getState().tap;
  const near = last && Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y)) < HURRY_REACH;
  if (near && tap.time - last.time < HURRY_MS) return false;
  useLastTap.setState(repeats ? { tap: null, shielded: null } : { tap, shielded: tap });
  return true;
}
