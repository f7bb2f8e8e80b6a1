import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '../../../components/controls/BackButton';
import RoundButton from '../../../components/controls/RoundButton';
import { HEADER_GAP } from '../../../utils/maths/view/screen';
import { graphStrings } from '../../../utils/strings/graph';
import { space } from '../../../utils/theme';
import SaveImageButton from '../saving/SaveImageButton';
import { useSession, useSessionState } from '../session/session';
import EquationButton from './EquationButton';
import GraphStar from './GraphStar';
import NewProblemButton from './NewProblemButton';

function CanvasButtons(): ReactElement {
  const { preset, resetView, undo } = useSession();
  const top = useSafeAreaInsets().top + HEADER_GAP;
  const editing = useSessionState((state) => state.editing !== null);
  const canUndo = useSessionState((state) => state.canUndo || state.sweep !== null);

  return (
    <View style={[styles.buttons, { top }]}>
      <View style={styles.column}>
        <BackButton floating />
        {!editing && !preset && <NewProblemButton />}
      </View>
      {!editing && <EquationButton />}
      {!editing && (
        <View style={styles.column}>
          <GraphStar />
          <SaveImageButton />
          <RoundButton
            floating
            icon="image-filter-center-focus"
            label={graphStrings.recentre}
            onPress={resetView}
          />
          {canUndo && <RoundButton floating icon="undo" label={graphStrings.undo} onPress={undo} />}
        </View>
      )}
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
  column: { gap: space.s, pointerEvents: 'box-none' },
});
