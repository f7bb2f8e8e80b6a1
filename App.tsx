import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import { loadIconFont } from './components/Icon';
import Routes from './components/Routes';
import StorageGate from './components/StorageGate';
import ToastHost from './components/ToastHost';
import { contentSummary, loadContentBundle } from './utils/bundledContent';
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
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
