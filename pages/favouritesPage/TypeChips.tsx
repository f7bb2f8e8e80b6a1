import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import type { Favourite, FavouriteType } from '../../Types';
import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, radius, shadows, space, typography } from '../../utils/theme';

export type Chip = FavouriteType | 'all';

interface Props {
  favourites: Favourite[];
  current: Chip;
  onSelect: (chip: Chip) => void;
}

/** Each count lies under its name, so that all five fit the narrowest phone. */
export default function TypeChips({ favourites, current, onSelect }: Props): ReactElement {
  const counts = { all: favourites.length, point: 0, formula: 0, mistake: 0, graph: 0 };
  for (const { itemType } of favourites) counts[itemType]++;
  return (
    <View role="tablist" style={styles.chips}>
      {(Object.keys(counts) as Chip[]).map((chip) => (
        <Tappable
          key={chip}
          role="tab"
          aria-selected={chip === current}
          aria-label={`${favouriteStrings.chips[chip]} ${counts[chip]}`}
          style={[styles.chip, chip === current && styles.current]}
          onPress={() => onSelect(chip)}
        >
          <Text style={styles.name}>{favouriteStrings.chips[chip]}</Text>
          <Text style={styles.count}>{counts[chip]}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: radius.row,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  current: { backgroundColor: colours.pale },
  name: { ...typography.caption, color: colours.ink },
  count: { ...typography.caption, fontWeight: '700', color: colours.ink },
});
