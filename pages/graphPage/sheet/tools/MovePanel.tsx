import { type ReactElement, useRef } from 'react';

import type { Mirror, ShiftStep } from '../../../../utils/maths/answers/words';
import { ZERO } from '../../../../utils/maths/exact/ratio';
import { negated } from '../../../../utils/maths/exact/real';
import type { Value } from '../../../../utils/maths/exact/values';
import { equationOf } from '../../../../utils/maths/graph/equations';
import { selectedFunction } from '../../../../utils/maths/graph/graph';
import { canShift, isWave, withReflection, withShift } from '../../../../utils/maths/graph/transforms';
import { toolStrings } from '../../../../utils/strings/graphTools';
import { useSession, useSessionState } from '../../session/session';
import ChipRow from '../ChipRow';
import SheetNote from '../SheetNote';
import NumberButton from './NumberButton';
import { openTool } from './openTool';
import ToolButton from './ToolButton';

const DIRECTIONS: ShiftStep['direction'][] = ['left', 'right', 'up', 'down'];
const MIRRORS: Mirror[] = ['xAxis', 'yAxis', 'origin'];
const isSideways = (direction: ShiftStep['direction']): boolean =>
  direction === 'left' || direction === 'right';

/** Shifts or reflects the selected function. */
export default function MovePanel(): ReactElement | null {
  const { edit, preset, showHint, store } = useSession();
  const pieces = useSessionState((state) => selectedFunction(state.graph)?.pieces);
  // "Left 2, then up 3" is one move, so a shift that follows another keeps its ghost.
  const lastShifted = useRef('');
  if (!pieces) return null;

  function shift(direction: ShiftStep['direction'], distance: Value): void {
    const { graph } = store.getState();
    const by =
      direction === 'left' || direction === 'down' ? { ...distance, ...negated(distance) } : distance;
    const shifted = isSideways(direction)
      ? withShift(graph, by, ZERO, preset?.family)
      : withShift(graph, ZERO, by, preset?.family);
    if ('fault' in shifted) return showHint(toolStrings.shiftFaults[shifted.fault]);
    const follows = graph.pinned && lastShifted.current === equationOf(graph, graph.selected);
    lastShifted.current = equationOf(shifted, shifted.selected);
    edit(() => (follows ? { ...shifted, pinned: graph.pinned } : shifted), { frame: true });
  }

  return (
    <>
      <SheetNote>{canShift(pieces) ? toolStrings.shift : toolStrings.shiftFaults.inverse}</SheetNote>
      {canShift(pieces) && (
        <>
          <ChipRow>
            {DIRECTIONS.map((direction) => (
              <NumberButton
                key={direction}
                label={toolStrings.directions[direction]}
                asksFor={toolStrings.distance}
                takesPi={isSideways(direction) && isWave(pieces)}
                onValue={(distance) => shift(direction, distance)}
              />
            ))}
          </ChipRow>
          <SheetNote>{toolStrings.reflect}</SheetNote>
        </>
      )}
      <ChipRow>
        {MIRRORS.map((mirror) => (
          <ToolButton
            key={mirror}
            label={toolStrings.mirrors[mirror]}
            onPress={() => edit((graph) => withReflection(graph, mirror), { frame: true })}
          />
        ))}
        <ToolButton tone="pale" label={toolStrings.close} onPress={() => openTool(null)} />
      </ChipRow>
    </>
  );
}
