import type { ViewProps } from 'react-native';

export function spokenLabel(label: string): ViewProps {
  return { 'aria-label': label };
}

export function spokenValue(text: string, value: number): ViewProps {
  // Reanimated would write a number as a length, such as "5px".
  return { 'aria-valuetext': text, 'aria-valuenow': `${value}` as unknown as number };
}
