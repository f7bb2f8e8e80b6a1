import type { Exceptions } from '../exceptions';
import { checkAlgebra } from './algebra';
import { attempt, Diagram, type Drawing } from './diagram';
import { checkAgainstFigure } from './figure';
import { checkGraphs } from './graphs';
import { checkInequalities } from './inequalities';
import { Story } from './story';

/** A problem with its solution, or a paragraph that stands alone. */
export interface Passage {
  problem: string;
  solution: string;
  figure?: Drawing;
}

/** Throws at the first slip, since one slip spoils every line after it. */
export function followWorking({ problem, solution, figure }: Passage, exceptions: Exceptions): void {
  const story = new Story(problem, solution, exceptions);
  // A figure that cannot be drawn has an error of its own.
  const diagram = figure && !figure.sketch ? attempt(() => new Diagram(figure)) : undefined;
  checkAlgebra(story, Boolean(figure));
  checkInequalities(story);
  if (story.hasGraphs) checkGraphs(story, diagram);
  if (diagram) checkAgainstFigure(story, diagram);
}
