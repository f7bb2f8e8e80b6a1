import { type ReactElement, useMemo, useState } from 'react';

import { givenAreaRow, movingTriangleOf } from '../../../utils/maths/answers/givenArea';
import type { Value } from '../../../utils/maths/exact/values';
import { featureWords } from '../../../utils/strings/features';
import { toolStrings } from '../../../utils/strings/graphTools';
import { useSessionState } from '../session/session';
import AnswerRow from './AnswerRow';
import NumberButton from './tools/NumberButton';

/** Asks for an area, and finds where a triangle's moving corner gives it. */
export default function GivenArea(): ReactElement | null {
  const graph = useSessionState((state) => state.settled);
  const [area, setArea] = useState<Value>();
  const triangle = useMemo(() => movingTriangleOf(graph), [graph]);
  const answer = useMemo(
    () => triangle && area && givenAreaRow(triangle, area, graph.variable, featureWords),
    [area, graph.variable, triangle],
  );
  if (!triangle) return null;
  return (
    <>
      {answer && <AnswerRow answer={answer} />}
      <NumberButton
        icon="pencil-outline"
        label={toolStrings.givenArea(triangle.moving.name)}
        asksFor={toolStrings.area}
        takesPi={false}
        onValue={setArea}
      />
    </>
  );
}
