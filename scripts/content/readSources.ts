import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { type Problem, problemAt } from './problems';
import { readYaml } from './readYaml';
import * as schemas from './schemas';

type InFile<Shape> = Shape & { file: string };
type Filed<Schema extends z.ZodType> = InFile<z.output<Schema>>;

export type ChapterSource = Filed<typeof schemas.chapterSchema>;
export type CategorySource = Filed<typeof schemas.categorySchema>;
export type PointSource = Filed<typeof schemas.pointSchema> & { chapterId: string };
export type FormulaSource = Filed<typeof schemas.formulaSchema>;
export type MistakeSource = Filed<typeof schemas.mistakeSchema> & { categoryId: string };

/** The parts of a content folder that have the right shape, in textbook order. */
export interface Sources {
  edition: z.output<typeof schemas.editionSchema>;
  chapters: ChapterSource[];
  categories: CategorySource[];
  points: PointSource[];
  formulas: FormulaSource[];
  mistakes: MistakeSource[];
  presets: Filed<typeof schemas.presetSchema>[];
  retired: Filed<typeof schemas.retiredSchema>[];
  release?: z.output<typeof schemas.releaseSchema>;
}

/** Not what systems and editors leave beside them. Notepad adds .txt unseen. */
const YAML_FILE = /^[^.~].*\.ya?ml(\.txt)?$/i;

export function readSources(folder: string): { sources: Sources; problems: Problem[] } {
  const problems: Problem[] = [];

  function shaped<Shape>(schema: z.ZodType<Shape>, value: unknown, file: string, id?: string): Shape[] {
    const { data, error } = schema.safeParse(value);
    if (!error) return [data];
    // A misspelt key is a missing one too.
    const { path, message } =
      error.issues.find(({ code }) => code === 'unrecognized_keys') ?? error.issues[0];
    problems.push(problemAt({ file, id }, path.length ? `${path.join('.')}: ${message}` : message));
    return [];
  }

  function read<Shape>(schema: z.ZodType<Shape>, file: string): Shape[] {
    try {
      return shaped(schema, readYaml(readFileSync(join(folder, file))), file);
    } catch (error) {
      problems.push(problemAt({ file }, (error as Error).message.split('\n')[0]));
      return [];
    }
  }

  function itemsOf<Shape>(schema: z.ZodType<Shape>, list: unknown[], file: string): InFile<Shape>[] {
    return list.flatMap((value, index) => {
      const id = z.object({ id: z.string() }).safeParse(value).data?.id ?? `item ${index + 1}`;
      return shaped(schema, value, file, id).map((item) => ({ ...item, file }));
    });
  }

  function readAll<Shape>(schema: z.ZodType<Shape>, subfolder: string): InFile<Shape>[] {
    const names = existsSync(join(folder, subfolder)) ? readdirSync(join(folder, subfolder)) : [];
    return names
      .filter((name) => YAML_FILE.test(name))
      .map((name) => `${subfolder}/${name}`)
      .flatMap((file) => read(schema, file).map((value) => ({ ...value, file })));
  }

  function readList<Shape>(schema: z.ZodType<Shape>, file: string): InFile<Shape>[] {
    return itemsOf(schema, read(z.array(z.unknown()), file).flat(), file);
  }

  const chapters = readAll(schemas.chapterSchema, 'chapters').sort((a, b) => a.number - b.number);
  const categories = readAll(schemas.categorySchema, 'mistakes').sort((a, b) => a.order - b.order);
  const sources: Sources = {
    edition: read(schemas.editionSchema, 'edition.yaml')[0] ?? { version: '0', edition: '', grades: [] },
    chapters,
    categories,
    points: chapters.flatMap(({ id, points, file }) =>
      itemsOf(schemas.pointSchema, points, file).map((point) => ({ ...point, chapterId: id })),
    ),
    formulas: chapters.flatMap(({ formulas, file }) => itemsOf(schemas.formulaSchema, formulas, file)),
    mistakes: categories.flatMap(({ id, items, file }) =>
      itemsOf(schemas.mistakeSchema, items, file).map((mistake) => ({ ...mistake, categoryId: id })),
    ),
    presets: readList(schemas.presetSchema, 'presets.yaml'),
    retired: readList(schemas.retiredSchema, 'retired.yaml'),
    release: existsSync(join(folder, 'released.json'))
      ? read(schemas.releaseSchema, 'released.json')[0]
      : undefined,
  };
  return { sources, problems };
}
