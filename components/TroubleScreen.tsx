import { reloadAppAsync } from 'expo';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { startAfresh } from '../utils/stores/startUp';
import type { Trouble } from '../utils/stores/storageStore';
import { storageStrings } from '../utils/strings/storage';
import { colours, typography } from '../utils/theme';
import NoticeScreen from './NoticeScreen';
import PillButton from './PillButton';

interface Props {
  trouble: Trouble;
  onCarryOn: () => void;
}

export default function TroubleScreen({ trouble, onCarryOn }: Props): ReactElement {
  const [failed, setFailed] = useState(false);
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <NoticeScreen
        icon={trouble === 'inUse' ? 'tab' : 'database-alert-outline'}
        {...storageStrings.troubles[trouble]}
      >
        {failed && (
          <Text role="alert" style={styles.failure}>
            {storageStrings.writeFailed}
          </Text>
        )}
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  failure: { ...typography.body, color: colours.redInk, textAlign: 'center' },
});
