import type { ContentBundle } from '../../Types';
import { assemble } from './assemble';
import type { Cache } from './cache';
import { linkProblems } from './links';
import { mathsProblems } from './mathsProblems';
import { createPress } from './press';
import type { Place, Problem } from './problems';
import { missingFigures, proseProblems } from './prose';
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

/** Validates, checks and typesets a content folder. With `only`, links may lead anywhere, but nothing else is built. */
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
  const problems = [
    ...shapeProblems,
    ...linkProblems(all),
    ...idProblems(all),
    ...proseProblems(sources),
    ...missingFigures(sources),
    ...mathsProblems(sources, cache),
    ...press.problems,
    ...(only ? [] : [...versionProblems(bundle, all.release), ...sizeProblems(bundle)]),
  ];
  return {
    sources,
    bundle,
    problems: problems.filter(isWanted).sort((a, b) => a.file.localeCompare(b.file)),
  };
}
