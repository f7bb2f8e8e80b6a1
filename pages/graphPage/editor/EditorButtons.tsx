import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import PillButton from '../../../components/controls/PillButton';
import RoundButton from '../../../components/controls/RoundButton';
import { withoutTarget } from '../../../utils/maths/entries/applyEntry';
import type { Draft } from '../../../utils/maths/typing/draft';
import { likelyVariable } from '../../../utils/maths/typing/reading';
import * as templates from '../../../utils/maths/typing/templates';
import { commonStrings } from '../../../utils/strings/common';
import { editorStrings } from '../../../utils/strings/editor';
import { space } from '../../../utils/theme';
import { useSession } from '../session/session';
import type { Editor } from './createEditor';

interface Props {
  editor: Editor;
}

/** Writes what has a syntax: a range, a piece, a point or a form. It offers what suits the text so far. */
export default function EditorButtons({ editor }: Props): ReactElement {
  const { edit, setEditing, preset } = useSession();
  const { store, target, setDraft } = editor;
  const { forPoints, offersForms, ranged, whole, hasRoom } = useStore(
    store,
    useShallow(({ draft: { text }, throughPoints }) => ({
      forPoints: throughPoints || text === '' || templates.endsInPoint(text),
      offersForms: !target && (throughPoints || text === ''),
      ranged: templates.hasRange(text),
      whole: templates.isWholeOnly(text),
      hasRoom: templates.hasRoomForPiece(text),
    })),
  );
  const isRemovable = target && !(preset && target.kind === 'function' && target.index === 0);

  function write(change: (draft: Draft, variable: string) => Draft): void {
    const { draft, variable, outcome } = store.getState();
    setDraft(change(draft, ('graph' in outcome && likelyVariable(outcome.entries)) || variable));
    store.setState({ layer: 'main' });
  }

  function remove(): void {
    if (target) edit((graph) => withoutTarget(graph, target));
    setEditing(null);
  }

  const pill = { small: true, inFooter: true, tone: 'white' } as const;
  const names = (): string[] => editor.base().points.map(({ name }) => name);
  return (
    <View style={styles.row}>
      <RoundButton floating icon="close" label={commonStrings.cancel} onPress={() => setEditing(null)} />
      {forPoints && (
        <PillButton
          {...pill}
          key="point"
          label={editorStrings.point}
          onPress={() => write(({ text }) => templates.withPoints(text, 1, names()))}
        />
      )}
      {offersForms && (
        <PillButton
          {...pill}
          label={editorStrings.forms}
          onPress={() => store.setState({ layer: 'forms', throughPoints: true })}
        />
      )}
      {!forPoints && !ranged && (
        <PillButton
          {...pill}
          label={editorStrings.range}
          onPress={() => write(({ text }, x) => templates.withRange(text, x))}
        />
      )}
      {!forPoints && ranged && (
        <PillButton
          {...pill}
          role="switch"
          aria-checked={whole}
          icon={whole ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={editorStrings.wholeOnly}
          onPress={() =>
            write((draft, x) => templates.withWholeToggled(draft, x + editorStrings.numberKinds.whole))
          }
        />
      )}
      {!forPoints && (
        <PillButton
          {...pill}
          disabled={!hasRoom}
          label={editorStrings.piece}
          onPress={() => write(({ text }, x) => templates.withPiece(text, x))}
        />
      )}
      {isRemovable && (
        <RoundButton floating icon="trash-can-outline" label={editorStrings.remove} onPress={remove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
});
