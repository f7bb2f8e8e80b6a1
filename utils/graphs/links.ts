import type { FunctionPreset, GraphLink, PresetParam, RouteParams } from '../../Types';
import { contentSummary } from '../content/bundledContent';
import { withEntries } from '../maths/entries/applyEntry';
import { readTypedValue } from '../maths/entries/typedValue';
import { signOf } from '../maths/exact/real';
import { valueNumber, valueText } from '../maths/exact/values';
import { EMPTY_GRAPH, graphOf } from '../maths/graph/graph';
import { defaultCurve } from '../maths/graph/presets';
import { plain } from '../maths/notation/notation';
import { limited } from '../maths/view/camera';
import { faultText } from '../strings/entries';
import { entryStrings } from '../strings/valueEntry';
import { type Opening, presetById, usualCamera } from './graphSetup';

export type GraphAddress = NonNullable<RouteParams['Graph']>;

export interface LinkedOpening extends Opening {
  /** A sentence for each part of the link that was left out. */
  complaints: string[];
}

const VIEW_WIDTH: PresetParam = { key: 'width', label: 'width', min: 0, max: 0, step: 1, default: 0 };

/** With every value, since an address that has none opens the family as the pupil left it. */
export function addressOf(link: GraphLink): GraphAddress {
  if ('entries' in link) return { q: link.entries };
  const preset = presetById(link.presetId);
  const defaults = Object.entries(preset ? defaultCurve(preset).params : {}).map(([key, value]) => [
    key,
    plain(valueText(value)),
  ]);
  return { presetId: link.presetId, ...Object.fromEntries(defaults), ...link.paramValues };
}

function paramNamed(params: PresetParam[], name: string): PresetParam | undefined {
  // NFKC also makes ϕ and φ one letter.
  const asked = name.normalize('NFKC').trim().toLowerCase();
  return params.find(({ key, label }) => key.toLowerCase() === asked || label.toLowerCase() === asked);
}

/** An address's entries and values are read like typed ones. Null if it has none. */
export function linkedOpening(preset: FunctionPreset | null, address: GraphAddress): LinkedOpening | null {
  const typed =
    !preset && address.q !== undefined ? withEntries(EMPTY_GRAPH, address.q, contentSummary.presets) : null;
  const curve = preset && defaultCurve(preset);
  const complaints = typed?.faults.map(faultText) ?? [];
  let width: number | null = null;
  let isLink = typed !== null;
  for (const [name, text = ''] of Object.entries(address)) {
    const param = paramNamed([...(preset?.params ?? []), VIEW_WIDTH], name);
    if (!param) continue;
    isLink = true;
    const entry = readTypedValue(param, String(text));
    if ('fault' in entry)
      complaints.push(entryStrings.badLink(param.label, entryStrings.faults[entry.fault](param)));
    else if (curve && param !== VIEW_WIDTH) curve.params[param.key] = entry.value;
    else if (signOf(entry.value) > 0) width = valueNumber(entry.value);
    else complaints.push(entryStrings.badLink(param.label, entryStrings.badWidth));
  }
  const graph = curve ? graphOf(curve) : (typed?.graph ?? EMPTY_GRAPH);
  const camera = width === null ? null : limited({ ...usualCamera(graph), width });
  return isLink ? { graph, camera, complaints } : null;
}
