import type { PresetParam } from '../../../Types';
import type { CurveSlot } from '../../../utils/maths/graph/graph';

/** One parameter of one curve. */
export interface Slider {
  slot: CurveSlot;
  param: PresetParam;
  colour: string;
}
