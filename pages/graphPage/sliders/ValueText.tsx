import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { ZERO } from '../../../utils/maths/exact/ratio';
import { valueText } from '../../../utils/maths/exact/values';
import { valueAt } from '../../../utils/maths/graph/moves';
import { plain } from '../../../utils/maths/notation/notation';
import { colours, radius, typography } from '../../../utils/theme';
import { useSession, useSessionState } from '../session/session';
import type { Slider } from './slidersOf';
import { useTrack } from './useTrack';

interface Props {
  slider: Slider;
}

const LiveField = Animated.createAnimatedComponent(TextInput);

function sizeFor(length: number): TextStyle {
  return { fontSize: length > 9 ? 10 : length > 6 ? 13 : typography.body.fontSize };
}

/** A field is the one view whose text the UI thread can set, so a drag needs no render to show its value. */
function MovingValue({ slider }: Props): ReactElement {
  const { graph } = useSession().plot;
  const { address } = slider;
  const { min, takesPi } = useTrack(slider);
  const live = useAnimatedProps(() => {
    const text = plain(valueText(valueAt(graph.get(), address) ?? ZERO));
    return { text, defaultValue: text } as TextInputProps;
  }, [graph, address]);
  return (
    <LiveField
      testID={`moving-${slider.param.key}`}
      aria-hidden
      readOnly
      focusable={false}
      animatedProps={live}
      maxFontSizeMultiplier={1.2}
      style={[styles.chip, styles.field, sizeFor(takesPi ? 7 : `${min}`.length)]}
    />
  );
}

export default function ValueText({ slider }: Props): ReactElement {
  const { address, param } = slider;
  const isMoving = useSessionState(
    ({ graph, settled }) => valueAt(graph, address) !== valueAt(settled, address),
  );
  const text = plain(valueText(useSessionState(({ settled }) => valueAt(settled, address) ?? ZERO)));
  if (isMoving) return <MovingValue slider={slider} />;
  return (
    <Text
      testID={`value-${param.key}`}
      numberOfLines={1}
      style={[styles.chip, styles.text, sizeFor(text.length)]}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // One width for every value, so that the track keeps its length.
  chip: {
    ...typography.body,
    width: 72,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colours.chip,
  },
  text: { paddingHorizontal: 2, lineHeight: 32 },
  field: { height: 32, padding: 0, pointerEvents: 'none' },
});
