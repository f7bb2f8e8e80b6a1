import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import MarkedText from '../../components/typeset/MarkedText';
import { excerptOf } from '../../utils/search/excerpt';
import { parseQuery } from '../../utils/search/query';
import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, typography } from '../../utils/theme';

interface Props {
  note: string;
  /** What is typed in the filter. */
  filter: string;
}

/** The start of a note, or the part of it that the filter matched. */
export default function NoteLine({ note, filter }: Props): ReactElement {
  const snippet = filter === '' ? [] : excerptOf(`\n${note}`, parseQuery(filter)).snippet;
  return (
    <Text numberOfLines={3} style={styles.note}>
      {favouriteStrings.noteLine('')}
      {snippet.some(({ isMatch }) => isMatch) ? <MarkedText stretches={snippet} /> : note}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { ...typography.caption, color: colours.primary },
});
