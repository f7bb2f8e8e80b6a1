import '../../components/Plot/testing/twoThreads';

import { Picture } from '@shopify/react-native-skia';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { traffic } from '../../components/Plot/testing/uiRuntime';
import * as surface from '../../components/Plot/useSurface';
import { PRESET_IDS } from '../../utils/maths/testing/curves';
import { familyGraph, typedGraph } from '../../utils/maths/testing/scenes';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { drag, gestureOn, onCanvas, onSlider } from './testing/fingers';
import {
  countCommits,
  equation,
  measure,
  openGraph,
  openTab,
  PART,
  liveProps,
  setupFor,
  stored,
  storedEquations,
  typeValue,
  press,
  wait,
} from './testing/openGraph';

const mockTick = jest.fn(async () => {});
jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  selectionAsync: () => mockTick('selection'),
  performHapticsAsync: (kind) => mockTick(kind),
}));
jest.mock('../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Asset: class {},
  Album: class {},
  Query: class {},
}));

beforeEach(() => jest.clearAllMocks());

const picture = () => screen.UNSAFE_getByType(Picture).props.picture.onUi.value;
const spoken = () => screen.getByTestId('graph-canvas').props['aria-label'];
const adjust = async (testId, actionName) => {
  await act(async () =>
    fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
  await wait(50);
};

/** Where a value from −5 to 5 is under the finger: the rail starts a thumb's radius in. */
const onTrack = (value) => 11 + ((value + 5) / 10) * PART.width;

/** Where a graph point is on the screen, by the view that the canvas speaks. */
function onScreen(x, y) {
  const [xMin, xMax, , yMax] = /x from (\S+) to (\S+), y from (\S+) to (\S+)\./
    .exec(spoken().replaceAll('−', '-'))
    .slice(1)
    .map(Number);
  return [x - xMin, yMax - y].map((units) => (units * 390) / (xMax - xMin));
}

test.each(PRESET_IDS)('The %s page shows every tab, and a second curve, with no warning', async (id) => {
  await openGraph(id);
  expect(screen.getAllByTestId(/^slider-/).length).toBeGreaterThan(0);
  await openTab('Features');
  expect(within(screen.getByTestId('graph-features')).getAllByRole('img').length).toBeGreaterThan(3);
  await openTab('Table');
  expect(within(screen.getByTestId('graph-table')).getAllByLabelText(/^x = /).length).toBeGreaterThan(4);
  await openTab('Compare');
  const before = picture();
  await press('Direct proportion');
  await wait();
  expect(screen.getByTestId('graph-comparison')).toBeOnTheScreen();
  expect([picture() === before, storedEquations(id)[1]]).toEqual([
    false,
    expect.stringMatching(/^y₂ = −?x$/),
  ]);
});

test('A slider drag and a pan draw frame after frame with no React render of the canvas, and rest draws none', async () => {
  const renders = jest.spyOn(surface, 'useSurface');
  await openGraph('linear');
  expect(renders).toHaveBeenCalled();
  renders.mockClear();

  for (const [pan, from, by] of [
    [onSlider('k'), [onTrack(1), 20], [onTrack(2) - onTrack(1), 0]],
    [onCanvas('Pan'), [40, 400], [65, 0]],
  ]) {
    const pictures = new Set();
    await drag(pan, from, by, () => pictures.add(picture()));
    await pan.end();
    await wait();
    expect(pictures.size).toBeGreaterThanOrEqual(8);
  }
  expect(renders).not.toHaveBeenCalled();
  expect(equation()).toBe('y = 2x');
  expect(storedEquations('linear')).toEqual(['y = 2x']);
  expect(stored('linear')).toMatchObject({
    viewport: { xMin: expect.closeTo(-8), xMax: expect.closeTo(4) },
  });

  const atRest = picture();
  await wait(5000);
  expect(picture() === atRest).toBe(true);
});

test('Sixty steps of a slider send the JS thread their moves alone, and React commits a few times', async () => {
  await openGraph('quadratic-general', setupFor(typedGraph('y=x²-2x-3;y=x+1;y=2/x;A(1,2);B(3,4)')));
  const pan = onSlider('a');
  await pan.start({ x: onTrack(-4.9) });
  await wait();
  const commits = countCommits();
  traffic.bytes = 0;
  for (let step = 1; step <= 60; step++) await pan.move({ x: onTrack(step % 2 ? 2.2 : 2.5) });
  // The graph alone is over 600 bytes, and a commit for each step would make 60.
  expect(traffic.bytes / 60).toBeLessThan(100);
  expect(commits()).toBeLessThanOrEqual(5);
  expect(equation()).toBe('y₁ = 2.5x² − 2x − 3');
  await pan.end();
  await wait();
  expect(commits()).toBeGreaterThan(0);
});

test('Undo takes back a drag, a play and a reset, one at a time', async () => {
  await openGraph('linear');
  const pan = onSlider('k');
  await drag(pan, [onTrack(1), 20], [onTrack(3) - onTrack(1), 0]);
  await pan.end();
  await press('Play k');
  await wait(500);
  await press('Pause k');
  await wait();
  const played = equation();
  await press('Reset parameters');
  const seen = [];
  for (let undone = 0; undone < 3; undone++) {
    await press('Undo');
    await wait();
    seen.push(equation());
  }
  expect(seen).toEqual([played, 'y = 3x', 'y = x']);
  expect([played === 'y = 3x', screen.queryByRole('button', { name: 'Undo' })]).toEqual([false, null]);
});

test('A hold beside the y-intercept traces, and leaves the line as it was', async () => {
  await openGraph('linear', setupFor(typedGraph('y=x+2')));
  const [x, y] = onScreen(0.4, 2.4);
  const pan = onCanvas('Pan');
  await pan.start({ x, y });
  await onCanvas('LongPress').start({ x, y });
  await pan.move({ x: x + 52, y: y - 52, translationX: 52, translationY: -52 });
  await pan.end();
  expect([equation(), spoken()]).toEqual(['y = x + 2', expect.stringContaining('Traced point (2, 4)')]);
});

test('A tap names a key point, and the name follows a slider', async () => {
  await openGraph('quadratic-vertex');
  const [x, y] = onScreen(1, -2);
  await onCanvas('Pan').start({ x, y });
  await onCanvas('tap').start({ x, y });
  await wait();
  await typeValue('h', '3');
  expect(spoken()).toContain('A(3, −2)');
});

test('The handle at the tip of the y-axis gives y its own scale, and 1 : 1 leads back', async () => {
  await openGraph('direct');
  const pan = onCanvas('Pan');
  await drag(pan, [195, 47 + 12], [0, 130]);
  await pan.end();
  expect([stored('direct').stretch, spoken()]).toEqual([
    expect.closeTo(1 / Math.E),
    expect.stringContaining('x from −6 to 6'),
  ]);
  await press('1 : 1');
  expect([stored('direct').stretch, screen.queryByText('1 : 1')]).toEqual([1, null]);
});

test('A pinch zooms about the fingers, and does not jump when one of them lifts', async () => {
  await openGraph('direct');
  const [focalX, focalY] = onScreen(2, 0);
  const [pinch, pan] = [onCanvas('Pinch'), onCanvas('Pan')];
  await pan.start({ x: focalX, y: focalY, numberOfPointers: 2 });
  for (const scale of [1.5, 2]) await pinch.move({ numberOfPointers: 2, scale, focalX, focalY });
  // Android goes on reporting the pinch, with its focus leapt to the finger that is left.
  await pinch.move({ numberOfPointers: 1, scale: 0.4, focalX: 20, focalY: 30 });
  await pan.move({ x: 20, y: 30, translationX: 0, translationY: 0 });
  await pinch.end();
  expect(spoken()).toContain('x from −2 to 4');

  await onCanvas('double-tap').start();
  expect(spoken()).toContain('x from −6 to 6');
});

test('The two fingers of a quick pinch are no double tap', async () => {
  await openGraph('direct');
  expect([1, 2].map(onCanvas('double-tap').failsAt)).toEqual([false, true]);
});

test('Going back in mid-drag, as Android’s edge swipe does, stores the graph', async () => {
  await openGraph('linear');
  await drag(onSlider('k'), [onTrack(1), 20], [onTrack(-2) - onTrack(1), 0]);
  expect(stored('linear')).toBeUndefined();
  if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('Back');
  await wait(1000);
  expect(screen.queryByTestId('graph-canvas')).toBeNull();
  expect(storedEquations('linear')).toEqual(['y = −2x']);
});

test('The paper stays under a finger that has gone far before its pan is recognised', async () => {
  await openGraph('direct');
  const pan = onCanvas('Pan');
  await pan.start({ x: 40, y: 400 }, { x: 105, y: 400 });
  await pan.move({ x: 170, y: 400, translationX: 65 });
  await pan.end();
  expect(spoken()).toContain('x from −10 to 2');
});

test('Dragging a through 0 skips it with a hint, and ticks there and at whole numbers only', async () => {
  await openGraph('quadratic-vertex');
  const pan = onSlider('a');
  await pan.start({ x: onTrack(0.5) });
  const heard = [];
  for (const value of [0.3, 0, 0.01, -0.5, -1, -1.02, -1.5]) {
    await pan.move({ x: onTrack(value) });
    heard.push(mockTick.mock.calls.length);
    if (value === 0) expect(liveProps('moving-a').text).toBe('−0.1');
  }
  expect(heard).toEqual([0, 1, 1, 1, 2, 2, 2]);
  expect(mockTick).toHaveBeenLastCalledWith(Platform.select({ ios: 'selection', android: 'clock-tick' }));
  expect(screen.getByText('a cannot be 0')).toBeOnTheScreen();
  expect(equation()).toBe('y = −1.5(x − 1)² − 2');
});

test('A tap on a track sets the value there, and stops any play', async () => {
  await openGraph('linear');
  await press('Play k');
  await wait();
  await onSlider('k', 'Tap').start({ x: onTrack(-3) });
  await wait();
  expect([equation(), ...storedEquations('linear')]).toEqual(['y = −3x', 'y = −3x']);
  expect(screen.getByRole('button', { name: 'Play k' })).toBeOnTheScreen();
});

test('A screen reader finds an adjustable slider, and steps it', async () => {
  await openGraph('direct', setupFor(familyGraph('direct', { k: '0.1' })));
  // iOS gives `role="slider"` no trait at all, and lets it override `accessibilityRole`.
  const { role, accessibilityRole } = screen.getByTestId('slider-k').props;
  expect([role, accessibilityRole]).toEqual([undefined, 'adjustable']);
  await adjust('slider-k', 'increment');
  expect(liveProps('slider-k').accessibilityValue).toEqual({ text: '0.2' });
  await adjust('slider-k', 'decrement');
  await adjust('slider-k', 'decrement');
  expect([equation(), mockTick.mock.calls.length]).toEqual(['y = −0.1x', 1]);
  expect(screen.getByText('k cannot be 0')).toBeOnTheScreen();
});

test('A view set by a button is the one that is spoken and stored, though the UI thread gets it later', async () => {
  await openGraph('quadratic-vertex');
  const middle = () =>
    (stored('quadratic-vertex').viewport.xMin + stored('quadratic-vertex').viewport.xMax) / 2;
  await adjust('graph-canvas', 'zoomIn');
  expect(spoken()).toContain('x from −3 to 3');

  await typeValue('h', '500');
  await press('Show key points');
  await wait();
  expect(Math.round(middle())).toBe(500);
  expect(screen.queryByRole('button', { name: 'Show key points' })).toBeNull();

  await press('Reset view');
  await wait();
  expect(spoken()).toContain('x from −6 to 6');
  expect(middle()).toBe(0);
});

test('The vertex follows a finger, and a held finger traces the curve until the curve changes', async () => {
  await openGraph('quadratic-vertex');
  const pan = onCanvas('Pan');
  await drag(pan, onScreen(1, -2), [-65, -97.5]);
  await pan.end();
  expect(equation()).toBe('y = (x + 1)² + 1');

  const [x, y] = onScreen(1, 5);
  const trace = onCanvas('Pan');
  await trace.start({ x, y });
  await onCanvas('LongPress').start({ x, y });
  await trace.move({ x: x - 130, y, translationX: -130, translationY: 0 });
  await trace.end();
  expect(spoken()).toMatch(/x from −6 to 6.*Traced point \(−3, 5\)/);

  await press('Increase a');
  expect(spoken()).not.toContain('Traced');
});

test('A slip on the vertex, or a pinch that starts there, leaves a typed equation as it was', async () => {
  await openGraph('quadratic-vertex');
  await typeValue('h', '1/3');
  const [x, y] = onScreen(1 / 3, -2);
  const slip = onCanvas('Pan');
  await drag(slip, [x, y], [8, -7]);
  await slip.end();
  expect(equation()).toBe('y = (x − 1/3)² − 2');

  const pinch = onCanvas('Pan');
  await drag(pinch, [x, y], [-43, 0]);
  expect(equation()).toBe('y = (x + 1)² − 2');
  await pinch.move({ x: x - 43, y, translationX: -43, numberOfPointers: 2 });
  await pinch.end();
  expect([equation(), ...storedEquations('quadratic-vertex')]).toEqual(Array(2).fill('y = (x − 1/3)² − 2'));
});

test('The sheet drags down to a strip, and the canvas takes the room', async () => {
  await openGraph('linear');
  const [, originY] = onScreen(0, 0);
  const pan = gestureOn(screen.getByRole('button', { name: 'Hide the panel' }), 'Pan');
  await drag(pan, [0, 0], [0, 200]);
  await pan.end({ velocityY: 900 });
  await wait();
  await wait();
  expect(screen.queryByTestId('slider-k')).toBeNull();
  expect(onScreen(0, 0)[1]).toBeGreaterThan(originY + 10);
});

test('The sheet’s controls are out of reach from the moment that it starts to shut', async () => {
  await openGraph('linear');
  const chip = screen.getByRole('button', { name: 'Type a value for k' });
  fireEvent.press(screen.getByRole('button', { name: 'Hide the panel' }));
  expect(chip).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Type a value for k' })).toBeNull();
  fireEvent.press(chip);
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  await wait();
});

test('Going to the background stores the graph as it is, in mid-drag or in mid-play', async () => {
  await openGraph('linear');
  const leave = () =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(
        ([name, listener]) => name === 'change' && listener('background'),
      ),
    );
  await drag(onSlider('k'), [onTrack(1), 20], [onTrack(-2) - onTrack(1), 0]);
  expect(stored('linear')).toBeUndefined();
  await leave();
  expect(storedEquations('linear')).toEqual(['y = −2x']);

  await press('Choose b');
  await press('Play b');
  await wait(1000);
  await leave();
  await wait();
  expect(Number(equation().split(' + ')[1])).toBeGreaterThan(4);
  expect(storedEquations('linear')).toEqual([equation()]);
});

test('A typed fraction is kept exactly on return and in a star, and a refused value changes nothing', async () => {
  await openGraph('inverse');
  await typeValue('k', '－１／３');
  await typeValue('k', '0');
  expect(screen.getByText('k cannot be 0')).toBeOnTheScreen();
  await press('Cancel');
  await press(/y = −1\/\(3x\)/, 'switch');
  expect(useFavourites.getState().favourites.map(({ itemId }) => itemId)).toEqual(['inverse(k=-1/3)']);

  await press('Back');
  await wait(1000);
  await press(/^Inverse proportion/);
  await wait(1000);
  await measure();
  expect(equation()).toBe('y = −1/(3x)');
});
