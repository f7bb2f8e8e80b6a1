import { Skia } from '@shopify/react-native-skia';

import { mathsFont } from '../../utils/typeset/liveMaths';
import { atRest, type StillScene } from '../../utils/maths/scene/atRest';
import { composeScene, freshMemory } from '../../utils/maths/scene/composeScene';
import { type Brushes, makeBrushes } from './brushes';
import { paintScene } from './paintScene';

const LEAST_WIDTH_PX = 1080;
const SIDE_MARGIN = 12;

let brushes: Brushes | undefined;

/** The graph as it is on the screen, without the buttons, and never wider than it is tall. */
export function renderPng(shown: StillScene): Uint8Array {
  const { width } = shown.stage;
  const height = Math.max(shown.stage.height, width);
  const pixelRatio = Math.max(2, LEAST_WIDTH_PX / width);
  const input = atRest({
    ...shown,
    stage: { width, height, pixelRatio, safeTop: 0, legendWidth: width - 2 * SIDE_MARGIN, covered: [] },
  });

  const surface = Skia.Surface.Make(Math.round(width * pixelRatio), Math.round(height * pixelRatio));
  if (!surface) throw new Error('No memory for the image');
  try {
    brushes ??= makeBrushes();
    const canvas = surface.getCanvas();
    canvas.scale(pixelRatio, pixelRatio);
    paintScene(canvas, composeScene(input, freshMemory(mathsFont)), brushes);
    surface.flush();
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
