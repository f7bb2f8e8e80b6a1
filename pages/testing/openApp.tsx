import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Routes from '../../components/routes/Routes';
import { startTestStores } from '../../utils/testing/startTestStores';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Long enough for a page to slide in or out. */
const TRANSITION_MS = 1000;

/** Shows Home on the real routes and stores, with fixture content. From then on, timers are fake. */
export async function openApp(options) {
  jest.useRealTimers();
  await startTestStores(options);
  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE}>
        <Routes />
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}

export async function press(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}
