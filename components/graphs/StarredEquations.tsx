import type { ReactElement } from 'react';

import type { GraphSetup } from '../../Types';
import { headlinesOf } from '../../utils/graphs/graphWords';
import { readStoredGraph } from '../../utils/graphs/storedGraph';
import { maths } from '../../utils/maths/notation/notation';
import SentenceView from '../typeset/SentenceView';

interface Props {
  setup: GraphSetup;
}

export default function StarredEquations({ setup }: Props): ReactElement {
  const graph = readStoredGraph(setup);
  return (
    <>
      {graph &&
        headlinesOf(graph).map((equation, index) => (
          <SentenceView key={index} sentence={maths(equation)} size={16} />
        ))}
    </>
  );
}
