import type { ReactElement } from 'react';

import { pointOn } from '../../../../utils/maths/answers/keyPoints';
import { type Value, valueReal } from '../../../../utils/maths/exact/values';
import { withMove } from '../../../../utils/maths/graph/moves';
import {
  withoutFigure,
  withoutFunction,
  withoutPoint,
  withoutUpright,
} from '../../../../utils/maths/graph/remove';
import { isWave } from '../../../../utils/maths/graph/transforms';
import { toolStrings } from '../../../../utils/strings/graphTools';
import { useSession, useSessionState } from '../../session/session';
import ChipRow from '../ChipRow';
import NumberButton from './NumberButton';
import { type EntryKind, openTool } from './openTool';
import ToolButton from './ToolButton';

interface Props {
  kind: EntryKind;
  index: number;
}

const REMOVALS = {
  function: withoutFunction,
  upright: withoutUpright,
  point: withoutPoint,
  figure: withoutFigure,
};

/** What can be done with the entry whose chip was tapped. */
export default function EntryActions({ kind, index }: Props): ReactElement {
  const { edit, preset, setEditing, showHint } = useSession();
  const graph = useSessionState((state) => state.settled);
  const place = kind === 'point' ? graph.points[index]?.place : undefined;
  const isTyped = kind !== 'figure' && (kind !== 'point' || place?.kind === 'typed');
  const isPagesOwn = kind === 'function' && index === 0 && preset !== null;

  function startEditing(): void {
    openTool(null);
    if (kind !== 'figure') setEditing({ kind, index });
  }

  function setX(owner: number, value: Value): void {
    if (!pointOn(graph, owner, valueReal(value))) return showHint(toolStrings.offCurve);
    edit((old) => withMove(old, { address: { point: index }, value }));
  }

  function remove(): void {
    openTool(null);
    edit((old) => REMOVALS[kind](old, index));
  }

  return (
    <ChipRow>
      {isTyped && <ToolButton icon="pencil-outline" label={toolStrings.edit} onPress={startEditing} />}
      {kind === 'function' && (
        <ToolButton icon="arrow-all" label={toolStrings.move} onPress={() => openTool({ kind: 'move' })} />
      )}
      {place?.kind === 'moving' && (
        <NumberButton
          icon="pencil-outline"
          label={toolStrings.setX(graph.variable)}
          asksFor={graph.variable}
          takesPi={isWave(graph.functions[place.owner].pieces)}
          onValue={(value) => setX(place.owner, value)}
        />
      )}
      {!isPagesOwn && <ToolButton icon="delete-outline" label={toolStrings.remove} onPress={remove} />}
    </ChipRow>
  );
}
