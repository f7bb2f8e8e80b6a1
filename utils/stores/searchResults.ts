import { useEffect, useState } from 'react';

import type { SearchHit } from '../search/documents';
import { parseQuery, type Query } from '../search/query';
import { useContentStore } from './contentStore';

export interface SearchResults {
  typed: string;
  query: Query;
  hits: SearchHit[];
}

/** The latest results that have arrived. Those of an earlier query stay until then, and never come after. */
export function useSearchResults(typed: string): SearchResults | undefined {
  const reader = useContentStore((state) => state.reader);
  const [outcome, setOutcome] = useState<{ results?: SearchResults; error?: unknown }>({});
  useEffect(() => {
    let isLatest = true;
    const query = parseQuery(typed);
    // An empty query is asked too, so that a scan has its text ready before the first keystroke.
    reader?.search(query).then(
      (hits) => isLatest && setOutcome({ results: { typed, query, hits } }),
      (error: unknown) => isLatest && setOutcome({ error }),
    );
    return () => {
      isLatest = false;
    };
  }, [reader, typed]);
  if (outcome.error) throw outcome.error;
  return outcome.results;
}
