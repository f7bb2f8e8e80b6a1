import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../../components/cards/Card';
import RoundButton from '../../../components/controls/RoundButton';
import { useLog } from '../../../utils/stores/studyHooks';
import { progressStrings } from '../../../utils/strings/progress';
import { weekdayOf, weekTitle } from '../../../utils/study/days';
import { weekOf, weekSpan } from '../../../utils/study/studyHistory';
import { useToday } from '../../../utils/study/useToday';
import { radius, space, typography } from '../../../utils/theme';
import DayBar, { SERIES, totalOf } from './DayBar';

/** A single point read should not fill the chart. */
const LEAST_SCALE = 4;

export default function WeekChart(): ReactElement | null {
  const today = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const monday = today - weekdayOf(today) - 7 * weeksBack;
  const read = useLog(useMemo(() => weekSpan(monday), [monday]));
  if (!read) return null;
  // The title follows the counts, so that the two always belong together.
  const week = weekOf(read.query.monday, read.entries);
  const scale = Math.max(LEAST_SCALE, ...week.map(totalOf));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RoundButton
          icon="chevron-left"
          label={progressStrings.earlierWeek}
          repeats
          onPress={() => setWeeksBack((weeks) => weeks + 1)}
        />
        <Text role="heading" aria-level={2} aria-live="polite" style={styles.title}>
          {weekTitle(read.query.monday, today)}
        </Text>
        <RoundButton
          icon="chevron-right"
          label={progressStrings.laterWeek}
          repeats
          disabled={weeksBack === 0}
          onPress={() => setWeeksBack((weeks) => Math.max(0, weeks - 1))}
        />
      </View>
      <View style={styles.bars}>
        {week.map((counts) => (
          <DayBar key={counts.day} counts={counts} scale={scale} current={counts.day === today} />
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES.map(({ key, colour }) => (
          <View key={key} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: colour }]} />
            <Text style={typography.caption}>
              {progressStrings[key](week.reduce((sum, day) => sum + day[key], 0))}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.s, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.m },
  title: { ...typography.heading, flex: 1, textAlign: 'center' },
  bars: { flexDirection: 'row', gap: space.m, minHeight: 104 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
