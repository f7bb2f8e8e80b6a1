import { type ReactElement, useRef, useState } from 'react';
import { Linking, Text } from 'react-native';

import Dialog from '../../../components/controls/Dialog';
import { renderPng } from '../../../components/Plot/renderPng';
import RoundButton from '../../../components/controls/RoundButton';
import { graphStrings } from '../../../utils/strings/graph';
import { typography } from '../../../utils/theme';
import { showToast } from '../../../utils/screen/toast';
import { saveToPhotos } from './photoLibrary';
import { useSession } from '../session/session';

/** The second half of a double tap may arrive after a quick save is over. */
const DOUBLE_TAP_MS = 600;

export default function SaveImageButton(): ReactElement {
  const { plot, play } = useSession();
  const [denied, setDenied] = useState(false);
  const busy = useRef(false);

  async function save(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    // This also stores the graph: iOS may end the app when the pupil changes the permission in Settings.
    play(null);
    const shown = {
      graph: plot.graph.get(),
      camera: plot.camera.get(),
      stage: plot.stage.get(),
      tableShown: plot.tableShown.get(),
      traced: plot.traced.get(),
    };
    try {
      const name = `graph-${shown.graph.first.preset.id}-${Date.now()}.png`;
      if ((await saveToPhotos(name, () => renderPng(shown))) === 'denied') {
        busy.current = false;
        return setDenied(true);
      }
      showToast(graphStrings.saved);
    } catch {
      showToast(graphStrings.saveFailed);
    }
    setTimeout(() => (busy.current = false), DOUBLE_TAP_MS);
  }

  function openSettings(): void {
    setDenied(false);
    void Linking.openSettings();
  }

  return (
    <>
      <RoundButton floating icon="tray-arrow-down" label={graphStrings.saveImage} onPress={save} />
      {denied && (
        <Dialog
          title={graphStrings.notSaved}
          confirmLabel={graphStrings.openSettings}
          onConfirm={openSettings}
          onCancel={() => setDenied(false)}
        >
          <Text style={typography.body}>{graphStrings.photoAccess}</Text>
        </Dialog>
      )}
    </>
  );
}
