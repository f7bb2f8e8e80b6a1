import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { clamp } from '../../../utils/maths/clamp';
import { tappedAt } from '../../../utils/maths/typing/typedLines';
import { useOwnWidth } from '../../../utils/screen/useOwnWidth';
import { editorStrings } from '../../../utils/strings/editor';
import type { Editor } from './createEditor';
import { fitText } from './fitText';
import TypedText from './TypedText';
import { useHiddenInput } from './useHiddenInput';

interface Props {
  editor: Editor;
  height: number;
}

/** The typeset text, under an unseen input that takes a keyboard, a paste and a screen reader. */
export default function EntryField({ editor, height }: Props): ReactElement {
  const draft = useStore(editor.store, (state) => state.draft);
  const [width, measuring] = useOwnWidth();
  const { inputProps, ignoreEchoes } = useHiddenInput(editor);
  const fitted = fitText(draft, width, height);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onBegin(ignoreEchoes)
    .onEnd(({ x, y }) => {
      ignoreEchoes();
      const { cells, size, top, lineHeight, firstLine, lines } = fitted;
      const line = firstLine + clamp(Math.floor((y - top) / lineHeight), 0, lines - 1);
      editor.setDraft(tappedAt(draft.text, cells, line, (x * 1000) / size));
    });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <View {...measuring} style={{ height }}>
          <TypedText draft={draft} fitted={fitted} />
          <TextInput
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
            {...inputProps}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // iOS gives no touches to a view that is fainter, and a long press must reach it to paste.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
