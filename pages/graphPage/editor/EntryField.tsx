import { type ReactElement, type RefObject, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { clamp } from '../../../utils/maths/clamp';
import { type Draft, retyped } from '../../../utils/maths/typing/draft';
import { tappedAt } from '../../../utils/maths/typing/typedLines';
import { useOwnWidth } from '../../../utils/screen/useOwnWidth';
import { editorStrings } from '../../../utils/strings/editor';
import { useSession } from '../session/session';
import type { Editor } from './createEditor';
import { fitText } from './fitText';
import TypedText from './TypedText';

interface Props {
  editor: Editor;
  input: RefObject<TextInput | null>;
  height: number;
}

/** For this long after a tap, the unseen input's own idea of where it was tapped is ignored. */
const TAP_ECHO_MS = 250;

/** The typeset text, under an unseen input that takes a keyboard, a paste and a screen reader. */
export default function EntryField({ editor, input, height }: Props): ReactElement {
  const { setEditing } = useSession();
  const draft = useStore(editor.store, (state) => state.draft);
  const [width, measuring] = useOwnWidth();
  const tappedTime = useRef(0);
  const fitted = fitText(draft, width, height);
  const now = (): Draft => editor.store.getState().draft;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onBegin(() => (tappedTime.current = Date.now()))
    .onEnd(({ x, y }) => {
      tappedTime.current = Date.now();
      const { cells, size, top, lineHeight, firstLine, lines } = fitted;
      const line = firstLine + clamp(Math.floor((y - top) / lineHeight), 0, lines - 1);
      editor.setDraft(tappedAt(draft.text, cells, line, (x * 1000) / size));
    });

  function select({ start, end }: { start: number; end: number }): void {
    const { text, from, to } = now();
    if (start === from && end === to) return;
    const isEcho = start === end && Date.now() - tappedTime.current < TAP_ECHO_MS;
    editor.setDraft(isEcho ? { text, from, to } : { text, from: start, to: end });
  }

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <View {...measuring} style={{ height }}>
          <TypedText draft={draft} fitted={fitted} />
          <TextInput
            ref={input}
            autoFocus
            aria-label={editorStrings.field}
            inputMode="none"
            autoCorrect={false}
            autoCapitalize="none"
            autoComplete="off"
            caretHidden
            submitBehavior="submit"
            value={draft.text}
            selection={{ start: draft.from, end: draft.to }}
            style={styles.input}
            onChangeText={(text) => editor.setDraft(retyped(now(), text))}
            onSelectionChange={(event) => select(event.nativeEvent.selection)}
            onKeyPress={(event) => event.nativeEvent.key === 'Escape' && setEditing(null)}
            onSubmitEditing={editor.confirm}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // iOS gives no touches to a view that is fainter, and a long press must reach it to paste.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
