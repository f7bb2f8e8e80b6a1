import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../components/cards/Card';
import GraphThumbnail from '../../components/graphs/GraphThumbnail';
import RoundButton from '../../components/controls/RoundButton';
import Tappable from '../../components/controls/Tappable';
import TypeIcon from '../../components/lesson/TypeIcon';
import type { Favourite } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { describeFavourite } from '../../utils/study/favouriteText';
import { ITEM_ROUTES, useStack } from '../../utils/screen/navigation';
import { removeFavourite } from '../../utils/stores/favouritesStore';
import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, NARROW_WIDTH, space } from '../../utils/theme';
import FavouriteWords from './FavouriteWords';
import SwipeToRemove from './SwipeToRemove';

interface Props {
  favourite: Favourite;
  syllabus: Syllabus;
  onEdit: (favourite: Favourite) => void;
}

function FavouriteRow({ favourite, syllabus, onEdit }: Props): ReactElement {
  const stack = useStack();
  const pictureSize = useWindowDimensions().width < NARROW_WIDTH ? 52 : 72;
  const { itemType, itemId, graph } = favourite;
  const { title, place } = describeFavourite(syllabus, favourite);
  const remove = useCallback(() => removeFavourite(itemType, itemId, title), [itemType, itemId, title]);
  const open = (): void =>
    itemType === 'graph'
      ? stack.navigate('Graph', { presetId: graph!.presetId, favourite: itemId })
      : stack.navigate(ITEM_ROUTES[itemType], { id: itemId });
  return (
    <SwipeToRemove onRemove={remove}>
      {(swiping) => (
        <Card testID="favourite-row" style={styles.card}>
          <Tappable style={styles.opener} onPress={swiping ? undefined : open}>
            {itemType === 'graph' ? (
              <GraphThumbnail
                curve={graph!}
                second={graph!.second}
                viewport={graph!.viewport}
                size={pictureSize}
              />
            ) : (
              <TypeIcon type={itemType} size={pictureSize} />
            )}
            <FavouriteWords favourite={favourite} title={title} place={place} />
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
