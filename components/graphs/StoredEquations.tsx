import type { ReactElement } from 'react';

interface Props {
  setup: GraphSetup;
  size?: number;
}

export default function StoredEquations({ setup, size }: Props): ReactElement {
  const graph = readStoredGraph(setup);
  return (
    <>
      {graph && headlinesOf(graph).map((equation, index) => <SentenceView key={index} sentence={maths(equation)} size={size} />)}
    </>
  );
}
