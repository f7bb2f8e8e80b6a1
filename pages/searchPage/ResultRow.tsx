import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import Card from '../../components/cards/Card';
import type { SearchHit } from '../../utils/search/documents';
import { excerptOf, type Stretch } from '../../utils/search/excerpt';
import type { Query } from '../../utils/search/query';
import { colours, typography } from '../../utils/theme';

interface Props {
  hit: SearchHit;
  query: Query;
  place: string;
  onPress: () => void;
}

function marked({ text, isMatch }: Stretch, index: number): ReactNode {
  if (!isMatch) return text;
  return (
    <Text key={index} testID="match" style={styles.match}>
      {text}
    </Text>
  );
}

export default function ResultRow({ hit, query, place, onPress }: Props): ReactElement {
  const { title, snippet } = excerptOf(hit.prose, query);
  return (
    <Card testID={`result-${hit.type}-${hit.id}`} onPress={onPress} style={styles.row}>
      <Text style={typography.heading}>{title.map(marked)}</Text>
      <Text numberOfLines={2} style={typography.small}>
        {snippet.map(marked)}
      </Text>
      <Text style={typography.caption}>{place}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  match: { fontWeight: '700', backgroundColor: colours.pale },
});
