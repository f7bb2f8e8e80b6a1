import { readFileSync } from 'node:fs';

import { bundleReader } from '../../../utils/storage/bundleReader';

export const shipped = JSON.parse(readFileSync('assets/content.json', 'utf8'));

export const { search } = bundleReader(shipped);

/** The titles of the first three rows of each group. */
export async function firstTitles(typed) {
  const { hits } = await search(typed);
  const titlesOf = (type) =>
    hits
      .filter((hit) => hit.type === type)
      .slice(0, 3)
      .map(({ prose }) => prose.split('\n')[0]);
  return { point: titlesOf('point'), formula: titlesOf('formula'), mistake: titlesOf('mistake') };
}
