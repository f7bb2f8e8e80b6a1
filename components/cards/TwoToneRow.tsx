import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colours, radius, shadows, space, TOUCH_SIZE, typography } from '../../utils/theme';

interface Props {
  /** A step's number or a feature's name. */
  heading: string;
  headingWidth: number;
  children: ReactNode;
}

const LARGEST_FONT_SCALE = 1.3;

export default function TwoToneRow({ heading, headingWidth, children }: Props): ReactElement {
  const width = headingWidth * Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View style={[styles.cell, { width }]}>
        <Text style={styles.heading} maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
          {heading}
        </Text>
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: TOUCH_SIZE,
    borderRadius: radius.row,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  cell: {
    justifyContent: 'center',
    padding: space.xs,
    borderTopLeftRadius: radius.row,
    borderBottomLeftRadius: radius.row,
    backgroundColor: colours.cell,
  },
  heading: { ...typography.small, fontWeight: '700', textAlign: 'center' },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: space.m, paddingVertical: space.s },
});
