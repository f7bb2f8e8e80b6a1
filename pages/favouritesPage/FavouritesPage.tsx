import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LoadingPage from '../../components/page/LoadingPage';
import NoteDialog from '../../components/study/NoteDialog';
import PageFrame from '../../components/page/PageFrame';
import QueryField from '../../components/controls/QueryField';
import type { Favourite } from '../../Types';
import { filterFavourites } from '../../utils/study/favouriteText';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { space } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import FavouriteList from './FavouriteList';
import TypeChips, { type Chip } from './TypeChips';

export default function FavouritesPage(): ReactElement {
  const syllabus = useSyllabus();
  const favourites = useWhileShown(useFavourites, (state) => state.favourites);
  const [chip, setChip] = useState<Chip>('all');
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<Favourite>();
  const query = useDeferredValue(typed.trim());
  const matches = useMemo(
    () => (syllabus ? filterFavourites(syllabus, favourites, query) : []),
    [syllabus, favourites, query],
  );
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
      <FavouriteList syllabus={syllabus} matches={matches} query={query} chip={chip} onEdit={setEdited} />
      {edited && <NoteDialog favourite={edited} onClose={() => setEdited(undefined)} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.l, paddingVertical: space.xs },
});
