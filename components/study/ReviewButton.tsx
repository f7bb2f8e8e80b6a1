import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStack } from '../../utils/screen/navigation';
import { useReachedChapter, useSyllabus } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import PillButton from '../controls/PillButton';

interface Props {
  scope: string;
  inFooter?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A review of everything or of a category runs through all three grades, so it keeps to what has been taught. */
export default function ReviewButton({ scope, ...buttonProps }: Props): ReactElement {
  const stack = useStack();
  const reached = useReachedChapter();
  const spansGrades = useSyllabus()?.categories.has(scope) || scope === 'all';
  return (
    <PillButton
      icon="refresh"
      label={mistakeStrings.reviewUnmastered}
      {...buttonProps}
      onPress={() => stack.navigate('Review', { scope, ...(spansGrades && reached && { upTo: reached.id }) })}
    />
  );
}
