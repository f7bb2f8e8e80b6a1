'worklet';

import type { FamilyId } from '../../../Types';
import { inverse } from './inverse';
import { direct, linear } from './lines';
import { quadraticGeneral, quadraticVertex } from './quadratics';
import { cosine, sine, tangent } from './trigonometric';
import type { Family } from './types';

const FAMILIES: Record<FamilyId, Family> = {
  linear,
  direct,
  'quadratic-general': quadraticGeneral,
  'quadratic-vertex': quadraticVertex,
  inverse,
  sine,
  cosine,
  tangent,
};

export const FAMILY_IDS = Object.keys(FAMILIES) as FamilyId[];

export function familyOf({ family }: { family: FamilyId }): Family {
  return FAMILIES[family];
}
