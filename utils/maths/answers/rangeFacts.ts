import { quantityFact } from '../exact/points';
import { valueNumber } from '../exact/values';
import { hasPole } from '../families/algebraic';
import { spanOf } from '../graph/ranges';
import { maths, type Sentence } from '../notation/notation';
import { boundOf, type Branch, hasAllStops, isBounded, quantityOrder, type Stop } from './branches';
import {
  type Bound,
  isEverywhere,
  isSingle,
  joined,
  litStretches,
  single,
  type Stretch,
  stretchesText,
} from './stretches';
import type { Fact, Facts, Highlight } from './types';
import type { FeatureWords } from './words';

/** A wave that has turns beyond its stops. */
function goesOn({ part, stops }: Branch): boolean {
  if (part.form || part.range?.wholeOnly) return false;
  const { from, to } = spanOf(part.range);
  const halfPeriod = Math.PI / valueNumber(part.params.omega);
  const xs = [from, ...stops.map(({ x }) => x.value), to];
  return !part.wave.hasPoles && xs.slice(1).some((x, index) => x - xs[index] > halfPeriod + 1e-6);
}

function spanBetween(first: Stop, last: Stop, { part }: Branch): Stretch {
  const wholeOnly = part.range?.wholeOnly;
  const bound = ({ x, kind, reached }: Stop): Bound => ({
    at: x,
    closed: reached && (kind === 'end' || wholeOnly === true),
  });
  return { from: bound(first), to: bound(last), wholeOnly };
}

function extremeOf(
  branches: Branch[],
  side: number,
  owner: number,
  words: FeatureWords,
): Fact & { shows: Highlight } {
  const least = side < 0;
  const bound = boundOf(branches, side);
  if (!bound || !isBounded(bound)) return { lines: [words.noExtreme(least, null)], shows: {} };
  const isAtBound = ({ y }: Stop): boolean => quantityOrder(y, bound) === 0;
  const points = branches.flatMap(({ stops, isFlat }) =>
    isFlat ? [] : stops.filter((stop) => stop.reached && isAtBound(stop)),
  );
  const flats = branches
    .filter(({ stops, isFlat }) => isFlat && isAtBound(stops[0]))
    .map((branch) => spanBetween(branch.stops[0], branch.stops[branch.stops.length - 1], branch));
  const where = joined([...points.map(({ x }) => single(x)), ...flats]);
  const value = maths(quantityFact(bound));
  if (where.length === 0) return { lines: [words.noExtreme(least, value)], shows: {} };
  const xs = stretchesText(where, 'x', words) + (branches.some(goesOn) ? ' …' : '');
  const line = where.every(isSingle) ? words.extreme(least, value, xs) : words.flatExtreme(least, value, xs);
  return { lines: [line], shows: { points, stretches: litStretches(owner, flats) } };
}

function heightsOf(branch: Branch): Stretch {
  const bound = (side: number): Bound => {
    const at = boundOf([branch], side) ?? branch.stops[0].y;
    return {
      at,
      closed: branch.isFlat || branch.stops.some(({ y, reached }) => reached && quantityOrder(y, at) === 0),
    };
  };
  return { from: bound(-1), to: bound(1) };
}

/** The greatest and the least value, and all the values between. */
export function valueFacts(branches: Branch[], owner: number, words: FeatureWords): Facts {
  if (branches.length === 0) return { extremes: { lines: [words.emptyRange] } };
  if (!branches.every(({ part }) => hasAllStops(part))) return {};
  const both = [1, -1].map((side) => extremeOf(branches, side, owner, words));
  const points = both.flatMap(({ shows }) => shows.points ?? []);
  const stretches = both.flatMap(({ shows }) => shows.stretches ?? []);
  const shows = points.length + stretches.length > 0 ? { points, stretches } : undefined;
  const extremes = { lines: both.flatMap(({ lines }) => lines), shows };
  // At whole numbers alone, y skips the values between.
  if (branches.some(({ part }) => part.range?.wholeOnly)) return { extremes };
  const heights = joined(branches.map(heightsOf));
  return {
    extremes,
    range: { lines: [isEverywhere(heights) ? words.allNumbers : stretchesText(heights, 'y', words)] },
  };
}

const MOST_RUNS = 6;

/** Where it rises and falls. Left out for a wave that turns too often to list. */
export function trendFact(branches: Branch[], owner: number, words: FeatureWords): Fact | undefined {
  const runs = branches.flatMap((branch) =>
    branch.stops.slice(1).flatMap((stop, index) => {
      const previous = branch.stops[index];
      const sign = quantityOrder(stop.y, previous.y);
      const { range, form } = branch.part;
      // At whole numbers, a single step may pass over the vertex or the pole.
      const passesPole = form && hasPole(form) && previous.x.value * stop.x.value < 0;
      const passesVertex = sign === 0 || (stop.kind === 'extreme' && previous.kind === 'extreme');
      const isStep = range?.wholeOnly && !branch.isFlat && (passesPole || passesVertex);
      return isStep ? [] : [{ stretch: spanBetween(previous, stop, branch), sign }];
    }),
  );
  const isListed =
    !branches.some(({ part }) => part.wave && part.range?.wholeOnly) && runs.length <= MOST_RUNS;
  if (!isListed || runs.every(({ sign }) => sign === 0)) return undefined;
  const lines = runs.map(({ stretch, sign }): Sentence => {
    if (isEverywhere([stretch])) return words.trend(sign > 0);
    const where = stretchesText([stretch], 'x', words);
    return sign === 0 ? words.flatWhere(where) : words.trendWhere(where, sign > 0);
  });
  const rising = runs.filter(({ sign }) => sign > 0);
  const lit = (rising.length > 0 ? rising : runs).map(({ stretch }) => stretch);
  return { lines, shows: { stretches: litStretches(owner, lit) } };
}
