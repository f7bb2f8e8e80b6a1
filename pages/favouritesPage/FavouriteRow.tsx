import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/cards/Card';
import RoundButton from '../../components/controls/RoundButton';
import Tappable from '../../components/controls/Tappable';
import type { Favourite } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { linkToStarred } from '../../utils/graphs/starredGraph';
import { describeFavourite, graphOf } from '../../utils/study/favouriteText';
import { ITEM_ROUTES, useStack } from '../../utils/screen/navigation';
import { removeFavourite } from '../../utils/stores/favouritesStore';
import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, space } from '../../utils/theme';
import FavouritePicture from './FavouritePicture';
import FavouriteWords from './FavouriteWords';
import SwipeToRemove from './SwipeToRemove';

interface Props {
  favourite: Favourite;
  syllabus: Syllabus;
  filter: string;
  onEdit: (favourite: Favourite) => void;
}

function FavouriteRow({ favourite, syllabus, filter, onEdit }: Props): ReactElement {
  const stack = useStack();
  const { itemType, itemId, graph } = favourite;
  const { title, place } = describeFavourite(syllabus, favourite);
  const remove = useCallback(() => removeFavourite(itemType, itemId, title), [itemType, itemId, title]);
  function open(): void {
    if (itemType !== 'graph') stack.navigate(ITEM_ROUTES[itemType], { id: itemId });
    else if (graphOf(favourite)) stack.navigate('Graph', linkToStarred(graph!, itemId));
    else onEdit(favourite);
  }
  return (
    <SwipeToRemove onRemove={remove}>
      {(swiping) => (
        <Card testID="favourite-row" style={styles.card}>
          <Tappable style={styles.opener} onPress={swiping ? undefined : open}>
            <FavouritePicture favourite={favourite} />
            <FavouriteWords favourite={favourite} title={title} place={place} filter={filter} />
          </Tappable>
          <View>
            <RoundButton
              icon="star"
              colour={colours.blue}
              label={favouriteStrings.removeItem(title)}
              onPress={swiping ? undefined : remove}
            />
            <RoundButton
              icon="pencil-outline"
              colour={colours.muted}
              label={favouriteStrings.editItem(title)}
              onPress={swiping ? undefined : () => onEdit(favourite)}
            />
          </View>
        </Card>
      )}
    </SwipeToRemove>
  );
}

export default memo(FavouriteRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingRight: 0,
  },
});
