import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { FunctionPreset } from '../../../Types';
import { defaultOpening, type Opening, storedOpening, TYPED_CANVAS } from '../../../utils/graphs/graphSetup';
import { type GraphAddress, type LinkedOpening, linkedOpening } from '../../../utils/graphs/links';
import { isEmpty } from '../../../utils/maths/graph/graph';
import type { Stage } from '../../../utils/maths/scene/types';
import { useStack } from '../../../utils/screen/navigation';
import { showToast } from '../../../utils/screen/toast';
import { useFavourites } from '../../../utils/stores/favouritesStore';
import { createSession } from './createSession';
import { keepGraph, lastGraph } from './lastGraphs';
import type { Session } from './session';

/** A graph from a favourite, a lesson or a link. It is a scratch copy, and replaces nothing that is remembered. */
function scratchOpening(preset: FunctionPreset | null, address: GraphAddress): LinkedOpening | null {
  const starred = useFavourites
    .getState()
    .favourites.find(({ itemId }) => itemId === address.favourite)?.graph;
  const opening = starred && storedOpening(starred);
  return opening ? { ...opening, complaints: [] } : linkedOpening(preset, address);
}

function rememberedOpening(preset: FunctionPreset | null): Opening {
  const setup = lastGraph(preset?.id ?? TYPED_CANVAS);
  return (setup && storedOpening(setup)) ?? defaultOpening(preset);
}

function openSession(
  preset: FunctionPreset | null,
  address: GraphAddress,
  stage: SharedValue<Stage>,
): { session: Session; complaints: string[] } {
  const scratch = scratchOpening(preset, address);
  const opening = scratch ?? rememberedOpening(preset);
  const session = createSession(
    preset,
    opening,
    stage,
    scratch ? () => {} : (setup) => void keepGraph(setup),
  );
  if (address.start === 'points') session.setEditing({ kind: 'throughPoints' });
  else if (isEmpty(opening.graph) && !scratch) session.setEditing({ kind: 'new' });
  return { session, complaints: scratch?.complaints ?? [] };
}

export function useGraphSession(
  preset: FunctionPreset | null,
  address: GraphAddress,
  stage: SharedValue<Stage>,
): Session {
  const stack = useStack();
  const [{ session, complaints }] = useState(() => openSession(preset, address, stage));

  useEffect(() => {
    if (complaints.length > 0) showToast(complaints.join('\n'));
  }, [complaints]);

  const { follow, settle, restage } = session;
  const { step, sweep } = session.plot;
  useAnimatedReaction(
    () => step.get(),
    (last) => {
      if (last) scheduleOnRN(follow, last.moves);
    },
    [step, follow],
  );
  useAnimatedReaction(
    () => stage.get().width,
    (width, before) => {
      if (width > 0 && width !== before) scheduleOnRN(restage);
    },
    [stage, restage],
  );
  // Whenever a play has really stopped: it may take one more step after the tap.
  useAnimatedReaction(
    () => sweep.get() === null,
    (atRest, before) => {
      if (atRest && before === false) scheduleOnRN(settle, true);
    },
    [sweep, settle],
  );

  useEffect(() => {
    const leave = (): void => session.play(null);
    const background = AppState.addEventListener('change', (state) => state !== 'active' && leave());
    const stops = [stack.addListener('blur', leave), stack.addListener('beforeRemove', leave)];
    return () => {
      background.remove();
      stops.forEach((stop) => stop());
      leave();
    };
  }, [session, stack]);

  return session;
}
