import { ONE, ratio, ZERO } from '../exact/ratio';
import { minus, over, plus, type Real, signOf, times, toNumber, toSurd } from '../exact/real';
import { valueReal } from '../exact/values';
import { movesOf } from '../families/algebraic';
import { vertexOf } from '../families/parabola';
import { xAtAngle } from '../families/waveValues';
import { piecesEquation } from '../graph/equations';
import type { Piece, RangeEnd } from '../graph/graph';
import { maths, type Sentence, untoned } from '../notation/notation';
import { type Quantity, quantityOf } from '../notation/numberText';
import { heightOf, type Part, partsOf } from './parts';
import type { Fact } from './types';
import type { FeatureWords, Mirror } from './words';

/** (x, y) goes to (across · x + right, upwards · y + up). */
interface Mapping {
  across: number;
  upwards: number;
  right: Real;
  up: Real;
}

const MIRRORS: Record<Mirror, number[]> = { xAxis: [1, -1], yAxis: [-1, 1], origin: [-1, -1] };
/** More than any curve here has coefficients, and at no pole. */
const PROBES = [-23, -9, 2, 5, 13, 31].map((sevenths) => ratio(sevenths, 7));

function isNear(a: Real, b: Real): boolean {
  const gap = minus(a, b);
  return typeof gap === 'number' ? Math.abs(gap) < 1e-9 : signOf(gap) === 0;
}

function mapsOnto(ghost: Part[], parts: Part[], { across, upwards, right, up }: Mapping): boolean {
  const xOf = (x: Real): Real => plus(times(ratio(across), x), right);
  const endsAgree = (end?: RangeEnd | null, image?: RangeEnd | null): boolean =>
    end && image
      ? end.closed === image.closed && isNear(xOf(valueReal(end.at)), valueReal(image.at))
      : !end && !image;
  return ghost.every((old, index) => {
    const part = parts[across > 0 ? index : parts.length - 1 - index];
    const [from, to] = across > 0 ? [part.range?.from, part.range?.to] : [part.range?.to, part.range?.from];
    const heightsAgree = PROBES.every((x) => {
      const [y, image] = [heightOf(old, x), heightOf(part, xOf(x))];
      return y && image && isNear(plus(times(ratio(upwards), y.real), up), image.real);
    });
    const rangesAgree = endsAgree(old.range?.from, from) && endsAgree(old.range?.to, to);
    return heightsAgree && rangesAgree && !old.range?.wholeOnly === !part.range?.wholeOnly;
  });
}

/** The moves to the right that could take one part to the other. A line has two: none, and all the way. */
function sideways(old: Part, part: Part): Quantity[] {
  const written = (distance: Real): Quantity => quantityOf(distance, part.decimals);
  if (!old.form || !part.form) {
    if (old.form || part.form) return [];
    const [before, after] = [old.params.phi, part.params.phi];
    const pi = before.pi ?? after.pi;
    const isMixed = before.pi !== after.pi && signOf(pi === before.pi ? after : before) !== 0;
    if (isMixed)
      return [
        written((toNumber(valueReal(before)) - toNumber(valueReal(after))) / toNumber(part.params.omega)),
      ];
    return [xAtAngle({ ...part.params, phi: { ...toSurd(minus(after, before)), pi } }, ZERO)];
  }
  const side = old.range?.from ? 'from' : 'to';
  const [end, image] = [old.range?.[side], part.range?.[side]];
  if (end && image) return [written(minus(valueReal(image.at), valueReal(end.at)))];
  if (signOf(old.form.a) !== 0 && signOf(part.form.a) !== 0)
    return [written(minus(vertexOf(part.form).h, vertexOf(old.form).h))];
  if (signOf(part.form.b) === 0) return [written(ZERO)];
  return [written(ZERO), written(over(minus(old.form.c, part.form.c), part.form.b))];
}

function riseOf(old: Part, part: Part, right: Real): Real {
  if (!old.form) return minus(part.params.k, old.params.k);
  return minus(heightOf(part, plus(ONE, right))?.real ?? ZERO, heightOf(old, ONE)?.real ?? ZERO);
}

/** Each shift and reflection that takes the ghost to the curve. */
export function ghostFact(pinned: Piece[], pieces: Piece[], words: FeatureWords): Fact | undefined {
  const [ghost, parts] = [partsOf(pinned), partsOf(pieces)];
  if (ghost.length !== parts.length) return undefined;
  if (mapsOnto(ghost, parts, { across: 1, upwards: 1, right: ZERO, up: ZERO })) return undefined;
  const original = maths(untoned(piecesEquation(pinned, 'x', 'y')));
  const shifts = sideways(ghost[0], parts[0]).flatMap((right): Sentence[] => {
    const up = riseOf(ghost[0], parts[0], right.real);
    if (!mapsOnto(ghost, parts, { across: 1, upwards: 1, right: right.real, up })) return [];
    return [words.shift(original, movesOf(right, quantityOf(up, parts[0].decimals)))];
  });
  const reflections = Object.entries(MIRRORS)
    .filter(([, [across, upwards]]) => mapsOnto(ghost, parts, { across, upwards, right: ZERO, up: ZERO }))
    .map(([mirror]) => words.reflection(original, mirror as Mirror));
  const lines = [...shifts, ...reflections].map((way, index) => (index > 0 ? words.orElse(way) : way));
  return lines.length > 0 ? { lines } : undefined;
}
