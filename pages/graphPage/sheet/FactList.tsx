import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Feature, Highlight } from '../../../utils/maths/answers/types';
import { useSession, useSessionState } from '../session/session';
import FactRow from './FactRow';

interface Props {
  features: Feature[];
  testID?: string;
}

/** Rows of facts. A tap on one lights up its part of the figure, and another puts it out. */
export default function FactList({ features, testID }: Props): ReactElement {
  const { setHighlight, store } = useSession();
  const [tapped, setTapped] = useState<{ index: number; line: number; shows: Highlight }>();
  const highlight = useSessionState((state) => state.highlight);
  const lit = tapped?.shows === highlight ? tapped : undefined;

  // Read at the tap, so that a row need not render again when only its highlight has moved.
  const latest = useRef(features);
  useLayoutEffect(() => {
    latest.current = features;
  }, [features]);
  const show = useCallback(
    (index: number, line: number) => {
      const { readings, shows: whole } = latest.current[index];
      const shows = readings?.[line].shows ?? whole;
      if (!shows || shows === store.getState().highlight) return setHighlight(null);
      setTapped({ index, line, shows });
      setHighlight(shows);
    },
    [setHighlight, store],
  );
  useEffect(() => () => setHighlight(null), [setHighlight]);

  return (
    <View testID={testID} style={styles.rows}>
      {features.map((feature, index) => (
        <FactRow
          key={index}
          feature={feature}
          index={index}
          lit={lit?.index === index ? lit.line : null}
          onShow={show}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
