import { reloadAppAsync } from 'expo';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { startAfresh } from '../../utils/stores/startUp';
import type { Trouble } from '../../utils/stores/storageStore';
import { storageStrings } from '../../utils/strings/storage';
import AlertText from '../controls/AlertText';
import NoticeScreen from './NoticeScreen';
import PillButton from '../controls/PillButton';

interface Props {
  trouble: Trouble;
  onCarryOn: () => void;
}

export default function TroubleScreen({ trouble, onCarryOn }: Props): ReactElement {
  const [failed, setFailed] = useState(false);
  return (
    <NoticeScreen
      icon={trouble === 'inUse' ? 'tab' : 'database-alert-outline'}
      {...storageStrings.troubles[trouble]}
    >
      {failed && <AlertText style={styles.failure}>{storageStrings.writeFailed}</AlertText>}
      {trouble === 'damaged' && (
        <PillButton
          label={storageStrings.startAfresh}
          onPress={async () => setFailed(!(await startAfresh()))}
        />
      )}
      {(trouble === 'inUse' || trouble === 'unavailable') && (
        <PillButton label={storageStrings.tryAgain} onPress={() => reloadAppAsync()} />
      )}
      <PillButton label={storageStrings.carryOn} tone="white" onPress={onCarryOn} />
    </NoticeScreen>
  );
}

const styles = StyleSheet.create({
  failure: { textAlign: 'center' },
});
