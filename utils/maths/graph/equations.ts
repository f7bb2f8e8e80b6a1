'worklet';

import { ZERO } from '../exact/ratio';
import { signOf } from '../exact/real';
import { type Curve, usesDecimals } from '../exact/values';
import { familyOf } from '../families';
import { type Notation, untoned } from '../notation/notation';
import type { Graph, Piece } from './graph';
import { rangeText } from './ranges';

/** What a piece is now. A letter's slider can make a parabola a line, and k/x nothing but y = 0. */
export function curveOf(piece: Curve): Curve {
  const family = familyOf(piece);
  if (!family.leading || signOf(piece.params[family.leading]) !== 0) return piece;
  const { params } = piece;
  return { family: 'linear', params: { k: params.b ?? ZERO, b: params.c ?? params.k } };
}

export function graphUsesDecimals({ functions }: Graph): boolean {
  return functions.some(({ pieces }) => pieces.some(({ params }) => usesDecimals(params)));
}

/** y, or y₂ when another function has the same letter. */
export function nameOf({ functions }: Graph, index: number): Notation {
  const { name } = functions[index];
  const isShared = functions.some((other, at) => at !== index && other.name === name);
  return isShared ? name + '₁₂₃₄'[index] : name;
}

/** Maths is worked out in x and y. This puts it in the pupil's own letters. */
export function inOwnLetters(notation: Notation, variable: string, name: string): Notation {
  if (variable === 'x' && name === 'y') return notation;
  return notation.replace(/[xy]/g, (letter) => (letter === 'x' ? variable : name));
}

/** The right-hand side in x. Only a coefficient that has its own slider has a tone. */
export function expressionOf(piece: Curve): Notation {
  const curve = curveOf(piece);
  const expression = familyOf(curve).expression(curve.params);
  return Object.values(piece.params).some(({ inLetters }) => inLetters) ? untoned(expression) : expression;
}

/** With the letters' values put in. One piece goes without its range, and several each have theirs. */
export function piecesEquation(pieces: Piece[], variable: string, name: Notation): Notation {
  const sides =
    pieces.length === 1
      ? expressionOf(pieces[0])
      : pieces
          .map((piece) => `${untoned(expressionOf(piece))} (${piece.range ? rangeText(piece.range) : ''})`)
          .join(', ');
  return `${name} = ${inOwnLetters(sides, variable, 'y')}`;
}

export function equationOf(graph: Graph, index: number): Notation {
  return piecesEquation(graph.functions[index].pieces, graph.variable, nameOf(graph, index));
}

/** For a list, where a single piece has its range too. */
export function equationWithRange(pieces: Piece[], variable: string, name: Notation): Notation {
  const equation = piecesEquation(pieces, variable, name);
  const range = pieces.length === 1 && pieces[0].range ? rangeText(pieces[0].range) : '';
  return range === '' ? equation : `${equation} (${inOwnLetters(range, variable, 'y')})`;
}
