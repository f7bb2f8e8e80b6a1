import { ONE } from '../exact/ratio';
import { absolute, negated, signOf } from '../exact/real';
import { type LetterTerm, type Value, valueText } from '../exact/values';
import type { Graph, GraphFunction, GraphPoint, Piece, Range } from '../graph/graph';
import { boundsText } from '../graph/ranges';
import { fraction, MINUS, type Notation, plain } from '../notation/notation';
import { sumText, type Term, term } from '../notation/numberText';
import type { Target } from './applyEntry';
import { WAVE_FAMILIES } from './readWave';
import { NUMBER_KINDS } from './spelling';

const powerText = (power: number): Notation =>
  power === 1 ? '' : `${power}`.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[+digit]);

function lettersText(powers: LetterTerm['powers'], side: number): Notation {
  const names = Object.keys(powers).filter((name) => powers[name] * side > 0);
  return names
    .sort()
    .map((name) => name + powerText(powers[name] * side))
    .join('');
}

/** −2m, or −3/(2k): with letters below the bar, the number's own denominator joins them. */
function letterTerm({ coefficient, powers }: LetterTerm, factor: Notation): Term {
  const [above, below] = [lettersText(powers, 1), lettersText(powers, -1)];
  if (!below) return term(valueText(coefficient), above + factor);
  const [top, bottom = ''] = valueText({ ...coefficient, ...absolute(coefficient) })
    .replace(/[{}]/g, '')
    .split('|');
  const body = fraction(sumText([term(top, above)]), bottom + below);
  return term(signOf(coefficient) < 0 ? `${MINUS}1` : '1', body + factor);
}

const termsOf = (value: Value): LetterTerm[] => value.inLetters ?? [{ coefficient: value, powers: {} }];

export function letterSumText(terms: LetterTerm[]): Notation {
  return sumText(terms.map((one) => letterTerm(one, '')));
}

/** In its letters, where it has any. */
export function writtenValue(value: Value): Notation {
  return letterSumText(termsOf(value));
}

function times(value: Value, factor: Notation): Term[] {
  const terms = termsOf(value);
  if (terms.length === 1 || factor === '') return terms.map((one) => letterTerm(one, factor));
  return [term('1', `(${letterSumText(terms)})${factor}`)];
}

function overVariable(k: Value, x: string): Notation {
  const terms = termsOf(k);
  if (terms.length === 1) return letterSumText([{ ...terms[0], powers: { ...terms[0].powers, [x]: -1 } }]);
  const top = letterSumText(terms);
  // Fractions do not nest.
  return top.includes('{') ? `(${top})/${x}` : fraction(top, x);
}

export function writtenExpression({ family, params }: Piece, x: string): Notation {
  const { a, b, c, h, k, A, omega, phi } = params;
  const wave = Object.entries(WAVE_FAMILIES).find(([, id]) => id === family)?.[0];
  if (wave)
    return sumText([
      ...times(A, `${wave}(${sumText([...times(omega, x), ...times(phi, '')])})`),
      ...times(k, ''),
    ]);
  if (family === 'inverse') return overVariable(k, x);
  if (family === 'quadratic-general') return sumText([...times(a, `${x}²`), ...times(b, x), ...times(c, '')]);
  if (family !== 'quadratic-vertex') return sumText([...times(k, x), ...(b ? times(b, '') : [])]);
  const shift = termsOf(h).map(({ coefficient, powers }) =>
    letterTerm({ coefficient: { ...coefficient, ...negated(coefficient) }, powers }, ''),
  );
  const base = sumText([...times(ONE, x), ...shift]);
  return sumText([...times(a, base === x ? `${x}²` : `(${base})²`), ...times(k, '')]);
}

export function writtenBounds(range: Range, x: string): Notation {
  return boundsText(range, x, writtenValue);
}

export function writtenPoint({ name, place }: GraphPoint): Notation {
  return place.kind === 'typed' ? `${name}(${writtenValue(place.x)}, ${writtenValue(place.y)})` : name;
}

function functionText({ name, pieces }: GraphFunction, x: string): Notation {
  const sides = pieces.map((piece) => {
    const { range } = piece;
    const conditions = range ? [writtenBounds(range, x), range.wholeOnly ? x + NUMBER_KINDS.whole : ''] : [];
    return writtenExpression(piece, x) + (range ? `(${conditions.filter(Boolean).join(',')})` : '');
  });
  return `${name}=${sides.join(',')}`;
}

/** What the editor opens with: the pupil's own text while that still holds, or else text that reads back the same. */
export function entryText(graph: Graph, { kind, index }: Target): string {
  const { functions, uprights, points, variable } = graph;
  const flat = (notation: Notation): string => plain(notation).replace(/ /g, '');
  if (kind === 'function') return functions[index].typed ?? flat(functionText(functions[index], variable));
  return flat(kind === 'point' ? writtenPoint(points[index]) : `x=${writtenValue(uprights[index])}`);
}
