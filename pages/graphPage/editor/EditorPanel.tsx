import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { SQUARE } from '../../../utils/maths/typing/pressKey';
import { useBackButton } from '../../../utils/screen/useBackButton';
import { editorStrings } from '../../../utils/strings/editor';
import { entryStrings } from '../../../utils/strings/valueEntry';
import { colours, radius, space, TOUCH_SIZE } from '../../../utils/theme';
import { type Editing, useSession } from '../session/session';
import { createEditor } from './createEditor';
import EditorButtons from './EditorButtons';
import EntryField from './EntryField';
import EntryNote from './EntryNote';
import FormPicker from './FormPicker';
import Keypad from './Keypad';
import { CONFIRM, layerKeys } from './keys';

interface Props {
  editing: Editing;
}

const SHORT_SCREEN = 700;
const KEY_ROWS = 5;
const ROOMY_KEY = 48;

/** Its height never changes, so that no key moves under a finger. A keystroke renders only the card. */
export default function EditorPanel({ editing }: Props): ReactElement {
  const session = useSession();
  const [editor] = useState(() => createEditor(session, editing));
  const layer = useStore(editor.store, (state) => state.layer);
  const variable = useStore(editor.store, (state) => state.variable);
  const adds = useStore(editor.store, ({ outcome }) => 'graph' in outcome && outcome.addedInstead);
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  useBackButton(() => session.setEditing(null));
  useEffect(() => {
    if (editing.kind === 'throughPoints') session.preview(editor.base());
    return editor.leave;
  }, [editing.kind, editor, session]);

  return (
    <View style={styles.panel}>
      <View style={styles.card}>
        <EntryField editor={editor} height={isShort ? TOUCH_SIZE : 56} />
        <EntryNote editor={editor} />
      </View>
      <EditorButtons editor={editor} />
      <View style={{ height: KEY_ROWS * ((isShort ? TOUCH_SIZE : ROOMY_KEY) + space.xs) - space.xs }}>
        {layer === 'forms' ? (
          <FormPicker editor={editor} />
        ) : (
          <Keypad
            rows={layerKeys(layer, variable)}
            faces={{ [CONFIRM]: adds ? editorStrings.add : entryStrings.confirm, [SQUARE]: `${variable}²` }}
            onKey={editor.press}
            onClear={editor.clear}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  card: { paddingHorizontal: space.m, borderRadius: radius.row, backgroundColor: colours.card },
});
