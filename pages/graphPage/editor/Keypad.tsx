import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ERASE } from '../../../utils/maths/typing/pressKey';
import { space } from '../../../utils/theme';
import Key from './Key';

interface Props {
  rows: string[][];
  /** What keys say, where that is not their name. */
  faces?: Record<string, string>;
  onKey: (name: string) => void;
  /** Called when Delete is held. */
  onClear: () => void;
}

/** A phone's own keyboards hide the signs of maths, and its number pads have no fraction bar. */
export default function Keypad({ rows, faces, onKey, onClear }: Props): ReactElement {
  return (
    <View style={styles.pad}>
      {rows.map((row, line) => (
        <View key={line} style={styles.row}>
          {row.map((name, place) => (
            <Key
              key={place}
              name={name}
              face={faces?.[name]}
              onKey={onKey}
              onHold={name === ERASE ? onClear : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: space.xs },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
});
