import { z } from 'zod';

import {
  bind,
  type Bindings,
  definitionsSchema,
  type Expression,
  expressionSchema,
  messageOf,
} from '../expressions';
import { isPoint } from '../expressions/geometry';
import { assignmentsOf, claimOf, valuesOf } from './answers';
import { describeDraw, type Draw, draws } from './draws';
import { areEqual, Ratio, show } from './latex/values';
import { readProblem } from './shown';
import { disagreement } from './solutionSets';

export const mistakeCheckSchema = z
  .strictObject({
    let: definitionsSchema.optional(),
    where: expressionSchema.optional(),
    value: expressionSchema.optional(),
    within: z.number().positive().optional(),
    solves: expressionSchema.optional(),
    for: z.string().optional(),
    satisfies: expressionSchema.optional(),
  })
  .refine(
    ({ value, solves, satisfies }) =>
      [value, solves, satisfies].filter((key) => key !== undefined).length === 1,
    'needs exactly one of "value", "solves" and "satisfies"',
  )
  .refine(
    (check) => (check.solves === undefined) === (check.for === undefined),
    '"solves" and "for" go together',
  )
  .refine(
    ({ value }) => value === undefined || [value].flat(2).some((part) => typeof part === 'string'),
    '"value" must be computed from the problem, not repeat the answer',
  )
  .refine((check) => check.within === undefined || check.value !== undefined, '"within" goes with "value"');

type MistakeCheck = z.infer<typeof mistakeCheckSchema>;

export interface CheckedMistake {
  problem: string;
  answer: string;
  wrongAnswer: string;
  figure?: { points?: Record<string, Expression> };
  check?: MistakeCheck;
}

const DRAWS = 25;

function valueObjection(answer: string, check: MistakeCheck, { names, compute }: Draw): string | undefined {
  const result = compute(check.value!);
  if (typeof result === 'string' && result)
    return answer.includes(result) ? undefined : `it does not say ${result}`;
  if (result === true) return claimOf(answer, names).objection({ names });
  if (![result].flat(2).every(Number.isFinite)) throw new Error(`"value" gives ${show(result)}`);
  const given = valuesOf(answer, names);
  const isOneList = given.length === 1 && (isPoint(given[0]) || given[0] instanceof Ratio);
  const expected = Array.isArray(result) && !(isOneList && typeof result[0] === 'number') ? result : [result];
  const matches = (a: unknown, b: unknown): boolean => areEqual(a, b, undefined, check.within);
  const agrees =
    given.every((a) => expected.some((b) => matches(a, b))) &&
    expected.every((b) => given.some((a) => matches(a, b)));
  return agrees ? undefined : `it gives ${show(given)}, but the check gives ${show(expected)}`;
}

function assignmentObjection(
  answer: string,
  check: MistakeCheck,
  { names, compute }: Draw,
): string | undefined {
  const assignments = assignmentsOf(answer, names);
  const verdicts = assignments.map((assigned) => compute(check.satisfies!, assigned));
  if (verdicts.some((verdict) => typeof verdict !== 'boolean'))
    throw new Error('"satisfies" is not true or false');
  return assignments.length && verdicts.every(Boolean) ? undefined : 'its values do not satisfy the check';
}

export function mistakeProblems(mistake: CheckedMistake, check: MistakeCheck): string[] {
  const problem = readProblem(mistake.problem);
  const points: Bindings = bind(mistake.figure?.points ?? {}, {});

  function objectionTo(answer: string): string | undefined {
    const { solves, for: unknown } = check;
    if (solves !== undefined && unknown)
      return disagreement(answer, { ...check, solves, for: unknown }, points, problem);
    for (const draw of draws(check, DRAWS, points, problem.helpers)) {
      const objection = (check.value === undefined ? assignmentObjection : valueObjection)(
        answer,
        check,
        draw,
      );
      if (objection) return objection + (draw.isRandom() ? describeDraw(draw.names) : '');
    }
    return undefined;
  }

  function judge(field: 'answer' | 'wrongAnswer'): string | undefined {
    try {
      return objectionTo(mistake[field]);
    } catch (error) {
      throw new Error(`cannot check ${field} ${mistake[field]}: ${messageOf(error)}`);
    }
  }

  const objection = judge('answer');
  if (objection) return [`answer ${mistake.answer} fails its check: ${objection}`];
  return judge('wrongAnswer') ? [] : [`wrongAnswer ${mistake.wrongAnswer} passes the check`];
}
