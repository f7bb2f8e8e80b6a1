import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FoldingList from '../../components/page/FoldingList';
import EmptyNotice from '../../components/page/EmptyNotice';
import LoadingPage from '../../components/page/LoadingPage';
import NoteDialog from '../../components/study/NoteDialog';
import PageFrame from '../../components/page/PageFrame';
import QueryField from '../../components/controls/QueryField';
import ReviewButton from '../../components/study/ReviewButton';
import type { Favourite } from '../../Types';
import { groupByDay } from '../../utils/study/days';
import { filterFavourites } from '../../utils/study/favouriteText';
import { groupByChapter } from '../../utils/study/groupFavourites';
import { itemKey } from '../../utils/study/itemKey';
import { useToday } from '../../utils/study/useToday';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { searchStrings } from '../../utils/strings/search';
import { space } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import FavouriteRow from './FavouriteRow';
import ListTools from './ListTools';
import TypeChips, { type Chip } from './TypeChips';

export default function FavouritesPage(): ReactElement {
  const syllabus = useSyllabus();
  const favourites = useWhileShown(useFavourites, (state) => state.favourites);
  const [chip, setChip] = useState<Chip>('all');
  const [byChapter, setByChapter] = useState(false);
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<Favourite>();
  const query = useDeferredValue(typed.trim());
  const today = useToday();
  const matches = useMemo(
    () => (syllabus ? filterFavourites(syllabus, favourites, query) : []),
    [syllabus, favourites, query],
  );
  const groups = useMemo(() => {
    const shown = matches.filter(({ itemType }) => chip === 'all' || itemType === chip);
    return byChapter && syllabus
      ? groupByChapter(syllabus, shown)
      : groupByDay(shown, ({ createdAt }) => createdAt, today);
  }, [matches, chip, byChapter, syllabus, today]);
  if (!syllabus) return <LoadingPage title={favouriteStrings.favourites} />;

  return (
    <PageFrame title={favouriteStrings.favourites} hasField>
      <TypeChips favourites={matches} current={chip} onSelect={setChip} />
      {(favourites.length > 0 || typed !== '') && (
        <View style={styles.filter}>
          <QueryField
            aria-label={favouriteStrings.filter}
            placeholder={favouriteStrings.filter}
            clearLabel={favouriteStrings.clearFilter}
            canClear={typed !== ''}
            onChangeText={setTyped}
          />
        </View>
      )}
      <FoldingList
        // Another list starts unfolded and at its top, so that no match is out of sight.
        key={`${chip}/${byChapter}/${query}`}
        groups={groups}
        keyOf={itemKey}
        renderRow={(favourite) => (
          <FavouriteRow favourite={favourite} syllabus={syllabus} filter={query} onEdit={setEdited} />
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
      {edited && <NoteDialog favourite={edited} onClose={() => setEdited(undefined)} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.l, paddingVertical: space.xs },
});
