import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { mistakeStrings } from '../../utils/strings/mistakes';
import { colours, space } from '../../utils/theme';
import PillButton from '../controls/PillButton';

interface Props {
  onPress: () => void;
}

export default function ShowSolutionButton({ onPress }: Props): ReactElement {
  return (
    <PillButton
      icon="eye-outline"
      label={mistakeStrings.showSolution}
      tone="white"
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.s, borderWidth: 1, borderColor: colours.primary },
});
