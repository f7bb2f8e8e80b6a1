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
  let isWriting = false;
  return createStore<Review>((set, get) => ({
    given: [],
    async answer(item, answer) {
      // Until an answer is stored its question stays on screen, and must not take a second one.
      if (isWriting) return;
      isWriting = true;
      const stored = await giveAnswer(item, answer);
      isWriting = false;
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
