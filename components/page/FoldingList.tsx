import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Group } from '../../utils/study/days';
import { pagePadding, space } from '../../utils/theme';
import FoldHeading from './FoldHeading';

interface Props<Item> {
  groups: Group<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list in groups that fold away. */
export default function FoldingList<Item>(props: Props<Item>): ReactElement {
  const { groups, keyOf, renderRow, header, empty, onEndReached } = props;
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const sections = useMemo(
    () => groups.map((group) => ({ ...group, data: folded[group.key] ? [] : group.items })),
    [groups, folded],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      renderSectionHeader={({ section: { key, title, items } }) => (
        <FoldHeading
          title={title}
          count={String(items.length)}
          open={!folded[key]}
          onPress={() => setFolded({ ...folded, [key]: !folded[key] })}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...pagePadding, paddingTop: 0 },
  row: { paddingBottom: space.s },
});
