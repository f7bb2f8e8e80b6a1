import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { PresetParam } from '../../../Types';

const DIRECTIONS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

export function sliderRole(param: PresetParam, nudge: (direction: number) => void): ViewProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (!DIRECTIONS[event.key]) return;
    event.preventDefault();
    nudge(DIRECTIONS[event.key]);
  };
  const range = { 'aria-valuemin': param.min, 'aria-valuemax': param.max };
  return { ...range, role: 'slider', tabIndex: 0, onKeyDown } as ViewProps;
}
