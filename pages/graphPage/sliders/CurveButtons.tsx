import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import RoundButton from '../../../components/controls/RoundButton';
import type { Graph } from '../../../utils/maths/graph/graph';
import { frozen } from '../../../utils/maths/graph/letters';
import { withReset } from '../../../utils/maths/graph/reset';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession, useSessionState } from '../session/session';

function withPin(graph: Graph): Graph {
  return { ...graph, pinned: frozen(graph.functions[graph.selected].pieces), overlay: true };
}

/** Reset, Overlay and Pin. They keep to one row, so that the sliders above do not move when Unpin joins them. */
export default function CurveButtons(): ReactElement {
  const { edit, preset } = useSession();
  const overlay = useSessionState((state) => state.settled.overlay);
  const pinned = useSessionState((state) => state.settled.pinned !== null);
  return (
    <View style={styles.row}>
      <PillButton
        small
        tone="white"
        label={graphStrings.resetParameters}
        style={styles.button}
        onPress={() => edit((graph) => withReset(graph, preset))}
      />
      <PillButton
        small
        tone={overlay ? 'pale' : 'white'}
        label={graphStrings.overlay}
        aria-pressed={overlay}
        accessibilityState={{ selected: overlay }}
        style={styles.button}
        onPress={() => edit((graph) => ({ ...graph, overlay: !graph.overlay }))}
      />
      <PillButton
        small
        tone="white"
        label={graphStrings.pin}
        style={styles.button}
        onPress={() => edit(withPin)}
      />
      {pinned && (
        <RoundButton
          floating
          icon="pin-off-outline"
          label={graphStrings.unpin}
          onPress={() => edit((graph) => ({ ...graph, pinned: null, overlay: false }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, paddingVertical: 0 },
});
