'worklet';

import type { FamilyId, FunctionPreset, PresetParam } from '../../../Types';
import type { Curve, Params } from '../exact/values';
import { familyOf } from '../families';
import { valueAtStep } from '../touch/slider';
import { functionOf, type Graph, type Piece, selectedFunction } from './graph';
import { lettersIn, valuesIn } from './letters';

const LETTER = { min: -10, max: 10, step: 0.1, default: 1 };

/** Undefined if the content no longer has the family: its graphs are still drawn, without sliders. */
export function presetOf(presets: FunctionPreset[], family: FamilyId): FunctionPreset | undefined {
  return presets.find((preset) => preset.family === family);
}

export function defaultCurve({ family, params: sliders }: FunctionPreset): Curve {
  const params: Params = {};
  for (const param of sliders) params[param.key] = valueAtStep(param, Math.round(param.default / param.step));
  return { family, params };
}

/** What "Overlay original" shows: the pinned curve, or else the selected family's default one. */
export function ghostOf(graph: Graph, presets: FunctionPreset[]): Piece[] | null {
  if (!graph.overlay || graph.pinned) return graph.overlay ? graph.pinned : null;
  const piece = selectedFunction(graph)?.pieces[0];
  const preset = piece && presetOf(presets, piece.family);
  return preset ? functionOf(defaultCurve(preset)).pieces : null;
}

/** A letter's slider. It skips 0 if the letter is in a denominator, and a wave's A or ω keeps its family's range. */
export function letterParam(graph: Graph, presets: FunctionPreset[], name: string): PresetParam {
  const bounds = graph.functions
    .flatMap(({ pieces }) => pieces.filter((piece) => familyOf(piece).angular))
    .flatMap(({ family, params }) =>
      (presetOf(presets, family)?.params ?? []).filter(
        ({ bounded, key }) => bounded && lettersIn([params[key]]).includes(name),
      ),
    );
  if (bounds.length > 0) {
    const min = Math.max(...bounds.map((param) => param.min));
    return { ...bounds[0], min, max: Math.min(...bounds.map((param) => param.max)), key: name, label: name };
  }
  const nonZero = valuesIn(graph).some(({ inLetters }) => inLetters?.some(({ powers }) => powers[name] < 0));
  return { ...LETTER, key: name, label: name, nonZero };
}
