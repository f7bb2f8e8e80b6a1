import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { weekdayOf } from '../../../utils/study/days';
import { calendarStrings } from '../../../utils/strings/calendar';
import { progressStrings } from '../../../utils/strings/progress';
import type { DayOfWeek } from '../../../utils/study/studyHistory';
import { colours, typography } from '../../../utils/theme';

interface Props {
  counts: DayOfWeek;
  /** The count that fills the chart's height. */
  scale: number;
  current: boolean;
}

const FULL_HEIGHT = 62;

/** From the foot of a bar upward. */
export const SERIES = [
  { key: 'read', colour: colours.blue },
  { key: 'mastered', colour: colours.green },
  { key: 'revised', colour: colours.yellow },
] as const;

export const totalOf = (counts: DayOfWeek): number => SERIES.reduce((sum, { key }) => sum + counts[key], 0);

export default function DayBar({ counts, scale, current }: Props): ReactElement {
  const weekday = weekdayOf(counts.day);
  const total = totalOf(counts);
  const spoken = SERIES.map(({ key }) => progressStrings[key](counts[key])).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${calendarStrings.weekdays[weekday]}: ${spoken}`}
      style={styles.column}
    >
      {total > 0 && (
        <Text style={styles.label} maxFontSizeMultiplier={1.2}>
          {total}
        </Text>
      )}
      <View style={styles.bar}>
        {SERIES.map(({ key, colour }) => (
          <View key={key} style={{ height: (FULL_HEIGHT * counts[key]) / scale, backgroundColor: colour }} />
        ))}
      </View>
      <Text style={[styles.label, current && styles.current]} maxFontSizeMultiplier={1.5}>
        {calendarStrings.weekdayInitials[weekday]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  bar: {
    flexDirection: 'column-reverse',
    minHeight: 3,
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colours.track,
  },
  label: { ...typography.caption, textAlign: 'center' },
  current: { fontWeight: '700', color: colours.primary },
});
