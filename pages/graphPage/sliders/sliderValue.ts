import type { Graph } from '../../../utils/maths/graph/graph';
import { plain } from '../../../utils/maths/notation/notation';
import { paramText, type ParamValue } from '../../../utils/maths/exact/params';
import { ZERO } from '../../../utils/maths/exact/ratio';
import type { Slider } from './types';

/** 0 for the moment between a second curve's removal and its sliders'. */
export function sliderValue(graph: Graph, { slot, param }: Slider): ParamValue {
  return graph[slot]?.params[param.key] ?? ZERO;
}

export function sliderText(graph: Graph, slider: Slider): string {
  return plain(paramText(sliderValue(graph, slider)));
}
