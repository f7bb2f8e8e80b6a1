import { useShallow } from 'zustand/react/shallow';

import type { ParamValue } from '../../../utils/maths/params';
import { ZERO } from '../../../utils/maths/ratio';
import { useSessionState } from '../session';
import type { Slider } from './types';

/** The slider's value at each step. Another slider's step causes no render. */
export function useParamValue({ slot, param }: Slider): ParamValue {
  return useSessionState(useShallow((state) => state.live[slot]?.params[param.key] ?? ZERO));
}
