'worklet';

/** In points, from the top left corner of the canvas. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The legend and the buttons start this far below the status bar, under the arrow of the y-axis. */
export const HEADER_GAP = 26;
export const CARD_HEIGHT = 44;
/** Lines run this far past the top and the bottom, in points: under the sheet's round corners. */
export const OVERDRAW = 24;

export function boxAround({ x, y }: ScreenPoint, radius: number): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function overlapsAny(box: Box, others: Box[]): boolean {
  const { left, top, right, bottom } = box;
  for (let i = 0; i < others.length; i++) {
    const other = others[i];
    if (top < other.bottom && other.top < bottom && left < other.right && other.left < right) return true;
  }
  return false;
}
