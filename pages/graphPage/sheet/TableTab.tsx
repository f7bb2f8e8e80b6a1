import { type ReactElement, useMemo, useState } from 'react';

import { lookUp, type Question } from '../../../utils/maths/answers/lookUp';
import { tableOf } from '../../../utils/maths/answers/table';
import { nameOf } from '../../../utils/maths/graph/equations';
import { selectedFunction } from '../../../utils/maths/graph/graph';
import { isWave } from '../../../utils/maths/graph/transforms';
import { featureWords } from '../../../utils/strings/features';
import { toolStrings } from '../../../utils/strings/graphTools';
import { useSessionState } from '../session/session';
import AnswerRow from './AnswerRow';
import ChipRow from './ChipRow';

import SheetNote from './SheetNote';
import NumberButton from './tools/NumberButton';
import ValueTable from './ValueTable';

/** The textbook's table of values, whose points the canvas marks, and the answer to a typed x or y. */
export default function TableTab(): ReactElement {
  const graph = useSessionState((state) => state.graph);
  const [question, setQuestion] = useState<Question>();
  const selected = selectedFunction(graph);
  const answer = useMemo(
    () => question && selected && lookUp(graph, question, featureWords),
    [graph, question, selected],
  );

  if (!selected) return <SheetNote>{toolStrings.noFunction}</SheetNote>;
  const letters = { x: graph.variable, y: nameOf(graph, graph.selected) };
  return (
    <>
      {answer && <AnswerRow answer={answer} />}
      <ValueTable variable={letters.x} name={letters.y} columns={tableOf(graph)} />
      <ChipRow>
        {(['x', 'y'] as const).map((given) => (
          <NumberButton
            key={given}
            icon="pencil-outline"
            label={toolStrings.given(letters[given])}
            asksFor={letters[given]}
            takesPi={given === 'x' && isWave(selected.pieces)}
            onValue={(value) => setQuestion({ given, value })}
          />
        ))}
      </ChipRow>
      {!answer && <SheetNote>{toolStrings.traceHint}</SheetNote>}
    </>
  );
}
