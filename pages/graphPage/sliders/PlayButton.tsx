import type { ReactElement } from 'react';

import RoundButton from '../../../components/controls/RoundButton';
import { graphStrings } from '../../../utils/strings/graph';
import { colours } from '../../../utils/theme';
import { useSession, useSessionState } from '../session/session';
import type { Slider } from './types';

export default function PlayButton({ slot, param: { key, label } }: Slider): ReactElement {
  const { play } = useSession();
  const playing = useSessionState(({ sweep }) => sweep?.slot === slot && sweep.key === key);
  return (
    <RoundButton
      icon={playing ? 'pause' : 'play'}
      colour={colours.primary}
      label={(playing ? graphStrings.pause : graphStrings.play)(label)}
      onPress={() => play(playing ? null : { slot, key })}
    />
  );
}
