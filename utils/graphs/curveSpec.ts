import type { CurveSpec, FunctionPreset, RouteParams } from '../../Types';
import { contentSummary } from '../content/bundledContent';
import { type Curve, defaultCurve, type Params } from '../maths/exact/params';
import { readValue, storedText } from '../maths/entries/typedValue';

export function presetById(id: string): FunctionPreset | undefined {
  return contentSummary.presets.find((preset) => preset.id === id);
}

/** Null unless the family exists and every value is one that could be typed. A missing value is the default. */
export function curveOf(spec: CurveSpec): Curve | null {
  const preset = presetById(spec.presetId);
  if (!preset) return null;
  const { params } = defaultCurve(preset);
  for (const param of preset.params) {
    if (spec.paramValues[param.key] === undefined) continue;
    const entry = readValue(param, String(spec.paramValues[param.key]));
    if ('fault' in entry) return null;
    params[param.key] = entry.value;
  }
  return { preset, params };
}

export function paramValuesOf(params: Params): CurveSpec['paramValues'] {
  return Object.fromEntries(Object.entries(params).map(([key, value]) => [key, storedText(value)]));
}

export function specOf({ preset, params }: Curve): CurveSpec {
  return { presetId: preset.id, paramValues: paramValuesOf(params) };
}

/** With every value, since a link that has none opens the family as the pupil left it. */
export function linkTo(spec: CurveSpec): RouteParams['Graph'] {
  return { presetId: spec.presetId, ...paramValuesOf(curveOf(spec)?.params ?? {}) };
}
