import { type ReactElement, useDeferredValue } from 'react';
import { Text } from 'react-native';

import type { ContentType } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import type { SearchResults } from '../../utils/stores/searchResults';
import { searchStrings } from '../../utils/strings/search';
import { typography } from '../../utils/theme';
import ResultGroup from './ResultGroup';

interface Props {
  results: SearchResults;
  syllabus: Syllabus;
}

const TYPES: ContentType[] = ['point', 'formula', 'mistake'];

/** The top group keeps up with each keystroke. Those below it, mostly under the keyboard, follow at once. */
export default function ResultGroups({ results, syllabus }: Props): ReactElement {
  const following = useDeferredValue(results, { ...results, hits: [] });
  return (
    <>
      {results.readAs !== undefined && (
        <Text testID="read-as" aria-live="polite" numberOfLines={2} style={typography.caption}>
          {searchStrings.readAs(results.readAs)}
        </Text>
      )}
      {TYPES.filter((type) => results.totals[type] > 0).map((type, place) => (
        <ResultGroup key={type} type={type} results={place === 0 ? results : following} syllabus={syllabus} />
      ))}
    </>
  );
}
