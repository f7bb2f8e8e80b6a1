import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, type TextProps } from 'react-native';

import { colours, typography } from '../../utils/theme';

interface Props extends TextProps {
  children: string;
}

/** Words that a screen reader says as they appear. They are announced, since iOS has no live regions. */
export default function AlertText({ children, style, ...text }: Props): ReactElement {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="alert" {...text} style={[styles.alert, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  alert: { ...typography.small, color: colours.redInk },
});
