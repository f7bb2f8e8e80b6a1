import { existsSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

import { loadCache, saveCache } from './cache';
import { compile, type Compiled } from './compile';
import { describeProblem } from './problems';

export const CONTENT = 'content';
const CACHE_FILE = '.cache/content-cache';

/** `content/chapters/x.yaml`, `chapters/x.yaml` or an absolute path, as problems name it. */
function contentFile(name: string): string {
  const path = [resolve(name), resolve(CONTENT, name)].find(existsSync);
  const file = path && statSync(path).isFile() && relative(CONTENT, path).replaceAll(sep, '/');
  if (!file || file.startsWith('..')) throw new Error(`${name} is not a file under ${join(CONTENT, sep)}`);
  return file;
}

/** Compiles the named files, or all if none is named, prints their problems and sets the exit code. */
export function compileAndReport(names: string[]): Compiled {
  const only = names.length > 0 ? names.map(contentFile) : undefined;
  const cache = loadCache(CACHE_FILE);
  const compiled = compile(CONTENT, cache, only);
  saveCache(CACHE_FILE, cache);
  for (const problem of compiled.problems) console.error(describeProblem(problem));
  if (compiled.problems.length > 0) process.exitCode = 1;
  return compiled;
}

/** A wrong argument gets its message, without a stack. */
export async function runCommand(main: () => void | Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 2;
  }
}
