import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import FavouriteNote from '../../../components/study/FavouriteNote';
import PillButton from '../../../components/controls/PillButton';
import { defaultCurve } from '../../../utils/maths/exact/params';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession, useSessionState } from '../session/session';
import CurveSliders from '../sliders/CurveSliders';
import { useGraphId } from '../canvas/useGraphId';
import ChipRow from './ChipRow';

function GraphNote(): ReactElement {
  return <FavouriteNote itemType="graph" itemId={useGraphId()} />;
}

export default function SlidersTab(): ReactElement {
  const { edit } = useSession();
  const overlay = useSessionState((state) => state.throttled.overlay);
  const pinned = useSessionState((state) => state.throttled.pinned !== null);
  return (
    <>
      {/* The sheet grows upwards, so the sliders stay put when the note comes and goes. */}
      <GraphNote />
      <CurveSliders slot="first" />
      <ChipRow>
        <PillButton
          small
          tone="white"
          icon="restore"
          label={graphStrings.resetParameters}
          style={styles.chip}
          onPress={() => edit((graph) => ({ ...graph, first: defaultCurve(graph.first.preset) }))}
        />
        <PillButton
          small
          tone={overlay ? 'pale' : 'white'}
          icon={overlay ? 'layers' : 'layers-outline'}
          label={graphStrings.overlay}
          aria-pressed={overlay}
          accessibilityState={{ selected: overlay }}
          style={styles.chip}
          onPress={() => edit((graph) => ({ ...graph, overlay: !graph.overlay }))}
        />
        <PillButton
          small
          tone="white"
          icon="pin-outline"
          label={graphStrings.pin}
          style={styles.chip}
          onPress={() => edit((graph) => ({ ...graph, pinned: graph.first.params, overlay: true }))}
        />
        {pinned && (
          <PillButton
            small
            tone="white"
            icon="pin-off-outline"
            label={graphStrings.unpin}
            style={styles.chip}
            onPress={() => edit((graph) => ({ ...graph, pinned: null }))}
          />
        )}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Tight enough for three in a row, in English too.
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
