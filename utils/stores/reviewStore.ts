import { createStore, type StoreApi } from 'zustand';

import type { ItemRef } from '../../Types';
import { type Answer, giveAnswer, type Given, takeBack } from './answers';
import { resetMastery } from './progressStore';

/** One sitting at the Review page. */
export interface Review {
  /** The latest last. */
  given: Given[];
  answer: (item: ItemRef, answer: Answer) => Promise<void>;
  undo: () => Promise<void>;
  restart: (ids: string[]) => Promise<void>;
}

export function createReview(): StoreApi<Review> {
  return createStore<Review>((set, get) => ({
    given: [],
    async answer(item, answer) {
      const stored = await giveAnswer(item, answer);
      if (stored) set({ given: [...get().given, stored] });
    },
    async undo() {
      const last = get().given.at(-1);
      if (last && (await takeBack(last))) set({ given: get().given.filter((other) => other !== last) });
    },
    async restart(ids) {
      if (await resetMastery(ids)) set({ given: [] });
    },
  }));
}
