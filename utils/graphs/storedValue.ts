import { reduced } from '../maths/exact/ratio';
import { surd } from '../maths/exact/surd';
import type { Value } from '../maths/exact/values';

/** `-1/3`, `2π/3`, or `1/2+-3/4√3` for 1/2 − (3/4)√3. */
const NUMBER =
  /^(-?\d{1,60})(π?)(?:\/([1-9]\d{0,60}))?(?:\+(-?\d{1,60})(?:\/([1-9]\d{0,60}))?√([1-9]\d{0,60}))?$/;

/** The one spelling of a number in the database and in a star's id. */
export function storedText({ n, d, pi, root }: Value): string {
  const text = `${n}${pi ? 'π' : ''}${d === 1n ? '' : `/${d}`}`;
  return root ? `${text}+${storedText(root.times)}√${root.of}` : text;
}

/** Throws on anything that `storedText` does not write. No limit applies: what was stored opens as it was. */
export function readStoredText(text: unknown): Value {
  const match = NUMBER.exec(String(text));
  if (!match) throw new Error('not a number');
  const [, top, pi, bottom = '1', rootTop, rootBottom = '1', radicand] = match;
  const rational = reduced(BigInt(top), BigInt(bottom));
  if (radicand) return surd(rational, reduced(BigInt(rootTop), BigInt(rootBottom)), BigInt(radicand));
  return pi ? { ...rational, pi: true } : rational;
}
