import type { ContentBundle, ContentType, Formula, KnowledgePoint, MistakeItem, RichText } from '../../Types';
import { plainText } from '../typeset/plainMaths';
import { normalise } from './normalise';

/** Normalised, and one a line. */
export interface DocumentNames {
  type: ContentType;
  id: string;
  title: string;
  /** The aliases, and then the English name. */
  names: string;
}

export interface SearchDocument extends DocumentNames {
  /** Normalised: the definition, formula or problem, and the chapter or category. */
  lead: string;
  /** The lead with all the rest. */
  text: string;
  /** The item as plain lines, for its row: the title, the lead, the rest, and then its other names. */
  prose: string;
}

/** Starts each line of wrong working, so that a snippet never passes it off as right. */
export const WRONG_MARK = '错解：';
/** Starts each line of `prose` that is an alias or the English name. */
export const NAME_MARK = '\t';

interface Parts {
  title: string;
  names: string[];
  lead: RichText[];
  place: string[];
  rest: RichText[];
}

/** Read out in one line, a table is only a jumble of cells. */
const TABLE = /\$[^$]*\\begin\{array\}[^$]*\$/g;

function documentOf(type: ContentType, id: string, parts: Parts): SearchDocument {
  const rich = [...parts.lead, ...parts.rest];
  const plain = rich.map(plainText);
  const shown = rich.map((text, at) =>
    text.includes('{array}') ? plainText(text.replace(TABLE, '')) : plain[at],
  );
  const lead = normalise([...plain.slice(0, parts.lead.length), ...parts.place].join('\n'));
  const lines = [parts.title, ...shown, ...parts.names.map((name) => NAME_MARK + name)];
  return {
    type,
    id,
    title: normalise(parts.title),
    names: normalise(parts.names.join('\n')),
    lead,
    text: `${lead}\n${normalise(plain.slice(parts.lead.length).join('\n'))}`,
    prose: lines
      .join('\n')
      .replace(/\n[\n。]*\n/g, '\n')
      .trimEnd(),
  };
}

function pointParts(point: KnowledgePoint, { chapters }: ContentBundle): Parts {
  const chapter = chapters.find(({ id }) => id === point.chapterId)!;
  const section = chapter.sections.find(({ number }) => number === point.section);
  return {
    title: point.title,
    names: [...point.aliases, point.englishTitle],
    lead: [point.definition],
    place: [`${point.section} ${section?.title ?? ''}`, chapter.title],
    rest: [...point.keyPoints, point.example, point.examExample ?? ''],
  };
}

function formulaParts(formula: Formula): Parts {
  const variables = formula.variables.map(({ symbol, meaning }) => `$${symbol}$：${meaning}`);
  return {
    title: formula.name,
    names: [...formula.aliases, formula.englishName],
    lead: [`$${formula.latex}$`, formula.statement ?? ''],
    place: [],
    rest: [formula.conditions, ...variables],
  };
}

function mistakeParts(mistake: MistakeItem, { mistakeCategories }: ContentBundle): Parts {
  const category = mistakeCategories.find(({ id }) => id === mistake.categoryId)!;
  const wrong = `${mistake.wrongWork}\n${mistake.wrongAnswer}`.split('\n').map((line) => WRONG_MARK + line);
  return {
    title: mistake.title,
    names: mistake.aliases,
    lead: [mistake.problem],
    place: [category.title],
    rest: [mistake.errorAnalysis, mistake.correctSolution, mistake.answer, ...wrong],
  };
}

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
