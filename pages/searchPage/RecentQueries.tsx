import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Card from '../../components/cards/Card';
import EmptyNotice from '../../components/page/EmptyNotice';
import Icon from '../../components/controls/Icon';
import SectionHeading from '../../components/page/SectionHeading';
import { useRecentQueries } from '../../utils/stores/recentQueriesStore';
import { searchStrings } from '../../utils/strings/search';
import { colours, space, typography } from '../../utils/theme';

interface Props {
  onChoose: (query: string) => void;
}

export default function RecentQueries({ onChoose }: Props): ReactElement {
  const queries = useRecentQueries((state) => state.queries);
  if (queries.length === 0) return <EmptyNotice icon="magnify" message={searchStrings.hint} />;
  return (
    <>
      <SectionHeading title={searchStrings.recent} />
      {queries.map((query) => (
        <Card key={query} testID="recent-query" onPress={() => onChoose(query)} style={styles.row}>
          <Icon name="history" size={20} colour={colours.muted} />
          <Text numberOfLines={1} style={styles.query}>
            {query}
          </Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  query: { ...typography.body, flex: 1 },
});
