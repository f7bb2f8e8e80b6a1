import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import NotationView from '../../../components/typeset/NotationView';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius } from '../../../utils/theme';
import type { Slider } from './slidersOf';
import SliderTrack from './SliderTrack';
import ValueChip from './ValueChip';

interface Props {
  slider: Slider;
  index: number;
  /** −, + and Play act on this slider. */
  active: boolean;
  onActivate: (index: number) => void;
}

function SliderRow({ slider, index, active, onActivate }: Props): ReactElement {
  const activate = useCallback(() => onActivate(index), [index, onActivate]);
  const { label } = slider.param;
  return (
    <View style={[styles.row, active && styles.active]}>
      <Tappable aria-label={graphStrings.chooseSlider(label)} style={styles.letter} onPress={activate}>
        <NotationView notation={label} size={21} colour={slider.colour} />
      </Tappable>
      <SliderTrack slider={slider} onTouched={activate} />
      <ValueChip slider={slider} onTouched={activate} />
    </View>
  );
}

export default memo(SliderRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderRadius: radius.row,
    backgroundColor: colours.card,
  },
  active: { boxShadow: `0 0 0 2.5px ${colours.pale}` },
  letter: { alignItems: 'center', justifyContent: 'center' },
});
