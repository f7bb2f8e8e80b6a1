import type { Value } from '../maths/exact/values';
import type { Graph, Piece, Place } from '../maths/graph/graph';
import { storedText } from './storedValue';

const byText = (a: string, b: string): number => (a < b ? -1 : 1);

function valueId(value: Value): string {
  if (!value.inLetters) return storedText(value);
  const terms = value.inLetters.map(({ coefficient, powers }) =>
    [
      storedText(coefficient),
      ...Object.entries(powers)
        .map(([name, power]) => `${name}^${power}`)
        .sort(byText),
    ].join('*'),
  );
  return `<${terms.sort(byText).join(' ')}>`;
}

function assignments(values: Record<string, Value>): string {
  return Object.keys(values)
    .sort()
    .map((key) => `${key}=${valueId(values[key])}`)
    .join(',');
}

function pieceId({ family, params, range }: Piece): string {
  const curve = `${family}(${assignments(params)})`;
  if (!range) return curve;
  const { from, to, wholeOnly } = range;
  const ends = [from, to].map((end) => (end ? valueId(end.at) : '')).join(',');
  return `${curve}${from?.closed ? '[' : '('}${ends}${to?.closed ? ']' : ')'}${wholeOnly ? 'Z' : ''}`;
}

function placeId(place: Place): string {
  if (place.kind === 'origin') return place.kind;
  if (place.kind === 'typed') return `${valueId(place.x)},${valueId(place.y)}`;
  const where = place.kind === 'moving' ? valueId(place.x) : place.index;
  return [place.kind, place.owner, 'other' in place ? place.other : '', where].join(' ');
}

/**
 * A graph's id as a favourite: its exact entries, without its view, its ghost or how a number is spelt. Plain
 * functions of x read `linear(b=0,k=-1/3);inverse(k=2)`, which released databases hold too.
 */
export function graphId({ variable, functions, uprights, points, figures, letters }: Graph): string {
  return [
    ...functions.map(({ name, pieces }) => (name === 'y' ? '' : `${name}:`) + pieces.map(pieceId).join('|')),
    ...(variable === 'x' ? [] : [`of ${variable}`]),
    ...uprights.map((at) => `x=${valueId(at)}`),
    ...points.map(({ name, place }) => `${name}(${placeId(place)})`),
    ...figures,
    ...(Object.keys(letters).length > 0 ? [assignments(letters)] : []),
  ].join(';');
}
