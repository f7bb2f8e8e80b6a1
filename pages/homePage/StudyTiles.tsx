import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import Card from '../../components/cards/Card';
import TypeIcon from '../../components/lesson/TypeIcon';
import { useStack } from '../../utils/screen/navigation';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { homeStrings } from '../../utils/strings/home';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { readingStrings } from '../../utils/strings/reading';
import { space, typography } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';

const FORMULA_CATEGORIES = Object.keys(readingStrings.formulaCategories).length;

export default function StudyTiles(): ReactElement {
  const stack = useStack();
  const { fontScale } = useWindowDimensions();
  const syllabus = useSyllabus();
  const starred = useWhileShown(useFavourites, (state) => state.favourites.length);
  const tiles = [
    { route: 'Grades', type: 'point', title: readingStrings.chapters, hint: homeStrings.gradeRange },
    {
      route: 'Formulas',
      type: 'formula',
      title: readingStrings.formulas,
      hint: homeStrings.categories(FORMULA_CATEGORIES),
    },
    {
      route: 'MistakeCategories',
      type: 'mistake',
      title: mistakeStrings.mistakes,
      hint: syllabus ? homeStrings.categories(syllabus.categories.size) : '',
    },
    {
      route: 'Favourites',
      type: 'favourite',
      title: favouriteStrings.favourites,
      hint: homeStrings.saved(starred),
    },
  ] as const;
  return (
    <View style={styles.grid}>
      {tiles.map(({ route, type, title, hint }) => (
        <Card
          key={route}
          aria-label={title}
          accessibilityHint={hint}
          style={[styles.tile, fontScale > 1.3 && styles.fullWidth]}
          onPress={() => stack.navigate(route)}
        >
          <TypeIcon type={type} size={42} round />
          <Text style={styles.title}>{title}</Text>
          <Text style={typography.caption}>{hint}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  title: { ...typography.heading, marginTop: space.xs },
  fullWidth: { flexBasis: '100%' },
});
