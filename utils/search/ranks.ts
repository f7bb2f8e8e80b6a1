import type { SearchFields } from './documents';
import type { Query, Term } from './query';

export const MAX_HITS_PER_TYPE = 50;

/** Holds for a document whose `field` has every term. */
export interface Condition {
  field: keyof SearchFields;
  terms: Term[];
}

/**
 * A document's rank is the first of these that holds. The last must hold too: it decides
 * what is found at all. The scan and the SQL are both made from this list.
 */
export function rankConditions({ terms, phrase }: Query): Condition[] {
  const wholeLine = [phrase.map((spelling) => `\n${spelling}\n`)];
  return [
    { field: 'title', terms: wholeLine },
    { field: 'title', terms },
    { field: 'names', terms: wholeLine },
    { field: 'names', terms },
    { field: 'lead', terms: [phrase] },
    { field: 'text', terms: [phrase] },
    { field: 'text', terms },
  ];
}
