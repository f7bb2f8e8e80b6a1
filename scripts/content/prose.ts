import type { RichText } from '../../Types';
import { exampleParts } from '../../utils/content/exampleParts';
import { spansOf } from '../../utils/typeset/richText';
import { type Place, type Problem, problemAt } from './problems';
import type { FormulaSource, MistakeSource, PointSource, Sources } from './readSources';

/** An item's prose by field name. */
export type Prose = Record<string, RichText>;

export function proseOfPoint({ definition, keyPoints, example, examExample = '' }: PointSource): Prose {
  const numbered = keyPoints.map((text, index) => [`keyPoints.${index}`, text]);
  return { definition, ...Object.fromEntries(numbered), example, examExample };
}

export function proseOfFormula({ statement = '', conditions, variables }: FormulaSource): Prose {
  const named = Object.entries(variables).map(([symbol, text]) => [
    `variables.${symbol}`,
    `$${symbol}$ ${text}`,
  ]);
  return { statement, conditions, ...Object.fromEntries(named) };
}

export function proseOfMistake(mistake: MistakeSource): Prose {
  const { problem, wrongWork, wrongAnswer, errorAnalysis, correctSolution, answer } = mistake;
  return { problem, wrongWork, wrongAnswer, errorAnalysis, correctSolution, answer };
}

export function allProse({ points, formulas, mistakes }: Sources): { place: Place; prose: Prose }[] {
  return [
    ...points.map((place) => ({ place, prose: proseOfPoint(place) })),
    ...formulas.map((place) => ({ place, prose: proseOfFormula(place) })),
    ...mistakes.map((place) => ({ place, prose: proseOfMistake(place) })),
  ];
}

function faultsOf(text: RichText): string[] {
  return spansOf(text).flatMap(({ isMaths, text: part }) => {
    if (isMaths) return /[。；]/.test(part) ? [`a sentence runs on inside $${part}$: is a $ missing?`] : [];
    if (part.includes('$')) return [`a stray or unbalanced $ in "${part.trim()}"`];
    // Several underscores are a blank to fill in.
    return /[\\^{}]|(?<!_)_(?!_)/.test(part) ? [`LaTeX outside $…$ in "${part.trim()}"`] : [];
  });
}

export function proseProblems(sources: Sources): Problem[] {
  return allProse(sources).flatMap(({ place, prose }) =>
    Object.entries(prose).flatMap(([field, text]) =>
      faultsOf(text).map((fault) => problemAt(place, `${field}: ${fault}`)),
    ),
  );
}

export function missingFigures({ points, formulas, mistakes }: Sources): Problem[] {
  const need = (place: Place, prose: Prose, figure: unknown): Problem[] =>
    Object.keys(prose)
      .filter((field) => !figure && prose[field].includes('如图'))
      .map((field) => problemAt(place, `${field}: says 如图, but there is no figure`));
  return [
    ...points.flatMap((point) => {
      const { example, examExample, ...rest } = proseOfPoint(point);
      return [
        ...need(point, rest, point.figure),
        ...need(point, { example }, point.exampleFigure ?? point.figure),
        ...need(point, { examExample }, point.examFigure),
      ];
    }),
    ...formulas.flatMap((formula) =>
      formula.category === 'geometry' && !formula.figure
        ? [problemAt(formula, 'a geometry formula needs a figure')]
        : need(formula, proseOfFormula(formula), formula.figure),
    ),
    ...mistakes.flatMap((mistake) => {
      const { problem, ...rest } = proseOfMistake(mistake);
      const { figure, solutionFigure } = mistake;
      return [...need(mistake, { problem }, figure), ...need(mistake, rest, solutionFigure ?? figure)];
    }),
  ];
}

export function exampleProblems({ points }: Sources): Problem[] {
  return points.flatMap((point) => [
    ...(['example', 'examExample'] as const)
      .filter((field) => point[field] && !exampleParts(point[field]).steps.length)
      .map((field) => problemAt(point, `${field}: has no solution: write it on the lines after the problem`)),
    ...(point.examFigure && !point.examExample
      ? [problemAt(point, 'examFigure: there is no examExample')]
      : []),
  ]);
}
