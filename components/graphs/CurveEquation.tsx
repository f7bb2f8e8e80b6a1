import type { ReactElement } from 'react';

import type { CurveSpec } from '../../Types';
import { curveOf } from '../../utils/graphs/curveSpec';
import { equationOf } from '../../utils/maths/families';
import { maths } from '../../utils/maths/notation/notation';
import SentenceView from '../typeset/SentenceView';

interface Props {
  curve: CurveSpec;
  size?: number;
}

export default function CurveEquation({ curve: spec, size }: Props): ReactElement | null {
  const curve = curveOf(spec);
  return curve && <SentenceView sentence={maths(equationOf(curve))} size={size} />;
}
