import type { FamilyId } from '../../../Types';
import type { Mirror } from '../answers/words';
import { attempt } from '../entries/faults';
import { added, multiplied, opposite, type Sum } from '../entries/sums';
import { sumOf, valueOf } from '../entries/sumValues';
import { ZERO } from '../exact/ratio';
import { isWhole, signOf } from '../exact/real';
import { type Params, type Value, valueReal } from '../exact/values';
import { familyOf } from '../families';
import { type Graph, type GraphPoint, MOST_FUNCTIONS, type Piece, type RangeEnd, replaced } from './graph';
import { frozen, valuesIn, withLetters } from './letters';

export type ShiftFault = 'inverse' | 'notWhole' | 'mixedPi' | 'twoRoots' | 'outOfRange' | 'noRoom';

/** The coefficients that change their sign when y does, and when x does. */
const TURNED: Record<FamilyId, { y: string[]; x: string[] }> = {
  linear: { y: ['k', 'b'], x: ['k'] },
  direct: { y: ['k'], x: ['k'] },
  'quadratic-general': { y: ['a', 'b', 'c'], x: ['b'] },
  'quadratic-vertex': { y: ['a', 'k'], x: ['h'] },
  inverse: { y: ['k'], x: ['k'] },
  sine: { y: ['A', 'k'], x: ['A', 'phi'] },
  cosine: { y: ['A', 'k'], x: ['phi'] },
  tangent: { y: ['A', 'k'], x: ['A', 'phi'] },
};

function turned(value: Value): Value {
  return valueOf(opposite(sumOf(value)), true);
}

function moved(value: Value, by: Sum): Value {
  return by.length === 0 ? value : valueOf(added(sumOf(value), by), true);
}

function mapEnd(end: RangeEnd | null, change: (value: Value) => Value): RangeEnd | null {
  return end && { at: change(end.at), closed: end.closed };
}

function reflectedPiece({ family, params: old, range }: Piece, turnsX: boolean, turnsY: boolean): Piece {
  const params = { ...old };
  for (const key of [...(turnsX ? TURNED[family].x : []), ...(turnsY ? TURNED[family].y : [])])
    params[key] = turned(params[key]);
  if (!range || !turnsX) return { family, params, range };
  return {
    family,
    params,
    range: { ...range, from: mapEnd(range.to, turned), to: mapEnd(range.from, turned) },
  };
}

function shiftedParams({ family, params }: Piece, right: Sum, up: Sum): Params {
  const timesLeft = (key: string): Sum => multiplied(sumOf(params[key]), opposite(right));
  if (family === 'linear' || family === 'direct')
    return { k: params.k, b: moved(params.b ?? ZERO, added(timesLeft('k'), up)) };
  if (family === 'quadratic-vertex')
    return { a: params.a, h: moved(params.h, right), k: moved(params.k, up) };
  if (family !== 'quadratic-general')
    return { ...params, phi: moved(params.phi, timesLeft('omega')), k: moved(params.k, up) };
  const c = moved(params.c, added(multiplied(timesLeft('a'), opposite(right)), timesLeft('b'), up));
  return { a: params.a, b: moved(params.b, added(timesLeft('a'), timesLeft('a'))), c };
}

function shiftedPiece(piece: Piece, right: Sum, up: Sum): Piece {
  const { family, range } = piece;
  const shift = (value: Value): Value => moved(value, right);
  return {
    family: family === 'direct' ? 'linear' : family,
    params: shiftedParams(piece, right, up),
    range: range && { ...range, from: mapEnd(range.from, shift), to: mapEnd(range.to, shift) },
  };
}

/** Puts new pieces in the selected function's place. The old ones become the ghost, and its moving points go along. */
function withPieces(graph: Graph, pieces: Piece[], carry: (x: Value) => Value): Graph {
  const { selected, functions } = graph;
  const { name, pieces: old } = functions[selected];
  const points = graph.points.map(({ name: own, place }): GraphPoint => ({
    name: own,
    place: place.kind === 'moving' && place.owner === selected ? { ...place, x: carry(place.x) } : place,
  }));
  const changed = { ...graph, functions: replaced(functions, selected, { name, pieces }), points };
  return withLetters({ ...changed, pinned: frozen(old), overlay: true }, {});
}

export function withReflection(graph: Graph, mirror: Mirror): Graph {
  const turnsX = mirror !== 'xAxis';
  const pieces = graph.functions[graph.selected].pieces.map((piece) =>
    reflectedPiece(piece, turnsX, mirror !== 'yAxis'),
  );
  return turnsX ? withPieces(graph, pieces.reverse(), turned) : withPieces(graph, pieces, (x) => x);
}

export function canShift(pieces: Piece[]): boolean {
  return pieces.every(({ family }) => family !== 'inverse');
}

/** Only a wave can be moved by a multiple of π, and only sideways. */
export function isWave(pieces: Piece[]): boolean {
  return pieces.every((piece) => familyOf(piece).angular);
}

/** `family` is that of the page, whose first function stays in it: y = kx is then kept, and its image added. */
export function withShift(
  graph: Graph,
  right: Value,
  up: Value,
  family?: FamilyId,
): Graph | { fault: ShiftFault } {
  const { selected, functions } = graph;
  const { name, pieces } = functions[selected];
  if (!canShift(pieces)) return { fault: 'inverse' };
  if (pieces.some(({ range }) => range?.wholeOnly) && !isWhole(valueReal(right)))
    return { fault: 'notWhole' };
  const roots = [...valuesIn(graph), right, up].flatMap(({ root }) => (root ? [root.of] : []));
  if (new Set(roots).size > 1) return { fault: 'twoRoots' };
  if (right.root && isWave(pieces)) return { fault: 'mixedPi' };

  const isAdded = family === 'direct' && selected === 0;
  if (isAdded && functions.length >= MOST_FUNCTIONS) return { fault: 'noRoom' };
  const start = isAdded
    ? { ...graph, functions: [...functions, { name, pieces }], selected: functions.length }
    : graph;
  // A moving point whose x cannot take the π stays where it is.
  const carry = (x: Value): Value => (x.pi === right.pi || signOf(x) === 0 ? moved(x, sumOf(right)) : x);
  const shifted = attempt(() =>
    withPieces(
      start,
      pieces.map((piece) => shiftedPiece(piece, sumOf(right), sumOf(up))),
      carry,
    ),
  );
  if (!('fault' in shifted)) return shifted;
  const { cause } = shifted.fault;
  return { fault: cause === 'misplacedPi' ? 'mixedPi' : cause === 'twoRoots' ? cause : 'outOfRange' };
}
