import { Fragment, memo, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import PillButton from '../../components/PillButton';
import SectionHeading from '../../components/SectionHeading';
import type { ContentType } from '../../Types';
import type { Contents } from '../../utils/contents';
import { describeItem } from '../../utils/describeItem';
import { useStack } from '../../utils/navigation';
import type { SearchHit } from '../../utils/search/documents';
import { rememberQuery } from '../../utils/stores/recentQueriesStore';
import type { SearchResults } from '../../utils/stores/searchResults';
import { searchStrings } from '../../utils/strings/search';
import ResultRow from './ResultRow';

interface Props {
  results: SearchResults;
  contents: Contents;
}

const ROUTES = { point: 'Point', formula: 'Formula', mistake: 'Mistake' } as const;
const TYPES = Object.keys(ROUTES) as ContentType[];

/** Few enough to draw at every keystroke, and to keep all three groups within reach. */
const FIRST_ROWS = 4;

function ResultGroups({ results: { typed, query, hits }, contents }: Props): ReactElement {
  const stack = useStack();
  const [unfoldedFor, setUnfoldedFor] = useState<Partial<Record<ContentType, string>>>({});

  function open({ type, id }: SearchHit): void {
    Keyboard.dismiss();
    stack.navigate(ROUTES[type], { id });
    void rememberQuery(typed);
  }

  function group(type: ContentType): ReactElement | null {
    const all = hits.filter((hit) => hit.type === type);
    const shown =
      unfoldedFor[type] === typed || all.length === FIRST_ROWS + 1 ? all : all.slice(0, FIRST_ROWS);
    if (all.length === 0) return null;
    return (
      <Fragment key={type}>
        <SectionHeading title={searchStrings.groups[type]} />
        {shown.map((hit, index) => (
          // Keyed by position, so that a keystroke changes the text of rows and mounts none.
          <ResultRow
            key={index}
            hit={hit}
            query={query}
            place={describeItem(contents, type, hit.id).place}
            onPress={() => open(hit)}
          />
        ))}
        {shown.length < all.length && (
          <PillButton
            small
            tone="pale"
            testID={`more-${type}`}
            label={searchStrings.showMore(all.length - shown.length)}
            onPress={() => setUnfoldedFor({ ...unfoldedFor, [type]: typed })}
          />
        )}
      </Fragment>
    );
  }

  return <>{TYPES.map(group)}</>;
}

export default memo(ResultGroups);
