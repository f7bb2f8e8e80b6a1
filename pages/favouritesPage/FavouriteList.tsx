import { memo, type ReactElement, useMemo, useState } from 'react';

import EmptyNotice from '../../components/page/EmptyNotice';
import FoldingList from '../../components/page/FoldingList';
import ReviewButton from '../../components/study/ReviewButton';
import type { Favourite } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { favouriteStrings } from '../../utils/strings/favourites';
import { searchStrings } from '../../utils/strings/search';
import { groupByDay } from '../../utils/study/days';
import { groupByChapter } from '../../utils/study/groupFavourites';
import { itemKey } from '../../utils/study/itemKey';
import { useToday } from '../../utils/study/useToday';
import FavouriteRow from './FavouriteRow';
import ListTools from './ListTools';
import type { Chip } from './TypeChips';

interface Props {
  syllabus: Syllabus;
  /** The favourites of every type that `query` finds. */
  matches: Favourite[];
  query: string;
  chip: Chip;
  onEdit: (favourite: Favourite) => void;
}

function FavouriteList({ syllabus, matches, query, chip, onEdit }: Props): ReactElement {
  const [byChapter, setByChapter] = useState(false);
  const today = useToday();
  const groups = useMemo(() => {
    const shown = matches.filter(({ itemType }) => chip === 'all' || itemType === chip);
    return byChapter
      ? groupByChapter(syllabus, shown)
      : groupByDay(shown, ({ createdAt }) => createdAt, today);
  }, [matches, chip, byChapter, syllabus, today]);
  return (
    <FoldingList
      // Another list starts unfolded and at its top, so that no match is out of sight.
      key={`${chip}/${byChapter}/${query}`}
      groups={groups}
      keyOf={itemKey}
      renderRow={(favourite) => (
        <FavouriteRow favourite={favourite} syllabus={syllabus} filter={query} onEdit={onEdit} />
      )}
      header={
        <>
          <ListTools
            hasRows={groups.length > 0}
            byChapter={byChapter}
            onRegroup={() => setByChapter(!byChapter)}
          />
          {chip === 'mistake' && groups.length > 0 && <ReviewButton scope="favourites" />}
        </>
      }
      empty={
        query === '' ? (
          <EmptyNotice icon="star-outline" message={favouriteStrings.empty} />
        ) : (
          <EmptyNotice icon="magnify-close" message={searchStrings.noMatches} />
        )
      }
    />
  );
}

// A keystroke is shown before the list follows it.
export default memo(FavouriteList);
