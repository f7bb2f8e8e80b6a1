import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { SyllabusTag } from '../../Types';
import { space, typography } from '../../utils/theme';
import TagBadge from '../cards/TagBadge';

interface Props {
  title: string;
  subtitle?: string;
  tag?: SyllabusTag;
}

export default function ItemHeading({ title, subtitle, tag }: Props): ReactElement {
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {tag && <TagBadge tag={tag} />}
      </View>
      {subtitle !== undefined && <Text style={typography.caption}>{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, marginBottom: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  title: { ...typography.title, flexShrink: 1, fontSize: 22 },
});
