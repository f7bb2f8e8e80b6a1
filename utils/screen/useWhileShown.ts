import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useStack } from './navigation';

/** A part of a store. A page that is covered by another does not render again until it is back on top. */
export function useWhileShown<State, Part>(store: StoreApi<State>, select: (state: State) => Part): Part {
  const stack = useStack();
  const subscribe = useCallback(
    (refresh: () => void) => {
      const stops = [
        store.subscribe(() => stack.isFocused() && refresh()),
        stack.addListener('focus', refresh),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, stack],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
