import { type ReactElement, useDeferredValue } from 'react';
import { Text } from 'react-native';

import type { Syllabus } from '../../utils/content/syllabus';
import { NOTHING_FOUND } from '../../utils/search/search';
import type { SearchResults } from '../../utils/stores/searchResults';
import { searchStrings } from '../../utils/strings/search';
import { typography } from '../../utils/theme';
import ResultGroup from './ResultGroup';

interface Props {
  results: SearchResults;
  syllabus: Syllabus;
}

/** The top group keeps up with each keystroke. Those below it, mostly under the keyboard, follow at once. */
export default function ResultGroups({ results, syllabus }: Props): ReactElement {
  const following = useDeferredValue(results, { ...results, ...NOTHING_FOUND });
  return (
    <>
      {results.readAs !== undefined && (
        <Text testID="read-as" aria-live="polite" numberOfLines={2} style={typography.caption}>
          {searchStrings.readAs(results.readAs)}
        </Text>
      )}
      {results.groups.map((type, place) => (
        <ResultGroup key={type} type={type} results={place === 0 ? results : following} syllabus={syllabus} />
      ))}
    </>
  );
}
