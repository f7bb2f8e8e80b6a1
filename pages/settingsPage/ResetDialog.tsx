import type { ReactElement } from 'react';
import { Text } from 'react-native';

import Dialog from '../../components/controls/Dialog';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { useGraphStates } from '../../utils/stores/graphStore';
import { resetAllProgress, useProgress } from '../../utils/stores/progressStore';
import { useRecentQueries } from '../../utils/stores/recentQueriesStore';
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
  const { counts } = settingsStrings;

  async function reset(): Promise<void> {
    onClose();
    if (await resetAllProgress()) showToast(settingsStrings.resetDone);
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
    </Dialog>
  );
}
