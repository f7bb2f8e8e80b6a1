import { useEffect } from 'react';
import { create } from 'zustand';

/** True once a page has shown a way to the canvas, which is then worth loading ahead. */
export const useGraphOffered = create(() => false);

/** Long enough for the page itself to be drawn first. */
const DELAY_MS = 300;

export function useOfferOfGraph(): void {
  useEffect(() => {
    const timer = setTimeout(() => useGraphOffered.setState(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
