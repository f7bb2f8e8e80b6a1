import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import PillButton from '../../../../components/controls/PillButton';

interface Props extends Omit<ComponentProps<typeof PillButton>, 'small' | 'style'> {
  /** Two go in a row, whatever their words. */
  half?: boolean;
}

/** A button that shares a row of the sheet. */
export default function ToolButton({ half, ...rest }: Props): ReactElement {
  return <PillButton small tone="white" {...rest} style={[styles.button, half && styles.half]} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  half: { flexBasis: '45%' },
});
