import type { ViewStyle } from 'react-native';

export const clipped = {
  // With `hidden`, a browser scrolls the whole page to a focused control while the sheet slides, and leaves it there.
  overflow: 'clip',
  // Two fingers on the sheet would zoom the browser's page, and the canvas takes the pinch that could undo it.
  touchAction: 'pan-x pan-y',
} as unknown as ViewStyle;
