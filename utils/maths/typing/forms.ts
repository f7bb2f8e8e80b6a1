import type { Graph } from '../graph/graph';
import type { Notation } from '../notation/notation';
import { atNextBlank, BLANK, type Draft } from './draft';
import { withPoints } from './templates';

export interface Form {
  id: 'line' | 'direct' | 'inverse' | 'general' | 'monic' | 'vertex' | 'roots';
  /** Its right-hand side. */
  notation: Notation;
  /** Letters whose values are asked for, in place of points. */
  given: string;
  points: number;
}

export const FORMS: Form[] = [
  { id: 'line', notation: 'kx + b', given: '', points: 2 },
  { id: 'direct', notation: 'kx', given: '', points: 1 },
  { id: 'inverse', notation: 'k/x', given: '', points: 1 },
  { id: 'general', notation: 'ax² + bx + c', given: '', points: 3 },
  { id: 'monic', notation: 'x² + bx + c', given: '', points: 2 },
  { id: 'vertex', notation: 'a(x − h)² + k', given: 'hk', points: 1 },
  { id: 'roots', notation: 'a(x − p)(x − q)', given: 'pq', points: 1 },
];

/** The form with blanks for all that it needs. Functions that share a letter share its value, so it takes new ones. */
export function formDraft({ notation, given, points }: Form, graph: Graph): Draft {
  const taken = Object.keys(graph.letters);
  const spare = [...'mndefgrsuvw'].filter((letter) => !taken.includes(letter));
  const letters = notation.match(/[a-w]/g) ?? [];
  const clashes = letters.some((letter) => taken.includes(letter));
  const renamed = (letter: string): string =>
    clashes ? (spare[[...letters].indexOf(letter)] ?? letter) : letter;
  const side = notation
    .replace(/ /g, '')
    .replace(/[a-x]/g, (letter) => (letter === 'x' ? graph.variable : renamed(letter)));
  const values = [...given].map((letter) => `;${renamed(letter)}=${BLANK}`).join('');
  const names = graph.points.map(({ name }) => name);
  return atNextBlank(withPoints(`y=${side}${values}`, points, names).text, 0);
}
