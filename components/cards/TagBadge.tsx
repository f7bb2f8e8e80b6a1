import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { SyllabusTag } from '../../Types';
import { commonStrings } from '../../utils/strings/common';
import { colours, radius, space } from '../../utils/theme';

interface Props {
  tag: SyllabusTag;
}

export default function TagBadge({ tag }: Props): ReactElement {
  return (
    <View style={styles.badge}>
      <Text style={styles.label}>{commonStrings.tags[tag]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.s,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colours.yellow,
  },
  label: { fontSize: 12, color: colours.ink },
});
