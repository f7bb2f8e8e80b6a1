import { create } from 'zustand';

export type EntryKind = 'function' | 'upright' | 'point' | 'figure';

/** What is open under the chips: the actions for one entry, or a step of adding to the graph. */
export type Tool = { kind: EntryKind; index: number } | { kind: 'add' | 'family' | 'points' | 'move' };

/** The chips and the tabs share it. It closes when the chips leave the sheet. */
export const useTool = create<Tool | null>(() => null);

export function openTool(tool: Tool | null): void {
  useTool.setState(tool, true);
}

export function closeEntryActions(): void {
  const tool = useTool.getState();
  if (tool && 'index' in tool) openTool(null);
}
