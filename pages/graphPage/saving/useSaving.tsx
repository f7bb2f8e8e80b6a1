import { type ReactElement, useRef, useState } from 'react';
import { Linking, Text } from 'react-native';

import Dialog from '../../../components/controls/Dialog';
import { renderPng } from '../../../components/Plot/renderPng';
import { TYPED_CANVAS } from '../../../utils/graphs/graphSetup';
import { ghostOf } from '../../../utils/maths/graph/presets';
import { showToast } from '../../../utils/screen/toast';
import { graphStrings } from '../../../utils/strings/graph';
import { typography } from '../../../utils/theme';
import { useSession } from '../session/session';
import { saveToPhotos } from './photoLibrary';

interface Saving {
  save: (medium: 'picture' | 'worksheet') => Promise<void>;
  /** The message about photo access, while it is shown. */
  refusal: ReactElement | null;
}

export function useSaving(): Saving {
  const { plot, preset, play } = useSession();
  const [denied, setDenied] = useState(false);
  const busy = useRef(false);

  async function save(medium: 'picture' | 'worksheet'): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    // This also stores the graph: iOS may end the app when the pupil changes the permission in Settings.
    play(null);
    const graph = plot.graph.get();
    const shown = {
      graph,
      ghost: ghostOf(graph, plot.presets),
      camera: plot.camera.get(),
      stage: plot.stage.get(),
      tableShown: plot.tableShown.get(),
      traced: plot.traced.get(),
      highlight: plot.highlight.get(),
    };
    const name = `${medium === 'picture' ? 'graph' : medium}-${preset?.id ?? TYPED_CANVAS}-${Date.now()}.png`;
    const offer = { label: graphStrings.forWorksheet, onPress: () => void save('worksheet') };
    try {
      if ((await saveToPhotos(name, () => renderPng(shown, medium))) === 'denied') setDenied(true);
      else showToast(graphStrings.saved, medium === 'picture' ? offer : undefined);
    } catch {
      showToast(graphStrings.saveFailed);
    }
    busy.current = false;
  }

  function openSettings(): void {
    setDenied(false);
    void Linking.openSettings();
  }

  const refusal = (
    <Dialog
      title={graphStrings.notSaved}
      confirmLabel={graphStrings.openSettings}
      onConfirm={openSettings}
      onCancel={() => setDenied(false)}
    >
      <Text style={typography.body}>{graphStrings.photoAccess}</Text>
    </Dialog>
  );
  return { save, refusal: denied ? refusal : null };
}
