import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStack } from '../utils/navigation';
import { mistakeStrings } from '../utils/strings/mistakes';
import PillButton from './PillButton';

interface Props {
  scope: string;
  style?: StyleProp<ViewStyle>;
}

export default function ReviewButton({ scope, style }: Props): ReactElement {
  const stack = useStack();
  return (
    <PillButton
      icon="refresh"
      label={mistakeStrings.reviewUnmastered}
      style={style}
      onPress={() => stack.navigate('Review', { scope })}
    />
  );
}
