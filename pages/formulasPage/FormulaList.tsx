import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import FormulaCard from '../../components/lesson/FormulaCard';
import type { Typesetting } from '../../Types';
import { space } from '../../utils/theme';
import ChapterHeading from './ChapterHeading';
import type { FormulaRow } from './formulaRows';

interface Props {
  rows: FormulaRow[];
  typesetting: Typesetting;
}

/** A screenful. */
export const FIRST_CARDS = 5;

export default function FormulaList({ rows, typesetting }: Props): ReactElement {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) =>
        'heading' in item ? (
          <ChapterHeading title={item.heading} term={item.term} />
        ) : (
          <View style={styles.card}>
            <FormulaCard formula={item} typesetting={typesetting} />
          </View>
        )
      }
      stickyHeaderIndices={rows.flatMap((row, index) => ('heading' in row ? index : []))}
      initialNumToRender={FIRST_CARDS + 1}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.s },
  card: { paddingHorizontal: space.l, paddingTop: 2, paddingBottom: space.s - 2 },
});
