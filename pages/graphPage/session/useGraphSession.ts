import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { FunctionPreset, RouteParams } from '../../../Types';
import { linkedOpening, type Opening, storedOpening } from '../../../utils/graphs/graphSetup';
import type { Stage } from '../../../utils/maths/scene/types';
import { useStack } from '../../../utils/screen/navigation';
import { useFavourites } from '../../../utils/stores/favouritesStore';
import { showToast } from '../../../utils/screen/toast';
import { createSession } from './createSession';
import { keepGraph, lastGraph } from './lastGraphs';
import type { Session } from './session';

function openingFor(preset: FunctionPreset, link: RouteParams['Graph']): Opening & { complaints?: string[] } {
  const starred = useFavourites
    .getState()
    .favourites.find(({ itemId, graph }) => itemId === link.favourite && graph?.presetId === preset.id);
  if (starred) return storedOpening(preset, starred.graph);
  return linkedOpening(preset, link) ?? storedOpening(preset, lastGraph(preset.id));
}

export function useGraphSession(
  preset: FunctionPreset,
  link: RouteParams['Graph'],
  stage: SharedValue<Stage>,
): Session {
  const stack = useStack();
  const [opening] = useState(() => openingFor(preset, link));
  const [session] = useState(() => {
    let hasLink = Object.keys(link).length > 1;
    return createSession(opening, stage, (setup) => {
      void keepGraph(setup);
      // A reload should now show the pupil's own graph, not the link's.
      if (hasLink && stack.isFocused()) stack.replaceParams({ presetId: preset.id });
      hasLink = false;
    });
  });

  useEffect(() => {
    if (opening.complaints?.length) showToast(opening.complaints.join('\n'));
  }, [opening]);

  const { follow, settle } = session;
  const { graph, sweep } = session.plot;
  useAnimatedReaction(
    () => graph.get(),
    (next, before) => {
      if (before) scheduleOnRN(follow, next);
    },
    [graph, follow],
  );
  // Once the page is measured, and whenever a play has really stopped: it may take one more step after the tap.
  useAnimatedReaction(
    () => stage.get().width > 0 && sweep.get() === null,
    (atRest, before) => {
      if (atRest && !before) scheduleOnRN(settle);
    },
    [stage, sweep, settle],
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
