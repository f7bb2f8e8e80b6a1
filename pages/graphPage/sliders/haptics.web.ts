/** A browser refuses to vibrate during a drag, and logs an error for it. */
export function hapticTick(): void {}
