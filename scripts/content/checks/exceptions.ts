/** Pieces of LaTeX that an item takes out of the checks. */
export interface Exceptions {
  /** False on purpose. */
  untrue: string[];
  /** Passed over in the working, such as a notation that the problem defines. */
  unchecked?: string[];
  /** Taken as given in the working, whatever came before. */
  assumed?: string[];
}

const squeeze = (latex: string): string => latex.replace(/[\s$]|\\because|\\therefore/g, '');

export const isListed = (latex: string, pieces: string[] = []): boolean =>
  pieces.some((piece) => squeeze(latex).includes(squeeze(piece)));

export function unusedExceptions(texts: string[], exceptions: Exceptions): string[] {
  return (['untrue', 'unchecked', 'assumed'] as const).flatMap((key) =>
    (exceptions[key] ?? [])
      .filter((piece) => !squeeze(piece) || !texts.some((text) => isListed(text, [piece])))
      .map((piece) => `"${key}" lists ${piece}, which is not in the checked text`),
  );
}
