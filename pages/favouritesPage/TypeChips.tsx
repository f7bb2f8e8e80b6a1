import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import PillButton from '../../components/controls/PillButton';
import type { Favourite, FavouriteType } from '../../Types';
import { favouriteStrings } from '../../utils/strings/favourites';
import { shadows, space } from '../../utils/theme';

export type Chip = FavouriteType | 'all';

interface Props {
  favourites: Favourite[];
  current: Chip;
  onSelect: (chip: Chip) => void;
}

export default function TypeChips({ favourites, current, onSelect }: Props): ReactElement {
  const counts = { all: favourites.length, point: 0, formula: 0, mistake: 0, graph: 0 };
  for (const { itemType } of favourites) counts[itemType]++;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {(Object.keys(counts) as Chip[]).map((chip) => (
        <PillButton
          key={chip}
          role="tab"
          aria-selected={chip === current}
          label={`${favouriteStrings.chips[chip]} ${counts[chip]}`}
          tone={chip === current ? 'pale' : 'white'}
          small
          style={styles.chip}
          onPress={() => onSelect(chip)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chip: { paddingHorizontal: 10, ...shadows.card },
  chips: { gap: 6, paddingHorizontal: space.l, paddingVertical: space.xs },
});
