import { type ReactElement, useState } from 'react';

import FavouriteNote from '../../../components/study/FavouriteNote';
import { graphId } from '../../../utils/graphs/graphId';
import { useFavourite } from '../../../utils/stores/favouritesStore';
import { useSessionState } from '../session/session';

/** A starred graph's name and note. They stay when a slider makes it another graph, so that no row moves. */
export default function GraphNote(): ReactElement {
  const id = graphId(useSessionState((state) => state.settled));
  const isStarred = useFavourite('graph', id) !== undefined;
  const [shownId, setShownId] = useState(id);
  if (isStarred && shownId !== id) setShownId(id);
  return <FavouriteNote itemType="graph" itemId={shownId} />;
}
