import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { dismissUpdateFailure, useStorage } from '../../utils/stores/storageStore';
import { storageStrings } from '../../utils/strings/storage';
import Banner from './Banner';
import TroubleScreen from './TroubleScreen';
import WaitingScreen from './WaitingScreen';

interface Props {
  children: ReactNode;
}

/** Holds the pages back until the user's rows are loaded, and says so whenever storage is not working. */
export default function StorageGate({ children }: Props): ReactElement {
  const { ready, trouble, updateFailed } = useStorage();
  const [told, setTold] = useState(false);
  if (!ready) return <WaitingScreen />;
  return (
    <View style={styles.gate}>
      {trouble && (
        <Banner
          message={storageStrings.notSaving}
          action={storageStrings.why}
          onPress={() => setTold(false)}
        />
      )}
      {updateFailed && !trouble && (
        <Banner
          message={storageStrings.updateFailed}
          action={storageStrings.dismiss}
          onPress={dismissUpdateFailure}
        />
      )}
      {/* Its own provider, so that a page under a banner does not leave room for the status bar again. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {trouble && !told && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={storageStrings.notSaving}
          onRequestClose={() => setTold(true)}
        >
          {/* A modal is a window of its own, with its own safe area. */}
          <SafeAreaProvider>
            <TroubleScreen trouble={trouble} onCarryOn={() => setTold(true)} />
          </SafeAreaProvider>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gate: { flex: 1 },
});
