import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '../../../components/controls/BackButton';
import RoundButton from '../../../components/controls/RoundButton';
import { cameraOf } from '../../../utils/maths/view/camera';
import { HEADER_GAP } from '../../../utils/maths/view/screen';
import { graphStrings } from '../../../utils/strings/graph';
import { space } from '../../../utils/theme';
import GraphStar from './GraphStar';
import SaveImageButton from '../saving/SaveImageButton';
import { useSession } from '../session/session';

function CanvasButtons(): ReactElement {
  const { plot, moveCamera } = useSession();
  const top = useSafeAreaInsets().top + HEADER_GAP;
  const recentre = (): void => moveCamera(cameraOf(plot.graph.get().first.preset.defaultViewport));
  return (
    <View style={[styles.buttons, { top }]}>
      <BackButton floating />
      <View style={styles.column}>
        <GraphStar />
        <SaveImageButton />
        <RoundButton
          floating
          icon="image-filter-center-focus"
          label={graphStrings.recentre}
          onPress={recentre}
        />
      </View>
    </View>
  );
}

export default memo(CanvasButtons);

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { gap: space.s },
});
