import type { ContentBundle } from '../../Types';
import { assemble } from './assemble';
import type { Cache } from './cache';
import { linkProblems, repeatProblems, unlistedFormulas } from './links';
import { mathsProblems } from './mathsProblems';
import { createPress } from './press';
import { firstOfEachItem, type Place, type Problem } from './problems';
import { exampleProblems, missingFigures, proseProblems } from './prose';
import { readSources, type Sources } from './readSources';
import { idProblems, versionProblems } from './release';

const MAX_BUNDLE_BYTES = 5_000_000;

export interface Compiled {
  sources: Sources;
  bundle: ContentBundle;
  problems: Problem[];
}

export function sizeProblems(bundle: ContentBundle): Problem[] {
  const bytes = Buffer.byteLength(JSON.stringify(bundle));
  const cause = `the bundle has ${bytes} bytes, and the limit is ${MAX_BUNDLE_BYTES}`;
  return bytes < MAX_BUNDLE_BYTES ? [] : [{ file: '', cause }];
}

/** Validates, checks and typesets a content folder. With `only`, just the shape and links of the other files are checked. */
export function compile(folder: string, cache: Cache, only?: string[]): Compiled {
  const { sources: all, problems: shapeProblems } = readSources(folder);
  const isWanted = ({ file }: Place): boolean => !only || only.includes(file);
  const sources = {
    ...all,
    points: all.points.filter(isWanted),
    formulas: all.formulas.filter(isWanted),
    mistakes: all.mistakes.filter(isWanted),
  };
  const press = createPress(cache);
  const bundle = assemble(sources, press);
  // Each kind of fault brings on the kinds after it: a file that cannot be read seems to have lost all its ids.
  const structural = [
    shapeProblems,
    repeatProblems(all),
    idProblems(all),
    linkProblems(all),
    unlistedFormulas(all),
  ];
  const textual = [...proseProblems(sources), ...press.problems, ...missingFigures(sources)];
  const problems = [
    ...(structural.find((found) => found.length > 0) ?? []),
    ...firstOfEachItem([...textual, ...mathsProblems(sources, cache), ...exampleProblems(sources)]),
  ];
  if (!only && !problems.length)
    problems.push(...versionProblems(bundle, all.release), ...sizeProblems(bundle));
  return { sources, bundle, problems: problems.sort((a, b) => a.file.localeCompare(b.file)) };
}
