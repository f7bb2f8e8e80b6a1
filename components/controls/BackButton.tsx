import type { ReactElement } from 'react';

import { useStack } from '../../utils/screen/navigation';
import { commonStrings } from '../../utils/strings/common';
import RoundButton from './RoundButton';

interface Props {
  floating?: boolean;
}

export default function BackButton({ floating }: Props): ReactElement {
  const stack = useStack();
  return (
    <RoundButton icon="arrow-left" label={commonStrings.back} floating={floating} onPress={stack.goBack} />
  );
}
