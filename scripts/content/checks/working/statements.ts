import { spansOf } from '../../../../utils/typeset/richText';
import { type Link, optionsOf } from './chains';
import { tidied } from './tidied';
import { closesCases, hasCaseLabel, hasCondition, isDenied, isSupposed, startsSupposition } from './wording';

/** A case: the statements from a 当…时 or 若… to the next. */
export interface Scene {
  /** Its condition is in words, so nothing tells whether the figure shows it. */
  isInWords: boolean;
}

/** One `$…$`, with the words around it. In words, `$` stands for maths, and ∵ and ∴ count as words. */
export interface Statement {
  latex: string;
  options: Link[][];
  /** The words since the maths before it. */
  lead: string;
  /** Its sentence up to it, and after it. */
  before: string;
  after: string;
  /** One object for all statements of a sentence. */
  sentence: { text: string };
  /** The number of the part （1）（2） that it is in, or 0. */
  part: number;
  scene?: Scene;
  isSupposed: boolean;
  /** It is quoted, and not claimed. */
  isDenied: boolean;
  /** It belongs to the problem. */
  isGiven: boolean;
}

function sentencesOf(text: string): { words: string; pieces: string[] }[] {
  const spans = spansOf(text);
  const pieces = spans.filter(({ isMaths }) => isMaths).map((span) => span.text);
  return spans
    .map((span) => (span.isMaths ? '$' : span.text.replaceAll('$', '')))
    .join('')
    .split(/[。；？\n]|(?<=：)(?=（\d）)/)
    .map((words) => ({ words: words.trim(), pieces: pieces.splice(0, words.split('$').length - 1) }));
}

function statementsOf(text: string, isGiven: boolean): Statement[] {
  let part = 0;
  let scene: Scene | undefined;
  return sentencesOf(text).flatMap(({ words, pieces }) => {
    const [, number] = /^（(\d)）/.exec(words) ?? [];
    if (number) part = Number(number);
    if (number || closesCases(words)) scene = undefined;
    const gaps = words.split('$');
    // A sentence without maths still opens its part or its case.
    const placed = (pieces.length ? pieces : ['']).map((latex, i) => {
      const [before, after] = [gaps.slice(0, i + 1).join('$'), gaps.slice(i + 1).join('$')];
      const isRelation = /[=<>]|\\[lgn]e(?!ft)/.test(latex);
      return {
        latex,
        lead: gaps[i],
        before,
        after,
        isDenied: isDenied(before, after),
        isSupposed: isRelation && isSupposed(before, after),
      };
    });
    const firstSupposed = placed.findIndex((one) => one.isSupposed);
    if (hasCaseLabel(words) || hasCondition(words)) scene = { isInWords: firstSupposed < 0 };
    const sentence = { text: words };
    return placed.map((one, i) => {
      const startsCase =
        i === firstSupposed
          ? !hasCondition(words)
          : startsSupposition(one.lead) || !placed[i - 1]?.isSupposed;
      if (one.isSupposed && startsCase) scene = { isInWords: false };
      return { ...one, options: optionsOf(one.latex), sentence, part, scene, isGiven };
    });
  });
}

/** The problem's common text first, and the text of each part just before its solution. Choices claim nothing. */
export function inReadingOrder(problem: string, solution: string): Statement[] {
  const given = statementsOf(tidied(problem.replace(/^[A-D][．.].*$/gm, ''), problem), true);
  const steps = statementsOf(tidied(solution.replace(/^\s*(解|证明)[：:]/gm, ''), problem), false);
  const isSolvedInParts = steps.some(({ part }) => part > 0);
  return [
    ...given.filter(({ part }) => !part || !isSolvedInParts),
    ...steps.flatMap((step, i) => {
      const opensPart = step.part > 0 && step.part !== steps[i - 1]?.part;
      return opensPart ? [...given.filter(({ part }) => part === step.part), step] : [step];
    }),
  ];
}
