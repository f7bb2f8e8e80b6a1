import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/app/ErrorBoundary';
import { loadIconFont } from './components/controls/Icon';
import TapShield from './components/controls/TapShield';
import Routes from './components/routes/Routes';
import StorageGate from './components/app/StorageGate';
import ToastHost from './components/app/ToastHost';
import { contentSummary, loadContentBundle } from './utils/content/bundledContent';
import { databaseFiles } from './utils/storage/sqlite/databaseFiles';
import { connectWithExpo } from './utils/storage/sqlite/expoConnection';
import { startStores } from './utils/stores/startUp';

// Both start before the first render. The icons' font loads while the database opens.
void startStores({
  ...databaseFiles(connectWithExpo),
  contentVersion: contentSummary.contentVersion,
  loadBundle: loadContentBundle,
});
void loadIconFont();

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary>
          <StorageGate>
            <Routes />
          </StorageGate>
        </ErrorBoundary>
        <ToastHost />
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
