import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import Routes from './components/Routes';
import StorageGate from './components/StorageGate';
import ToastHost from './components/ToastHost';
import { contentSummary, loadContentBundle } from './utils/bundledContent';
import { databaseFiles } from './utils/storage/sqlite/databaseFiles';
import { connectWithExpo } from './utils/storage/sqlite/expoConnection';
import { startStores } from './utils/stores/startUp';

const DEVICE = {
  ...databaseFiles(connectWithExpo),
  contentVersion: contentSummary.contentVersion,
  loadBundle: loadContentBundle,
};

export default function App(): ReactElement {
  useEffect(() => void startStores(DEVICE), []);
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
