import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStack } from '../../utils/screen/navigation';
import { mistakeStrings } from '../../utils/strings/mistakes';
import PillButton from '../controls/PillButton';

interface Props {
  scope: string;
  inFooter?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function ReviewButton({ scope, ...buttonProps }: Props): ReactElement {
  const stack = useStack();
  return (
    <PillButton
      icon="refresh"
      label={mistakeStrings.reviewUnmastered}
      {...buttonProps}
      onPress={() => stack.navigate('Review', { scope })}
    />
  );
}
