import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { SyllabusTag } from '../../Types';
import { colours, space, typography } from '../../utils/theme';
import Card from './Card';
import Icon from '../controls/Icon';
import TagBadge from './TagBadge';

interface Props {
  title: string;
  caption?: string;
  tag?: SyllabusTag;
  leading: ReactNode;
  testID?: string;
  onPress: () => void;
}

export default function LinkCard({ title, caption, tag, leading, testID, onPress }: Props): ReactElement {
  return (
    <Card testID={testID} onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.words}>
        <Text style={typography.heading}>{title}</Text>
        {caption !== undefined && <Text style={typography.caption}>{caption}</Text>}
      </View>
      {tag && <TagBadge tag={tag} />}
      <Icon name="chevron-right" size={20} colour={colours.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 56, paddingVertical: space.s },
  words: { flex: 1, gap: 2 },
});
