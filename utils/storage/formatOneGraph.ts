import type { CurveSpec, GraphSetup, Viewport } from '../../Types';

/** A graph as format 1 stored it. Its presets' ids were their families'. */
export interface FormatOneGraph extends CurveSpec {
  viewport: Viewport;
  second: CurveSpec | null;
  pinned: CurveSpec['paramValues'] | null;
  overlay: boolean;
}

/** Done as a row is read, so that it also serves rows that are salvaged from a damaged file of format 1. */
export function fromFormatOne(old: FormatOneGraph): GraphSetup {
  const { presetId, viewport, second, pinned, overlay } = old;
  const piecesOf = (spec: CurveSpec): object[] => [
    { family: spec.presetId, params: spec.paramValues, range: null },
  ];
  const graph = {
    functions: (second ? [old, second] : [old]).map((spec) => ({ name: 'y', pieces: piecesOf(spec) })),
    pinned: pinned && piecesOf({ presetId, paramValues: pinned }),
    overlay,
  };
  return { presetId, viewport, stretch: 1, graph };
}
