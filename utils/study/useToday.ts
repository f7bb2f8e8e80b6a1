import { useSyncExternalStore } from 'react';

import { type Day, dayOf } from './days';

const CHECK_MS = 10_000;

/** Polled, since no event tells of midnight, a changed clock or another time zone. */
function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayOf(Date.now()));
}
