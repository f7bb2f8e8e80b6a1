import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

interface Props {
  latex: string;
  /** In points, with the font scale already applied. */
  size: number;
  colour: string;
  gap?: number;
}

/** What is shown in place of maths that has no drawing. */
export default function LatexSource({ latex, size, colour, gap }: Props): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.source, { fontSize: size, color: colour, marginLeft: gap }]}
    >
      {latex}
    </Text>
  );
}

const styles = StyleSheet.create({
  source: { maxWidth: '100%', fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
