import { keyFeaturesOf, pointOn } from '../answers/keyPoints';
import { order } from '../exact/real';
import { type Value, valueReal } from '../exact/values';
import { type Graph, type Place, selectedFunction } from '../graph/graph';
import { coefficientLetters, lettersIn } from '../graph/letters';

/** A point that the selected function can be made to pass through. */
export interface GivenPoint {
  /** Its index in `Graph.points`. */
  entry: number;
  name: string;
  x: Value;
  y: Value;
  typed: boolean;
}

export function ownLetters(graph: Graph): string[] {
  const letters = coefficientLetters(selectedFunction(graph)?.pieces ?? []);
  return Object.keys(graph.letters).filter((letter) => letters.includes(letter));
}

export const pointLetters = (points: GivenPoint[]): string[] =>
  lettersIn(points.flatMap(({ x, y }) => [x, y]));

/** A key point of another function will do, unless solving would move it. */
function staysPut(graph: Graph, place: Place): boolean {
  const owners = 'owner' in place ? [place.owner, ...('other' in place ? [place.other] : [])] : [];
  const own = ownLetters(graph);
  const isTied = (owner: number): boolean =>
    owner === graph.selected ||
    coefficientLetters(graph.functions[owner].pieces).some((letter) => own.includes(letter));
  return place.kind !== 'moving' && !owners.some(isTied);
}

export function givenPoints(graph: Graph): GivenPoint[] {
  const hasNamed = graph.points.some(({ place }) => place.kind !== 'typed');
  const placed = hasNamed ? keyFeaturesOf(graph).points : [];
  return graph.points.flatMap(({ name, place }, entry): GivenPoint[] => {
    if (place.kind === 'typed') return [{ entry, name, x: place.x, y: place.y, typed: true }];
    const point = placed.find((one) => one.entry === entry);
    if (!point || !staysPut(graph, place)) return [];
    const [x, y] = [point.x.real, point.y.real];
    if (typeof x === 'number' || typeof y === 'number') return [];
    return [{ entry, name, x: { ...x, asFraction: true }, y: { ...y, asFraction: true }, typed: false }];
  });
}

/** Whether these letters, which were solved together, were solved for the selected function. */
export function isOwnGroup(graph: Graph, group: string): boolean {
  const own = ownLetters(graph);
  const ofOthers = coefficientLetters(graph.functions.flatMap(({ pieces }) => pieces)).filter(
    (letter) => !own.includes(letter),
  );
  return (
    !ofOthers.some((letter) => group.includes(letter)) &&
    (own.length === 0 || own.some((letter) => group.includes(letter)))
  );
}

/** The letters of the function and the points, but for those that another function's Solve has settled. */
export function unknownsOf(graph: Graph, points: GivenPoint[]): string[] {
  return [...new Set([...ownLetters(graph), ...pointLetters(points)])].filter((letter) => {
    const { solvedWith } = graph.letters[letter];
    return solvedWith === undefined || isOwnGroup(graph, solvedWith);
  });
}

function isUnsolved({ letters }: Graph, names: string[]): boolean {
  return names.some((name) => !letters[name].solvedWith && !letters[name].given);
}

export function liesOn(graph: Graph, owner: number, { x, y }: GivenPoint): boolean {
  const point = pointOn(graph, owner, valueReal(x));
  return point !== null && order(point.y.real, valueReal(y)) === 0;
}

/**
 * The points that Solve takes until the pupil chooses. The first of these that are enough: typed points on no
 * other function, all typed points, and those with the named ones.
 */
export function likelyPoints(graph: Graph, points: GivenPoint[]): GivenPoint[] {
  if (ownLetters(graph).length === 0) return points.filter((point) => unknownsOf(graph, [point]).length > 0);
  const typed = points.filter((point) => point.typed);
  const loose = typed.filter((point) =>
    graph.functions.every(
      ({ pieces }, owner) =>
        owner === graph.selected ||
        isUnsolved(graph, coefficientLetters(pieces)) ||
        !liesOn(graph, owner, point),
    ),
  );
  const named = points.filter(({ entry }) => graph.points[entry].place.kind !== 'origin');
  return [loose, typed].find((some) => some.length >= unknownsOf(graph, some).length) ?? named;
}
