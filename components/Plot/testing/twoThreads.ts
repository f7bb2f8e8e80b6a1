// Reanimated with a phone's two threads. Import this before anything that uses Reanimated.
import { crossed, onUi as mockOnUi, toUi } from './uiRuntime';

jest.mock('react-native-reanimated', () => mockReanimated());
jest.mock('react-native-worklets', () => mockWorklets());

function mockWorklets() {
  const real = jest.requireActual('react-native-worklets');
  // Reanimated schedules its own functions too, which here are no worklets.
  const scheduleOnUI = (work, ...args) =>
    work.__initData?.location?.includes('node_modules') || !work.__workletHash
      ? real.scheduleOnUI(work, ...args)
      : real.scheduleOnUI(() => mockOnUi(work)(...args));
  return { ...real, __esModule: true, scheduleOnUI };
}

function mockReanimated() {
  const real = jest.requireActual('react-native-reanimated');

  /** Reanimated reads a worklet's closure to learn which shared values it follows. */
  const isolated = (worklet) => Object.assign((...args) => toUi(worklet, worklet.name)(...args), worklet);

  /** The JS thread reads a copy, and what it writes lands a moment later. */
  function makeMutable(initial) {
    const onUi = real.makeMutable(toUi(initial));
    let read = { from: onUi.value, copy: initial };
    const get = () => {
      if (read.from !== onUi.value) read = { from: onUi.value, copy: crossed(onUi.value) };
      return read.copy;
    };
    const set = (value) => void setTimeout(() => onUi.set(toUi(value)), 0);
    return Object.create(onUi, { onUi: { value: onUi }, get: { value: get }, set: { value: set } });
  }

  return {
    ...real,
    __esModule: true,
    makeMutable,
    useAnimatedReaction: (prepare, react, needs) =>
      real.useAnimatedReaction(isolated(prepare), isolated(react), needs),
    useDerivedValue: (derive, needs) => real.useDerivedValue(isolated(derive), needs),
    useAnimatedStyle: (style, needs) => real.useAnimatedStyle(isolated(style), needs),
    useAnimatedProps: (props, needs) => real.useAnimatedProps(isolated(props), needs),
    withTiming: (to, config, done) => real.withTiming(to, config, done && isolated(done)),
  };
}
