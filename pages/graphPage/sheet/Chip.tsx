import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import { colours, radius, space } from '../../../utils/theme';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'style'> {
  selected: boolean;
}

/** A pill that holds maths, and is on or off. */
export default function Chip({ selected, ...rest }: Props): ReactElement {
  return (
    <Tappable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      {...rest}
      style={[styles.chip, selected && styles.selected]}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
  selected: { backgroundColor: colours.pale },
});
