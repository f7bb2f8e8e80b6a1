import { createStore, type StoreApi } from 'zustand';

import { contentSummary } from '../../../utils/content/bundledContent';
import { type Target, type Typed, withTyped } from '../../../utils/maths/entries/applyEntry';
import type { Fault } from '../../../utils/maths/entries/faults';
import { entryText } from '../../../utils/maths/entries/writeEntry';
import { EMPTY_GRAPH, type Graph } from '../../../utils/maths/graph/graph';
import { atNextBlank, BLANK, caretAt, type Draft } from '../../../utils/maths/typing/draft';
import { pressKey } from '../../../utils/maths/typing/pressKey';
import { soFar, withoutBlanks } from '../../../utils/maths/typing/templates';
import { editorStrings, inOwnWords } from '../../../utils/strings/editor';
import { faultText } from '../../../utils/strings/entries';
import type { Editing, Session } from '../session/session';
import { CONFIRM, type Layer, layerAfter, layerOpenedBy } from './keys';

interface EditorState {
  draft: Draft;
  /** What the text comes to so far. */
  outcome: Typed | { fault: Fault };
  variable: string;
  /** Why OK was refused. */
  complaint: string | null;
  /** Text that was left or cleared, and can be brought back. */
  dropped: string | undefined;
  layer: Layer | 'forms';
  throughPoints: boolean;
}

export interface Editor {
  store: StoreApi<EditorState>;
  target: Target | undefined;
  /** The text that it opened with. */
  original: string;
  /** The graph that the text is added to. */
  base: () => Graph;
  setDraft: (draft: Draft) => void;
  press: (key: string) => void;
  clear: () => void;
  confirm: () => void;
  /** Keeps unconfirmed text, however the editor was closed. */
  leave: () => void;
}

/** By the text that the editor opened with. */
const droppedTexts = new Map<string, string>();

export function createEditor(session: Session, editing: Editing): Editor {
  const target = 'index' in editing ? editing : undefined;
  const throughPoints = editing.kind === 'throughPoints';
  // Points left from the last problem would be solved with the new ones.
  const base = (): Graph => (throughPoints && !session.preset ? EMPTY_GRAPH : session.store.getState().graph);
  const typing = { presets: contentSummary.presets, target, family: session.preset?.family };
  const read = (text: string): EditorState['outcome'] => withTyped(base(), text, typing);
  const original = target ? inOwnWords(entryText(base(), target)) : '';
  let confirmed = false;

  const store = createStore<EditorState>(() => ({
    draft: caretAt(original, original.length),
    outcome: read(original),
    variable: base().variable,
    complaint: null,
    dropped: droppedTexts.get(original),
    layer: throughPoints ? 'forms' : 'main',
    throughPoints,
  }));

  function setDraft(draft: Draft): void {
    if (draft.text === store.getState().draft.text) return store.setState({ draft });
    const outcome = read(soFar(draft.text));
    // The last curve stays while the text is between two that can be drawn.
    if ('graph' in outcome) session.preview(outcome.graph);
    else if (outcome.fault.cause === 'empty') session.preview(base());
    const variable = 'graph' in outcome ? outcome.graph.variable : store.getState().variable;
    store.setState({
      draft,
      outcome,
      complaint: null,
      variable: draft.text === '' ? base().variable : variable,
    });
  }

  function confirm(): void {
    const { draft } = store.getState();
    const text = withoutBlanks(draft.text);
    if (text.includes(BLANK)) {
      const at = draft.text.search(/(?<![<≤])□(?![<≤])/);
      return store.setState({ draft: atNextBlank(draft.text, at), complaint: editorStrings.fillBlanks });
    }
    const outcome = read(text);
    if ('fault' in outcome) return store.setState({ complaint: faultText(outcome.fault) });
    confirmed = true;
    if (draft.text !== original) session.edit(() => outcome.graph, { frame: true });
    session.setEditing(null);
  }

  return {
    store,
    target,
    original,
    base,
    setDraft,
    confirm,
    press: (key) => {
      if (key === CONFIRM) return confirm();
      const { draft, layer, variable } = store.getState();
      if (layer === 'forms') return;
      const opened = layerOpenedBy(key, layer);
      if (!opened) setDraft(pressKey(draft, key, variable));
      store.setState({ layer: opened ?? layerAfter(key, layer, store.getState().draft.text) });
    },
    clear: () => {
      const { draft, dropped } = store.getState();
      store.setState({ dropped: draft.text || dropped });
      setDraft(caretAt('', 0));
    },
    leave: () => {
      const { text } = store.getState().draft;
      if (confirmed) droppedTexts.delete(original);
      else if (text !== original && text !== '') droppedTexts.set(original, text);
    },
  };
}
