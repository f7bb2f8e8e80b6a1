import type { ReactElement } from 'react';

import type { FavouriteType, GraphSetup } from '../../Types';
import { flipStar, useFavourite } from '../../utils/stores/favouritesStore';
import { storageStrings } from '../../utils/strings/storage';
import { colours } from '../../utils/theme';
import RoundButton from '../controls/RoundButton';

interface Props {
  itemType: FavouriteType;
  itemId: string;
  title: string;
  /** Asked at the tap, so that the view is kept as it is at that moment. */
  graph?: () => GraphSetup;
  floating?: boolean;
  disabled?: boolean;
}

export default function StarButton({ itemType, itemId, title, graph, ...buttonProps }: Props): ReactElement {
  const starred = useFavourite(itemType, itemId) !== undefined;
  return (
    <RoundButton
      testID="star"
      role="switch"
      aria-checked={starred}
      label={storageStrings.star(title)}
      icon={starred ? 'star' : 'star-outline'}
      colour={starred ? colours.blue : colours.primary}
      {...buttonProps}
      onPress={() => flipStar(itemType, itemId, title, graph?.())}
    />
  );
}
