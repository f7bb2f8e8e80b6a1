import '../../../components/Plot/testing/twoThreads';

import { Skia } from '@shopify/react-native-skia';

import { shieldPlace } from '../../../utils/screen/lastTap';
import { warmUp } from './warmUp';

test('The warm-up waits while a tap is being answered, then paints in steps on the UI thread, and ends', async () => {
  jest.useFakeTimers();
  const paintings = jest.spyOn(Skia, 'PictureRecorder');
  const ended = jest.fn();
  shieldPlace({ x: 10, y: 10 });
  void warmUp().then(ended);
  await jest.advanceTimersByTimeAsync(1000);
  expect(paintings).not.toHaveBeenCalled();

  shieldPlace(null);
  await jest.advanceTimersByTimeAsync(3000);
  expect(paintings.mock.calls.length).toBeGreaterThan(5);
  expect([ended.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0]);
});
