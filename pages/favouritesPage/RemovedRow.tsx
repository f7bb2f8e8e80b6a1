import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../components/cards/Card';
import PillButton from '../../components/controls/PillButton';
import type { RemovedFavourite } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { restoreFavourite } from '../../utils/stores/favouritesStore';
import { favouriteStrings } from '../../utils/strings/favourites';
import type { Day } from '../../utils/study/days';
import { describeFavourite } from '../../utils/study/favouriteText';
import { daysLeft } from '../../utils/study/removalDays';
import { colours, space, typography } from '../../utils/theme';

interface Props {
  row: RemovedFavourite;
  syllabus: Syllabus;
  today: Day;
}

/** The note is shown whole and can be copied, since that of a withdrawn item has nowhere to go back to. */
export default function RemovedRow({ row, syllabus, today }: Props): ReactElement {
  const { itemType, itemId, note, retiredTitle } = row;
  const { title, place } = retiredTitle
    ? { title: retiredTitle, place: favouriteStrings.withdrawn }
    : describeFavourite(syllabus, row);
  return (
    <Card testID="removed-row" style={styles.card}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text style={typography.heading}>{title}</Text>
          <Text style={typography.caption}>{place}</Text>
          <Text style={typography.caption}>{favouriteStrings.daysLeft(daysLeft(row, today))}</Text>
        </View>
        {!retiredTitle && (
          <PillButton
            label={favouriteStrings.restore}
            aria-label={`${favouriteStrings.restore} ${title}`}
            tone="pale"
            small
            onPress={() => restoreFavourite(itemType, itemId)}
          />
        )}
      </View>
      {note !== '' && (
        <Text selectable style={styles.note}>
          {favouriteStrings.noteLine(note)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1, gap: 2 },
  note: { ...typography.small, color: colours.primary },
});
