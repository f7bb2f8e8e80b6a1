import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';

import type { Chapter } from '../../Types';
import { chapterHeading } from '../../utils/content/syllabus';
import { reviewStrings } from '../../utils/strings/review';
import { space, typography } from '../../utils/theme';
import TextButton from '../controls/TextButton';

interface Props {
  reached: Chapter;
  onWiden: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says that a review keeps to what has been taught. */
export default function TaughtLine({ reached, onWiden, style }: Props): ReactElement {
  return (
    <View style={[styles.line, style]}>
      <Text style={styles.words}>{reviewStrings.upTo(chapterHeading(reached))}</Text>
      <TextButton label={reviewStrings.widen} onPress={onWiden} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  words: { ...typography.caption, flexGrow: 1, flexBasis: 140 },
});
