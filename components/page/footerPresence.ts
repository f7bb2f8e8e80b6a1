import { createContext } from 'react';

/** How a footer tells its page's frame that it is there, and has the room for a toast above it. */
export const FooterPresence = createContext<(present: boolean) => void>(() => {});
