import type { ReactElement } from 'react';

import { useSessionState } from '../session/session';
import EditorPanel from './EditorPanel';

/** Each thing that is edited gets an editor of its own. */
export default function EntryEditor(): ReactElement | null {
  const editing = useSessionState((state) => state.editing);
  return editing && <EditorPanel key={JSON.stringify(editing)} editing={editing} />;
}
