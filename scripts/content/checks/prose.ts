import { spansOf } from '../../../utils/typeset/richText';

/** The LaTeX of each `$…$`, with the text between it and the one before. */
export function piecesOf(text: string): { latex: string; before: string }[] {
  return spansOf(text).flatMap((span, i, spans) =>
    span.isMaths
      ? [{ latex: span.text, before: spans[i - 1]?.isMaths === false ? spans[i - 1].text : '' }]
      : [],
  );
}
