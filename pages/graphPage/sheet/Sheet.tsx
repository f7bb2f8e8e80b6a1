import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Tappable from '../../../components/controls/Tappable';
import UnderlineTabs from '../../../components/controls/UnderlineTabs';
import { selectedFunction } from '../../../utils/maths/graph/graph';
import { coefficientLetters } from '../../../utils/maths/graph/letters';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, COLUMN_WIDTH, radius, space, TOUCH_SIZE } from '../../../utils/theme';
import { NOTES_LIFT } from '../canvas/stageLayout';
import EntryEditor from '../editor/EntryEditor';
import { useSession, useSessionState } from '../session/session';
import CompareTab from './CompareTab';
import EntryChips from './EntryChips';
import FeaturesTab from './FeaturesTab';
import SlidersTab from './SlidersTab';
import TableTab from './TableTab';
import { useContentHeight } from './useContentHeight';
import { useSheetMotion } from './useSheetMotion';

interface Props {
  pageHeight: number;
  cover: SharedValue<number>;
  /** Rides on the sheet's top edge. */
  children: ReactNode;
}

const BODIES = {
  sliders: <SlidersTab />,
  features: <FeaturesTab />,
  table: <TableTab />,
  compare: <CompareTab />,
};
const CHIPS = <EntryChips />;
const EDITOR = <EntryEditor />;
type Tab = keyof typeof BODIES;
const TABS = (Object.keys(BODIES) as Tab[]).map((key) => ({ key, label: graphStrings.tabs[key] }));
const LARGEST_SHARE = 0.5;
/** The keypad needs more, and leaves a strip of the canvas. */
const EDITOR_SHARE = 0.76;
/** Half of a tablet would be mostly empty. */
const LARGEST_HEIGHT = 480;
/** The grab bar's target starts above the sheet, so that the sheet need not be taller for it. */
const GRAB_DEPTH = TOUCH_SIZE - NOTES_LIFT;

export default function Sheet({ pageHeight, cover, children }: Props): ReactElement {
  const { plot, store, play, setHighlight } = useSession();
  const editing = useSessionState((state) => state.editing !== null);
  const [tab, setTab] = useState<Tab>('sliders');
  const [header, setHeader] = useState(GRAB_DEPTH + TOUCH_SIZE + space.xs);
  const { bottom } = useSafeAreaInsets();
  const share = editing ? pageHeight * EDITOR_SHARE : Math.min(LARGEST_HEIGHT, pageHeight * LARGEST_SHARE);
  const tallest = Math.round(share);
  const { content, measuring } = useContentHeight();
  const full = content && Math.min(tallest, Math.round(header + content));
  const { open, setOpen, bodyShown, sliding, drag } = useSheetMotion(cover, header + bottom + space.xs, full);
  const position = useAnimatedStyle(
    () => ({ transform: [{ translateY: tallest - cover.get() }] }),
    [tallest],
  );

  useEffect(() => plot.tableShown.set(tab === 'table' && !editing), [editing, plot, tab]);
  useEffect(
    () =>
      store.subscribe((state, before) => {
        // The pupil has just asked for a length or an area.
        if (state.settled.figures.length > before.settled.figures.length) setTab('compare');
        if (state.editing === before.editing) return;
        setOpen(true);
        // Solve and the letters' sliders are what comes next.
        if (coefficientLetters(selectedFunction(state.settled)?.pieces ?? []).length > 0) setTab('sliders');
      }),
    [setOpen, store],
  );

  function select(next: Tab): void {
    play(null);
    setHighlight(null);
    setTab(next);
    setOpen(true);
  }

  return (
    <Animated.View style={[styles.carriage, position]}>
      <View style={styles.seeThrough}>{children}</View>
      <View style={[styles.seeThrough, { height: NOTES_LIFT + tallest }]}>
        <View testID="graph-sheet" aria-busy={sliding} style={styles.sheet} />
        <GestureDetector gesture={drag}>
          <View
            collapsable={false}
            style={styles.header}
            onLayout={(event) => setHeader(event.nativeEvent.layout.height - NOTES_LIFT)}
          >
            <Tappable
              aria-label={open ? graphStrings.collapse : graphStrings.expand}
              style={styles.grab}
              onPress={() => setOpen(!open)}
            >
              <View style={styles.bar} />
            </Tappable>
            {!editing && (
              <View style={styles.column}>
                <UnderlineTabs onBlue tabs={TABS} current={tab} onSelect={select} />
              </View>
            )}
          </View>
        </GestureDetector>
        {/* What has been typed stays when the sheet is shut. */}
        {(bodyShown || editing) && (
          <ScrollView key={editing ? 'editor' : tab} keyboardShouldPersistTaps="handled">
            {/* A keypad opened while the sheet shuts would go with it. */}
            <View
              aria-hidden={!open}
              style={[styles.column, styles.body, !open && styles.inert, { paddingBottom: bottom + space.s }]}
              {...measuring}
            >
              {editing ? EDITOR : CHIPS}
              {!editing && BODIES[tab]}
            </View>
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  carriage: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  seeThrough: { pointerEvents: 'box-none' },
  sheet: {
    ...StyleSheet.absoluteFill,
    top: NOTES_LIFT,
    // It reaches past the foot, which a sheet that is shrinking has not come down to yet.
    bottom: -LARGEST_HEIGHT,
    backgroundColor: colours.primary,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { alignItems: 'center', paddingBottom: space.xs },
  grab: { width: 120, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 5 },
  bar: { width: 72, height: 5, borderRadius: radius.pill, backgroundColor: colours.card },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.s },
  body: { gap: 6, paddingTop: space.xs },
});
