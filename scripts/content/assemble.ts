import type {
  Chapter,
  ContentBundle,
  Formula,
  GraphLink,
  KnowledgePoint,
  MistakeItem,
  Typeset,
  Typesetting,
} from '../../Types';
import { writeSvg } from '../../utils/typeset/renderedSvg';
import { mathsIn } from '../../utils/typeset/richText';
import type { Press } from './press';
import type { Place } from './problems';
import { allProse } from './prose';
import type { ChapterSource, PointSource, Sources } from './readSources';

function graphLinkOf(link: PointSource['graph']): GraphLink | undefined {
  if (link?.entries) return { entries: link.entries };
  return link?.preset ? { presetId: link.preset, paramValues: link.params } : undefined;
}

function firstOfEachId<Item extends Place>(items: Item[]): Item[] {
  return items.filter((item) => items.find(({ id }) => id === item.id) === item);
}

function existing(ids: string[], targets: Place[]): string[] {
  return [...new Set(ids)].filter((id) => targets.some((target) => target.id === id));
}

function chapterOf(source: ChapterSource): Chapter {
  return {
    id: source.id,
    gradeId: source.grade,
    term: source.term,
    order: source.number,
    title: source.title,
    englishTitle: source.english,
    sections: Object.entries(source.sections).map(([number, title]) => ({ number, title })),
  };
}

function pointsOf({ points, formulas }: Sources, press: Press): KnowledgePoint[] {
  return firstOfEachId(points).map((source, _, all) => ({
    id: source.id,
    chapterId: source.chapterId,
    section: source.section,
    order: all.filter(({ chapterId }) => chapterId === source.chapterId).indexOf(source) + 1,
    title: source.title,
    englishTitle: source.english,
    aliases: source.aliases,
    tag: source.tag,
    definition: source.definition,
    figure: press.figure(source, 'figure', source.figure),
    keyPoints: source.keyPoints,
    example: source.example,
    exampleFigure: press.figure(source, 'exampleFigure', source.exampleFigure),
    examExample: source.examExample,
    examFigure: press.figure(source, 'examFigure', source.examFigure),
    formulaIds: existing(source.formulas, formulas),
    graph: graphLinkOf(source.graph),
    examGraph: graphLinkOf(source.examGraph),
  }));
}

/** The SVG waits until the glyphs have their final numbers. */
type PressedFormula = Omit<Formula, 'renderedSvg'> & { typeset?: Typeset };

function formulasOf({ formulas, points }: Sources, press: Press): PressedFormula[] {
  return firstOfEachId(formulas).map((source) => ({
    id: source.id,
    category: source.category,
    name: source.name,
    englishName: source.english,
    aliases: source.aliases,
    tag: source.tag,
    statement: source.statement,
    latex: source.latex,
    typeset: press.formula(source, source.latex),
    figure: press.figure(source, 'figure', source.figure),
    conditions: source.conditions,
    variables: Object.entries(source.variables).map(([symbol, meaning]) => ({ symbol, meaning })),
    relatedPointIds: points.filter((point) => point.formulas.includes(source.id)).map(({ id }) => id),
  }));
}

function mistakesOf({ mistakes, points }: Sources, press: Press): MistakeItem[] {
  return firstOfEachId(mistakes).map((source) => ({
    id: source.id,
    categoryId: source.categoryId,
    title: source.title,
    aliases: source.aliases,
    problem: source.problem,
    figure: press.figure(source, 'figure', source.figure),
    wrongWork: source.wrongWork,
    wrongAnswer: source.wrongAnswer,
    errorAnalysis: source.errorAnalysis,
    correctSolution: source.correctSolution,
    solutionFigure: press.figure(source, 'solutionFigure', source.solutionFigure),
    answer: source.answer,
    relatedPointIds: existing(source.points, points),
  }));
}

function inlineMathsOf(sources: Sources, press: Press): Typesetting['inline'] {
  const inline = new Map<string, Typeset[]>();
  for (const { place, prose } of allProse(sources)) {
    for (const [field, text] of Object.entries(prose)) {
      for (const latex of mathsIn(text)) {
        const pieces = inline.get(latex) ?? press.inline(place, field, latex);
        if (pieces) inline.set(latex, pieces);
      }
    }
  }
  return Object.fromEntries(inline);
}

/** Whatever the sources' problems, the bundle's ids are unique and its items' links resolve. */
export function assemble(sources: Sources, press: Press): ContentBundle {
  const points = pointsOf(sources, press);
  const formulas = formulasOf(sources, press);
  const mistakes = mistakesOf(sources, press);
  const inline = inlineMathsOf(sources, press);
  const outlines = press.finish();
  return {
    contentVersion: sources.edition.version,
    edition: sources.edition.edition,
    presets: sources.presets.map(({ file, ...preset }) => preset),
    grades: sources.edition.grades,
    chapters: firstOfEachId(sources.chapters).map(chapterOf),
    points,
    formulas: formulas.map(({ typeset, ...formula }) => ({
      ...formula,
      renderedSvg: typeset ? writeSvg(typeset) : '',
    })),
    mistakeCategories: firstOfEachId(sources.categories).map(({ id, order, title, english }) => ({
      id,
      order,
      title,
      englishTitle: english,
    })),
    mistakes,
    retired: sources.retired.map(({ file, ...entry }) => entry),
    typesetting: { inline, outlines },
  };
}
