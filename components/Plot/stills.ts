'worklet';

import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { type Painting, recorded } from './recorded';

/** Recording costs more than drawing, so it waits to see whether a part stays. */
const FRAMES_BEFORE_RECORDING = 3;

interface Still {
  /** How many frames running have had the part. */
  frames: number;
  picture: SkPicture | null;
}

/** The parts of the last frame, and those of this one so far. */
export interface Stills {
  last: Map<object, Still>;
  next: Map<object, Still>;
}

export function freshStills(): Stills {
  return { last: new Map(), next: new Map() };
}

/** A part that stays as it is, such as the grid under a slider, is recorded once and then costs one call. */
export function paintPart(canvas: SkCanvas, stills: Stills, part: object, paint: Painting): void {
  const still = stills.last.get(part) ?? { frames: 0, picture: null };
  stills.last.delete(part);
  stills.next.set(part, still);
  if (still.frames++ === FRAMES_BEFORE_RECORDING) still.picture = recorded(paint);
  if (still.picture) canvas.drawPicture(still.picture);
  else paint(canvas);
}

/** Frees the pictures that no part has used since the last call. The web never collects them. */
export function dropUnused(stills: Stills): void {
  const { last, next } = stills;
  last.forEach(({ picture }) => picture?.dispose());
  last.clear();
  stills.last = next;
  stills.next = last;
}
