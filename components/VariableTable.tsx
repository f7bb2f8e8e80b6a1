import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formula, Typesetting } from '../Types';
import { readingStrings } from '../utils/strings/reading';
import { colours, space } from '../utils/theme';
import Card from './Card';
import RichTextView from './RichTextView';
import SectionHeading from './SectionHeading';

interface Props {
  variables: Formula['variables'];
  typesetting: Typesetting;
}

export default function VariableTable({ variables, typesetting }: Props): ReactElement | null {
  if (variables.length === 0) return null;
  return (
    <>
      <SectionHeading title={readingStrings.variables} />
      <Card style={styles.table}>
        {variables.map(({ symbol, meaning }, index) => (
          <View key={symbol} style={[styles.row, index > 0 && styles.ruled]}>
            <View style={styles.symbol}>
              <RichTextView text={`$${symbol}$`} typesetting={typesetting} colour={colours.primary} />
            </View>
            <View style={styles.meaning}>
              <RichTextView text={meaning} typesetting={typesetting} />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  ruled: { borderTopWidth: 1, borderTopColor: colours.divider },
  symbol: { flex: 1 },
  meaning: { flex: 2.5 },
});
