import type { ReactElement } from 'react';

import type { GraphSetup } from '../../Types';
import CurveEquation from './CurveEquation';

interface Props {
  setup: GraphSetup;
}

export default function StarredEquations({ setup }: Props): ReactElement {
  return (
    <>
      <CurveEquation curve={setup} size={16} />
      {setup.second && <CurveEquation curve={setup.second} size={16} />}
    </>
  );
}
