import type { Graph, GraphPoint, Place } from './graph';
import { withoutIdleLetters } from './letters';

/** Keeps the points that still have a place, and the figures that still have their points. */
function withPlaces(graph: Graph, move: (place: Place, index: number) => Place | null): Graph {
  const points = graph.points.flatMap(({ name, place }, index): GraphPoint[] => {
    const moved = move(place, index);
    return moved ? [{ name, place: moved }] : [];
  });
  const figures = graph.figures.filter((figure) =>
    [...figure].every((corner) => points.some(({ name }) => name === corner)),
  );
  return withoutIdleLetters({ ...graph, points, figures });
}

const without = <Item>(items: Item[], index: number): Item[] => items.filter((_, at) => at !== index);
const closedUp = (at: number, removed: number): number => (at > removed ? at - 1 : at);

export function withoutFunction(graph: Graph, index: number): Graph {
  const functions = without(graph.functions, index);
  const selected = Math.max(0, Math.min(closedUp(graph.selected, index), functions.length - 1));
  const ghost = functions.length > 0 ? {} : { pinned: null, overlay: false, variable: 'x' };
  return withPlaces({ ...graph, functions, selected, ...ghost }, (place) => {
    if (!('owner' in place)) return place;
    if (place.owner === index || ('other' in place && place.other === index)) return null;
    const owner = closedUp(place.owner, index);
    return 'other' in place ? { ...place, owner, other: closedUp(place.other, index) } : { ...place, owner };
  });
}

export function withoutUpright(graph: Graph, index: number): Graph {
  return withPlaces({ ...graph, uprights: without(graph.uprights, index) }, (place) => {
    if (place.kind !== 'upright') return place;
    return place.index === index ? null : { ...place, index: closedUp(place.index, index) };
  });
}

export function withoutPoint(graph: Graph, index: number): Graph {
  return withPlaces(graph, (place, at) => (at === index ? null : place));
}

export function withoutFigure(graph: Graph, index: number): Graph {
  return { ...graph, figures: without(graph.figures, index) };
}
