import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Icon from '../../../components/controls/Icon';
import Tappable from '../../../components/controls/Tappable';
import { caretAt } from '../../../utils/maths/typing/draft';
import { editorStrings } from '../../../utils/strings/editor';
import { colours, space, typography } from '../../../utils/theme';
import type { Editor } from './createEditor';

interface Props {
  editor: Editor;
  text: string;
}

/** Offers the text that was cleared, or left without OK. */
export default function BringBack({ editor, text }: Props): ReactElement {
  function bringBack(): void {
    editor.setDraft(caretAt(text, text.length));
    editor.store.setState({ layer: 'main' });
  }
  return (
    <Tappable style={styles.button} onPress={bringBack}>
      <Icon name="history" size={18} colour={colours.primary} />
      <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.words}>
        {editorStrings.bringBack(text)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The target reaches up into the field, so that the card is no taller for it.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -space.s,
    paddingTop: space.s,
  },
  words: { ...typography.small, flexShrink: 1, color: colours.primary },
});
