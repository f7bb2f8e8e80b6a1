import type { ViewProps } from 'react-native';

import type { PresetParam } from '../../../Types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** How a screen reader adjusts a slider. */
export function sliderRole(_param: PresetParam, nudge: (direction: number) => void): ViewProps {
  return {
    // With `role="slider"`, iOS would give the view no trait, and VoiceOver no way to adjust it.
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
