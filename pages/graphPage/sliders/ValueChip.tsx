import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, typography } from '../../../utils/theme';
import { useSession } from '../session/session';
import { useLiveProps } from '../session/useLiveProps';
import { sliderText } from './sliderValue';
import type { Slider } from './types';
import ValueDialog from './ValueDialog';

function ValueText(slider: Slider): ReactElement {
  const text = useLiveProps((graph) => ({ children: sliderText(graph, slider) }));
  return (
    <Text
      testID={`value-${slider.param.key}`}
      style={[styles.chip, slider.param.takesPi && styles.long]}
      maxFontSizeMultiplier={1.5}
      {...text}
    />
  );
}

export default function ValueChip(slider: Slider): ReactElement {
  const { play } = useSession();
  const [typing, setTyping] = useState(false);
  function startTyping(): void {
    play(null);
    setTyping(true);
  }
  return (
    <>
      <Tappable
        aria-label={graphStrings.typeValue(slider.param.label)}
        style={styles.target}
        onPress={startTyping}
      >
        <ValueText {...slider} />
      </Tappable>
      {typing && <ValueDialog {...slider} onClose={() => setTyping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  // Wide enough for every step, so that the track keeps its length during a drag.
  chip: {
    ...typography.body,
    minWidth: 58,
    paddingHorizontal: 2,
    lineHeight: 32,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colours.chip,
  },
  long: { fontSize: 13 },
});
