import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { space, typography } from '../../utils/theme';

interface Props {
  title: string;
}

export default function SectionHeading({ title }: Props): ReactElement {
  return (
    <Text role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { ...typography.heading, marginTop: space.s },
});
