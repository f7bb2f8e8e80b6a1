import { Skia } from '@shopify/react-native-skia';

import { composeBand } from '../../utils/maths/scene/band';
import { atRest, composeScene, type StillScene } from '../../utils/maths/scene/composeScene';
import { freshMemory } from '../../utils/maths/scene/memory';
import type { Layer } from '../../utils/maths/scene/types';
import { mathsFont } from '../../utils/typeset/liveMaths';
import { type Brushes, makeBrushes } from './brushes';
import { paintScene } from './paintScene';
import { freshStills } from './stills';

/** Every picture has this shape, in points, and is 1080 by 1620 pixels. */
const PAGE = { width: 400, height: 600 };
const PIXEL_RATIO = 2.7;

const brushes: { picture?: Brushes; worksheet?: Brushes } = {};

/** All that the screen shows and no buttons, over a band with the equations unless it is for a worksheet. */
export function composePicture(shown: StillScene, medium: keyof typeof brushes): Layer[] {
  const { graph, ghost, camera } = shown;
  const memory = freshMemory(mathsFont);
  const hasBand = medium === 'picture' && graph.functions.length > 0;
  const { band, top: height } = hasBand
    ? composeBand(graph, ghost, PAGE, memory.type)
    : { band: [], top: PAGE.height };
  const stage = {
    width: PAGE.width,
    height,
    pixelRatio: PIXEL_RATIO,
    safeTop: 0,
    legendWidth: 0,
    covered: [],
    passing: [],
    scaleButton: null,
    medium,
  };
  const widening = Math.max(1, shown.stage.height / shown.stage.width / (height / PAGE.width));
  const extras = medium === 'worksheet' ? { tableShown: false, traced: null, highlight: null } : {};
  const input = atRest({ ...shown, ...extras, stage, camera: { ...camera, width: camera.width * widening } });
  return composeScene(input, memory).concat(band);
}

export function renderPng(shown: StillScene, medium: keyof typeof brushes): Uint8Array {
  const surface = Skia.Surface.Make(
    Math.round(PAGE.width * PIXEL_RATIO),
    Math.round(PAGE.height * PIXEL_RATIO),
  );
  if (!surface) throw new Error('No memory for the image');
  try {
    const canvas = surface.getCanvas();
    canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
    paintScene(
      canvas,
      composePicture(shown, medium),
      (brushes[medium] ??= makeBrushes(medium === 'worksheet')),
      freshStills(),
    );
    surface.flush();
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
