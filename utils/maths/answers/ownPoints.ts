'worklet';

import type { ExactPoint } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { signOf } from '../exact/real';
import { vertexOf } from '../families/parabola';
import type { Marks } from '../families/types';
import { isInRange, spanOf } from '../graph/ranges';
import { quantityOf } from '../notation/numberText';
import { boundOf, branchesOf, hasAllStops, quantityOrder } from './branches';
import { xsAtHeight } from './meetings';
import { heightOf, isUnrestricted, type Part, pointAt } from './parts';
import type { KeyPoint } from './types';

type Kind = 'vertex' | 'xIntercept' | 'yIntercept' | 'end' | 'extreme';
type Found = ExactPoint & { hollow?: boolean; stressed?: boolean; outside?: boolean };

function placed(owner: number, kind: Kind, found: Found[]): KeyPoint[] {
  return found.map(({ x, y, hollow, stressed, outside }, index) => ({
    x,
    y,
    place: { kind, owner, index },
    name: '',
    hollow,
    stressed,
    outside,
  }));
}

export function xInterceptsOf(parts: Part[]): ExactPoint[] {
  const y = quantityOf(ZERO, false);
  return parts.flatMap((part) => xsAtHeight(part, ZERO).map((x) => ({ x, y })));
}

/** The vertex of a lone parabola, if its range leaves it out. */
function vertexOutside(parts: Part[]): Found[] {
  const { form, range, decimals } = parts[0];
  if (parts.length > 1 || !form || signOf(form.a) === 0) return [];
  const { h } = vertexOf(form);
  const y = isInRange(range, h) ? null : heightOf(parts[0], h);
  return y ? [{ x: quantityOf(h, decimals), y, outside: true }] : [];
}

function restrictedPoints(parts: Part[], owner: number): KeyPoint[] {
  const branches = parts.flatMap((part) => branchesOf(part));
  const bounds = parts.every(hasAllStops) ? [boundOf(branches, 1), boundOf(branches, -1)] : [];
  const stops = branches.flatMap(({ stops: own, isFlat }) =>
    own.map(({ x, y, kind, reached }) => ({
      x,
      y,
      kind,
      hollow: !reached,
      stressed:
        kind === 'vertex' ||
        (reached && !isFlat && bounds.some((bound) => bound && quantityOrder(bound, y) === 0)),
    })),
  );
  const stopsOf = (wanted: Kind): Found[] => stops.filter(({ kind }) => kind === wanted);
  const yIntercept = pointAt(parts, ZERO);
  return placed(owner, 'end', stopsOf('end')).concat(
    placed(owner, 'vertex', stopsOf('vertex')),
    placed(
      owner,
      'extreme',
      stopsOf('extreme').filter(({ stressed }) => stressed),
    ),
    placed(owner, 'xIntercept', xInterceptsOf(parts)),
    placed(owner, 'yIntercept', yIntercept ? [yIntercept] : []),
    placed(owner, 'vertex', vertexOutside(parts)),
  );
}

/** The guides and landmarks that lie within a lone part's range. */
function restrictedMarks({ family, params, range }: Part): Marks {
  const { from, to } = spanOf(range);
  const isWithin = (x: number): boolean => x >= from && x <= to;
  const { guides, period, landmarks } = family.marks(params);
  return {
    xIntercepts: [],
    guides: guides.filter(({ axis, at }) => axis === 'y' || isWithin(at.value)),
    period:
      period && isWithin(period.from) && isWithin(period.from + period.length.value) ? period : undefined,
    landmarks: landmarks?.filter(({ x }) => isWithin(x)),
  };
}

/** A function's own key points in the order of framing, and its marks if it has one piece. */
export function ownFeaturesOf(parts: Part[], owner: number): { marks: Marks | null; points: KeyPoint[] } {
  if (!isUnrestricted(parts))
    return {
      marks: parts.length === 1 ? restrictedMarks(parts[0]) : null,
      points: restrictedPoints(parts, owner),
    };
  const marks = parts[0].family.marks(parts[0].params);
  const { vertex, xIntercepts, yIntercept } = marks;
  const points = placed(owner, 'vertex', vertex ? [{ x: vertex.x, y: vertex.y, stressed: true }] : []).concat(
    placed(owner, 'xIntercept', xIntercepts),
    placed(owner, 'yIntercept', yIntercept ? [yIntercept] : []),
  );
  return { marks, points };
}
