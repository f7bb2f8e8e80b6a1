import type { GraphSetup } from '../../../Types';
import { storeGraphState, useGraphStates } from '../../../utils/stores/graphStore';

/** The store changes only once a write is through, and a pupil can be back on the canvas before that. */
const beingWritten = new Map<string, GraphSetup>();

export async function keepGraph(setup: GraphSetup): Promise<void> {
  beingWritten.set(setup.presetId, setup);
  await storeGraphState(setup);
  if (beingWritten.get(setup.presetId) === setup) beingWritten.delete(setup.presetId);
}

export function lastGraph(presetId: string): GraphSetup | undefined {
  return beingWritten.get(presetId) ?? useGraphStates.getState().states.get(presetId);
}
