import { maths, type Notation, plain, type Sentence } from '../maths/notation/notation';
import type { Obstacle, Working } from '../maths/solving/solve';
import { faultText } from './entries';
import { translated } from './translated';

export const solvingStrings = translated(
  {
    solve: 'Solve…',
    through: 'Through',
    comma: ', ',
    known: (values: Sentence) => `It is known that ${values}.`,
    substitute: (points: Sentence, forms: Sentence) => `Substitute ${points} into ${forms}.`,
    gives: 'Then',
    solution: (values: Sentence) => `Solving gives ${values}.`,
    equation: (equation: Sentence) => `So the equation is ${equation}.`,
    tooFew: (missing: number) =>
      `Too few points: ${missing} more ${missing === 1 ? 'is' : 'are'} needed to find every letter.`,
    contradiction: 'The points contradict each other: no graph of this form passes through them all.',
    inLine: 'The points lie in one straight line, so no parabola passes through them.',
    wave: 'Solve works for lines, parabolas and y = k/x, without π. Use the sliders for a wave.',
    notLinear: (letter: string) =>
      `${letter} does not enter linearly: it is squared, or multiplied by another letter. Type its value (${letter} = …), or choose another form.`,
    degenerate: (letter: string) =>
      `No graph of this form passes through the points: its ${letter} would be 0.`,
    outside: (point: string) =>
      `The function has no value at the x of ${point}, so it cannot pass through it.`,
  },
  {
    solve: '代入求解',
    through: '经过',
    comma: '，',
    known: (values) => `已知 ${values}。`,
    substitute: (points, forms) => `把 ${points} 代入 ${forms}，`,
    gives: '得',
    solution: (values) => `解得 ${values}。`,
    equation: (equation) => `所以函数的解析式为 ${equation}。`,
    tooFew: (missing) => `点不够：还需要 ${missing} 个点才能求出所有字母。`,
    contradiction: '这些点互相矛盾：这种形式的图象不可能同时经过它们。',
    inLine: '这些点在同一条直线上，没有抛物线能同时经过它们。',
    wave: '待定系数法只用于直线、抛物线和 y = k/x，且不含 π。三角函数请用滑块调整。',
    notLinear: (letter) =>
      `${letter} 不是一次的（带平方，或与别的字母相乘），列不出一次方程组。请先输入它的值（${letter} = …），或换一种形式。`,
    degenerate: (letter) => `这种形式的图象不能经过这些点：解得 ${letter} = 0，不合题意。`,
    outside: (point) => `函数在 ${point} 的横坐标处没有意义，图象不可能经过这个点。`,
  },
);

const list = (items: Notation[]): Sentence => items.map(maths).join(solvingStrings.comma);

/** A numbered row: its sentences, and then the equations that a brace holds together. */
export interface WorkingRow {
  lines: Sentence[];
  system?: Notation[];
}

export function workingRows({ known, points, forms, system, solution, equation }: Working): WorkingRow[] {
  const words = solvingStrings;
  const given = known.length > 0 ? [words.known(list(known))] : [];
  return [
    { lines: [...given, words.substitute(list(points), list(forms))] },
    { lines: [], system },
    { lines: [words.solution(list(solution))] },
    ...(equation ? [{ lines: [words.equation(maths(equation))] }] : []),
  ];
}

export function obstacleText(obstacle: Obstacle): string {
  if (obstacle.kind === 'refused') return faultText(obstacle.fault);
  if (obstacle.kind === 'tooFew') return solvingStrings.tooFew(obstacle.missing);
  if (obstacle.kind === 'outside') return solvingStrings.outside(plain(obstacle.point));
  return 'letter' in obstacle
    ? solvingStrings[obstacle.kind](obstacle.letter)
    : solvingStrings[obstacle.kind];
}
