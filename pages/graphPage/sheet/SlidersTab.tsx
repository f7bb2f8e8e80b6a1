import type { ReactElement } from 'react';

import SolveRow from '../editor/SolveRow';
import { useSessionState } from '../session/session';
import CurveButtons from '../sliders/CurveButtons';
import GraphNote from '../sliders/GraphNote';
import Sliders from '../sliders/Sliders';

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
