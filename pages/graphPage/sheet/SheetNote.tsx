import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colours, radius, space, typography } from '../../../utils/theme';

interface Props {
  children: string;
}

export default function SheetNote({ children }: Props): ReactElement {
  return <Text style={styles.note}>{children}</Text>;
}

const styles = StyleSheet.create({
  // The foot of the sheet is too light for white words.
  note: {
    ...typography.small,
    color: colours.card,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colours.primary,
  },
});
