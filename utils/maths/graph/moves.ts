'worklet';

import { order } from '../exact/real';
import type { Value } from '../exact/values';
import { type Graph, replaced } from './graph';
import { withLetters } from './letters';

/** One number that a finger can change: a coefficient, a letter, or the x of a moving point. */
export type Address = { owner: number; piece: number; key: string } | { letter: string } | { point: number };

/** All that a drag or a play does to a graph, and so all that has to leave the UI thread. */
export interface Move {
  address: Address;
  value: Value;
}

/** Undefined for the moment between the removal of something and that of its slider. */
export function valueAt(graph: Graph, address: Address): Value | undefined {
  if ('letter' in address) return graph.letters[address.letter];
  if ('key' in address) return graph.functions[address.owner]?.pieces[address.piece]?.params[address.key];
  const place = graph.points[address.point]?.place;
  return place?.kind === 'moving' ? place.x : undefined;
}

function isSameValue(a: Value, b: Value): boolean {
  const isAlike = a.pi === b.pi && a.asFraction === b.asFraction && a.reach === b.reach;
  return a.n === b.n && a.d === b.d && isAlike && (a.root === b.root || order(a, b) === 0);
}

/** The same graph object if the value is unchanged, so that nothing is redrawn. */
export function withMove(graph: Graph, { address, value }: Move): Graph {
  const old = valueAt(graph, address);
  if (!old || isSameValue(old, value)) return graph;
  if ('letter' in address) return withLetters(graph, { [address.letter]: value });
  if ('point' in address) {
    const { name, place } = graph.points[address.point];
    const moved = place.kind === 'moving' ? { ...place, x: value } : place;
    return { ...graph, points: replaced(graph.points, address.point, { name, place: moved }) };
  }
  const { name, pieces, entered } = graph.functions[address.owner];
  const { family, params, range } = pieces[address.piece];
  const piece = { family, params: { ...params, [address.key]: value }, range };
  const changed = { name, pieces: replaced(pieces, address.piece, piece), entered: entered ?? pieces };
  return { ...graph, functions: replaced(graph.functions, address.owner, changed) };
}
