import type { FamilyId, FunctionPreset } from '../../../Types';
import { signOf } from '../exact/real';
import type { Graph, GraphFunction } from '../graph/graph';
import { withoutIdleLetters } from '../graph/letters';
import { withoutFunction, withoutPoint, withoutUpright } from '../graph/remove';
import { addEntry } from './addEntry';
import { attempt, type Fault, refuse } from './faults';
import { checkGraph } from './graphLimits';
import { type Entry, isFigure, readEntry, splitEntries } from './readEntry';

/** What is being typed over. */
export interface Target {
  kind: 'function' | 'upright' | 'point';
  index: number;
}

export interface Typing {
  presets: FunctionPreset[];
  target?: Target;
  /** The family whose page this is. The first function stays in it. */
  family?: FamilyId;
}

export interface Typed {
  graph: Graph;
  entries: Entry[];
  /** The first function could not take the equation, so it was added beside it. */
  addedInstead: boolean;
}

const REMOVALS = { function: withoutFunction, upright: withoutUpright, point: withoutPoint };

export function withoutTarget(graph: Graph, { kind, index }: Target): Graph {
  return REMOVALS[kind](graph, index);
}

function usesVariable({ pieces }: GraphFunction): boolean {
  return pieces.some(
    ({ family, params, range }) =>
      range || family !== 'linear' || signOf(params.k) !== 0 || params.k.inLetters,
  );
}

/** A letter's value waits for its letter, and a figure for its points. */
function inReadingOrder(text: string): string[] {
  const entries = splitEntries(text);
  const waits = (entry: string): boolean =>
    isFigure(entry) ||
    (/^[^xyt]=[^a-zA-Z]*$/.test(entry) &&
      entries.some((other) => other.replace(/^.=|sin|cos|tan/g, '').includes(entry[0])));
  return [...entries.filter((entry) => !waits(entry)), ...entries.filter(waits)];
}

function applyEntry(
  graph: Graph,
  text: string,
  { presets, target, family }: Typing,
): { graph: Graph; entry: Entry; replaces: boolean } {
  const edited = target?.kind === 'function' ? target.index : -1;
  const isTaken = graph.functions.some((other, index) => index !== edited && usesVariable(other));
  const entry = readEntry(text, {
    presets,
    preferred: family && (edited === 0 || family === 'linear') ? family : null,
    variable: isTaken || text.startsWith('t=') ? graph.variable : null,
    letters: Object.keys(graph.letters),
  });
  const leavesFamily =
    entry.kind === 'function' &&
    edited === 0 &&
    family &&
    entry.function.pieces.some((piece) => piece.family !== family);
  const replaces = entry.kind === target?.kind && !leavesFamily;
  const variable =
    (entry.kind === 'function' && !isTaken && !leavesFamily && entry.variable) || graph.variable;
  const added = addEntry({ ...graph, variable }, entry, replaces ? target.index : -1);
  return { graph: checkGraph(withoutIdleLetters(added), presets), entry, replaces };
}

/** For links and lessons: entries joined by `;`. Those that are refused are left out. */
export function withEntries(
  graph: Graph,
  text: string,
  presets: FunctionPreset[],
): { graph: Graph; faults: Fault[] } {
  const entries = attempt(() => inReadingOrder(text));
  if ('fault' in entries) return { graph, faults: [entries.fault] };
  const faults: Fault[] = [];
  let filled = graph;
  for (const entry of entries) {
    const applied = attempt(() => applyEntry(filled, entry, { presets }));
    if ('fault' in applied) faults.push(applied.fault);
    else filled = applied.graph;
  }
  return { graph: { ...filled, selected: 0 }, faults };
}

/** For the editor: all of the text, or none of it. */
export function withTyped(graph: Graph, text: string, typing: Typing): Typed | { fault: Fault } {
  return attempt(() => {
    const entries: Entry[] = [];
    let { target } = typing;
    let filled = graph;
    for (const one of inReadingOrder(text)) {
      const applied = applyEntry(filled, one, { ...typing, target });
      filled = applied.graph;
      entries.push(applied.entry);
      if (applied.replaces) target = undefined;
    }
    if (entries.length === 0) refuse('empty');
    // y = 3 that is changed to x = 3 is gone, but a letter's value or a figure takes nothing's place.
    const isOtherKind = entries.some(({ kind }) => kind in REMOVALS);
    const stays = typing.family !== undefined && target?.kind === 'function' && target.index === 0;
    const result = target && isOtherKind && !stays ? withoutTarget(filled, target) : filled;
    return { graph: result, entries, addedInstead: stays && isOtherKind };
  });
}
