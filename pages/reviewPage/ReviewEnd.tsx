import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import Dialog from '../../components/controls/Dialog';
import NoticeScreen from '../../components/app/NoticeScreen';
import PillButton from '../../components/controls/PillButton';
import { useStack } from '../../utils/screen/navigation';
import { commonStrings } from '../../utils/strings/common';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { typography } from '../../utils/theme';

interface Props {
  /** How many items the scope has. */
  count: number;
  onReset: () => void;
}

export default function ReviewEnd({ count, onReset }: Props): ReactElement {
  const stack = useStack();
  const [asking, setAsking] = useState(false);
  const back = (
    <PillButton icon="arrow-left" label={commonStrings.back} style={styles.button} onPress={stack.goBack} />
  );
  if (count === 0) {
    return (
      <NoticeScreen
        icon="star-outline"
        title={mistakeStrings.nothingToReview}
        hint={mistakeStrings.nothingToReviewHint}
      >
        {back}
      </NoticeScreen>
    );
  }
  return (
    <NoticeScreen icon="check-decagram" title={mistakeStrings.finished} hint={mistakeStrings.finishedHint}>
      {back}
      <PillButton
        icon="refresh"
        label={mistakeStrings.resetMastery}
        tone="pale"
        style={styles.button}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={mistakeStrings.resetQuestion}
          confirmLabel={mistakeStrings.reset}
          destructive
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onReset();
          }}
        >
          <Text style={typography.body}>{mistakeStrings.resetEffect(count)}</Text>
        </Dialog>
      )}
    </NoticeScreen>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 200 },
});
