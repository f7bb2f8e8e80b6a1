import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { retyped } from '../../../utils/maths/typing/draft';
import { useSession } from '../session/session';
import type { Editor } from './createEditor';

interface HiddenInput {
  inputProps: TextInputProps & { ref: RefObject<TextInput | null> };
  ignoreEchoes: () => void;
}

/** After a tap or a key of the keypad, the input reports a caret of its own, which is not where ours is drawn. */
const ECHO_MS = 250;

/** Keeps a real text input and the editor's draft in step. */
export function useHiddenInput(editor: Editor): HiddenInput {
  const { setEditing } = useSession();
  const ref = useRef<TextInput>(null);
  const deafUntil = useRef(0);
  const { store, setDraft } = editor;

  useEffect(
    () =>
      store.subscribe(({ draft }, before) => {
        if (draft.text !== before.draft.text) deafUntil.current = Date.now() + ECHO_MS;
        // A pressed button takes the focus on the web, and a hardware keyboard needs it back.
        ref.current?.focus();
      }),
    [store],
  );

  const inputProps: HiddenInput['inputProps'] = {
    ref,
    onChangeText: (text) => {
      setDraft(retyped(store.getState().draft, text));
      deafUntil.current = 0;
    },
    onSelectionChange: ({
      nativeEvent: {
        selection: { start, end },
      },
    }) => {
      const { text, from, to } = store.getState().draft;
      if (start === from && end === to) return;
      const isEcho = start === end && Date.now() < deafUntil.current;
      setDraft(isEcho ? { text, from, to } : { text, from: start, to: end });
    },
    onKeyPress: ({ nativeEvent: { key } }) => {
      deafUntil.current = 0;
      if (key === 'Escape') setEditing(null);
    },
    onSubmitEditing: editor.confirm,
  };
  return { inputProps, ignoreEchoes: () => void (deafUntil.current = Date.now() + ECHO_MS) };
}
