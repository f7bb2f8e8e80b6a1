import { exampleParts } from '../../utils/content/exampleParts';
import type { Passage } from './checks';
import type { MistakeSource, PointSource } from './readSources';

type Figure = PointSource['figure'];

function examplePassage(example: string, figure: Figure): Passage {
  const { problem, steps } = exampleParts(example);
  return { problem, solution: steps.join('\n'), figure };
}

/** Each text of a point whose working is checked, by field. */
export function passagesOfPoint(point: PointSource): Record<string, Passage> {
  const shared = /如图|图中/.test(point.example) ? point.figure : undefined;
  const keyPoints = point.keyPoints.map((solution, index) => [
    `keyPoints.${index}`,
    { problem: '', solution, figure: point.figure },
  ]);
  return {
    ...Object.fromEntries(keyPoints),
    example: examplePassage(point.example, point.exampleFigure ?? shared),
    ...(point.examExample && { examExample: examplePassage(point.examExample, point.examFigure) }),
  };
}

/** The answer comes last, so that the working has to arrive at it. */
export function passagesOfMistake(mistake: MistakeSource): Record<string, Passage> {
  const { problem, correctSolution, answer, figure, solutionFigure } = mistake;
  const solution = `${correctSolution}\n所以 ${answer}`;
  return { correctSolution: { problem, solution, figure: solutionFigure ?? figure } };
}
