'worklet';

import { type Curve, defaultCurve, type Params, type ParamValue } from '../exact/params';

/** The curves on the canvas. */
export interface Graph {
  first: Curve;
  second: Curve | null;
  pinned: Params | null;
  overlay: boolean;
}

export type CurveSlot = 'first' | 'second';

export function ghostOf({ first, pinned, overlay }: Graph): Curve | null {
  if (!overlay) return null;
  return pinned ? { preset: first.preset, params: pinned } : defaultCurve(first.preset);
}

/** The same graph object if the value is unchanged, so that nothing is redrawn. */
export function withParam(graph: Graph, slot: CurveSlot, key: string, value: ParamValue): Graph {
  const curve = graph[slot];
  const old = curve?.params[key];
  if (!curve || !old || (old.n === value.n && old.d === value.d && old.pi === value.pi)) return graph;
  return { ...graph, [slot]: { preset: curve.preset, params: { ...curve.params, [key]: value } } };
}
