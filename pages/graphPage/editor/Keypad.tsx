import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '../../../components/controls/Icon';
import Tappable from '../../../components/controls/Tappable';
import { entryStrings } from '../../../utils/strings/valueEntry';
import { colours, radius, typography } from '../../../utils/theme';
import { ERASE } from './keys';

interface Props {
  rows: string[][];
  onKey: (character: string) => void;
}

/** A phone's own number pads have no fraction bar, and some have no minus. */
export default function Keypad({ rows, onKey }: Props): ReactElement {
  return (
    <View style={styles.pad}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((key) =>
            key === ERASE ? (
              <Tappable
                key={key}
                repeats
                aria-label={entryStrings.erase}
                style={[styles.key, styles.sign]}
                onPress={() => onKey(key)}
              >
                <Icon name="backspace-outline" size={22} />
              </Tappable>
            ) : (
              <Tappable
                key={key}
                repeats
                style={[styles.key, '/−π'.includes(key) && styles.sign]}
                onPress={() => onKey(key)}
              >
                <Text style={styles.face} maxFontSizeMultiplier={1.5}>
                  {key}
                </Text>
              </Tappable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colours.chip,
  },
  sign: { backgroundColor: colours.pale },
  face: { ...typography.title, fontWeight: '400' },
});
