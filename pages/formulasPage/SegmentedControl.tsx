import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import { colours, NARROW_WIDTH, radius, shadows, space, typography } from '../../utils/theme';

interface Props<Key extends string> {
  labels: Record<Key, string>;
  current: Key;
  onSelect: (key: Key) => void;
}

export default function SegmentedControl<Key extends string>(props: Props<Key>): ReactElement {
  const { labels, current, onSelect } = props;
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View role="tablist" style={[styles.control, narrow && styles.edgeToEdge]}>
      {(Object.keys(labels) as Key[]).map((key) => (
        <Tappable
          key={key}
          role="tab"
          aria-selected={key === current}
          onPress={() => onSelect(key)}
          style={[styles.segment, key === current && styles.chosen]}
        >
          <Text style={[styles.label, key === current && styles.chosenLabel]}>{labels[key]}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.l,
    marginBottom: space.s,
    borderRadius: radius.row,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  edgeToEdge: { marginHorizontal: space.xs },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.row },
  chosen: { backgroundColor: colours.primary },
  label: { ...typography.small, paddingHorizontal: 2, fontSize: 13 },
  chosenLabel: { color: colours.card },
});
