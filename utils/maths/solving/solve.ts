import { attempt, type Fault } from '../entries/faults';
import { checkGraph } from '../entries/graphLimits';
import { valueOf } from '../entries/sumValues';
import { writtenExpression, writtenPoint } from '../entries/writeEntry';
import { signOf } from '../exact/real';
import { valueReal, valueText } from '../exact/values';
import { familyOf } from '../families';
import { nameOf, piecesEquation } from '../graph/equations';
import type { Graph, Piece } from '../graph/graph';
import { coefficientLetters, mapPieceValues, withLetters } from '../graph/letters';
import { pieceAt } from '../graph/ranges';
import { type Notation, untoned } from '../notation/notation';
import { eliminate } from './eliminate';
import { type GivenPoint, ownLetters, pointLetters, unknownsOf } from './problem';
import { equationAt, withKnown } from './system';

/** The steps of 待定系数法. */
export interface Working {
  /** Letters that kept their values, as `h = 1`. */
  known: Notation[];
  points: Notation[];
  /** What the points are put into: one equation for each piece that is used. */
  forms: Notation[];
  system: Notation[];
  solution: Notation[];
  /** Null if only the points had letters. */
  equation: Notation | null;
}

export type Obstacle =
  | { kind: 'tooFew'; missing: number }
  | { kind: 'contradiction' | 'inLine' | 'wave' }
  | { kind: 'notLinear' | 'degenerate'; letter: string }
  | { kind: 'outside'; point: Notation }
  | { kind: 'refused'; fault: Fault };

export type Solved = { graph: Graph; working: Working } | { obstacle: Obstacle };

export const pointText = ({ name, x, y }: GivenPoint): Notation =>
  writtenPoint({ name, place: { kind: 'typed', x, y } });

function pieceFor(pieces: Piece[], { x }: GivenPoint): Piece | undefined {
  const piece = x.inLetters && pieces.length === 1 ? pieces[0] : pieceAt(pieces, valueReal(x));
  return piece?.family === 'inverse' && signOf(x) === 0 ? undefined : piece;
}

/** The coefficient that came out as 0 and so left the function's kind. */
function vanished({ family, params }: Piece): string | undefined {
  const key = family === 'direct' ? 'k' : familyOf({ family }).leading;
  return key && signOf(params[key]) === 0 ? key : undefined;
}

function solveExactly(graph: Graph, given: GivenPoint[], unknowns: string[]): Solved {
  const { variable, selected, letters } = graph;
  const { pieces } = graph.functions[selected];
  if (pieces.some((piece) => familyOf(piece).angular) || given.some(({ x, y }) => x.pi || y.pi))
    return { obstacle: { kind: 'wave' } };
  const points = given.map((point) => ({
    ...point,
    x: withKnown(point.x, graph, unknowns),
    y: withKnown(point.y, graph, unknowns),
  }));
  const used: Piece[] = [];
  for (const point of given) {
    const piece = pieceFor(pieces, point);
    if (!piece) return { obstacle: { kind: 'outside', point: pointText(point) } };
    used.push(mapPieceValues(piece, (value) => withKnown(value, graph, unknowns)));
  }
  const system = points.map((point, index) => equationAt(used[index], point));
  const found = eliminate(
    system.map(({ sum }) => sum),
    unknowns,
  );
  if (found.kind === 'open') return { obstacle: { kind: 'tooFew', missing: found.free } };
  if (found.kind !== 'solved') return { obstacle: found };

  const solvedWith = unknowns.join('');
  const values = unknowns.map((letter) => [letter, { ...valueOf(found.values[letter]), solvedWith }]);
  const solved = withLetters(graph, Object.fromEntries(values));
  const result = solved.functions[selected].pieces;
  const flat = result.find(vanished);
  if (flat) {
    const isLine = flat.family.startsWith('quadratic') && new Set(points.map(pointText)).size >= 3;
    return {
      obstacle: isLine ? { kind: 'inLine' } : { kind: 'degenerate', letter: vanished(flat) as string },
    };
  }
  const moved = given.find(
    (point) => point.x.inLetters && !pieceFor(result, { ...point, x: withKnown(point.x, solved, []) }),
  );
  if (moved) return { obstacle: { kind: 'outside', point: pointText(moved) } };

  const name = nameOf(graph, selected);
  const equals = (letter: string): Notation => `${letter} = ${valueText(solved.letters[letter])}`;
  const involved = [...ownLetters(graph), ...pointLetters(given)];
  const working: Working = {
    known: Object.keys(letters)
      .filter((letter) => involved.includes(letter) && !unknowns.includes(letter))
      .map(equals),
    points: points.map(pointText),
    forms: [...new Set(used.map((piece) => `${name} = ${writtenExpression(piece, variable)}`))],
    system: system.map(({ text }) => text),
    solution: unknowns.map(equals),
    equation: ownLetters(graph).length > 0 ? untoned(piecesEquation(result, variable, name)) : null,
  };
  // No wave has changed, so the presets' limits need no check.
  return { graph: checkGraph(solved, []), working };
}

export function solveFor(graph: Graph, points: GivenPoint[], unknowns: string[]): Solved {
  const solved = attempt(() => solveExactly(graph, points, unknowns));
  return 'fault' in solved ? { obstacle: { kind: 'refused', fault: solved.fault } } : solved;
}

/** Finds every letter if the points can. If not, those that the pupil gave or solved elsewhere keep their values. */
export function solve(graph: Graph, points: GivenPoint[]): Solved {
  const unknowns = unknownsOf(graph, points);
  const whole = solveFor(graph, points, unknowns);
  if (!('obstacle' in whole) || !['tooFew', 'notLinear'].includes(whole.obstacle.kind)) return whole;
  const shared = coefficientLetters(
    graph.functions.flatMap(({ pieces }, index) => (index === graph.selected ? [] : pieces)),
  );
  const open = unknowns.filter((letter) => {
    const { given, solvedWith } = graph.letters[letter];
    return !given && !(solvedWith && shared.includes(letter));
  });
  return open.length > 0 && open.length < unknowns.length ? solveFor(graph, points, open) : whole;
}
