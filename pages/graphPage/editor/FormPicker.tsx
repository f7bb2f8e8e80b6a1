import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import NotationView from '../../../components/typeset/NotationView';
import { caretAt, type Draft } from '../../../utils/maths/typing/draft';
import { formDraft, FORMS } from '../../../utils/maths/typing/forms';
import { editorStrings } from '../../../utils/strings/editor';
import { colours, radius, space, typography } from '../../../utils/theme';
import type { Editor } from './createEditor';

interface Props {
  editor: Editor;
}

/** Takes the keypad's place until a form is picked. */
export default function FormPicker({ editor }: Props): ReactElement {
  function start(draft: Draft): void {
    editor.clear();
    editor.setDraft(draft);
    editor.store.setState({ layer: 'main' });
  }
  return (
    <View style={styles.grid}>
      {FORMS.map((form) => (
        <Tappable key={form.id} style={styles.form} onPress={() => start(formDraft(form, editor.base()))}>
          <NotationView notation={`y = ${form.notation}`} size={15} />
          <Text maxFontSizeMultiplier={1.2} style={typography.caption}>
            {editorStrings.formNames[form.id]}
          </Text>
        </Tappable>
      ))}
      <Tappable style={[styles.form, styles.own]} onPress={() => start(caretAt('y=', 2))}>
        <Text maxFontSizeMultiplier={1.3} style={typography.body}>
          {editorStrings.ownForm}
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.xs },
  form: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colours.card,
  },
  own: { backgroundColor: colours.pale },
});
