import type { ReactElement } from 'react';

import { withMovingPoint } from '../../../../utils/maths/graph/adding';
import { MOST_FUNCTIONS, MOST_POINTS } from '../../../../utils/maths/graph/graph';
import { toolStrings } from '../../../../utils/strings/graphTools';
import { useSession, useSessionState } from '../../session/session';
import ChipRow from '../ChipRow';
import { openTool } from './openTool';
import ToolButton from './ToolButton';

interface Props {
  /** False where the families are listed already. */
  offersFamilies?: boolean;
}

/** The ways to add to a graph. */
export default function ToolList({ offersFamilies = false }: Props): ReactElement {
  const { edit, setEditing, showHint, store } = useSession();
  const count = useSessionState((state) => state.graph.functions.length);

  function type(): void {
    openTool(null);
    setEditing({ kind: 'new' });
  }

  function addMovingPoint(): void {
    const { graph, view } = store.getState();
    const added = withMovingPoint(graph, view);
    if (added === graph)
      return showHint(graph.points.length < MOST_POINTS ? toolStrings.noPlace : toolStrings.full);
    edit(() => added);
    openTool(null);
  }

  return (
    <ChipRow>
      <ToolButton half icon="keyboard-outline" label={toolStrings.byTyping} onPress={type} />
      <ToolButton
        half
        icon="vector-triangle"
        label={toolStrings.pickPoints}
        onPress={() => openTool({ kind: 'points' })}
      />
      {count > 0 && (
        <>
          <ToolButton
            half
            icon="gesture-swipe-horizontal"
            label={toolStrings.movingPoint}
            onPress={addMovingPoint}
          />
          <ToolButton
            half
            icon="arrow-all"
            label={toolStrings.move}
            onPress={() => openTool({ kind: 'move' })}
          />
        </>
      )}
      {offersFamilies && count < MOST_FUNCTIONS && (
        <ToolButton
          half
          icon="function-variant"
          label={toolStrings.byFamily}
          onPress={() => openTool({ kind: 'family' })}
        />
      )}
    </ChipRow>
  );
}
