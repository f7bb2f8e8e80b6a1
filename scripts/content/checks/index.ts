import { messageOf } from '../expressions';
import { arithmeticProblems } from './arithmetic';
import type { Exceptions } from './exceptions';
import { type FormulaCheck, formulaProblems } from './formula';
import { type CheckedMistake, mistakeProblems } from './mistake';
import { followWorking, type Passage } from './working';

export type { Passage };
export { unusedExceptions } from './exceptions';
export { formulaCheckSchema } from './formula';
export { mistakeCheckSchema } from './mistake';

/** What cannot be evaluated is a problem, never a pass. */
function problemsOf(run: () => string[]): string[] {
  try {
    return run();
  } catch (error) {
    return [messageOf(error)];
  }
}

export function checkFormula({ latex, check }: { latex: string; check?: FormulaCheck }): string[] {
  return check ? problemsOf(() => formulaProblems(latex, check)) : [];
}

export function checkMistake(mistake: CheckedMistake): string[] {
  const { check } = mistake;
  return check ? problemsOf(() => mistakeProblems(mistake, check)) : [];
}

export function checkArithmetic(text: string, untrue: string[]): string[] {
  return problemsOf(() => arithmeticProblems(text, untrue));
}

export function checkWorking(passage: Passage, exceptions: Exceptions): string[] {
  return problemsOf(() => {
    followWorking(passage, exceptions);
    return [];
  });
}
