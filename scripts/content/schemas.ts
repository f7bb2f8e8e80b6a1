import { z } from 'zod';

import { FAMILY_IDS } from '../../utils/maths/families';
import { formulaCheckSchema, mistakeCheckSchema } from './checks';
import { figureSchema } from './figures';

const id = z.string().regex(/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/, 'an id is lower-case words joined by hyphens');
const text = z
  .string()
  .trim()
  .min(1, 'must not be empty')
  .refine((value) => !/(?!\n)\p{Cc}/u.test(value), 'has a control character: do not use double quotes')
  .refine((value) => !value.includes('＄'), 'has a full-width ＄: maths goes between ordinary dollar signs');
const plain = text.refine((value) => !/[$\\\n]/.test(value), 'must be one line of plain text, without LaTeX');
const tag = z.enum(['optional', 'extension']).optional();
const numberAsText = z.union([text, z.number().transform(String)]);

const graphLink = z
  .strictObject({
    preset: id.optional(),
    params: z.record(z.string(), numberAsText).default({}),
    entries: text.optional(),
  })
  .refine(
    ({ preset, entries }) => (preset === undefined) !== (entries === undefined),
    'needs a preset or entries, not both',
  )
  .optional();

const itemFields = {
  id,
  aliases: z.array(plain).default([]),
  figure: figureSchema.optional(),
  untrue: z.array(text).default([]),
};

/** Pieces of LaTeX that the check of the working cannot follow. */
const workingFields = {
  unchecked: z.array(text).default([]),
  assumed: z.array(text).default([]),
};

export const pointSchema = z.strictObject({
  ...itemFields,
  ...workingFields,
  section: text,
  title: plain,
  english: plain,
  tag,
  definition: text,
  keyPoints: z.array(text).min(3).max(6),
  example: text,
  exampleFigure: figureSchema.optional(),
  examExample: text.optional(),
  examFigure: figureSchema.optional(),
  formulas: z.array(id).default([]),
  graph: graphLink,
  examGraph: graphLink,
});

export const formulaSchema = z.strictObject({
  ...itemFields,
  category: z.enum(['algebra', 'geometry', 'function', 'trig', 'statistics']),
  name: plain,
  english: plain,
  tag,
  statement: text.optional(),
  latex: text,
  conditions: text,
  variables: z.record(text, text).default({}),
  check: formulaCheckSchema.optional(),
});

export const mistakeSchema = z.strictObject({
  ...itemFields,
  ...workingFields,
  title: plain,
  problem: text,
  wrongWork: text,
  wrongAnswer: text,
  errorAnalysis: text,
  correctSolution: text,
  solutionFigure: figureSchema.optional(),
  answer: text,
  points: z.array(id).default([]),
  check: mistakeCheckSchema.optional(),
});

/** Items are parsed one by one, so that one bad item does not hide the errors of the others. */
const items = z.array(z.unknown());

export const chapterSchema = z.strictObject({
  id,
  number: z.int().positive(),
  grade: z.int(),
  term: z.literal([1, 2]),
  title: plain,
  english: plain,
  sections: z.record(z.string(), plain),
  points: items.min(1),
  formulas: items.default([]),
});

export const categorySchema = z.strictObject({
  id,
  order: z.int().min(1).max(8),
  title: plain,
  english: plain,
  items: items.min(1),
});

const version = z.string().regex(/^\d+(\.\d+)*$/, "a version is numbers joined by dots, such as '1.10'");

export const editionSchema = z.strictObject({
  version,
  edition: plain,
  grades: z.array(z.strictObject({ id: z.int(), name: plain })),
});

const presetParam = z
  .strictObject({
    key: plain,
    label: plain,
    min: z.number(),
    max: z.number(),
    step: z.number().positive(),
    default: z.number(),
    nonZero: z.boolean().optional(),
    bounded: z.boolean().optional(),
    takesPi: z.boolean().optional(),
  })
  .refine((param) => param.min <= param.default && param.default <= param.max, 'the default is out of range')
  .refine((param) => !param.nonZero || param.default !== 0, 'the default cannot be 0');

export const presetSchema = z.strictObject({
  id,
  family: z.enum(FAMILY_IDS),
  expressionTemplate: text,
  pointId: id,
  tag,
  defaultViewport: z
    .strictObject({ xMin: z.number(), xMax: z.number(), yMin: z.number(), yMax: z.number() })
    .refine((view) => view.xMin < view.xMax && view.yMin < view.yMax, 'the view is empty'),
  params: z.array(presetParam).min(1),
});

export const retiredSchema = z.strictObject({
  type: z.enum(['point', 'formula', 'mistake']),
  id,
  successor: id.optional(),
});

export const releaseSchema = z.strictObject({
  version,
  digest: z.string(),
  ids: z.strictObject({ point: z.array(id), formula: z.array(id), mistake: z.array(id) }),
});
