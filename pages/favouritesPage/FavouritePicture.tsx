import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import StarredThumbnail from '../../components/graphs/StarredThumbnail';
import TypeIcon from '../../components/lesson/TypeIcon';
import type { Favourite } from '../../Types';
import { graphOf } from '../../utils/study/favouriteText';
import { NARROW_WIDTH } from '../../utils/theme';

interface Props {
  favourite: Favourite;
}

export default function FavouritePicture({ favourite }: Props): ReactElement {
  const size = useWindowDimensions().width < NARROW_WIDTH ? 52 : 72;
  const { itemType, graph } = favourite;
  if (graphOf(favourite)) return <StarredThumbnail setup={graph!} size={size} />;
  return <TypeIcon type={itemType === 'graph' ? 'unreadable' : itemType} size={size} />;
}
