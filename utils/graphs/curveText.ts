import type { CurveSpec } from '../../Types';
import { curveOf } from './curveSpec';
import { equationOf } from '../maths/families';
import { plain } from '../maths/notation/notation';

/** The equation in plain text. Empty for a stored curve that cannot be read. */
export function curveText(spec: CurveSpec): string {
  const curve = curveOf(spec);
  return curve ? plain(equationOf(curve)) : '';
}
