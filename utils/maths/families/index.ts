'worklet';

import type { FamilyId, FunctionPreset } from '../../../Types';
import type { Notation } from '../notation/notation';
import type { Curve } from '../exact/params';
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

export function familyOf(preset: Pick<FunctionPreset, 'family'>): Family {
  return FAMILIES[preset.family];
}

export function equationOf({ preset, params }: Curve, name = 'y'): Notation {
  return `${name} = ${familyOf(preset).expression(params)}`;
}
