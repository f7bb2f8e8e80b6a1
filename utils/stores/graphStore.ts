import type { GraphSetup } from '../../Types';
import { commit, viewOfRows } from './userData';

export const useGraphStates = viewOfRows(['graphStates'], ({ graphStates }) => ({
  states: new Map([...graphStates].map(([presetId, { setup }]) => [presetId, setup])),
}));

export function storeGraphState(setup: GraphSetup): Promise<boolean> {
  return commit(({ graphStates }) => {
    const { presetId } = setup;
    if (JSON.stringify(graphStates.get(presetId)?.setup) === JSON.stringify(setup)) return null;
    return { put: { graphStates: [{ presetId, setup, updatedAt: new Date().toISOString() }] } };
  });
}
