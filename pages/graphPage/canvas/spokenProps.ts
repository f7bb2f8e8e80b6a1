'worklet';

import type { ViewProps } from 'react-native';

// Animated props go straight to the native view, past the code that turns aria-* props into these.

export function spokenLabel(label: string): ViewProps {
  return { accessibilityLabel: label };
}

/** A phone takes only whole numbers as a slider's value, so it gets the text alone. */
export function spokenValue(text: string, _value: number): ViewProps {
  return { accessibilityValue: { text } };
}
