import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import { withStretch } from '../../../utils/maths/view/camera';
import { graphStrings } from '../../../utils/strings/graph';
import { shadows } from '../../../utils/theme';
import { useSession, useSessionState } from '../session/session';
import { SCALE_BUTTON_WIDTH } from './stageLayout';

/** Shown while y has its own scale. It leads back to one scale for both axes. */
export default function TrueScaleButton(): ReactElement | null {
  const { plot, moveCamera } = useSession();
  if (!useSessionState((state) => state.stretched)) return null;
  return (
    <PillButton
      small
      tone="white"
      label="1 : 1"
      accessibilityHint={graphStrings.trueScale}
      style={styles.button}
      onPress={() => moveCamera(withStretch(plot.camera.get(), plot.stage.get(), 1))}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SCALE_BUTTON_WIDTH, paddingHorizontal: 0, ...shadows.floating },
});
