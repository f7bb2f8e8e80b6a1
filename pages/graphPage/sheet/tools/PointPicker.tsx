import { type ReactElement, useEffect, useMemo, useState } from 'react';

import NotationView from '../../../../components/typeset/NotationView';
import type { KeyPoint } from '../../../../utils/maths/answers/types';
import { pointLabel } from '../../../../utils/maths/exact/points';
import { pointsOnOffer, withChosenPoints } from '../../../../utils/maths/graph/adding';
import { graphUsesDecimals } from '../../../../utils/maths/graph/equations';
import { commonStrings } from '../../../../utils/strings/common';
import { toolStrings } from '../../../../utils/strings/graphTools';
import { useSession, useSessionState } from '../../session/session';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import SheetNote from '../SheetNote';
import { openTool } from './openTool';
import ToolButton from './ToolButton';

const MOST_CORNERS = 3;

/** The same for a point before and after it is dragged or named. */
function keyOf({ place, entry }: KeyPoint): string {
  return place.kind === 'typed' || place.kind === 'moving' ? `${entry}` : Object.values(place).join();
}

function labelOf(point: KeyPoint, decimals: boolean): string {
  const isOrigin = point.x.value === 0 && point.y.value === 0;
  return (point.name || (isOrigin ? 'O' : '')) + pointLabel(point, decimals);
}

/** Names a dot, or joins two or three, which are named on the way. */
export default function PointPicker(): ReactElement {
  const { edit, setHighlight, showHint } = useSession();
  const graph = useSessionState((state) => state.graph);
  const [keys, setKeys] = useState<string[]>([]);
  const offered = useMemo(() => pointsOnOffer(graph), [graph]);
  const chosen = useMemo(
    () => keys.flatMap((key) => offered.find((point) => keyOf(point) === key) ?? []),
    [keys, offered],
  );
  useEffect(() => {
    setHighlight({ points: chosen, polygons: chosen.length > 1 ? [chosen] : [] });
    return () => setHighlight(null);
  }, [chosen, setHighlight]);

  function toggle(key: string): void {
    setKeys((old) =>
      old.includes(key) ? old.filter((other) => other !== key) : [...old, key].slice(-MOST_CORNERS),
    );
  }

  function confirm(): void {
    const changed = withChosenPoints(graph, chosen);
    if (!changed) return showHint(toolStrings.full);
    edit(() => changed);
    setKeys([]);
    if (chosen.length > 1) openTool(null);
  }

  const isIdle = chosen.length === 0 || (chosen.length === 1 && chosen[0].name !== '');
  return (
    <>
      <ChipRow>
        <ToolButton label={commonStrings.cancel} onPress={() => openTool(null)} />
        <ToolButton
          tone="pale"
          icon="check"
          disabled={isIdle}
          label={toolStrings.choices[isIdle ? 0 : chosen.length]}
          onPress={confirm}
        />
      </ChipRow>
      <ChipRow>
        {offered.map((point, index) => (
          <Chip key={index} selected={chosen.includes(point)} onPress={() => toggle(keyOf(point))}>
            <NotationView notation={labelOf(point, graphUsesDecimals(graph))} size={15} />
          </Chip>
        ))}
      </ChipRow>
      <SheetNote>{toolStrings.pickHint}</SheetNote>
    </>
  );
}
