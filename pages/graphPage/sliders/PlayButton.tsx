import type { ReactElement } from 'react';

import RoundButton from '../../../components/controls/RoundButton';
import { graphStrings } from '../../../utils/strings/graph';
import { colours } from '../../../utils/theme';
import { useSession, useSessionState } from '../session/session';
import type { Slider } from './slidersOf';
import { useTrack } from './useTrack';

interface Props {
  slider: Slider;
}

export default function PlayButton({ slider }: Props): ReactElement {
  const { play } = useSession();
  const { address } = slider;
  const track = useTrack(slider);
  const playing = useSessionState(({ sweep }) => sweep !== null);
  return (
    <RoundButton
      icon={playing ? 'pause' : 'play'}
      colour={colours.primary}
      label={(playing ? graphStrings.pause : graphStrings.play)(track.label)}
      onPress={() => play(playing ? null : { address, track })}
    />
  );
}
