import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { onUi, toUi } from '../../../components/Plot/testing/uiRuntime';

/** The gesture of a kind, such as `Pan`, or with a test id, that a view is under. Its callbacks run in the UI runtime. */
export function gestureOn(view, kind) {
  while (view.type !== GestureDetector) view = view.parent;
  const { handlers } = view.props.gesture
    .toGestureArray()
    .find(({ handlerName, config }) => handlerName === `${kind}GestureHandler` || config.testId === kind);
  let last;
  const send = async (names, event) => {
    const full = { numberOfPointers: 1, translationX: 0, translationY: 0, ...event };
    await act(async () => {
      for (const name of names)
        if (handlers[name])
          onUi(handlers[name])(name === 'onChange' ? handlers.changeEventCalculator(full, last) : full);
      await jest.advanceTimersByTimeAsync(16);
    });
    if (names.includes('onChange')) last = full;
  };
  return {
    /** `recognised` is where the finger has got to by the time that the gesture starts. */
    async start(event, recognised = event) {
      await send(['onBegin'], event);
      await send(['onStart'], recognised);
    },
    /** Puts fingers down together, and says whether the gesture gave up at that. */
    failsAt(numberOfTouches) {
      let failed = false;
      const manager = { fail: () => (failed = true) };
      if (handlers.onTouchesDown) toUi(handlers.onTouchesDown)({ numberOfTouches }, manager);
      return failed;
    },
    move: (event) => send(['onUpdate', 'onChange'], event),
    end: (event) => send(['onEnd', 'onFinalize'], event),
  };
}

export const onCanvas = (kind) => gestureOn(screen.getByTestId('graph-canvas'), kind);
export const onSlider = (key, kind = 'Pan') => gestureOn(screen.getByTestId(`slider-${key}`), kind);

/** Moves one finger in a straight line, a frame for each of ten moves, and leaves it down. */
export async function drag(pan, [x, y], [dx, dy], afterEachMove = () => {}) {
  await pan.start({ x, y });
  for (let move = 1; move <= 10; move++) {
    const [translationX, translationY] = [(dx * move) / 10, (dy * move) / 10];
    await pan.move({ x: x + translationX, y: y + translationY, translationX, translationY });
    afterEachMove();
  }
}
