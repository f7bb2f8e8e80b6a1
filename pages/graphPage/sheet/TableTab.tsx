import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import NotationView from '../../../components/typeset/NotationView';
import { familyOf } from '../../../utils/maths/families';
import { plain } from '../../../utils/maths/notation/notation';
import type { Quantity } from '../../../utils/maths/notation/numberText';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, space, typography } from '../../../utils/theme';
import { useSessionState } from '../session/session';

const CELL_HEIGHT = 48;

function cellText({ exact, text }: Quantity): string {
  return exact ? text : `≈ ${text}`;
}

function Column({ x, y, label }: { x: string; y: ReactNode; label?: string }): ReactElement {
  const height = CELL_HEIGHT * Math.min(useWindowDimensions().fontScale, 1.5);
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!label} style={styles.column}>
      <View style={[styles.cell, styles.upper, { height }]}>
        <NotationView notation={x} />
      </View>
      <View style={[styles.cell, { height }]}>{y}</View>
    </View>
  );
}

/** The textbook's table of values. The canvas marks its points. */
export default function TableTab(): ReactElement {
  const { preset, params } = useSessionState((state) => state.throttled.first);
  return (
    <>
      <View testID="graph-table" style={styles.table}>
        <View style={styles.names}>
          <Column x="x" y={<NotationView notation="y" />} />
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.columns}>
          {familyOf(preset)
            .table(params)
            .map(({ x, y }, index) => (
              <Column
                key={index}
                x={x.text}
                y={
                  y ? (
                    <NotationView notation={cellText(y)} />
                  ) : (
                    <Text style={typography.caption}>{graphStrings.undefinedValue}</Text>
                  )
                }
                label={`x = ${plain(x.text)}, y ${y ? plain(y.exact ? `= ${y.text}` : cellText(y)) : graphStrings.undefinedValue}`}
              />
            ))}
        </ScrollView>
      </View>
      <Text style={styles.hint}>{graphStrings.traceHint}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: colours.card,
  },
  names: { backgroundColor: colours.cell },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, borderRightWidth: 1, borderRightColor: colours.divider },
  cell: { minWidth: 36, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 5 },
  upper: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  // The foot of the sheet is too light for white words.
  hint: {
    ...typography.small,
    color: colours.card,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colours.primary,
  },
});
