import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import ToastRoom from '../../components/page/ToastRoom';
import PlotCanvas from '../../components/Plot/PlotCanvas';
import type { PlotEvents } from '../../components/Plot/plotGesture';
import type { FunctionPreset } from '../../Types';
import type { GraphAddress } from '../../utils/graphs/links';
import { withNamedPoint } from '../../utils/maths/graph/naming';
import { colours } from '../../utils/theme';
import CanvasButtons from './canvas/CanvasButtons';
import CanvasNotes from './canvas/CanvasNotes';
import { clipped } from './canvas/clipped';
import SpokenCanvas from './canvas/SpokenCanvas';
import { BUTTON_COLUMN } from './canvas/stageLayout';
import { useStage } from './canvas/useStage';
import { type Session, SessionContext } from './session/session';
import { useGraphSession } from './session/useGraphSession';
import Sheet from './sheet/Sheet';

interface Props {
  /** Null for the typed canvas. */
  preset: FunctionPreset | null;
  address: GraphAddress;
}

const SPOKEN_CANVAS = <SpokenCanvas />;

function eventsOf({ settle, resetView, edit, select }: Session): PlotEvents {
  return {
    onSettled: settle,
    onDoubleTap: resetView,
    onDotTap: (point) => edit((graph) => withNamedPoint(graph, point)),
    onCurveTap: select,
  };
}

/** The canvas page's three parts: the canvas, the floating buttons and the sheet. */
export default function CanvasWithSheet({ preset, address }: Props): ReactElement {
  const { stage, page, onPageLayout, cover, overlays } = useStage(preset === null);
  const session = useGraphSession(preset, address, stage);
  const events = useMemo(() => eventsOf(session), [session]);
  return (
    <SessionContext value={session}>
      <View style={styles.page} onLayout={onPageLayout}>
        <PlotCanvas plot={session.plot} active={useIsFocused()} events={events}>
          {SPOKEN_CANVAS}
        </PlotCanvas>
        <CanvasButtons />
        <Sheet pageHeight={page.height} cover={cover}>
          <ToastRoom clearRight={BUTTON_COLUMN} />
          <CanvasNotes overlays={overlays} pageHeight={page.height} />
        </Sheet>
      </View>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  page: { ...clipped, flex: 1, backgroundColor: colours.card },
});
