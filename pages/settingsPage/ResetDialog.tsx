import type { ReactElement } from 'react';
import { Text } from 'react-native';

import Dialog from '../../components/controls/Dialog';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useGraphStates } from '../../utils/stores/graphStore';
import { useProgress } from '../../utils/stores/progressStore';
import { useRecentQueries } from '../../utils/stores/recentQueriesStore';
import { useRemovedFavourites } from '../../utils/stores/removedFavourites';
import { resetAllProgress } from '../../utils/stores/resetStore';
import { useStorage } from '../../utils/stores/storageStore';
import { settingsStrings } from '../../utils/strings/settings';
import { typography } from '../../utils/theme';
import { showToast } from '../../utils/screen/toast';
import FactRow from './FactRow';

interface Props {
  onClose: () => void;
}

export default function ResetDialog({ onClose }: Props): ReactElement {
  const { favourites } = useFavourites();
  const { reads, mastery } = useProgress();
  const { states } = useGraphStates();
  const { queries } = useRecentQueries();
  const { removed } = useRemovedFavourites();
  const { setAside } = useStorage();
  const { counts } = settingsStrings;

  async function reset(): Promise<void> {
    onClose();
    const outcome = await resetAllProgress();
    if (outcome === 'failed') return;
    showToast(outcome === 'wiped' ? settingsStrings.resetDone : settingsStrings.resetUnfinished);
  }

  return (
    <Dialog
      destructive
      title={settingsStrings.resetQuestion}
      confirmLabel={settingsStrings.resetConfirm}
      onConfirm={reset}
      onCancel={onClose}
    >
      <Text style={typography.body}>{settingsStrings.resetWarning}</Text>
      <FactRow label={counts.favourites} value={favourites.length} />
      <FactRow label={counts.notes} value={favourites.filter(({ note }) => note).length} />
      <FactRow label={counts.reads} value={reads.size} />
      <FactRow label={counts.mastered} value={[...mastery.values()].filter((row) => row.mastered).length} />
      <FactRow label={counts.graphStates} value={states.size} />
      <FactRow label={counts.queries} value={queries.length} />
      {removed.length > 0 && <FactRow label={counts.removed} value={removed.length} />}
      {setAside > 0 && <FactRow label={counts.setAside} value={setAside} />}
    </Dialog>
  );
}
