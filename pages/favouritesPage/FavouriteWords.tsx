import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import StarredEquations from '../../components/graphs/StarredEquations';
import type { Favourite } from '../../Types';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { graphOf } from '../../utils/study/favouriteText';
import { typography } from '../../utils/theme';
import NoteLine from './NoteLine';
import StarredFormula from './StarredFormula';

interface Props {
  favourite: Favourite;
  title: string;
  place: string;
  filter: string;
}

export default function FavouriteWords({ favourite, title, place, filter }: Props): ReactElement {
  const { itemType, itemId, graph, name, note } = favourite;
  const mastery = useIsMastered()(itemId) ? mistakeStrings.mastered : mistakeStrings.notMastered;
  const hasEquations = graphOf(favourite) !== null;
  return (
    <View style={styles.words}>
      {(!hasEquations || name !== '') && <Text style={typography.heading}>{title}</Text>}
      {hasEquations && <StarredEquations setup={graph!} />}
      {itemType === 'formula' ? (
        <StarredFormula id={itemId} />
      ) : (
        <Text style={typography.caption}>{itemType === 'mistake' ? `${place} · ${mastery}` : place}</Text>
      )}
      {note !== '' && <NoteLine note={note} filter={filter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
