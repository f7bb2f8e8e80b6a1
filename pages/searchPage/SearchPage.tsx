import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import EmptyNotice from '../../components/page/EmptyNotice';
import PageFrame from '../../components/page/PageFrame';
import QueryField from '../../components/controls/QueryField';
import Spinner from '../../components/page/Spinner';
import { isTooLong, MAX_QUERY_LENGTH } from '../../utils/search/query';
import { rememberQuery } from '../../utils/stores/recentQueriesStore';
import { useSearchResults } from '../../utils/stores/searchResults';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { searchStrings } from '../../utils/strings/search';
import { pagePadding, space } from '../../utils/theme';
import RecentQueries from './RecentQueries';
import ResultGroups from './ResultGroups';

export default function SearchPage(): ReactElement {
  const [typed, setTyped] = useState('');
  const [recalled, setRecalled] = useState({ text: '', times: 0 });
  const results = useSearchResults(typed);
  const syllabus = useSyllabus();
  const list = useRef<ScrollView>(null);
  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [results?.typed]);

  function recall(text: string): void {
    setRecalled({ text, times: recalled.times + 1 });
    setTyped(text);
    void rememberQuery(text);
  }

  function body(): ReactElement {
    if (isTooLong(typed))
      return <EmptyNotice icon="text-long" message={searchStrings.tooLong(MAX_QUERY_LENGTH)} />;
    if (!typed.trim()) return <RecentQueries onChoose={recall} />;
    if (!results || !syllabus) return <Spinner />;
    if (results.hits.length > 0) return <ResultGroups results={results} syllabus={syllabus} />;
    const wasAsked = results.typed.trim() !== '' && !isTooLong(results.typed);
    return wasAsked ? <EmptyNotice icon="magnify-close" message={searchStrings.noMatches} /> : <></>;
  }

  return (
    <PageFrame title={searchStrings.search} hasField>
      <View style={styles.field}>
        <QueryField
          key={recalled.times}
          testID="search-input"
          aria-label={searchStrings.search}
          placeholder={searchStrings.placeholder}
          defaultValue={recalled.text}
          autoFocus={recalled.times === 0}
          clearLabel={searchStrings.clear}
          canClear={typed !== ''}
          onChangeText={setTyped}
          onSubmitEditing={() => !isTooLong(typed) && rememberQuery(typed)}
        />
      </View>
      <ScrollView ref={list} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {body()}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.l, paddingBottom: space.xs },
  list: { ...pagePadding, gap: space.s },
});
