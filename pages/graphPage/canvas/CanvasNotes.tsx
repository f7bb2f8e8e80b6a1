import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import AlertText from '../../../components/controls/AlertText';
import SentenceView from '../../../components/typeset/SentenceView';
import type { Area } from '../../../utils/maths/view/camera';
import { coefficientEffects } from '../../../utils/strings/coefficients';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, shadows, space, typography } from '../../../utils/theme';
import Caption from './Caption';
import { useSessionState } from '../session/session';
import FitButton from '../sheet/FitButton';

interface Props {
  /** Told the room that the notes take, so that no label is drawn under them. */
  size: SharedValue<Area>;
}

/** Words at the foot of the canvas: a hint, and what the playing coefficient does or else the family's caption. */
export default function CanvasNotes({ size }: Props): ReactElement {
  const hint = useSessionState((state) => state.hint);
  const effect = useSessionState(({ sweep, throttled }) => {
    const curve = sweep && throttled[sweep.slot];
    return curve && coefficientEffects[curve.preset.family][sweep.key];
  });
  // A typed value can send the vertex far away, and leave what looks like a straight line.
  const keyPointsHidden = useSessionState((state) => state.keyPointsHidden && !state.sweep);
  const report = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    size.set({ width: layout.width, height: layout.height });
  return (
    <View style={[styles.notes, effect !== null && styles.wide]} onLayout={report}>
      {keyPointsHidden && <FitButton tone="pale" label={graphStrings.showKeyPoints} />}
      {hint && (
        <AlertText style={[styles.note, styles.hint]} maxFontSizeMultiplier={1.5}>
          {hint}
        </AlertText>
      )}
      {effect ? (
        <View style={[styles.note, styles.wide]}>
          <SentenceView sentence={effect} size={14} />
        </View>
      ) : (
        <Caption />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.s,
    pointerEvents: 'box-none',
  },
  wide: { alignSelf: 'stretch' },
  note: {
    pointerEvents: 'none',
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  hint: { ...typography.small, fontWeight: '700', backgroundColor: colours.yellow },
});
