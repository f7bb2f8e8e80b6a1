import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colours, space, typography } from '../../utils/theme';
import Icon from '../controls/Icon';
import Tappable from '../controls/Tappable';

interface Props {
  title: string;
  count: string;
  open: boolean;
  onPress: () => void;
}

/** The heading of a group that folds away. */
export default function FoldHeading({ title, count, open, onPress }: Props): ReactElement {
  return (
    <Tappable aria-expanded={open} onPress={onPress} style={styles.heading}>
      <Text style={styles.title}>{title}</Text>
      <Text style={typography.caption}>{count}</Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} colour={colours.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: 2 },
  title: { ...typography.heading, flex: 1 },
});
