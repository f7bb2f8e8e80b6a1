'worklet';

import type { MathsFont } from '../notation/layout';
import type { Dot, Typesetter } from './types';

/** What one frame keeps for the next. */
export interface SceneMemory {
  type: Typesetter;
  parts: Record<string, { needs: unknown[]; value: unknown }>;
  /** The last frame's dots: only what can be seen can be tapped or dragged. */
  dots: Dot[];
}

export function freshMemory(font: MathsFont): SceneMemory {
  return { type: { font, layouts: new Map() }, parts: {}, dots: [] };
}

/** The part from the last frame, if what it needs is the same. */
export function remembered<Part>(
  memory: SceneMemory,
  name: string,
  needs: unknown[],
  make: () => Part,
): Part {
  const known = memory.parts[name];
  let isSame = known !== undefined && known.needs.length === needs.length;
  for (let i = 0; isSame && i < needs.length; i++) isSame = needs[i] === known.needs[i];
  if (isSame) return known.value as Part;
  const value = make();
  memory.parts[name] = { needs, value };
  return value;
}
