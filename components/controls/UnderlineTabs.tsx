import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, space, typography } from '../../utils/theme';
import Tappable from './Tappable';

interface Props<Key> {
  tabs: { key: Key; label: string }[];
  current: Key;
  onSelect: (key: Key) => void;
  /** White, for use on the blue sheet. */
  onBlue?: boolean;
}

export default function UnderlineTabs<Key extends string>(props: Props<Key>): ReactElement {
  const { tabs, current, onSelect, onBlue } = props;
  const underline = { borderBottomColor: onBlue ? colours.card : colours.primary };
  return (
    <View role="tablist" style={[styles.list, !onBlue && styles.ruled]}>
      {tabs.map(({ key, label }) => (
        <Tappable
          key={key}
          role="tab"
          aria-selected={key === current}
          onPress={() => onSelect(key)}
          style={[styles.tab, key === current && underline]}
        >
          <Text style={[key === current ? typography.heading : typography.body, onBlue && styles.white]}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  white: { color: colours.card },
});
