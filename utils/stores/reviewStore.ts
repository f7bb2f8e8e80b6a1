import { createStore, type StoreApi } from 'zustand';

import { postpone } from '../study/reviewQueue';
import { resetMastery } from './progressStore';

export interface Review {
  /** The items that were sent to the back, the latest last. */
  postponed: string[];
  /** Counts the times of Again, since a last item follows itself and must start afresh too. */
  repeats: number;
  again: (id: string) => void;
  restart: (ids: string[]) => Promise<void>;
}

export function createReview(): StoreApi<Review> {
  return createStore<Review>((set, get) => ({
    postponed: [],
    repeats: 0,
    again: (id) => set({ postponed: postpone(get().postponed, id), repeats: get().repeats + 1 }),
    restart: async (ids) => {
      set({ postponed: [] });
      await resetMastery(ids);
    },
  }));
}
