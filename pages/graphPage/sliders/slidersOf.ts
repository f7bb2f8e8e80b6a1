import type { FunctionPreset, PresetParam } from '../../../Types';
import { type Graph, selectedFunction } from '../../../utils/maths/graph/graph';
import { coefficientLetters } from '../../../utils/maths/graph/letters';
import type { Address } from '../../../utils/maths/graph/moves';
import { letterParam, presetOf } from '../../../utils/maths/graph/presets';
import { plotColours } from '../../../utils/theme';

/** One number's slider. */
export interface Slider {
  address: Address;
  /** Its usual ends and step. */
  param: PresetParam;
  colour: string;
}

/** The selected function's letters, or else the coefficients of one of its pieces; and letters that no function has. */
export function slidersOf(graph: Graph, presets: FunctionPreset[], piece: number): Slider[] {
  const pieces = selectedFunction(graph)?.pieces ?? [];
  const own = coefficientLetters(pieces);
  const taken = coefficientLetters(graph.functions.flatMap((one) => one.pieces));
  const letters = Object.keys(graph.letters).filter((name) => own.includes(name) || !taken.includes(name));
  const params =
    own.length === 0 && pieces[piece] ? (presetOf(presets, pieces[piece].family)?.params ?? []) : [];
  return [
    ...params.map((param) => ({ address: { owner: graph.selected, piece, key: param.key }, param })),
    ...letters.map((letter) => ({ address: { letter }, param: letterParam(graph, presets, letter) })),
  ].map((slider, index) => ({
    ...slider,
    colour: plotColours.coefficients[index % plotColours.coefficients.length],
  }));
}
