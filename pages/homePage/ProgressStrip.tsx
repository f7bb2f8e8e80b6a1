import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/cards/Card';
import Icon from '../../components/controls/Icon';
import Tappable from '../../components/controls/Tappable';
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
  const labels = [homeStrings.progressLabel(readText, masteredText), homeStrings.starredLabel(starred)];
  return (
    <Card style={styles.card}>
      <View testID="progress-strip" role="group" aria-label={labels.join(', ')} style={styles.strip}>
        <Tappable aria-label={labels[0]} style={styles.progress} onPress={() => stack.navigate('Progress')}>
          <View style={styles.figures}>
            <StripFigure label={homeStrings.pointsRead} {...read} />
            <StripFigure label={homeStrings.mastered} {...mastered} />
          </View>
          <Icon name="chevron-right" size={20} colour={colours.muted} />
        </Tappable>
        <Tappable aria-label={labels[1]} style={styles.starred} onPress={() => stack.navigate('Favourites')}>
          <StripFigure label={favouriteStrings.favourites} done={starred} />
        </Tappable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  strip: { flexDirection: 'row' },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: space.m, paddingRight: 2 },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  starred: {
    padding: space.m,
    paddingLeft: space.s,
    borderLeftWidth: 1,
    borderLeftColor: colours.divider,
  },
});
