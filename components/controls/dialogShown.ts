import { createContext } from 'react';

/** False until the dialog around a field is on screen. Before that, Android opens no keyboard for it. */
export const DialogShown = createContext(true);
