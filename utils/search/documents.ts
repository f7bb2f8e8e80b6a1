import type { ContentBundle, ContentType, Formula, KnowledgePoint, MistakeItem } from '../../Types';
import { plainMaths, plainText } from '../typeset/plainMaths';
import { normalise } from './normalise';

export interface SearchHit {
  type: ContentType;
  id: string;
  /** The item as plain lines, for its row: the title first, then the lead. */
  prose: string;
}

/** What is matched, normalised. Each field holds the one before it, and each line is between line breaks. */
export interface SearchFields {
  title: string;
  /** With the English title and the aliases. */
  names: string;
  /** With the definition, formula or problem, and the chapter or category. */
  lead: string;
  text: string;
}

export type SearchDocument = SearchHit & SearchFields;

/** As it is shown: plain text, with no LaTeX. */
interface Parts {
  title: string;
  names: string[];
  lead: string[];
  place: string[];
  rest: string[];
}

function documentOf(type: ContentType, id: string, parts: Parts): SearchDocument {
  const title = `\n${normalise(parts.title)}\n`;
  const extend = (field: string, lines: string[]): string => `${field}${normalise(lines.join('\n'))}\n`;
  const names = extend(title, parts.names);
  const lead = extend(names, [...parts.lead, ...parts.place]);
  const lines = [parts.title, ...parts.lead, ...parts.rest, parts.names.join('，'), ...parts.place];
  return {
    type,
    id,
    prose: lines.filter(Boolean).join('\n'),
    title,
    names,
    lead,
    text: extend(lead, parts.rest),
  };
}

function pointParts(point: KnowledgePoint, { chapters }: ContentBundle): Parts {
  const chapter = chapters.find(({ id }) => id === point.chapterId)!;
  const section = chapter.sections.find(({ number }) => number === point.section);
  return {
    title: point.title,
    names: [...point.aliases, point.englishTitle],
    lead: [plainText(point.definition)],
    place: [`${point.section} ${section?.title ?? ''}`, `${chapter.title}，${chapter.englishTitle}`],
    rest: [...point.keyPoints, point.example, point.examExample ?? ''].map(plainText),
  };
}

function formulaParts(formula: Formula): Parts {
  const variables = formula.variables.map(({ symbol, meaning }) => `$${symbol}$：${meaning}`);
  return {
    title: formula.name,
    names: [...formula.aliases, formula.englishName],
    lead: [plainMaths(formula.latex), plainText(formula.statement ?? '')],
    place: [],
    rest: [formula.conditions, ...variables].map(plainText),
  };
}

function mistakeParts(mistake: MistakeItem, { mistakeCategories }: ContentBundle): Parts {
  const category = mistakeCategories.find(({ id }) => id === mistake.categoryId)!;
  const wrong = `${mistake.wrongWork}\n${mistake.wrongAnswer}`.split('\n').map((line) => WRONG_MARK + line);
  return {
    title: mistake.title,
    names: mistake.aliases,
    lead: [plainText(mistake.problem)],
    place: [`${category.title}，${category.englishTitle}`],
    rest: [mistake.errorAnalysis, mistake.correctSolution, mistake.answer, ...wrong].map(plainText),
  };
}

/** Starts each line of wrong working, so that a snippet never passes it off as right. */
export const WRONG_MARK = '错解：';

/** In textbook order, which is the order of equally good results. The import makes a few at a time. */
export function documentMakers(bundle: ContentBundle): (() => SearchDocument)[] {
  return [
    ...bundle.points.map((point) => () => documentOf('point', point.id, pointParts(point, bundle))),
    ...bundle.formulas.map((formula) => () => documentOf('formula', formula.id, formulaParts(formula))),
    ...bundle.mistakes.map(
      (mistake) => () => documentOf('mistake', mistake.id, mistakeParts(mistake, bundle)),
    ),
  ];
}

export function searchDocuments(bundle: ContentBundle): SearchDocument[] {
  return documentMakers(bundle).map((make) => make());
}
