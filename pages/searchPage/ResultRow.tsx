import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Card from '../../components/cards/Card';
import MarkedText from '../../components/typeset/MarkedText';
import { excerptOf } from '../../utils/search/excerpt';
import type { Query } from '../../utils/search/query';
import type { SearchHit } from '../../utils/search/search';
import { typography } from '../../utils/theme';

interface Props {
  hit: SearchHit;
  marks: Query;
  place?: string;
  onPress: () => void;
}

export default function ResultRow({ hit, marks, place, onPress }: Props): ReactElement {
  const { title, snippet } = excerptOf(hit.prose, marks);
  return (
    <Card testID={`result-${hit.type}-${hit.id}`} onPress={onPress} style={styles.row}>
      <Text style={typography.heading}>
        <MarkedText stretches={title} />
      </Text>
      <Text numberOfLines={2} style={typography.small}>
        <MarkedText stretches={snippet} />
      </Text>
      <Text style={typography.caption}>{place}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
});
