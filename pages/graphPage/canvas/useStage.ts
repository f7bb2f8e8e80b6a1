import { useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, useWindowDimensions } from 'react-native';
import { type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Stage } from '../../../utils/maths/scene/types';
import type { Area } from '../../../utils/maths/view/camera';
import { NO_OVERLAYS, type Overlays, stageOn } from './stageLayout';

interface Measured {
  stage: SharedValue<Stage>;
  page: Area;
  onPageLayout: (event: LayoutChangeEvent) => void;
  /** How much of the page the sheet covers. The sheet writes it. */
  cover: SharedValue<number>;
  /** The notes above the sheet write it. */
  overlays: SharedValue<Overlays>;
}

export function useStage(isTypedCanvas: boolean): Measured {
  const guess = useWindowDimensions();
  // The page all but fills the window, so the sheet need not wait for it to be measured.
  const [page, setPage] = useState({ width: guess.width, height: guess.height });
  const cover = useSharedValue(0);
  const overlays = useSharedValue(NO_OVERLAYS);
  const safeTop = useSafeAreaInsets().top;
  const pixelRatio = PixelRatio.get();
  const leftButtons = isTypedCanvas ? 2 : 1;

  const stage = useDerivedValue(
    () => stageOn({ ...page, safeTop, pixelRatio, leftButtons }, cover.get(), overlays.get()),
    [page, safeTop, pixelRatio, leftButtons],
  );

  const onPageLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout;
    // On the web a page under another measures 0.
    if (width > 0 && height > 0 && (width !== page.width || height !== page.height))
      setPage({ width, height });
  };
  return { stage, page, onPageLayout, cover, overlays };
}
