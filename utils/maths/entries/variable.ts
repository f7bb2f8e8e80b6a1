import { LETTER } from './spelling';

/** A piece as it was typed. */
export interface TypedPiece {
  expression: string;
  conditions: string[];
}

export interface Axis {
  /** The graph's variable, or null while nothing depends on it. */
  variable: string | null;
  /** The graph's coefficients. */
  letters: string[];
}

/** The letter between two signs, or else before one, or else after one. */
const BOUNDED = [`[<≤>≥](${LETTER})[<≤>≥]`, `^(${LETTER})[<≤>≥为]`, `[<≤>≥](${LETTER})$`].map(
  (pattern) => new RegExp(pattern),
);

const withoutWaves = (text: string): string => text.replace(/sin|cos|tan/g, '');

/** The R of I = 36/R (R > 0). A letter that is the whole right side, or has a slider beside a function, stays one. */
function rangeLetter(pieces: TypedPiece[], { variable, letters }: Axis): string | undefined {
  const sides = pieces.map(({ expression }) => withoutWaves(expression).replace(/^.=/, ''));
  return pieces
    .flatMap(({ conditions }) => conditions.flatMap((condition) => condition.split(',')))
    .flatMap((condition) => BOUNDED.flatMap((pattern) => pattern.exec(condition)?.[1] ?? []).slice(0, 1))
    .filter((letter) => letter !== 'y' && !(variable && letters.includes(letter)))
    .findLast((letter) => sides.join() !== letter && sides.join().includes(letter));
}

/**
 * x, or else t, the graph's own variable or the letter that has a range.
 * Beside a function of x, though, y = t is a level line with a slider.
 */
export function variableOf(text: string, pieces: TypedPiece[], axis: Axis): string {
  const { variable, letters } = axis;
  const bare = withoutWaves(text);
  if (bare.includes('x')) return 'x';
  if (!bare.includes('t') || bare.startsWith('t='))
    return variable && bare.includes(variable) ? variable : (rangeLetter(pieces, axis) ?? 'x');
  return variable === 'x' && (letters.includes('t') || /^y[^+−]*=|^[^=]*$/.test(bare)) && !/[<≤>≥]/.test(bare)
    ? 'x'
    : 't';
}
