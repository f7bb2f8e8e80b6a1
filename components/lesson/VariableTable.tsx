import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Formula, Typesetting } from '../../Types';
import { readingStrings } from '../../utils/strings/reading';
import { colours, space, typography } from '../../utils/theme';
import Card from '../cards/Card';
import RichTextView from '../typeset/RichTextView';
import SectionHeading from '../page/SectionHeading';

interface Props {
  variables: Formula['variables'];
  typesetting: Typesetting;
}

export default function VariableTable({ variables, typesetting }: Props): ReactElement | null {
  const em = typography.body.fontSize * useWindowDimensions().fontScale;
  if (variables.length === 0) return null;
  const widths = variables.map(({ symbol }) =>
    (typesetting.inline[symbol] ?? []).reduce((sum, { box }) => sum + box[0], 0),
  );
  const column = { width: (Math.max(...widths) / 1000 + 1) * em };
  return (
    <>
      <SectionHeading title={readingStrings.variables} />
      <Card style={styles.table}>
        {variables.map(({ symbol, meaning }, index) => (
          <View key={symbol} style={[styles.row, index > 0 && styles.ruled]}>
            <View style={[styles.symbol, column]}>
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
  symbol: { maxWidth: '45%' },
  meaning: { flex: 1 },
});
