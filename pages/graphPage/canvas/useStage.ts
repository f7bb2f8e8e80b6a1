import { useState } from 'react';
import { type LayoutChangeEvent, PixelRatio } from 'react-native';
import { type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Area } from '../../../utils/maths/view/camera';
import { HEADER_GAP } from '../../../utils/maths/view/screen';
import type { Stage } from '../../../utils/maths/scene/types';
import { space, TOUCH_SIZE } from '../../../utils/theme';

/** The notes float this far above the sheet, clear of numbers at the canvas's foot. */
export const NOTES_LIFT = 26;
const NOTHING: Area = { width: 0, height: 0 };
const BUTTON_COLUMN = TOUCH_SIZE + space.s + space.xs;
const BUTTON_PITCH = TOUCH_SIZE + space.s;

interface Measured {
  stage: SharedValue<Stage>;
  page: Area;
  onPageLayout: (event: LayoutChangeEvent) => void;
  /** How much of the page the sheet covers. The sheet writes it. */
  cover: SharedValue<number>;
  /** The size of the notes above the sheet. They write it. */
  notes: SharedValue<Area>;
}

export function useStage(): Measured {
  const [page, setPage] = useState(NOTHING);
  const cover = useSharedValue(0);
  const notes = useSharedValue(NOTHING);
  const safeTop = useSafeAreaInsets().top;
  const pixelRatio = PixelRatio.get();

  const stage = useDerivedValue((): Stage => {
    const { width } = page;
    const height = Math.max(1, page.height - cover.get());
    const top = safeTop + HEADER_GAP;
    const foot = height - NOTES_LIFT;
    const covered = [
      { left: 0, top, right: BUTTON_COLUMN, bottom: top + BUTTON_PITCH },
      { left: width - BUTTON_COLUMN, top, right: width, bottom: top + 3 * BUTTON_PITCH },
      { left: 0, top: foot - notes.get().height, right: notes.get().width, bottom: foot },
    ];
    // Nothing is drawn until the sheet is measured too, or the first frame would be off centre.
    const legendWidth = width - 2 * BUTTON_COLUMN;
    return { width: cover.get() > 0 ? width : 0, height, pixelRatio, safeTop, legendWidth, covered };
  }, [page, safeTop, pixelRatio]);

  const onPageLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout;
    // On the web a page under another measures 0.
    if (width > 0 && height > 0 && (width !== page.width || height !== page.height))
      setPage({ width, height });
  };
  return { stage, page, onPageLayout, cover, notes };
}
