import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import AlertText from '../../../components/controls/AlertText';
import PillButton from '../../../components/controls/PillButton';
import SentenceView from '../../../components/typeset/SentenceView';
import type { Area } from '../../../utils/maths/view/camera';
import { coefficientEffects } from '../../../utils/strings/coefficients';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, shadows, space, typography } from '../../../utils/theme';
import { type SessionState, useSession, useSessionState } from '../session/session';
import Caption from './Caption';
import { captionDrop, NO_OVERLAYS, notesInset, type Overlays } from './stageLayout';
import TrueScaleButton from './TrueScaleButton';

interface Props {
  /** Told the room that the notes take, so that no label is drawn under them. */
  overlays: SharedValue<Overlays>;
  pageHeight: number;
}

function playingEffect({ sweep, settled }: SessionState): string | undefined {
  if (!sweep || !('key' in sweep.address)) return undefined;
  const { owner, piece, key } = sweep.address;
  return coefficientEffects[settled.functions[owner].pieces[piece].family][key];
}

const sizeOf = ({ nativeEvent: { layout } }: LayoutChangeEvent): Area => ({
  width: layout.width,
  height: layout.height,
});

/** At the foot of the canvas: a hint, an offer, what the playing coefficient does or else the caption, and 1 : 1. */
export default function CanvasNotes({ overlays, pageHeight }: Props): ReactElement {
  const { frameKeyPoints, restage } = useSession();
  const hint = useSessionState((state) => state.hint);
  const effect = useSessionState(playingEffect);
  const editing = useSessionState((state) => state.editing !== null);
  const offersKeyPoints = useSessionState((state) => state.keyPointsHidden && !state.sweep);
  const [notes, setNotes] = useState(NO_OVERLAYS.notes);
  const [caption, setCaption] = useState(NO_OVERLAYS.caption);

  useEffect(() => overlays.set({ caption, notes, editing }), [caption, editing, notes, overlays]);
  const hasCaption = caption.height > 0;
  useEffect(() => {
    // The view is read a frame later, once the stage has followed.
    scheduleOnUI(() => {
      requestAnimationFrame(() => scheduleOnRN(restage));
    });
  }, [hasCaption, editing, restage]);

  return (
    <View style={[styles.foot, { paddingRight: notesInset(pageHeight) }]}>
      <View style={styles.words}>
        <View
          style={[styles.notes, effect !== undefined && styles.wide]}
          onLayout={(event) => setNotes(sizeOf(event))}
        >
          {offersKeyPoints && !editing && (
            <PillButton
              small
              tone="pale"
              icon="fit-to-screen-outline"
              label={graphStrings.showKeyPoints}
              style={styles.spaced}
              onPress={frameKeyPoints}
            />
          )}
          {hint && (
            <AlertText style={[styles.note, styles.hint]} maxFontSizeMultiplier={1.5}>
              {hint}
            </AlertText>
          )}
          {effect && (
            <View style={[styles.note, styles.wide]}>
              <SentenceView sentence={effect} size={14} />
            </View>
          )}
        </View>
        <View
          style={[styles.caption, hasCaption && { marginBottom: -captionDrop(pageHeight) }]}
          onLayout={(event) => setCaption(sizeOf(event))}
        >
          {!editing && <Caption />}
        </View>
      </View>
      {!editing && <TrueScaleButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingLeft: space.s,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  notes: { maxWidth: '100%', alignItems: 'flex-start', pointerEvents: 'box-none' },
  // As wide as the row, so that Δ can change its length in a drag without a new stage.
  caption: { alignSelf: 'stretch', alignItems: 'flex-start', pointerEvents: 'none' },
  wide: { alignSelf: 'stretch' },
  spaced: { marginBottom: space.xs },
  note: {
    pointerEvents: 'none',
    marginBottom: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  hint: { ...typography.small, fontWeight: '700', backgroundColor: colours.yellow },
});
