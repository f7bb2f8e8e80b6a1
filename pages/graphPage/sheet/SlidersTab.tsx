import type { ReactElement } from 'react';

export default function SlidersTab(): ReactElement {
  const hasFunction = useSessionState((state) => state.settled.functions.length > 0);
  const hasLetters = useSessionState((state) => Object.keys(state.settled.letters).length > 0);
  return (
    <>
      <SolveRow />
      {(hasFunction || hasLetters) && <Sliders />}
      {hasFunction && <CurveButtons />}
      <GraphNote />
    </>
  );
}
