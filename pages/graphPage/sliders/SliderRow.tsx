import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import NotationView from '../../../components/typeset/NotationView';
import { colours, radius, space } from '../../../utils/theme';
import PlayButton from './PlayButton';
import SliderTrack from './SliderTrack';
import StepButton from './StepButton';
import type { Slider } from './types';
import ValueChip from './ValueChip';

/** On a narrower screen the track would be too short beside the buttons. */
const ONE_LINE_WIDTH = 375;

export default function SliderRow(slider: Slider): ReactElement {
  const oneLine = useWindowDimensions().width >= ONE_LINE_WIDTH;
  // Keyed, so that an open keypad stays when the window changes its width.
  const value = <ValueChip key="value" {...slider} />;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View aria-hidden style={[styles.letter, !oneLine && styles.wide]}>
          <NotationView notation={slider.param.label} size={21} colour={slider.colour} />
        </View>
        <StepButton {...slider} direction={-1} />
        {oneLine ? <SliderTrack {...slider} /> : value}
        <StepButton {...slider} direction={1} />
        {oneLine && value}
        <PlayButton {...slider} />
      </View>
      {!oneLine && (
        <View style={[styles.line, styles.trackLine]}>
          <SliderTrack {...slider} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.row, backgroundColor: colours.card },
  line: { flexDirection: 'row', alignItems: 'center' },
  trackLine: { paddingHorizontal: space.s },
  letter: { minWidth: 28, paddingLeft: space.m },
  wide: { flex: 1 },
});
