import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

import type { WheelHandler } from './useWheel';

const ZOOM_PER_PIXEL = 0.002;

export function useWheel(target: RefObject<View | null>, onZoom: WheelHandler): void {
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      onZoom(Math.exp(-event.deltaY * ZOOM_PER_PIXEL), event.clientX - left, event.clientY - top);
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [target, onZoom]);
}
