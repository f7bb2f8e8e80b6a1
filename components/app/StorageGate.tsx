import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { dismissNotice, dismissUpdateFailure, useStorage } from '../../utils/stores/storageStore';
import { storageStrings } from '../../utils/strings/storage';
import Banner from './Banner';
import Overlay from './Overlay';
import TroubleScreen from './TroubleScreen';
import WaitingScreen from './WaitingScreen';

interface Props {
  children: ReactNode;
}

/** Holds the pages back until the user's rows are loaded, and says so whenever storage is not working. */
export default function StorageGate({ children }: Props): ReactElement {
  const { ready, trouble, updateFailed, notice } = useStorage();
  const [told, setTold] = useState(false);
  if (!ready) return <WaitingScreen />;
  const explaining = trouble && !told;
  const carryOn = (): void => setTold(true);
  // `inert` keeps a browser's Tab key out as well.
  const outOfReach = explaining && { 'aria-hidden': true, inert: true };
  return (
    <View style={styles.gate}>
      <View {...outOfReach} style={styles.gate}>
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
        {notice && <Banner message={notice} action={storageStrings.dismiss} onPress={dismissNotice} />}
        {/* Its own provider, so that a page under a banner does not leave room for the status bar again. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
      {explaining && (
        <Overlay label={storageStrings.notSaving} onBack={carryOn}>
          <TroubleScreen trouble={trouble} onCarryOn={carryOn} />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gate: { flex: 1 },
});
