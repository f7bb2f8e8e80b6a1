/** Prose in which `$…$` holds LaTeX and a line break starts a new paragraph or step. */
export type RichText = string;

/**
 * Maths as placed glyphs. Lengths are thousandths of an em, measured from the start of the baseline,
 * with y pointing down.
 */
export interface Typeset {
  box: [width: number, ascent: number, descent: number];
  /** Four numbers a glyph: the index of its outline, x, y, and its size in percent. */
  glyphs: number[];
  /** Path data for what is not a glyph, such as fraction bars and table rules. */
  rules?: string;
}

/** Path data by glyph index, in relative commands alone, so that one leading move places a glyph. */
export type Outlines = Record<number, string>;

/** All that is needed to draw the maths of some items. */
export interface Typesetting {
  /** By the LaTeX between the dollar signs; a line may break between the pieces. */
  inline: Record<string, Typeset[]>;
  outlines: Outlines;
}

export interface FigureShape {
  path: string;
  style: 'line' | 'thin' | 'dashed' | 'accent' | 'mark' | 'dot' | 'hollow' | 'shade';
}

/** A drawing in points, with y pointing down. */
export interface Figure {
  width: number;
  height: number;
  description: string;
  shapes: FigureShape[];
  /** Every label, placed as one piece of maths whose origin is the top left corner. */
  labels: Typeset;
  /** The length of an em of `labels`, in points. */
  labelSize: number;
}

export interface Grade {
  id: number;
  name: string;
}

export interface Section {
  number: string;
  title: string;
}

export interface Chapter {
  id: string;
  gradeId: number;
  term: 1 | 2;
  /** The chapter's number in the textbook. */
  order: number;
  title: string;
  englishTitle: string;
  sections: Section[];
}

export type SyllabusTag = 'optional' | 'extension';

/** A function family with its parameters in exact text, such as `-1/3` or `2π/3`. */
export interface CurveSpec {
  presetId: string;
  paramValues: Record<string, string>;
}

/** What a lesson opens on the canvas: one family's curve, or entries joined by `;` as a pupil would type them. */
export type GraphLink = CurveSpec | { entries: string };

export interface KnowledgePoint {
  id: string;
  chapterId: string;
  section: string;
  order: number;
  title: string;
  englishTitle: string;
  aliases: string[];
  tag?: SyllabusTag;
  definition: RichText;
  figure?: Figure;
  keyPoints: RichText[];
  example: RichText;
  exampleFigure?: Figure;
  /** A second example, at the level of the entrance exam. */
  examExample?: RichText;
  examFigure?: Figure;
  formulaIds: string[];
  graph?: GraphLink;
  examGraph?: GraphLink;
}

export type FormulaCategory = 'algebra' | 'geometry' | 'function' | 'trig' | 'statistics';

export interface Formula {
  id: string;
  category: FormulaCategory;
  name: string;
  englishName: string;
  aliases: string[];
  tag?: SyllabusTag;
  /** The formula or theorem in words. */
  statement?: RichText;
  latex: string;
  /** Its glyphs point into the bundle's outlines. */
  renderedSvg: string;
  figure?: Figure;
  conditions: RichText;
  /** `symbol` is LaTeX without dollar signs. */
  variables: { symbol: string; meaning: RichText }[];
  relatedPointIds: string[];
}

export interface MistakeCategory {
  id: string;
  order: number;
  title: string;
  englishTitle: string;
}

export interface MistakeItem {
  id: string;
  categoryId: string;
  title: string;
  aliases: string[];
  problem: RichText;
  figure?: Figure;
  wrongWork: RichText;
  wrongAnswer: RichText;
  errorAnalysis: RichText;
  correctSolution: RichText;
  solutionFigure?: Figure;
  answer: RichText;
  relatedPointIds: string[];
}

export interface Viewport {
  xMin: number;
  xMax: number;
  yMin: number;
  yMax: number;
}

export type FamilyId =
  'linear' | 'direct' | 'quadratic-general' | 'quadratic-vertex' | 'inverse' | 'sine' | 'cosine' | 'tangent';

export interface PresetParam {
  key: string;
  label: string;
  min: number;
  max: number;
  step: number;
  default: number;
  /** The slider skips 0, and a typed 0 is refused. */
  nonZero?: boolean;
  /** A typed value must stay between `min` and `max` too. */
  bounded?: boolean;
  /** The slider's steps are fractions of π, and a typed value may contain π. */
  takesPi?: boolean;
}

export interface FunctionPreset {
  id: string;
  family: FamilyId;
  expressionTemplate: string;
  params: PresetParam[];
  defaultViewport: Viewport;
  tag?: SyllabusTag;
  /** The knowledge point that explains this family. */
  pointId: string;
}

export type ContentType = 'point' | 'formula' | 'mistake';

export interface RetiredId {
  type: ContentType;
  id: string;
  successor?: string;
}

/** `assets/content-summary.json`: what start-up and the graphs need, without the large bundle. */
export interface ContentSummary {
  contentVersion: string;
  edition: string;
  presets: FunctionPreset[];
}

/** What search needs to read a query. The build makes it from the content. */
export interface SearchTables {
  /** The terms of titles and aliases, and how often each is used. */
  nameTerms: Record<string, number>;
  /** The same for terms that only the text has. */
  textTerms: Record<string, number>;
  /** For each pinyin syllable, the characters of names that have that sound, and the other common ones. */
  syllables: Record<string, [inNames: string, others: string]>;
  /** By the traditional form. */
  simplified: Record<string, string>;
}

/** `assets/content.json`. Its lists are in textbook order. */
export interface ContentBundle extends ContentSummary {
  grades: Grade[];
  chapters: Chapter[];
  points: KnowledgePoint[];
  formulas: Formula[];
  mistakeCategories: MistakeCategory[];
  mistakes: MistakeItem[];
  retired: RetiredId[];
  typesetting: Typesetting;
  /** Added once the rest is compiled. Without them a query is only matched as it stands. */
  searchTables?: SearchTables;
}

export type PointEntry = Pick<
  KnowledgePoint,
  'id' | 'chapterId' | 'section' | 'title' | 'englishTitle' | 'tag'
>;

export interface FormulaEntry extends Pick<Formula, 'id' | 'category' | 'name' | 'englishName' | 'latex'> {
  /** The catalogue of content 1.0 lacks this and the next. */
  relatedPointIds?: string[];
  /** The first chapter among its points. */
  chapterId?: string;
}

/** The catalogue of content 1.0, which is still shown if an update fails, lacks the optional fields. */
export interface MistakeEntry extends Pick<MistakeItem, 'id' | 'categoryId' | 'title'> {
  relatedPointIds?: string[];
  /** The latest chapter among its points: where a pupil has learnt enough to make the mistake. */
  chapterId?: string;
}

/** The names and order of all content, small enough to keep in memory. */
export interface Catalogue {
  contentVersion: string;
  edition: string;
  grades: Grade[];
  chapters: Chapter[];
  points: PointEntry[];
  formulas: FormulaEntry[];
  mistakeCategories: MistakeCategory[];
  mistakes: MistakeEntry[];
}

/** Everything on the canvas that is stored with a graph. */
export interface GraphSetup {
  /** The family whose page it was on, or `typed`. */
  presetId: string;
  viewport: Viewport;
  /** The length of a unit of y, in units of x. */
  stretch: number;
  /** A `Graph` with its numbers as text. Only `utils/graphs/storedGraph.ts` looks inside. */
  graph: object;
}

export type FavouriteType = ContentType | 'graph';

/** A row's place in time. It only ever grows, across all tables, whatever the clock is set to. */
interface Sequenced {
  sequence: number;
}

export interface Favourite extends Sequenced {
  itemType: FavouriteType;
  itemId: string;
  createdAt: string;
  name: string;
  note: string;
  graph?: GraphSetup;
  /** In place of `graph`, stored text that is no graph. It is written back as it was. */
  garbledGraph?: string;
}

export interface RemovedFavourite extends Favourite {
  removedAt: string;
  /** The item's last title, if a content update took the item away and left only the pupil's note. */
  retiredTitle?: string;
}

export interface ItemRef {
  itemType: ContentType;
  itemId: string;
}

/** `unmastered` is the Mastered switch turned off, and `reset` is "Reset mastery". */
export type Deed =
  'read' | 'reread' | 'mastered' | 'unmastered' | 'reset' | 'again' | 'remembered' | 'forgot';

export interface LogEntry extends ItemRef, Sequenced {
  deed: Deed;
  at: string;
}

/** What FSRS knows of an item, and the days from one check to the next that follow from it. */
export interface Memory {
  stability: number;
  difficulty: number;
  gap: number;
}

/** An item's latest check. */
export interface Recall extends ItemRef, Memory, Sequenced {
  checkedAt: string;
}

/** How often an item was answered Again or forgot. `sequence` is that of the latest time. */
export interface MissCount extends ItemRef, Sequenced {
  count: number;
}

export interface Setting {
  key: 'reachedChapter' | 'clockSetBack' | 'wipePending';
  value: string;
}

export interface ReadMark extends Sequenced {
  pointId: string;
  firstReadAt: string;
  /** The sequence number of the latest opening, for "Continue reading". */
  lastVisit: number;
}

export interface Mastery extends Sequenced {
  mistakeId: string;
  mastered: boolean;
  updatedAt: string;
}

export interface GraphState {
  presetId: string;
  setup: GraphSetup;
  updatedAt: string;
}

export interface RecentQuery extends Sequenced {
  query: string;
  usedAt: string;
}

export interface ContentItems {
  point: KnowledgePoint;
  formula: Formula;
  mistake: MistakeItem;
}

/** An item with all that its page draws. */
export interface LoadedItem<Type extends ContentType> {
  item: ContentItems[Type];
  /** The formulas that a point embeds; none for the other types. */
  formulas: Formula[];
  typesetting: Typesetting;
}

export interface LoadedFormulas {
  formulas: Formula[];
  typesetting: Typesetting;
}

export type RouteParams = {
  Home: undefined;
  Graphs: undefined;
  /**
   * Without `presetId`, the typed canvas. Other keys are parameter values as typed, `width`, `q` with entries,
   * `favourite` with a starred graph's id, and `start`, which opens the editor: `type` or `points`.
   */
  Graph: Record<string, string | undefined> | undefined;
  Grades: undefined;
  Term: { gradeId: number; term: number };
  Chapter: { id: string };
  Point: { id: string };
  Formulas: undefined;
  Formula: { id: string };
  MistakeCategories: undefined;
  MistakeCategory: { id: string };
  Mistake: { id: string };
  /** The scopes are in `utils/study/reviewScope.ts`. `upTo` leaves out what comes after that chapter. */
  Review: { scope: string; upTo?: string };
  Search: undefined;
  Favourites: undefined;
  RecentlyRemoved: undefined;
  Progress: undefined;
  Reached: undefined;
  Settings: undefined;
  NotFound: undefined;
};
