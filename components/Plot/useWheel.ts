import type { RefObject } from 'react';
import type { View } from 'react-native';

export type WheelHandler = (factor: number, x: number, y: number) => void;

/** A phone has no wheel. */
export function useWheel(_target: RefObject<View | null>, _onZoom: WheelHandler): void {}
