import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import AlertText from '../../../components/controls/AlertText';
import NotationView from '../../../components/typeset/NotationView';
import { plain } from '../../../utils/maths/notation/notation';
import { BLANK } from '../../../utils/maths/typing/draft';
import { likelyVariable, readingOf } from '../../../utils/maths/typing/reading';
import { editorStrings } from '../../../utils/strings/editor';
import { faultText } from '../../../utils/strings/entries';
import { colours, typography } from '../../../utils/theme';
import BringBack from './BringBack';
import type { Editor } from './createEditor';

interface Props {
  editor: Editor;
}

const HEIGHT = 36;
const LARGEST_FONT_SCALE = 1.3;

/** Under the typed text: how it is read, what it lacks, or why it was refused. */
export default function EntryNote({ editor }: Props): ReactElement {
  const { draft, outcome, complaint, layer, throughPoints, dropped } = useStore(editor.store);
  if (dropped && !complaint && (draft.text === '' || draft.text === editor.original))
    return <BringBack editor={editor} text={dropped} />;

  function hint(): string | null {
    if (layer === 'forms') return editorStrings.pickForm;
    if (throughPoints && /^(y=)?$/.test(draft.text)) return editorStrings.ownFormHint;
    if (draft.text === '') return editorStrings.example;
    if (draft.text[draft.from] === BLANK)
      return /[<≤]/.test(draft.text.slice(draft.from - 1, draft.to + 1))
        ? editorStrings.openEnds
        : editorStrings.fillBlanks;
    if ('fault' in outcome)
      return outcome.fault.cause === 'empty' ? editorStrings.fillBlanks : faultText(outcome.fault);
    const idle = likelyVariable(outcome.entries);
    if (idle) return editorStrings.notTheVariable(idle, outcome.graph.variable);
    if (!outcome.addedInstead) return null;
    return editorStrings.addedInstead(plain(readingOf(outcome.entries, outcome.graph.variable)));
  }

  const words = hint();
  let note: ReactNode = (
    <Text style={styles.words} maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
      {words}
    </Text>
  );
  if (complaint)
    note = (
      <AlertText style={styles.complaint} maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
        {complaint}
      </AlertText>
    );
  else if (!words && 'graph' in outcome)
    note = (
      <NotationView
        notation={readingOf(outcome.entries, outcome.graph.variable)}
        size={15}
        colour={colours.muted}
      />
    );

  return (
    <ScrollView
      testID="entry-note"
      horizontal={!complaint && !words}
      style={styles.note}
      contentContainerStyle={styles.content}
    >
      {note}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  note: { height: HEIGHT, flexGrow: 0 },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  words: { ...typography.caption, flexShrink: 1, lineHeight: 16 },
  complaint: { flexShrink: 1, fontSize: 13, lineHeight: 16 },
});
