import { type ReactElement, useEffect } from 'react';

import type { Feature } from '../../../utils/maths/answers/types';
import { useSession } from '../session/session';
import FactList from './FactList';

interface Props {
  answer: Feature;
}

/** The answer to a typed number, which is lit up without a tap. */
export default function AnswerRow({ answer }: Props): ReactElement {
  const { setHighlight } = useSession();
  useEffect(() => setHighlight(answer.shows ?? null), [answer, setHighlight]);
  return <FactList testID="graph-answer" features={[{ ...answer, shows: undefined }]} />;
}
