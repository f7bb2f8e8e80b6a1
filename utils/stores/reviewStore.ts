import { createStore, type StoreApi } from 'zustand';

import { postpone } from '../study/reviewQueue';
import { resetMastery, setMastered } from './progressStore';

/** Longer than the gap between the taps of a double tap. */
const SETTLING_MS = 400;

export interface Review {
  /** The items that were sent to the back, the latest last. */
  postponed: string[];
  /** Counts the times of Again, since a last item follows itself and must start afresh too. */
  repeats: number;
  /** An answer was just given, and a second tap would land on the next item. */
  settling: boolean;
  master: (id: string) => Promise<void>;
  again: (id: string) => Promise<void>;
  restart: (ids: string[]) => Promise<void>;
}

export function createReview(): StoreApi<Review> {
  return createStore<Review>((set, get) => {
    async function answer(act: () => unknown): Promise<void> {
      if (get().settling) return;
      set({ settling: true });
      await act();
      setTimeout(() => set({ settling: false }), SETTLING_MS);
    }
    return {
      postponed: [],
      repeats: 0,
      settling: false,
      master: (id) => answer(() => setMastered(id, true)),
      again: (id) =>
        answer(() => set({ postponed: postpone(get().postponed, id), repeats: get().repeats + 1 })),
      restart: async (ids) => {
        set({ postponed: [] });
        await resetMastery(ids);
      },
    };
  });
}
