import { ZERO } from '../exact/ratio';
import { order, type Real, signOf, toSurd } from '../exact/real';
import { isDecimal } from '../exact/values';
import type { Piece, RangeEnd } from '../graph/graph';
import { coefficientLetters, lettersIn } from '../graph/letters';
import { quantityOf } from '../notation/numberText';
import { infinite } from './branches';
import { between, type Formula } from './cells';
import { type FormInLetter, formInLetter, type Powers, powersAt, powersOf, zerosOfPowers } from './inLetter';
import { joined, single, type Stretch } from './stretches';

/** A piece whose coefficients and ends follow one letter. */
export interface PieceInLetter {
  piece: Piece;
  form: FormInLetter;
  ends: Powers[];
}

export interface InLetter {
  letter: string;
  pieces: PieceInLetter[];
}

/** Values of the letter, and the pieces as they are at one of them. */
export interface LetterCase extends Stretch {
  formulas: Formula[];
}

const endsOf = ({ range }: Piece): RangeEnd[] => [range?.from, range?.to].flatMap((end) => end ?? []);

/** Null unless they have just one letter, no wave and no range of whole numbers. */
export function inOneLetter(pieces: Piece[]): InLetter | null {
  const inEnds = lettersIn(pieces.flatMap(endsOf).map(({ at }) => at));
  const [letter, ...others] = new Set([...coefficientLetters(pieces), ...inEnds]);
  if (!letter || others.length > 0) return null;
  const read = pieces.flatMap((piece) => {
    const form = piece.range?.wholeOnly ? null : formInLetter(piece, letter);
    return form ? [{ piece, form, ends: endsOf(piece).map(({ at }) => powersOf(at, letter)) }] : [];
  });
  return read.length === pieces.length ? { letter, pieces: read } : null;
}

/** Null where k/x has vanished, or the range is empty. */
function formulaAt({ piece, form }: PieceInLetter, letter: string, value: Real): Formula | null {
  const [a, b, c, overX] = [form.a, form.b, form.c, form.overX].map((own) => powersAt(own, value));
  const [from, to] = [piece.range?.from, piece.range?.to].map((end) =>
    end ? { ...end, at: toSurd(powersAt(powersOf(end.at, letter), value)) } : null,
  );
  const width = from && to ? order(to.at, from.at) : 1;
  const isEmpty = width < 0 || (width === 0 && !(from?.closed && to?.closed));
  if (isEmpty || (form.overX.size > 0 && signOf(overX) === 0)) return null;
  return { form: { a, b, c, overX }, range: piece.range && { from, to, wholeOnly: false }, decimals: false };
}

/**
 * Cuts the letter's values wherever one of `signs` is 0. What depends on those signs alone can then be read from
 * one graph in each case. There are no cases if a cut cannot be found exactly.
 */
export function letterCases({ letter, pieces }: InLetter, signs: Powers[]): LetterCase[] {
  const own = pieces.flatMap(({ form, ends }) => [...Object.values(form), ...ends]);
  const divides = own.some((powers) => Math.min(...powers.keys()) < 0);
  const zeros = signs.filter(({ size }) => size > 0).map(zerosOfPowers);
  const values = [...zeros.flatMap((found) => found ?? []), ...(divides ? [ZERO] : [])].sort(order);
  if (zeros.includes(null) || values.some((value) => typeof value === 'number')) return [];
  const decimals = pieces.some(({ piece }) =>
    Object.values(piece.params).some((value) => !value.inLetters && isDecimal(value)),
  );
  const cuts = values
    .filter((value, index) => index === 0 || order(values[index - 1], value) !== 0)
    .map((value) => quantityOf(value, decimals));

  function caseOf(stretch: Stretch, value: Real): LetterCase[] {
    if (divides && signOf(value) === 0) return [];
    const formulas = pieces.flatMap((piece) => formulaAt(piece, letter, value) ?? []);
    return formulas.length === pieces.length ? [{ ...stretch, formulas }] : [];
  }
  return [...cuts, infinite(1)].flatMap((to, index) => {
    const from = cuts[index - 1] ?? infinite(-1);
    const open = { from: { at: from, closed: false }, to: { at: to, closed: false } };
    return [...caseOf(open, between(from, to)), ...(index < cuts.length ? caseOf(single(to), to.real) : [])];
  });
}

export function casesWhere(cases: LetterCase[], holds: (formulas: Formula[]) => boolean): Stretch[] {
  return joined(cases.filter(({ formulas }) => holds(formulas)));
}
