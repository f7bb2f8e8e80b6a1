import type { RichText } from '../../Types';
import { plainText } from './plainMaths';

/** What a screen reader says for a whole passage. Left to its parts, TalkBack would read the maths after the words. */
export function proseLabel(text: RichText): string | undefined {
  return plainText(text);
}
