import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, space, typography } from '../../utils/theme';

interface Props {
  title: string;
  term: string;
}

/** Stays at the top while its chapter's cards scroll under it. */
export default function ChapterHeading({ title, term }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Text style={typography.caption}>{term}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colours.ground,
  },
  title: { ...typography.heading, flexShrink: 1 },
});
