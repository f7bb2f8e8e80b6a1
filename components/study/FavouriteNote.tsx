import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Favourite, FavouriteType } from '../../Types';
import { useFavourite } from '../../utils/stores/favouritesStore';
import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, radius, space, typography } from '../../utils/theme';
import Icon from '../controls/Icon';
import NoteDialog from './NoteDialog';
import Tappable from '../controls/Tappable';

interface Props {
  itemType: FavouriteType;
  itemId: string;
}

/** The pupil's note on a starred item, with a graph's name. Shows nothing unless the item is starred. */
export default function FavouriteNote({ itemType, itemId }: Props): ReactElement {
  const favourite = useFavourite(itemType, itemId);
  // The favourite as it was at the tap: the dialog stays even if a playing graph moves on to another id.
  const [edited, setEdited] = useState<Favourite>();
  const prompt = itemType === 'graph' ? favouriteStrings.addNameOrNote : favouriteStrings.addNote;
  return (
    <>
      {favourite && (
        <Tappable
          testID="favourite-note"
          accessibilityHint={favouriteStrings.editNote}
          style={styles.slip}
          onPress={() => setEdited(favourite)}
        >
          <View style={styles.words}>
            {favourite.name !== '' && <Text style={typography.heading}>{favourite.name}</Text>}
            {favourite.note !== '' && (
              <Text style={typography.small}>{favouriteStrings.noteLine(favourite.note)}</Text>
            )}
            {favourite.name + favourite.note === '' && <Text style={styles.prompt}>{prompt}</Text>}
          </View>
          <Icon name="pencil-outline" size={20} colour={colours.primary} />
        </Tappable>
      )}
      {edited && <NoteDialog favourite={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.row,
    backgroundColor: colours.tint,
  },
  words: { flex: 1, gap: 2 },
  prompt: { ...typography.small, color: colours.primary },
});
