import { letterSumText } from '../entries/writeEntry';
import { equalsText } from '../exact/points';
import { plus, type Real, signOf, times, toSurd } from '../exact/real';
import { valueQuantity } from '../exact/values';
import { hasPole } from '../families/algebraic';
import type { Graph, Piece } from '../graph/graph';
import { maths, type Notation, plain, type Sentence } from '../notation/notation';
import { quadrantsOf } from './axisFacts';
import { cellsOf, type Formula, whereSign, X_AXIS } from './cells';
import { discriminantIn, type Powers, powersSum, slopeAt, vertexIn } from './inLetter';
import { casesWhere, type InLetter, inOneLetter, type LetterCase, letterCases } from './letterCases';
import { isEverywhere, isSingle, joined, statementFor, type Stretch } from './stretches';
import type { Feature } from './types';
import type { FeatureWords } from './words';

type Claim = [statement: Sentence, where: Stretch[]];

const varies = (powers: Powers): boolean => [...powers.keys()].some((power) => power !== 0);

function written(powers: Powers, letter: string): Notation {
  const terms = [...powers].sort(([a], [b]) => b - a);
  return letterSumText(
    terms.map(([power, own]) => ({
      coefficient: { ...toSurd(own), asFraction: true },
      powers: power === 0 ? {} : { [letter]: power },
    })),
  );
}

function vertexLines({ letter, pieces: [{ form }] }: InLetter, words: FeatureWords): Sentence[] {
  const vertex = vertexIn(form);
  if (!vertex?.some(varies)) return [];
  const [h, k] = vertex.map((powers) => written(powers, letter));
  return [words.letters.vertex(maths(`(${h}, ${k})`), maths(`x = ${h}`))];
}

/** 1 if it rises all through its range, −1 if it falls, and otherwise 0. */
function trendOf({ form: { a, b }, range }: Formula): number {
  const slope = (x: Real): number => signOf(plus(times(plus(a, a), x), b));
  const far = (side: number): number => side * signOf(a) || signOf(b);
  const [left, right] = [
    range?.from ? slope(range.from.at) : far(-1),
    range?.to ? slope(range.to.at) : far(1),
  ];
  return Math.sign(left + right);
}

function shapeClaims(read: InLetter, words: FeatureWords): Claim[] {
  const [{ piece, form, ends }] = read.pieces;
  const widths = ends.map((end) => powersSum(end, -1, ends[0]));
  const signs = [form.a, form.b, form.overX, ...widths, ...ends.map((end) => slopeAt(form, end))];
  const cases = letterCases(read, signs);
  const where = (holds: (formula: Formula) => boolean): Stretch[] => casesWhere(cases, ([one]) => holds(one));
  const both = (statement: (up: boolean) => Sentence, sign: (formula: Formula) => number): Claim[] =>
    [1, -1].map((side) => [statement(side > 0), where((one) => sign(one) === side)]);
  if (form.overX.size > 0) return both(words.trendInEachQuadrant, (one) => -signOf(one.form.overX));
  const isParabola = form.a.size > 0;
  const trend = (up: boolean): Sentence =>
    piece.range ? words.letters.throughout(words.trend(up)) : words.trend(up);
  return [
    ...(varies(form.a) ? both(words.opening, (one) => signOf(one.form.a)) : []),
    ...(isParabola && !piece.range ? [] : both(trend, trendOf)),
    [words.letters.degenerate(isParabola), where((one) => signOf(one.form[isParabola ? 'a' : 'b']) === 0)],
  ];
}

function quadrantsIn({ formulas }: LetterCase): number[] {
  const cells = cellsOf([formulas, X_AXIS]);
  return quadrantsOf(whereSign(cells, 1), whereSign(cells, -1));
}

function quadrantClaims(read: InLetter, words: FeatureWords): Claim[] {
  const [{ piece, form }] = read.pieces;
  if (piece.range) return [];
  const signs = [...Object.values(form), ...(form.a.size > 0 ? [discriminantIn(form)] : [])];
  // A question about a parabola's quadrants takes it to be one.
  const cases = letterCases(read, signs)
    .filter(({ formulas: [one] }) => form.a.size === 0 || signOf(one.form.a) !== 0)
    .map((one) => ({ ...one, quadrants: quadrantsIn(one) }));
  const where = (holds: (quadrants: number[]) => boolean): Stretch[] =>
    joined(cases.filter(({ quadrants }) => holds(quadrants)));
  const kinds = new Map(
    cases.filter((one) => !isSingle(one)).map(({ quadrants }) => [quadrants.join(), quadrants]),
  );
  const missed = form.overX.size > 0 ? [] : [1, 2, 3, 4];
  return [
    ...[...kinds].map(([key, own]): Claim => [
      words.letters.passes(words.quadrants(own)),
      where((quadrants) => quadrants.join() === key),
    ]),
    [
      words.letters.throughOrigin,
      casesWhere(cases, ([one]) => !hasPole(one.form) && signOf(one.form.c) === 0),
    ],
    ...missed.map((quadrant): Claim => [
      words.letters.misses(words.quadrants([quadrant])),
      where((quadrants) => !quadrants.includes(quadrant)),
    ]),
  ];
}

/** What a function with one letter is like at each of the letter's values. What never changes is left out. */
function letterRows(read: InLetter, words: FeatureWords): Feature[] {
  const stated = (claims: Claim[]): Sentence[] =>
    claims
      .filter(([, where]) => where.length > 0 && !isEverywhere(where))
      .map(([statement, where]) => statementFor(statement, where, read.letter, words));
  return [
    {
      heading: words.letters.shape(read.letter),
      lines: [...vertexLines(read, words), ...stated(shapeClaims(read, words))],
    },
    { heading: words.letters.quadrants(read.letter), lines: stated(quadrantClaims(read, words)) },
  ].filter(({ lines }) => lines.length > 0);
}

/** Those rows go before the ones about the curve as it is now, unless the letter's value is known. */
export function withLetterRows(
  present: Feature[],
  pieces: Piece[],
  letters: Graph['letters'],
  words: FeatureWords,
): Feature[] {
  const read = pieces.length === 1 ? inOneLetter(pieces) : null;
  const rows = read ? letterRows(read, words) : [];
  if (!read || rows.length === 0) return present;
  const value = letters[read.letter];
  if (value.given || value.solvedWith) return [...present, ...rows];
  const heading = plain(equalsText(read.letter, valueQuantity(value)));
  return [...rows, { heading, lines: [words.letters.atPresent] }, ...present];
}
