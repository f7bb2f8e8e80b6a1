import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type Tally, tallyText } from '../../utils/study/tally';
import { colours, radius, space, typography } from '../../utils/theme';
import Card from '../cards/Card';
import Icon from '../controls/Icon';
import ProgressBar from './ProgressBar';

interface Props {
  title: string;
  subtitle?: string;
  tally: Tally;
  onPress: () => void;
}

/** Leads to a term, a chapter or a category, and shows how much of it is done. */
export default function TallyCard({ title, subtitle, tally, onPress }: Props): ReactElement {
  const complete = tally.done === tally.total;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text style={typography.heading}>{title}</Text>
          {subtitle !== undefined && <Text style={typography.caption}>{subtitle}</Text>}
        </View>
        <View style={[styles.badge, complete && styles.completeBadge]}>
          <Text style={[styles.count, complete && styles.completeCount]} maxFontSizeMultiplier={1.5}>
            {tallyText(tally)}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} colour={colours.muted} />
      </View>
      <ProgressBar tally={tally} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1, gap: 2 },
  badge: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.tint,
  },
  completeBadge: { backgroundColor: colours.greenTint },
  count: { ...typography.caption, fontWeight: '700', color: colours.primary },
  completeCount: { color: colours.green },
});
