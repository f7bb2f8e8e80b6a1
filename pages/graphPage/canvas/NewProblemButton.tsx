import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Icon from '../../../components/controls/Icon';
import Tappable from '../../../components/controls/Tappable';
import { EMPTY_GRAPH } from '../../../utils/maths/graph/graph';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, shadows, TOUCH_SIZE } from '../../../utils/theme';
import { useSession } from '../session/session';

/** Clears the typed canvas and opens the keypad. It has a word, since the canvas reopens on the last problem. */
export default function NewProblemButton(): ReactElement {
  const { edit, setEditing } = useSession();
  function startAfresh(): void {
    edit(() => EMPTY_GRAPH, { frame: true });
    setEditing({ kind: 'new' });
  }
  return (
    <Tappable aria-label={graphStrings.newProblem} style={styles.button} onPress={startAfresh}>
      <Icon name="plus" size={18} />
      <Text allowFontScaling={false} style={styles.word}>
        {graphStrings.newProblemShort}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    ...shadows.floating,
  },
  word: { marginTop: -2, fontSize: 11, lineHeight: 14, color: colours.ink },
});
