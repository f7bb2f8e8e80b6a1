import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colours } from '../../utils/theme';
import Icon from '../controls/Icon';

interface Props {
  ticked: boolean;
  /** What the tick means, for a screen reader. */
  label: string;
}

export default function TickMark({ ticked, label }: Props): ReactElement {
  if (!ticked) return <Icon name="circle-outline" colour={colours.cell} />;
  return (
    <View role="img" aria-label={label}>
      <Icon name="check-circle" colour={colours.primary} />
    </View>
  );
}
