import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Stretch } from '../../utils/search/excerpt';
import { colours } from '../../utils/theme';

interface Props {
  stretches: Stretch[];
}

/** Goes inside a `Text`, and highlights what a query matched. */
export default function MarkedText({ stretches }: Props): ReactNode {
  return stretches.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700', color: colours.ink, backgroundColor: colours.pale },
});
