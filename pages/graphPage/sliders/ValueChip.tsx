import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import Tappable from '../../../components/Tappable';
import { plain } from '../../../utils/maths/notation';
import { paramText } from '../../../utils/maths/params';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, typography } from '../../../utils/theme';
import { useSession } from '../session';
import type { Slider } from './types';
import { useParamValue } from './useParamValue';
import ValueDialog from './ValueDialog';

function ValueText(slider: Slider): ReactElement {
  return (
    <Text
      testID={`value-${slider.param.key}`}
      style={[styles.chip, slider.param.takesPi && styles.long]}
      maxFontSizeMultiplier={1.5}
    >
      {plain(paramText(useParamValue(slider)))}
    </Text>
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
