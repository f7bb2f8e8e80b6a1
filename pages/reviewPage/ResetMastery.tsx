import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';

import Dialog from '../../components/controls/Dialog';
import PillButton from '../../components/controls/PillButton';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { typography } from '../../utils/theme';

interface Props {
  /** How many items the scope has. */
  count: number;
  onReset: () => void;
}

export default function ResetMastery({ count, onReset }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        icon="refresh"
        label={mistakeStrings.resetMastery}
        tone="pale"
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
    </>
  );
}
