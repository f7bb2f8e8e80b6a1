import type { ViewStyle } from 'react-native';

/** With `hidden`, a browser scrolls the whole page to a focused control while the sheet slides, and leaves it there. */
export const clipped = { overflow: 'clip' } as unknown as ViewStyle;
