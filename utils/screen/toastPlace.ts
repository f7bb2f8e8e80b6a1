import { create } from 'zustand';

interface ToastPlace {
  /** What the toast needs, or 0 while there is none. */
  height: number;
  /** Where the page on top has made room: how far down the window it ends, and how far short of the right. */
  room: { foot: number; clearRight: number } | null;
}

export const useToastPlace = create<ToastPlace>(() => ({ height: 0, room: null }));
