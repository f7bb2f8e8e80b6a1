'worklet';

import { type ExactPoint, isWrittenAsDecimal } from '../exact/points';
import { decimalRatio } from '../exact/ratio';
import type { TableColumn } from '../families/types';
import { type Graph, selectedFunction } from '../graph/graph';
import { isInRange, spanOf } from '../graph/ranges';
import { type Quantity, quantityOf } from '../notation/numberText';
import { branchesOf, isBounded } from './branches';
import { heightOf, isUnrestricted, type Part, partsOf } from './parts';
import { repeatsIn } from './wavePoints';

const MOST_STEPS = 10;
/** How far the table follows a range that has no end, at the least. */
const OPEN_REACH = 6;

/** Round x, evenly spaced over the ranges. Where one has no end, they go some way past the last stop. */
function roundXs(parts: Part[], stops: Quantity[]): Quantity[] {
  const xs = stops.length > 0 ? stops.map(({ value }) => value) : [0];
  const reach = Math.max(Math.max(...xs) - Math.min(...xs), OPEN_REACH / (stops.length > 0 ? 1 : 2));
  const from = Math.min(...xs) - (spanOf(parts[0].range).from === -Infinity ? reach : 0);
  const to = Math.max(...xs) + (spanOf(parts[parts.length - 1].range).to === Infinity ? reach : 0);
  const least = Math.max((to - from) / MOST_STEPS, to - from >= 3 || parts[0].range?.wholeOnly ? 1 : 0.01);
  const power = Math.pow(10, Math.floor(Math.log10(least)));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
  const round: Quantity[] = [];
  for (let count = Math.ceil(from / step); count * step <= to; count++)
    round.push(quantityOf(decimalRatio(count * step, 2), parts[0].decimals || step < 0.5));
  return round;
}

function restrictedTable(parts: Part[]): TableColumn[] {
  const stops = parts
    .flatMap((part) => branchesOf(part))
    .flatMap((branch) => branch.stops.map(({ x }) => x))
    .filter(isBounded);
  const { wave, params, range } = parts[0];
  const between =
    parts.length === 1 && wave && !range?.wholeOnly
      ? repeatsIn(range, params, [0], Math.PI / (wave.hasPoles ? 4 : 2))
      : roundXs(parts, stops);
  return stops
    .concat(between)
    .filter((x, index, all) => all.findIndex(({ value }) => Math.abs(value - x.value) < 1e-9) === index)
    .sort((a, b) => a.value - b.value)
    .flatMap((x) => {
      const part = parts.find((one) => isInRange(one.range, x.real));
      return part ? [{ x, y: heightOf(part, x.real, isWrittenAsDecimal(x)) }] : [];
    });
}

/** The selected function's table of values. A wave with no range gives the period that holds `nearX`. */
export function tableOf(graph: Graph, nearX?: number): TableColumn[] {
  const selected = selectedFunction(graph);
  if (!selected) return [];
  const parts = partsOf(selected.pieces);
  return isUnrestricted(parts) ? parts[0].family.table(parts[0].params, nearX) : restrictedTable(parts);
}

export function tablePointsOf(graph: Graph, nearX?: number): ExactPoint[] {
  return tableOf(graph, nearX).flatMap(({ x, y }) => (y ? [{ x, y }] : []));
}
