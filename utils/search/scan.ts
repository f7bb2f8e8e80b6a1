import type { SearchDocument, SearchHit } from './documents';
import { hasTerm, type Query } from './query';
import { type Condition, MAX_HITS_PER_TYPE, rankConditions } from './ranks';

function holds({ field, terms }: Condition, document: SearchDocument): boolean {
  return terms.every((term) => hasTerm(document[field], term));
}

/** The best hits of each type, best first, found without an index. */
export function scan(documents: SearchDocument[], query: Query): SearchHit[] {
  if (query.terms.length === 0) return [];
  const conditions = rankConditions(query);
  const counts = { point: 0, formula: 0, mistake: 0 };
  return documents
    .filter((document) => holds(conditions.at(-1)!, document))
    .map((document) => ({ document, rank: conditions.findIndex((condition) => holds(condition, document)) }))
    .sort((a, b) => a.rank - b.rank)
    .filter(({ document }) => ++counts[document.type] <= MAX_HITS_PER_TYPE)
    .map(({ document: { type, id, prose } }) => ({ type, id, prose }));
}
