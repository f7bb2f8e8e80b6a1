import { ratio } from '../exact/ratio';
import { signOf } from '../exact/real';
import type { Value } from '../exact/values';
import { familyOf } from '../families';
import { EMPTY_GRAPH, type Graph, type GraphFunction, type Piece } from '../graph/graph';
import { withLetters } from '../graph/letters';
import { isInRange, spanOf } from '../graph/ranges';
import { attempt } from './faults';
import { orderedPieces } from './pieces';
import type { LetterCondition } from './readRange';

const CANDIDATES = [1, 2, -1, 3, -2, 5, 10, 100, -100, 1000].map((whole) => ratio(whole));

/** A parabola that is a line, or a line that is level, only because of its letters. */
function isDegenerate(piece: Piece): boolean {
  const leading = piece.params[familyOf(piece).leading ?? (familyOf(piece).angular ? 'A' : 'k')];
  return leading.inLetters !== undefined && signOf(leading) === 0;
}

/** Each letter's first value that suits it, then one letter changed at a time, then each above the last. */
function choices(names: string[], conditions: LetterCondition[]): Graph['letters'][] {
  const suited = (name: string): Value[] =>
    CANDIDATES.filter((value) =>
      conditions.every(({ letter, range }) => letter !== name || isInRange(range, value)),
    );
  const first = Object.fromEntries(names.map((name) => [name, suited(name)[0] ?? CANDIDATES[0]]));
  const rising = Object.fromEntries(names.map((name, index) => [name, ratio(index + 1)]));
  return [...names.flatMap((name) => suited(name).map((value) => ({ ...first, [name]: value }))), rising];
}

export function ones(names: string[]): Graph['letters'] {
  return Object.fromEntries(names.map((name) => [name, CANDIDATES[0]]));
}

/** 1 for each new letter, unless that would hide the function's shape or leave its range empty. */
export function startValues(
  added: GraphFunction,
  names: string[],
  known: Graph['letters'],
  conditions: LetterCondition[],
): Graph['letters'] {
  if (names.length === 0) return {};
  for (const letters of choices(names, conditions)) {
    const [{ pieces }] = withLetters(
      { ...EMPTY_GRAPH, functions: [added], letters: known },
      letters,
    ).functions;
    const hasLength = pieces.every(
      ({ range }) => !range?.from || !range.to || spanOf(range).from < spanOf(range).to,
    );
    if (hasLength && !pieces.some(isDegenerate) && !('fault' in attempt(() => orderedPieces(pieces))))
      return letters;
  }
  return ones(names);
}
