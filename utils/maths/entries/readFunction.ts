import type { FamilyId, FunctionPreset } from '../../../Types';
import { ZERO } from '../exact/ratio';
import type { Value } from '../exact/values';
import { type GraphFunction, MOST_PIECES, type Piece } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { outerParts, splitAtCommas } from './brackets';
import { dividesBy, parseEquation, solvedFor, subjectOf, withPlainName } from './equation';
import { refuse } from './faults';
import { readCurve } from './readCurve';
import { CONDITION, type LetterCondition, readConditions } from './readRange';
import { LETTER } from './spelling';
import { valueOf } from './sumValues';
import { type Axis, type TypedPiece, variableOf } from './variable';

export interface Setting extends Axis {
  presets: FunctionPreset[];
  preferred: FamilyId | null;
}

export type EquationEntry =
  /** `variable` is null for a constant without a range. */
  | { kind: 'function'; function: GraphFunction; variable: string | null; conditions: LetterCondition[] }
  | { kind: 'upright'; at: Value }
  | { kind: 'letter'; name: string; value: Value };

/** Each piece's expression, with the conditions that follow it in brackets or after commas. */
function splitPieces(text: string): TypedPiece[] {
  const unwrapped = outerParts(text).map((part) =>
    part.length > 1 && CONDITION.test(part) ? `,${part.slice(1, -1)},` : part,
  );
  const pieces: TypedPiece[] = [];
  for (const item of splitAtCommas(unwrapped.join('')).filter(Boolean)) {
    if (!CONDITION.test(item)) pieces.push({ expression: withPlainName(item), conditions: [] });
    else if (item.includes('=')) refuse('badRange');
    else (pieces.at(-1) ?? refuse('inequality')).conditions.push(item);
  }
  if (pieces.length > MOST_PIECES) refuse('tooManyPieces');
  return pieces.length > 0 ? pieces : refuse('empty');
}

export function readEquation(text: string, setting: Setting): EquationEntry {
  const typed = splitPieces(text);
  const variable = variableOf(text, typed, setting);
  const first = parseEquation(typed[0].expression, 'y');
  const hasRange = typed.length > 1 || typed[0].conditions.length > 0;
  const isConstant = !hasRange && !first.letters.includes(variable);
  if (isConstant && !text.includes('=') && new RegExp(LETTER).test(text)) refuse('notAnEntry');
  const name = subjectOf(first, variable);
  if (name === variable) {
    if (hasRange || isConstant) refuse('notAFunction');
    return { kind: 'upright', at: valueOf(solvedFor(first, name, variable), true) };
  }
  if (isConstant && first.letters.length === 1 && setting.letters.includes(name))
    return { kind: 'letter', name, value: valueOf(solvedFor(first, name, variable)) };

  const conditions: LetterCondition[] = [];
  const pieces = typed.map((piece): Piece => {
    const equation = parseEquation(piece.expression, name);
    const curve = readCurve(solvedFor(equation, name, variable), equation.parts, { ...setting, variable });
    const { range, onLetters } = readConditions(piece.conditions, variable, curve);
    if (curve.family !== 'inverse' && dividesBy(equation, variable) && isInRange(range, ZERO))
      refuse('cancelled', variable);
    if (!range && typed.length > 1) refuse('pieceWithoutRange');
    if (onLetters.some(({ letter }) => letter === name || !equation.letters.includes(letter)))
      refuse('badRange');
    conditions.push(...onLetters);
    return { ...curve, range };
  });
  const read = { name, pieces, typed: text };
  return { kind: 'function', function: read, variable: isConstant ? null : variable, conditions };
}
