import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import AlertText from '../../../components/controls/AlertText';
import { readingOf } from '../../../utils/maths/typing/reading';
import { draftHint } from '../../../utils/strings/draftHint';
import { editorStrings } from '../../../utils/strings/editor';
import { typography } from '../../../utils/theme';
import BringBack from './BringBack';
import type { Editor } from './createEditor';
import ReadingView from './ReadingView';

interface Props {
  editor: Editor;
}

/** Under the typed text: how it is read, what it lacks, or why it was refused. */
export default function EntryNote({ editor }: Props): ReactElement {
  const { draft, outcome, complaint, layer, throughPoints, dropped } = useStore(editor.store);

  function note(): ReactElement {
    if (complaint) return <AlertText style={styles.words}>{complaint}</AlertText>;
    if (dropped && (draft.text === '' || draft.text === editor.original))
      return <BringBack editor={editor} text={dropped} />;
    const formHint = layer === 'forms' ? editorStrings.pickForm : editorStrings.ownFormHint;
    const awaitsForm = layer === 'forms' || (throughPoints && /^(y=)?$/.test(draft.text));
    const hint = awaitsForm ? formHint : draftHint(draft, outcome);
    if (!hint && 'graph' in outcome)
      return <ReadingView notation={readingOf(outcome.entries, outcome.graph.variable)} />;
    return (
      <Text numberOfLines={2} maxFontSizeMultiplier={1.1} style={[typography.caption, styles.words]}>
        {hint}
      </Text>
    );
  }

  return (
    <View testID="entry-note" style={styles.note}>
      {note()}
    </View>
  );
}

const styles = StyleSheet.create({
  // Only a long refusal makes it taller, since that must be read whole.
  note: { minHeight: 36, justifyContent: 'center' },
  words: { fontSize: 13, lineHeight: 16 },
});
