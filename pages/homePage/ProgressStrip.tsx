import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/cards/Card';
import Icon from '../../components/controls/Icon';
import { useStack } from '../../utils/screen/navigation';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useSyllabus, useIsMastered, useIsRead } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { homeStrings } from '../../utils/strings/home';
import { readingStrings } from '../../utils/strings/reading';
import { tally } from '../../utils/study/tally';
import { colours, space } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import StripFigure, { UNKNOWN } from './StripFigure';

export default function ProgressStrip(): ReactElement {
  const stack = useStack();
  const syllabus = useSyllabus();
  const read = tally(syllabus?.points.values() ?? [], useIsRead());
  const mastered = tally(syllabus?.mistakes.values() ?? [], useIsMastered());
  const starred = useWhileShown(useFavourites, (state) => state.favourites.length);
  const [readText, masteredText] = [read, mastered].map(({ done, total }) =>
    syllabus ? readingStrings.outOf(done, total) : UNKNOWN,
  );
  return (
    <Card
      testID="progress-strip"
      aria-label={homeStrings.stripLabel(readText, masteredText, starred)}
      style={styles.strip}
      onPress={() => stack.navigate('Progress')}
    >
      <View style={styles.figures}>
        <StripFigure label={homeStrings.pointsRead} {...read} />
        <StripFigure label={homeStrings.mastered} {...mastered} />
        <StripFigure label={favouriteStrings.favourites} done={starred} />
      </View>
      <Icon name="chevron-right" size={20} colour={colours.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
});
