/** In points, from the top left corner of the canvas. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The legend and the buttons start this far below the status bar, under the arrow of the y-axis. */
export const HEADER_GAP = 26;
