import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import Tappable from '../../../components/controls/Tappable';
import { plain } from '../../../utils/maths/notation/notation';
import { cardEquation } from '../../../utils/maths/scene/legend';
import { CARD_HEIGHT } from '../../../utils/maths/view/screen';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession, useSessionState } from '../session/session';
import { spokenLabel } from './spokenProps';

const LiveTappable = Animated.createAnimatedComponent(Tappable);

/** Skia draws the equation. This lies over it, to edit it and for a screen reader. */
export default function EquationButton(): ReactElement | null {
  const { plot, store, setEditing } = useSession();
  const { graph } = plot;
  const spoken = useAnimatedProps(() => spokenLabel(plain(cardEquation(graph.get()))));
  if (!useSessionState(({ settled }) => settled.functions.length + settled.uprights.length > 0)) return null;

  function edit(): void {
    const { functions, selected } = store.getState().settled;
    setEditing({ kind: functions.length > 0 ? 'function' : 'upright', index: selected });
  }
  return (
    <LiveTappable
      testID="graph-equation"
      accessibilityHint={graphStrings.editEquation}
      animatedProps={spoken}
      style={styles.card}
      onPress={edit}
    />
  );
}

const styles = StyleSheet.create({
  card: { width: '60%', height: CARD_HEIGHT },
});
