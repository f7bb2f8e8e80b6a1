'worklet';

import { ZERO } from '../exact/ratio';
import { over, plus, type Real, signOf, times, toSurd } from '../exact/real';
import { isDecimal, type LetterTerm, type Params, type Value } from '../exact/values';
import type { Graph, GraphPoint, Piece, RangeEnd } from './graph';

/** A sum in letters at their values. It is a decimal only if one of its numbers is. */
export function valueInLetters(inLetters: LetterTerm[], letters: Graph['letters']): Value {
  let sum: Real = ZERO;
  let decimal = false;
  for (const { coefficient, powers } of inLetters) {
    let product: Real = coefficient;
    decimal ||= isDecimal(coefficient);
    for (const name of Object.keys(powers)) {
      const letter = letters[name];
      decimal ||= isDecimal(letter);
      for (let power = powers[name]; power > 0; power--) product = times(product, letter);
      // The slider of a letter in a denominator skips 0.
      if (signOf(letter) !== 0)
        for (let power = powers[name]; power < 0; power++) product = over(product, letter);
    }
    sum = plus(sum, product);
  }
  return decimal ? { ...toSurd(sum), inLetters } : { ...toSurd(sum), asFraction: true, inLetters };
}

function pieceValues({ params, range }: Piece): Value[] {
  const ends = range ? [range.from, range.to] : [];
  return Object.values(params).concat(ends.flatMap((end) => (end ? [end.at] : [])));
}

/** Every number that the pupil gave, but for the letters' own values. */
export function valuesIn({ functions, uprights, points }: Graph): Value[] {
  return functions
    .flatMap(({ pieces }) => pieces.flatMap(pieceValues))
    .concat(
      uprights,
      points.flatMap(({ place }) => (place.kind === 'typed' ? [place.x, place.y] : [])),
    );
}

/** Each letter once. */
export function lettersIn(values: Value[]): string[] {
  const names = values.flatMap(({ inLetters }) =>
    (inLetters ?? []).flatMap(({ powers }) => Object.keys(powers)),
  );
  return names.filter((name, index) => names.indexOf(name) === index);
}

/** The letters in the coefficients of some pieces. */
export function coefficientLetters(pieces: Piece[]): string[] {
  return lettersIn(pieces.flatMap(({ params }) => Object.values(params)));
}

export function mapPieceValues(piece: Piece, change: (value: Value) => Value): Piece {
  const params: Params = {};
  for (const key of Object.keys(piece.params)) params[key] = change(piece.params[key]);
  const changeEnd = (end: RangeEnd | null): RangeEnd | null =>
    end && { at: change(end.at), closed: end.closed };
  const { family, range } = piece;
  return {
    family,
    params,
    range: range && { ...range, from: changeEnd(range.from), to: changeEnd(range.to) },
  };
}

/** The pieces as they are now, deaf to the letters' sliders. */
export function frozen(pieces: Piece[]): Piece[] {
  return pieces.map((piece) => mapPieceValues(piece, ({ inLetters: _, ...value }) => value));
}

/** Gives the letters values, and brings all that depends on them up to date. */
export function withLetters(graph: Graph, changed: Graph['letters']): Graph {
  const letters = { ...graph.letters, ...changed };
  const update = (value: Value): Value =>
    value.inLetters ? valueInLetters(value.inLetters, letters) : value;
  const updatePoint = ({ name, place }: GraphPoint): GraphPoint => ({
    name,
    place: place.kind === 'typed' ? { kind: 'typed', x: update(place.x), y: update(place.y) } : place,
  });
  return {
    ...graph,
    letters,
    // A function without letters stays the same object, so that a frame does not work it out again.
    functions: graph.functions.map((one) =>
      one.pieces.some((piece) => pieceValues(piece).some(({ inLetters }) => inLetters))
        ? { ...one, pieces: one.pieces.map((piece) => mapPieceValues(piece, update)) }
        : one,
    ),
    uprights: graph.uprights.map(update),
    points: graph.points.map(updatePoint),
  };
}

/** Forgets the letters that nothing uses any more. */
export function withoutIdleLetters(graph: Graph): Graph {
  const used = lettersIn(valuesIn(graph));
  const letters = Object.entries(graph.letters).filter(([name]) => used.includes(name));
  return { ...graph, letters: Object.fromEntries(letters) };
}
