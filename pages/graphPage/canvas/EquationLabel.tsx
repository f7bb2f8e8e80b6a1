import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { equationOf } from '../../../utils/maths/families';
import { plain } from '../../../utils/maths/notation/notation';
import { HEADER_GAP } from '../../../utils/maths/view/screen';
import { TOUCH_SIZE } from '../../../utils/theme';
import { useLiveProps } from '../session/useLiveProps';

/** Skia draws the equation. This lies over it for a screen reader. */
export default function EquationLabel(): ReactElement {
  const spoken = useLiveProps(({ first }) => ({ 'aria-label': plain(equationOf(first)) }));
  const top = useSafeAreaInsets().top + HEADER_GAP;
  return <View testID="graph-equation" accessible role="img" {...spoken} style={[styles.label, { top }]} />;
}

const styles = StyleSheet.create({
  label: { position: 'absolute', left: '25%', right: '25%', height: TOUCH_SIZE, pointerEvents: 'none' },
});
