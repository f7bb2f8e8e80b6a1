import { checkFormula, checkMistake } from './checks';
import { fieldFaults } from './mathsProblems';
import { passagesOfMistake, passagesOfPoint } from './passages';
import type { PointSource, Sources } from './readSources';
import { slipsAfterEquals, slipsOf, slipsOfProse } from './slips';

/** A field of an item with one slip planted in it. */
export interface Mutant {
  id: string;
  text: string;
  isRejected: () => boolean;
}

export type MutantKind =
  'formulas' | 'answers' | 'examples' | 'examExamples' | 'correctSolutions' | 'keyPoints';

const mutantsOf = (id: string, texts: string[], faultsOf: (text: string) => string[]): Mutant[] =>
  texts.map((text) => ({ id, text, isRejected: () => faultsOf(text).length > 0 }));

const ofPoint = (
  point: PointSource,
  field: string,
  text: string,
  change: (slip: string) => Partial<PointSource>,
): Mutant[] =>
  mutantsOf(point.id, slipsOfProse(text, slipsAfterEquals), (slip) =>
    fieldFaults(point, { [field]: slip }, passagesOfPoint({ ...point, ...change(slip) })),
  );

/** Every slip of the checked formulas and answers, and every slip after an = in the working, problems included. */
export function mutantsByKind({ points, formulas, mistakes }: Sources): Record<MutantKind, Mutant[]> {
  const ofExamples = (field: 'example' | 'examExample'): Mutant[] =>
    points.flatMap((point) => ofPoint(point, field, point[field] ?? '', (slip) => ({ [field]: slip })));
  return {
    formulas: formulas
      .filter(({ check }) => check)
      .flatMap((item) =>
        mutantsOf(item.id, slipsOf(item.latex), (latex) => checkFormula({ ...item, latex })),
      ),
    answers: mistakes
      .filter(({ check }) => check)
      .flatMap((item) =>
        mutantsOf(item.id, slipsOfProse(item.answer, slipsOf), (answer) => checkMistake({ ...item, answer })),
      ),
    examples: ofExamples('example'),
    examExamples: ofExamples('examExample'),
    correctSolutions: mistakes.flatMap((item) =>
      mutantsOf(item.id, slipsOfProse(item.correctSolution, slipsAfterEquals), (correctSolution) =>
        fieldFaults(item, { correctSolution }, passagesOfMistake({ ...item, correctSolution })),
      ),
    ),
    keyPoints: points.flatMap((point) =>
      point.keyPoints.flatMap((text, i) =>
        ofPoint(point, `keyPoints.${i}`, text, (slip) => ({ keyPoints: point.keyPoints.with(i, slip) })),
      ),
    ),
  };
}
