import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clamp } from '../../../utils/maths/clamp';
import { useSession } from '../session/session';

const SLIDE = { duration: 180 };
/** A flick counts as if it went on for this long, in seconds. */
const FLICK_SECONDS = 0.15;

interface SheetMotion {
  open: boolean;
  setOpen: (open: boolean) => void;
  /** True while any of the body can be seen. */
  bodyShown: boolean;
  /** True until it has come to rest, and the view has followed. */
  sliding: boolean;
  drag: PanGesture;
}

/** Slides the sheet between a strip and its full height. */
export function useSheetMotion(cover: SharedValue<number>, strip: number, full: number | null): SheetMotion {
  const { restage } = useSession();
  const [open, setOpen] = useState(true);
  const [dragging, setDragging] = useState(false);
  const [restingAt, setRestingAt] = useState<number | null>(null);

  useEffect(() => {
    if (full === null || dragging) return;
    const target = open ? full : strip;
    const arrive = (): void => {
      restage();
      setRestingAt(target);
    };
    // The view is read a frame later, once the stage has followed the sheet.
    const onEnd = (finished?: boolean): void => {
      'worklet';
      if (finished) requestAnimationFrame(() => scheduleOnRN(arrive));
    };
    // The sheet does not slide into its first place.
    if (cover.get() === 0) {
      cover.set(target);
      scheduleOnUI(onEnd, true);
    } else cover.set(withTiming(target, SLIDE, onEnd));
  }, [cover, dragging, full, open, restage, strip]);

  const drag = useMemo(() => {
    const highest = full ?? strip;
    const release = (opens: boolean): void => {
      setOpen(opens);
      setDragging(false);
    };
    return Gesture.Pan()
      .activeOffsetY([-8, 8])
      .onStart(() => scheduleOnRN(setDragging, true))
      .onChange(({ changeY }) => cover.set(clamp(cover.get() - changeY, strip, highest)))
      .onEnd(({ velocityY }) =>
        scheduleOnRN(release, cover.get() - velocityY * FLICK_SECONDS > (strip + highest) / 2),
      );
  }, [cover, full, strip]);

  const sliding = dragging || restingAt !== (open ? full : strip) || full === null;
  return { open, setOpen, bodyShown: open || sliding, sliding, drag };
}
