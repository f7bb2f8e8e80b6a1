'worklet';

import { exactPoint, isSamePlace } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { isDecimal, valueQuantity, valueReal } from '../exact/values';
import type { Marks } from '../families/types';
import type { Graph, KeyPlace, Place } from '../graph/graph';
import { placedFigure } from './figures';
import { intersectionsOf } from './meetings';
import { ownFeaturesOf } from './ownPoints';
import { type Part, partsOf, pointAbove, pointAt } from './parts';
import type { KeyPoint, PlacedFigure } from './types';

export { pointOn } from './parts';
export { tablePointsOf } from './table';

export interface KeyFeatures {
  /** The selected function's. Null if it has several pieces, or there is none. */
  marks: Marks | null;
  /** In the order of framing. No place comes twice, unless two of the pupil's own points are there. */
  points: KeyPoint[];
  figures: PlacedFigure[];
}

/** Gives what was made under this name before, if it needed the same things. */
type Recall = <Made>(name: string, needs: unknown[], make: () => Made) => Made;

/** Where each function meets a later one, and then each upright line. */
function crossingsOf(functions: Part[][], { uprights }: Graph, recall: Recall): KeyPoint[] {
  const crossings: KeyPoint[] = [];
  functions.forEach((parts, owner) =>
    functions.forEach((otherParts, other) => {
      if (other <= owner) return;
      recall(`meeting${owner}${other}`, [parts, otherParts], () =>
        intersectionsOf(parts, otherParts),
      ).forEach(({ x, y }, index) =>
        crossings.push({ x, y, place: { kind: 'intersection', owner, other, index }, name: '' }),
      );
    }),
  );
  uprights.forEach((upright, index) =>
    functions.forEach((parts, owner) => {
      const point = pointAbove(parts, valueQuantity(upright));
      if (point)
        crossings.push({ x: point.x, y: point.y, place: { kind: 'upright', owner, index }, name: '' });
    }),
  );
  return crossings;
}

function isAt({ place, outside }: KeyPoint, wanted: Exclude<KeyPlace, { kind: 'origin' }>): boolean {
  if (outside || place.kind !== wanted.kind || place.owner !== wanted.owner || place.index !== wanted.index)
    return false;
  return place.kind !== 'intersection' || (wanted.kind === 'intersection' && place.other === wanted.other);
}

/** With `recall`, the functions that a slider leaves alone are not worked out again. */
export function keyFeaturesOf(graph: Graph, recall: Recall = (_name, _needs, make) => make()): KeyFeatures {
  const functions = graph.functions.map(({ pieces }, owner) =>
    recall(`parts${owner}`, [pieces], () => partsOf(pieces)),
  );
  const crossings = crossingsOf(functions, graph, recall);
  const owned: ReturnType<typeof ownFeaturesOf>[] = [];
  const ownOf = (owner: number): (typeof owned)[number] => {
    owned[owner] =
      owned[owner] ??
      (functions[owner] ? ownFeaturesOf(functions[owner], owner) : { marks: null, points: [] });
    return owned[owner];
  };
  const locate = (place: Place): Omit<KeyPoint, 'place' | 'name'> | null | undefined => {
    if (place.kind === 'origin') return exactPoint(ZERO, ZERO, false);
    if (place.kind === 'typed') return { x: valueQuantity(place.x), y: valueQuantity(place.y) };
    // Halves and quarters read well as fractions, and tenths do not.
    if (place.kind === 'moving')
      return pointAt(functions[place.owner] ?? [], valueReal(place.x), isDecimal(place.x) && place.x.d > 4n);
    const isCrossing = place.kind === 'intersection' || place.kind === 'upright';
    return (isCrossing ? crossings : ownOf(place.owner).points).find((point) => isAt(point, place));
  };

  const points: KeyPoint[] = [];
  graph.points.forEach(({ name, place }, entry) => {
    const found = locate(place);
    if (found) points.push({ ...found, place, name, entry });
  });
  const figures = graph.figures.flatMap((name) => placedFigure(name, points) ?? []);
  const own = ownOf(graph.selected);
  crossings.concat(own.points).forEach((point) => {
    const twin = points.find((earlier) => isSamePlace(earlier, point));
    if (!twin) {
      points.push(point);
    } else if (!point.outside) {
      twin.stressed = twin.stressed || point.stressed;
      twin.hollow = twin.hollow && point.hollow;
    }
  });
  return { marks: own.marks, points, figures };
}
