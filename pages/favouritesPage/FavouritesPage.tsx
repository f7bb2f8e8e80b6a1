import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DayList from '../../components/DayList';
import EmptyNotice from '../../components/EmptyNotice';
import LoadingPage from '../../components/LoadingPage';
import NoteDialog from '../../components/NoteDialog';
import PageFrame from '../../components/PageFrame';
import ReviewButton from '../../components/ReviewButton';
import type { Favourite } from '../../Types';
import { groupByDay } from '../../utils/days';
import { filterFavourites } from '../../utils/favouriteText';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useContents } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { searchStrings } from '../../utils/strings/search';
import { space } from '../../utils/theme';
import { useWhileShown } from '../../utils/useWhileShown';
import FavouriteRow from './FavouriteRow';
import FilterField from './FilterField';
import TypeChips, { type Chip } from './TypeChips';

export default function FavouritesPage(): ReactElement {
  const contents = useContents();
  const favourites = useWhileShown(useFavourites, (state) => state.favourites);
  const [chip, setChip] = useState<Chip>('all');
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<Favourite>();
  const query = useDeferredValue(typed);
  const matches = useMemo(
    () => (contents ? filterFavourites(contents, favourites, query) : []),
    [contents, favourites, query],
  );
  const groups = useMemo(() => {
    const shown = matches.filter(({ itemType }) => chip === 'all' || itemType === chip);
    return groupByDay(shown, ({ createdAt }) => createdAt);
  }, [matches, chip]);
  if (!contents) return <LoadingPage title={favouriteStrings.favourites} />;

  return (
    <PageFrame title={favouriteStrings.favourites}>
      <TypeChips favourites={matches} current={chip} onSelect={setChip} />
      <DayList
        key={chip}
        groups={groups}
        keyOf={({ itemType, itemId }) => `${itemType}:${itemId}`}
        renderRow={(favourite) => (
          <FavouriteRow favourite={favourite} contents={contents} onEdit={setEdited} />
        )}
        header={
          <View style={styles.tools}>
            {(favourites.length > 0 || typed !== '') && <FilterField value={typed} onChange={setTyped} />}
            {chip === 'mistake' && groups.length > 0 && <ReviewButton scope="favourites" />}
          </View>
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
  tools: { gap: space.s, paddingTop: space.xs },
});
