import type { FunctionPreset, GraphSetup, Viewport } from '../../Types';
import { curveOf, paramValuesOf, specOf } from './curveSpec';
import { type Camera, cameraOf, limited } from '../maths/view/camera';
import type { Graph } from '../maths/graph/graph';
import { defaultCurve, paramNumber } from '../maths/exact/params';
import { readTypedValue } from '../maths/entries/typedValue';
import { entryStrings } from '../strings/valueEntry';

/** What the canvas opens with. */
export interface Opening {
  graph: Graph;
  camera: Camera;
}

const VIEW_WIDTH = { key: 'width', label: 'width', min: 0, max: 0, step: 1, default: 0 };

export function defaultOpening(preset: FunctionPreset): Opening {
  const graph = { first: defaultCurve(preset), second: null, pinned: null, overlay: false };
  return { graph, camera: cameraOf(preset.defaultViewport) };
}

export function setupOf({ first, second, pinned, overlay }: Graph, view: Viewport): GraphSetup {
  const { xMin, xMax, yMin, yMax } = view;
  return {
    ...specOf(first),
    viewport: { xMin, xMax, yMin, yMax },
    second: second && specOf(second),
    pinned: pinned && paramValuesOf(pinned),
    overlay,
  };
}

function isViewport(viewport: Viewport | undefined): viewport is Viewport {
  if (!viewport) return false;
  const { xMin, xMax, yMin, yMax } = viewport;
  return [xMin, xMax, yMin, yMax].every(Number.isFinite) && xMin < xMax;
}

/** Each part of a stored graph that is invalid falls back to its default. */
export function storedOpening(preset: FunctionPreset, setup: GraphSetup | undefined): Opening {
  const defaults = defaultOpening(preset);
  if (!setup) return defaults;
  const read = (paramValues: GraphSetup['pinned']): Graph['second'] =>
    paramValues ? curveOf({ presetId: preset.id, paramValues }) : null;
  return {
    graph: {
      first: read(setup.paramValues) ?? defaults.graph.first,
      second: setup.second?.paramValues ? curveOf(setup.second) : null,
      pinned: read(setup.pinned)?.params ?? null,
      overlay: setup.overlay === true,
    },
    camera: isViewport(setup.viewport) ? cameraOf(setup.viewport) : defaults.camera,
  };
}

/** A link's values are read like typed ones. Null if it has none. */
export function linkedOpening(
  preset: FunctionPreset,
  link: Record<string, string | undefined>,
): (Opening & { complaints: string[] }) | null {
  const { graph, camera } = defaultOpening(preset);
  const complaints: string[] = [];
  let hasValues = false;
  for (const [key, text = ''] of Object.entries(link)) {
    const param = [...preset.params, VIEW_WIDTH].find(
      (known) => known.key.toLowerCase() === key.toLowerCase(),
    );
    if (!param) continue;
    hasValues = true;
    const entry = readTypedValue(param, String(text));
    if ('fault' in entry)
      complaints.push(entryStrings.badLink(param.label, entryStrings.faults[entry.fault](param)));
    else if (param !== VIEW_WIDTH) graph.first.params[param.key] = entry.value;
    else if (entry.value.n > 0n) camera.width = paramNumber(entry.value);
    else complaints.push(entryStrings.badLink(param.label, entryStrings.badWidth));
  }
  return hasValues ? { graph, camera: limited(camera), complaints } : null;
}
