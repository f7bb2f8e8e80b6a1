import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../components/cards/Card';
import type { Group } from '../../utils/study/days';
import { progressStrings } from '../../utils/strings/progress';
import { type StudyEvent, weekOf } from '../../utils/study/studyHistory';
import { radius, space, typography } from '../../utils/theme';
import { useToday } from '../../utils/study/useToday';
import DayBar, { SERIES } from './DayBar';

interface Props {
  history: Group<StudyEvent>[];
}

/** A single point read should not fill the chart. */
const LEAST_SCALE = 4;

export default function WeekChart({ history }: Props): ReactElement {
  const today = useToday();
  const week = weekOf(today, history);
  const scale = Math.max(LEAST_SCALE, ...week.map(({ read, mastered }) => read + mastered));
  return (
    <Card style={styles.card}>
      <View style={styles.legend}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {progressStrings.thisWeek}
        </Text>
        {SERIES.map(({ key, colour }) => (
          <View key={key} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: colour }]} />
            <Text style={typography.caption}>
              {progressStrings[key](week.reduce((sum, day) => sum + day[key], 0))}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.bars}>
        {week.map((counts) => (
          <DayBar key={counts.day} counts={counts} scale={scale} current={counts.day === today} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.s },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { ...typography.heading, flexGrow: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  bars: { flexDirection: 'row', gap: space.m, minHeight: 104 },
});
