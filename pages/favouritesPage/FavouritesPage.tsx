import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DayList from '../../components/page/DayList';
import EmptyNotice from '../../components/page/EmptyNotice';
import LoadingPage from '../../components/page/LoadingPage';
import NoteDialog from '../../components/study/NoteDialog';
import PageFrame from '../../components/page/PageFrame';
import QueryField from '../../components/controls/QueryField';
import ReviewButton from '../../components/study/ReviewButton';
import type { Favourite } from '../../Types';
import { groupByDay } from '../../utils/study/days';
import { filterFavourites } from '../../utils/study/favouriteText';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { searchStrings } from '../../utils/strings/search';
import { space } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import FavouriteRow from './FavouriteRow';
import TypeChips, { type Chip } from './TypeChips';

export default function FavouritesPage(): ReactElement {
  const syllabus = useSyllabus();
  const favourites = useWhileShown(useFavourites, (state) => state.favourites);
  const [chip, setChip] = useState<Chip>('all');
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<Favourite>();
  const query = useDeferredValue(typed);
  const matches = useMemo(
    () => (syllabus ? filterFavourites(syllabus, favourites, query) : []),
    [syllabus, favourites, query],
  );
  const groups = useMemo(() => {
    const shown = matches.filter(({ itemType }) => chip === 'all' || itemType === chip);
    return groupByDay(shown, ({ createdAt }) => createdAt);
  }, [matches, chip]);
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
      <DayList
        key={chip}
        groups={groups}
        keyOf={({ itemType, itemId }) => `${itemType}:${itemId}`}
        renderRow={(favourite) => (
          <FavouriteRow favourite={favourite} syllabus={syllabus} onEdit={setEdited} />
        )}
        header={
          chip === 'mistake' && groups.length > 0 ? (
            <ReviewButton scope="favourites" style={styles.review} />
          ) : undefined
        }
        empty={
          query.trim() === '' ? (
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
  review: { marginTop: space.xs },
});
