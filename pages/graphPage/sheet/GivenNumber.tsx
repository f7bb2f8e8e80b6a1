import { type ReactElement, useMemo, useState } from 'react';

import type { Value } from '../../../utils/maths/exact/values';
import type { Graph } from '../../../utils/maths/graph/graph';
import { useSessionState } from '../session/session';
import AnswerRow from './AnswerRow';
import type { NumberQuestion } from './numberQuestions';
import NumberButton from './tools/NumberButton';

interface Props {
  /** Null where the graph does not lend itself to the question. */
  questionOf: (graph: Graph) => NumberQuestion | null;
}

/** Asks for a number, and keeps the answer to it up to date. */
export default function GivenNumber({ questionOf }: Props): ReactElement | null {
  const graph = useSessionState((state) => state.settled);
  const question = useMemo(() => questionOf(graph), [graph, questionOf]);
  const [value, setValue] = useState<Value>();
  const answer = useMemo(() => value && question?.answerTo(value), [question, value]);
  if (!question) return null;
  return (
    <>
      {answer && <AnswerRow answer={answer} />}
      <NumberButton
        icon="pencil-outline"
        label={question.label}
        asksFor={question.asksFor}
        takesPi={false}
        onValue={setValue}
      />
    </>
  );
}
