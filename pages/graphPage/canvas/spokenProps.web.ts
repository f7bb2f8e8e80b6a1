import type { ViewProps } from 'react-native';

export function spokenLabel(label: string): ViewProps {
  return { 'aria-label': label };
}

export function spokenValue(text: string, value: number): ViewProps {
  return { 'aria-valuetext': text, 'aria-valuenow': value };
}
