import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import NotationView from '../../../components/typeset/NotationView';
import { equalsText } from '../../../utils/maths/exact/points';
import type { TableColumn } from '../../../utils/maths/families/types';
import { type Notation, plain } from '../../../utils/maths/notation/notation';
import type { Quantity } from '../../../utils/maths/notation/numberText';
import { toolStrings } from '../../../utils/strings/graphTools';
import { colours, radius, typography } from '../../../utils/theme';

interface Props {
  variable: string;
  name: Notation;
  columns: TableColumn[];
}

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

export default function ValueTable({ variable, name, columns }: Props): ReactElement {
  return (
    <View testID="graph-table" style={styles.table}>
      <View style={styles.names}>
        <Column x={variable} y={<NotationView notation={name} />} />
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.columns}>
        {columns.map(({ x, y }, index) => (
          <Column
            key={index}
            x={cellText(x)}
            y={
              y ? (
                <NotationView notation={cellText(y)} />
              ) : (
                <Text style={typography.caption}>{toolStrings.undefinedValue}</Text>
              )
            }
            label={plain(
              `${equalsText(variable, x)}, ${y ? equalsText(name, y) : `${name} ${toolStrings.undefinedValue}`}`,
            )}
          />
        ))}
      </ScrollView>
    </View>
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
});
