import { memo, type ReactElement, useState } from 'react';
import { Keyboard, Text } from 'react-native';

import PillButton from '../../components/controls/PillButton';
import SectionHeading from '../../components/page/SectionHeading';
import type { ContentType } from '../../Types';
import { placeOf, type Syllabus } from '../../utils/content/syllabus';
import { ITEM_ROUTES, useStack } from '../../utils/screen/navigation';
import { rememberQuery } from '../../utils/stores/recentQueriesStore';
import type { SearchResults } from '../../utils/stores/searchResults';
import { searchStrings } from '../../utils/strings/search';
import { typography } from '../../utils/theme';
import ResultRow from './ResultRow';

interface Props {
  type: ContentType;
  results: SearchResults;
  syllabus: Syllabus;
}

/** Few enough to draw at every keystroke, and to keep all three groups within reach. */
const FIRST_ROWS = 4;

function ResultGroup({
  type,
  results: { typed, marks, hits, totals },
  syllabus,
}: Props): ReactElement | null {
  const stack = useStack();
  const [unfoldedFor, setUnfoldedFor] = useState<string>();

  function open(id: string): void {
    Keyboard.dismiss();
    stack.navigate(ITEM_ROUTES[type], { id });
    void rememberQuery(typed);
  }

  const all = hits.filter((hit) => hit.type === type);
  const shown = unfoldedFor === typed || all.length === FIRST_ROWS + 1 ? all : all.slice(0, FIRST_ROWS);
  if (all.length === 0) return null;
  return (
    <>
      <SectionHeading title={searchStrings.groups[type]} />
      {shown.map((hit, index) => (
        // Keyed by position, so that a keystroke changes the text of rows and mounts none.
        <ResultRow
          key={index}
          hit={hit}
          marks={marks}
          place={placeOf(syllabus, syllabus[`${type}s`].get(hit.id))}
          onPress={() => open(hit.id)}
        />
      ))}
      {shown.length < all.length && (
        <PillButton
          small
          tone="pale"
          testID={`more-${type}`}
          label={searchStrings.showMore(all.length - shown.length)}
          onPress={() => setUnfoldedFor(typed)}
        />
      )}
      {totals[type] > all.length && (
        <Text testID={`cut-${type}`} style={typography.caption}>
          {searchStrings.cutAt(all.length, totals[type])}
        </Text>
      )}
    </>
  );
}

export default memo(ResultGroup);
