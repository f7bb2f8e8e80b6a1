import type { Piece } from '../graph/graph';
import type { Sentence } from '../notation/notation';
import { cellsOf, type Formula, whereSign } from './cells';
import { discriminantIn, type Powers, powersSum, quadraticAt } from './inLetter';
import { inOneLetter, letterCases, type PieceInLetter } from './letterCases';
import { isSingle, joined, statementFor } from './stretches';
import type { FeatureWords } from './words';

/** A common point comes or goes only where one of these is 0. Null if the two meet where a cubic is 0. */
function signsBetween(one: PieceInLetter, other: PieceInLetter): Powers[] | null {
  const [a, b, c, overX] = (['a', 'b', 'c', 'overX'] as const).map((key) =>
    powersSum(one.form[key], -1, other.form[key]),
  );
  const hasPole = one.form.overX.size + other.form.overX.size > 0;
  if (hasPole && a.size > 0) return null;
  const gap = hasPole ? { a: b, b: c, c: overX } : { a, b, c };
  const ends = [...one.ends, ...other.ends];
  return [
    ...Object.values(gap),
    one.form.overX,
    other.form.overX,
    ...(gap.a.size > 0 ? [discriminantIn(gap)] : []),
    ...ends.flatMap((end) => [quadraticAt(gap, end), ...ends.map((next) => powersSum(end, -1, next))]),
  ];
}

function countOf(first: Formula[], second: Formula[]): number {
  const shared = whereSign(cellsOf([first, second]), 0);
  return shared.every(isSingle) ? shared.length : Infinity;
}

/** The values of their one letter for each number of points that two graphs share, within their ranges. */
export function commonPointLines(first: Piece[], second: Piece[], words: FeatureWords): Sentence[] {
  const read = inOneLetter([...first, ...second]);
  if (!read) return [];
  const split = <Item>(items: Item[]): [Item[], Item[]] => [
    items.slice(0, first.length),
    items.slice(first.length),
  ];
  const [ones, others] = split(read.pieces);
  const areWhole = read.pieces.every(({ piece }) => !piece.range);
  const areLines = read.pieces.every(({ form }) => form.a.size + form.overX.size === 0);
  const signs = ones.flatMap((one) => others.map((other) => signsBetween(one, other)));
  // Pieces whose ends move could overlap.
  const slides = [first, second].some(
    (pieces) =>
      pieces.length > 1 && pieces.some(({ range }) => range?.from?.at.inLetters ?? range?.to?.at.inLetters),
  );
  if (slides || !signs.every((own) => own !== null)) return [];
  const cases = letterCases(read, signs.flat()).map((one) => ({
    ...one,
    count: countOf(...split(one.formulas)),
  }));
  const counts = [...new Set(cases.map(({ count }) => count))].sort((a, b) => a - b);
  return counts.map((count) => {
    const statement = count === 0 && areWhole && areLines ? words.parallel : words.commonPoints(count);
    return statementFor(statement, joined(cases.filter((one) => one.count === count)), read.letter, words);
  });
}
