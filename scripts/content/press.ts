import type { Figure, Outlines, Typeset } from '../../Types';
import { unreadableCommands } from '../../utils/typeset/plainMaths';
import { type Cache, cached } from './cache';
import { drawFigure } from './figures';
import { type Place, type Problem, problemAt } from './problems';
import type { PointSource } from './readSources';
import { renumberGlyphs } from './typesetting/renumberGlyphs';
import { typesetPieces, typesetWhole } from './typesetting/typeset';

/** Typesets and draws through the cache. What fails gives undefined, and a problem. */
export interface Press {
  problems: Problem[];
  formula(place: Place, latex: string): Typeset | undefined;
  inline(place: Place, field: string, latex: string): Typeset[] | undefined;
  figure(place: Place, field: string, source: PointSource['figure']): Figure | undefined;
  /** Gives everything that was printed its final glyph numbers. */
  finish(): Outlines;
}

export function createPress(cache: Cache): Press {
  const problems: Problem[] = [];
  const printed: Typeset[] = [];
  const undrawable = new Set<string>();
  const whole = (latex: string): Typeset =>
    cached(cache, ['whole', latex], () => typesetWhole(latex, cache.outlines));

  function attempt<Result>(place: Place, what: string, work: () => Result): Result | undefined {
    try {
      return work();
    } catch (error) {
      problems.push(problemAt(place, `${what}: ${(error as Error).message}`));
      return undefined;
    }
  }

  function print(place: Place, what: string, latex: string, work: () => Typeset[]): Typeset[] | undefined {
    const pieces = attempt(place, what, work);
    if (!pieces) return undefined;
    printed.push(...pieces);
    for (const command of unreadableCommands(latex)) {
      problems.push(
        problemAt(place, `${what}: search cannot read ${command}: add it to utils/typeset/latexSigns.ts`),
      );
    }
    return pieces;
  }

  return {
    problems,
    formula: (place, latex) => print(place, 'latex', latex, () => [whole(latex)])?.[0],
    inline: (place, field, latex) =>
      print(place, `${field}: $${latex}$`, latex, () =>
        cached(cache, ['pieces', latex], () => typesetPieces(latex, cache.outlines)),
      ),
    figure(place, field, source) {
      // Several items may share one figure, and its fault is told once.
      if (!source || undrawable.has(JSON.stringify(source))) return undefined;
      const figure = attempt(place, field, () =>
        cached(cache, ['figure', source], () => drawFigure(source, whole)),
      );
      if (figure) printed.push(figure.labels);
      else undrawable.add(JSON.stringify(source));
      return figure;
    },
    finish: () => renumberGlyphs(printed, cache.outlines),
  };
}
