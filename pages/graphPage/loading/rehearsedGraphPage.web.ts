// A browser compiles Skia's WebAssembly and shaders at their first use. One picture drawn off the screen does
// that while the pupil is still choosing from the list.
import { Skia } from '@shopify/react-native-skia';

import { makeBrushes } from '../../../components/Plot/brushes';
import { paintScene } from '../../../components/Plot/paintScene';
import { contentSummary } from '../../../utils/content/bundledContent';
import { defaultOpening } from '../../../utils/graphs/graphSetup';
import { mathsFont } from '../../../utils/typeset/liveMaths';
import { atRest } from '../../../utils/maths/scene/atRest';
import { composeScene, freshMemory } from '../../../utils/maths/scene/composeScene';

export { default } from '../GraphPage';

const STAGE = { width: 400, height: 400, pixelRatio: 1, safeTop: 0, legendWidth: 400, covered: [] };

function rehearse(): void {
  const opening = defaultOpening(
    contentSummary.presets.find(({ family }) => family === 'quadratic-general')!,
  );
  const input = atRest({ ...opening, stage: STAGE, tableShown: false, traced: null });
  const surface = Skia.Surface.MakeOffscreen(STAGE.width, STAGE.height)!;
  paintScene(surface.getCanvas(), composeScene(input, freshMemory(mathsFont)), makeBrushes());
  surface.flush();
  surface.dispose();
}

rehearse();
