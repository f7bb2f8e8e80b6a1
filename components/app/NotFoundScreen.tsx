import type { ReactElement } from 'react';

import { useStack } from '../../utils/screen/navigation';
import { commonStrings } from '../../utils/strings/common';
import NoticeScreen from './NoticeScreen';
import PillButton from '../controls/PillButton';

export default function NotFoundScreen(): ReactElement {
  const stack = useStack();
  return (
    <NoticeScreen
      icon="map-marker-question-outline"
      title={commonStrings.notFound}
      hint={commonStrings.notFoundHint}
    >
      <PillButton icon="home" label={commonStrings.goHome} onPress={() => stack.popTo('Home')} />
    </NoticeScreen>
  );
}
