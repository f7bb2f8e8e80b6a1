import type { RichText } from '../../Types';

export interface Span {
  isMaths: boolean;
  /** Words, or LaTeX without its dollar signs. */
  text: string;
}

export function spansOf(text: RichText): Span[] {
  return text
    .split(/\$([^$\n]+)\$/)
    .map((part, index) => ({ isMaths: index % 2 === 1, text: part }))
    .filter((span) => span.text !== '');
}

/** The keys that a text needs from `Typesetting.inline`. */
export function mathsIn(text: RichText): string[] {
  return spansOf(text).flatMap((span) => (span.isMaths ? [span.text] : []));
}
