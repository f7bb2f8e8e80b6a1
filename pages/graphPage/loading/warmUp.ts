import { Dimensions, PixelRatio } from 'react-native';

import { paintAhead } from '../../../components/Plot/paintAhead';
import { defaultOpening, presetById, usualCamera } from '../../../utils/graphs/graphSetup';
import { atRest } from '../../../utils/maths/scene/composeScene';
import type { SceneInput } from '../../../utils/maths/scene/types';
import { useLastTap } from '../../../utils/screen/lastTap';
import { NO_OVERLAYS, stageOn } from '../canvas/stageLayout';

const PAUSE_MS = 20;

/** A parabola and its ghost have nearly all that any graph has. */
function sampleScene(): SceneInput {
  const { graph } = defaultOpening(presetById('quadratic-general') ?? null);
  const { width, height } = Dimensions.get('window');
  const page = { width, height, safeTop: 0, pixelRatio: PixelRatio.get(), leftButtons: 1 };
  return atRest({
    graph,
    ghost: graph.functions[0].pieces,
    camera: usualCamera(graph),
    stage: stageOn(page, height / 2, NO_OVERLAYS),
    tableShown: false,
    traced: null,
    highlight: null,
  });
}

/**
 * A launch's first frame is slow, since its code is compiled as it runs: the worklets on a phone, and Skia itself
 * in a browser. This pays for that beforehand, a layer more at a time, and stands back while a tap is being answered.
 */
export async function warmUp(): Promise<void> {
  const scene = sampleScene();
  for (let layers = 0, isLeft = true; isLeft;) {
    await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    if (!useLastTap.getState().shielded) isLeft = await paintAhead(scene, layers++);
  }
}
