import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { composeScene } from '../../utils/maths/scene/composeScene';
import { freshMemory } from '../../utils/maths/scene/memory';
import type { SceneInput } from '../../utils/maths/scene/types';
import { mathsFont } from '../../utils/typeset/liveMaths';
import { screenBrushes } from './brushes';
import { paintScene } from './paintScene';
import { freshStills } from './stills';
import { paintUnseen } from './useSurface';

/** Paints the first layers of a scene where nobody sees them, and says whether it has more. */
export function paintAhead(scene: SceneInput, count: number): Promise<boolean> {
  return new Promise((done) =>
    scheduleOnUI(() => {
      const layers = composeScene(scene, freshMemory(mathsFont));
      paintUnseen((canvas) => paintScene(canvas, layers.slice(0, count), screenBrushes, freshStills()));
      scheduleOnRN(done, count < layers.length);
    }),
  );
}
