import { useEffect, useState } from 'react';

import type { Findings } from '../search/search';
import { useContentStore } from './contentStore';

export interface SearchResults extends Findings {
  typed: string;
}

/** The latest results that have arrived. Those of an earlier query stay until then, and never come after. */
export function useSearchResults(typed: string): SearchResults | undefined {
  const reader = useContentStore((state) => state.reader);
  const [outcome, setOutcome] = useState<{ results?: SearchResults; error?: unknown }>({});
  useEffect(() => {
    let isLatest = true;
    // An empty query is asked too, so that the names and tables are ready before the first keystroke.
    reader?.search(typed).then(
      (findings) => isLatest && setOutcome({ results: { ...findings, typed } }),
      (error: unknown) => isLatest && setOutcome({ error }),
    );
    return () => {
      isLatest = false;
    };
  }, [reader, typed]);
  if (outcome.error) throw outcome.error;
  return outcome.results;
}
