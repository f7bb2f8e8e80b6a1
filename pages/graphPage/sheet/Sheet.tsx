import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Tappable from '../../../components/controls/Tappable';
import UnderlineTabs from '../../../components/controls/UnderlineTabs';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, COLUMN_WIDTH, gradients, radius, space, TOUCH_SIZE } from '../../../utils/theme';
import { useSession } from '../session/session';
import { NOTES_LIFT } from '../canvas/useStage';
import CompareTab from './CompareTab';
import FeaturesTab from './FeaturesTab';
import SlidersTab from './SlidersTab';
import TableTab from './TableTab';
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
type Tab = keyof typeof BODIES;
const TABS = (Object.keys(BODIES) as Tab[]).map((key) => ({ key, label: graphStrings.tabs[key] }));
const LARGEST_SHARE = 0.5;
/** Half of a tablet would be mostly empty. */
const LARGEST_HEIGHT = 480;
/** The grab bar's target starts above the sheet, so that the sheet need not be taller for it. */
const GRAB_DEPTH = TOUCH_SIZE - NOTES_LIFT;

export default function Sheet({ pageHeight, cover, children }: Props): ReactElement {
  const { plot, play } = useSession();
  const [tab, setTab] = useState<Tab>('sliders');
  const [header, setHeader] = useState(GRAB_DEPTH + TOUCH_SIZE + space.xs);
  const [content, setContent] = useState<number | null>(null);
  const { bottom } = useSafeAreaInsets();
  const tallest = Math.min(LARGEST_HEIGHT, Math.round(pageHeight * LARGEST_SHARE));
  // These two grow and shrink with the numbers, and the canvas must not bob during a drag.
  const steady = tab === 'features' || tab === 'compare';
  const full = steady ? tallest : content && Math.min(tallest, Math.round(header + content));
  const { open, setOpen, bodyShown, drag } = useSheetMotion(cover, header + bottom + space.xs, full);
  const position = useAnimatedStyle(
    () => ({ transform: [{ translateY: tallest - cover.get() }] }),
    [tallest],
  );

  function select(next: Tab): void {
    play(null);
    plot.tableShown.set(next === 'table');
    setTab(next);
    setOpen(true);
  }

  return (
    <Animated.View style={[styles.carriage, position]}>
      <View style={styles.seeThrough}>{children}</View>
      <View style={[styles.seeThrough, { height: NOTES_LIFT + tallest }]}>
        <LinearGradient testID="graph-sheet" colors={gradients.tile} style={styles.sheet} />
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
            <View style={styles.column}>
              <UnderlineTabs onBlue tabs={TABS} current={tab} onSelect={select} />
            </View>
          </View>
        </GestureDetector>
        {bodyShown && (
          <ScrollView key={tab} keyboardShouldPersistTaps="handled">
            {/* A keypad opened while the sheet shuts would go with it. */}
            <View
              aria-hidden={!open}
              style={[styles.column, styles.body, !open && styles.inert, { paddingBottom: bottom + space.s }]}
              onLayout={(event) =>
                event.nativeEvent.layout.height > 0 && setContent(event.nativeEvent.layout.height)
              }
            >
              {BODIES[tab]}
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
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { alignItems: 'center', paddingBottom: space.xs },
  grab: { width: 120, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 5 },
  bar: { width: 72, height: 5, borderRadius: radius.pill, backgroundColor: colours.card },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.s },
  body: { gap: 6, paddingTop: space.xs },
});
