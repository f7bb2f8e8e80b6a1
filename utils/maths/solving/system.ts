import { expand } from '../entries/expand';
import { parse } from '../entries/parse';
import { respell } from '../entries/spelling';
import { added, multiplied, opposite, substituted, type Sum } from '../entries/sums';
import { sumOf, valueOf } from '../entries/sumValues';
import { letterSumText, writtenExpression, writtenValue } from '../entries/writeEntry';
import type { Value } from '../exact/values';
import type { Graph, Piece } from '../graph/graph';
import { lettersIn } from '../graph/letters';
import { fraction, type Notation, plain } from '../notation/notation';
import type { GivenPoint } from './problem';

/** Puts in the value of each letter that is not unknown. */
export function withKnown(value: Value, graph: Graph, unknowns: string[]): Value {
  const known = lettersIn([value]).filter((letter) => !unknowns.includes(letter));
  if (known.length === 0) return value;
  return valueOf(
    known.reduce((sum, letter) => substituted(sum, letter, sumOf(graph.letters[letter])), sumOf(value)),
  );
}

function written(sum: Sum): Notation {
  return letterSumText(
    sum.map(({ coefficient, decimal, powers }) => ({
      coefficient: decimal ? coefficient : { ...coefficient, asFraction: true },
      powers,
    })),
  );
}

/** What a point says of the letters: as a pupil writes it, and as a sum that must be 0. */
export function equationAt(piece: Piece, { x, y }: GivenPoint): { text: Notation; sum: Sum } {
  if (piece.family === 'inverse') {
    const [k, product] = [piece.params.k, multiplied(sumOf(x), sumOf(y))];
    const [top, bottom] = [writtenValue(k), writtenValue(x)];
    const text = `${top}${bottom}`.includes('{')
      ? `${top} = ${written(product)}`
      : `${fraction(top, bottom)} = ${writtenValue(y)}`;
    return { text, sum: added(sumOf(k), opposite(product)) };
  }
  const expression = expand(parse(respell(plain(writtenExpression(piece, 'x')))), ['x']);
  const height = substituted(expression, 'x', sumOf(x));
  return { text: `${written(height)} = ${writtenValue(y)}`, sum: added(height, opposite(sumOf(y))) };
}
