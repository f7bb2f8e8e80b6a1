import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ToastRoom from '../../components/page/ToastRoom';
import PlotCanvas from '../../components/Plot/PlotCanvas';
import type { FunctionPreset, RouteParams } from '../../Types';
import { colours, space, TOUCH_SIZE } from '../../utils/theme';
import CanvasButtons from './canvas/CanvasButtons';
import CanvasNotes from './canvas/CanvasNotes';
import { clipped } from './canvas/clipped';
import EquationLabel from './canvas/EquationLabel';
import { SessionContext } from './session/session';
import Sheet from './sheet/Sheet';
import SpokenCanvas from './canvas/SpokenCanvas';
import { useGraphSession } from './session/useGraphSession';
import { useStage } from './canvas/useStage';

interface Props {
  preset: FunctionPreset;
  link: RouteParams['Graph'];
}

const SPOKEN_CANVAS = <SpokenCanvas />;

/** The canvas page's three parts: the canvas, the floating buttons and the sheet. */
export default function CanvasWithSheet({ preset, link }: Props): ReactElement {
  const { stage, page, onPageLayout, cover, notes } = useStage();
  const session = useGraphSession(preset, link, stage);
  return (
    <SessionContext value={session}>
      <View style={styles.page} onLayout={onPageLayout}>
        <PlotCanvas plot={session.plot} active={useIsFocused()} onSettled={session.settle}>
          {SPOKEN_CANVAS}
        </PlotCanvas>
        <EquationLabel />
        <CanvasButtons />
        {page.height > 0 && (
          <Sheet pageHeight={page.height} cover={cover}>
            <ToastRoom clearRight={TOUCH_SIZE + space.s} />
            <CanvasNotes size={notes} />
          </Sheet>
        )}
      </View>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  page: { ...clipped, flex: 1, backgroundColor: colours.card },
});
