import { type ReactNode, useDeferredValue } from 'react';

import type { ContentType } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import type { SearchResults } from '../../utils/stores/searchResults';
import ResultGroup from './ResultGroup';

interface Props {
  results: SearchResults;
  syllabus: Syllabus;
}

const TYPES: ContentType[] = ['point', 'formula', 'mistake'];

/** The top group keeps up with each keystroke. Those below it, mostly under the keyboard, follow at once. */
export default function ResultGroups({ results, syllabus }: Props): ReactNode {
  const following = useDeferredValue(results, { ...results, hits: [] });
  return TYPES.filter((type) => results.hits.some((hit) => hit.type === type)).map((type, place) => (
    <ResultGroup key={type} type={type} results={place === 0 ? results : following} syllabus={syllabus} />
  ));
}
