import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import CurveEquation from '../../components/graphs/CurveEquation';
import type { Favourite } from '../../Types';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { colours, typography } from '../../utils/theme';
import StarredFormula from './StarredFormula';

interface Props {
  favourite: Favourite;
  title: string;
  place: string;
}

export default function FavouriteWords({ favourite, title, place }: Props): ReactElement {
  const { itemType, itemId, graph, name, note } = favourite;
  const mastery = useIsMastered()(itemId) ? mistakeStrings.mastered : mistakeStrings.notMastered;
  return (
    <View style={styles.words}>
      {(!graph || name !== '') && <Text style={typography.heading}>{title}</Text>}
      {graph && <CurveEquation curve={graph} size={16} />}
      {graph?.second && <CurveEquation curve={graph.second} size={16} />}
      {itemType === 'formula' ? (
        <StarredFormula id={itemId} />
      ) : (
        <Text style={typography.caption}>{itemType === 'mistake' ? `${place} · ${mastery}` : place}</Text>
      )}
      {note !== '' && (
        <Text numberOfLines={3} style={styles.note}>
          {favouriteStrings.noteLine(note)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  note: { ...typography.caption, color: colours.primary },
});
