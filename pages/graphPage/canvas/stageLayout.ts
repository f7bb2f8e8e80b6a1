'worklet';

import type { Stage } from '../../../utils/maths/scene/types';
import type { Area } from '../../../utils/maths/view/camera';
import { HEADER_GAP } from '../../../utils/maths/view/screen';
import { space, TOUCH_SIZE } from '../../../utils/theme';

/** The notes float this far above the sheet, clear of numbers at the canvas's foot. */
export const NOTES_LIFT = 26;
export const BUTTON_COLUMN = TOUCH_SIZE + space.s + space.xs;
export const SCALE_BUTTON_WIDTH = 56;
const BUTTON_PITCH = TOUCH_SIZE + space.s;
const BUTTONS = 4;
/** In points, at the usual size of text. */
const LONGEST_CAPTION = 290;
/** On a shorter page the column of buttons reaches the foot of the canvas. */
const TALL_PAGE = 740;

/** What lies over the canvas and changes. */
export interface Overlays {
  caption: Area;
  /** Hints and offers, above the caption. */
  notes: Area;
  /** The editor hides the card and all buttons but Back. */
  editing: boolean;
}

export const NO_OVERLAYS: Overlays = {
  caption: { width: 0, height: 0 },
  notes: { width: 0, height: 0 },
  editing: false,
};

/** How far from the right edge the notes end. */
export function notesInset(pageHeight: number): number {
  return pageHeight < TALL_PAGE ? BUTTON_COLUMN : space.s;
}

/** How far the caption sinks below the other notes. A short page cannot spare the room under it. */
export function captionDrop(pageHeight: number): number {
  return pageHeight < TALL_PAGE ? NOTES_LIFT - 3 : 0;
}

export interface Page extends Area {
  safeTop: number;
  pixelRatio: number;
  /** Back, and on the typed canvas New problem. */
  leftButtons: number;
}

/** The canvas that a sheet of height `cover` leaves free, and where the page's controls lie over it. */
export function stageOn(page: Page, cover: number, { caption, notes, editing }: Overlays): Stage {
  const { width, safeTop, pixelRatio } = page;
  const height = Math.max(1, page.height - cover);
  const top = safeTop + HEADER_GAP;
  const foot = height - NOTES_LIFT;
  const covered = [
    { left: 0, top, right: BUTTON_COLUMN, bottom: top + (editing ? 1 : page.leftButtons) * BUTTON_PITCH },
  ];
  if (!editing)
    covered.push({ left: width - BUTTON_COLUMN, top, right: width, bottom: top + BUTTONS * BUTTON_PITCH });
  const captionFoot = foot + (caption.height > 0 ? captionDrop(page.height) : 0);
  if (caption.height > 0)
    covered.push({
      left: 0,
      top: captionFoot - caption.height,
      right: space.s + Math.min(caption.width, LONGEST_CAPTION),
      bottom: captionFoot,
    });
  const notesFoot = captionFoot - caption.height;
  const right = width - notesInset(page.height);
  return {
    // Nothing is drawn until the sheet is measured too, or the first frame would be off centre.
    width: cover > 0 ? width : 0,
    height,
    pixelRatio,
    safeTop,
    legendWidth: editing ? 0 : width - 2 * BUTTON_COLUMN,
    covered,
    passing:
      notes.height > 0
        ? [{ left: 0, top: notesFoot - notes.height, right: space.s + notes.width, bottom: notesFoot }]
        : [],
    scaleButton: editing
      ? null
      : { left: right - SCALE_BUTTON_WIDTH, top: foot - TOUCH_SIZE, right, bottom: foot },
    medium: 'screen',
  };
}
