import type { ReactElement } from 'react';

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
