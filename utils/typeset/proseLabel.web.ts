import type { RichText } from '../../Types';

/** A browser reads the words and the maths in order, and allows no label on plain text. */
export function proseLabel(_text: RichText): string | undefined {
  return undefined;
}
