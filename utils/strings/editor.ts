import { NUMBER_KINDS } from '../maths/entries/spelling';
import type { Form } from '../maths/typing/forms';
import { translated } from './translated';

export const editorStrings = translated(
  {
    typeEquation: 'Type an equation',
    typeEquationHint: 'As it is printed, with its range',
    throughPoints: 'Through given points',
    throughPointsHint: 'Find the equation, with the working',
    field: 'Equation',
    example: 'Such as y = 2x + 1, x = 3 or A(1, 2)',
    pickForm: 'Pick the function’s form, or type your own',
    ownForm: 'Type a form',
    ownFormHint: 'Type it with letters, such as y = ax² + 2, then add points',
    openEnds: 'Fill in the boxes; › moves on. An empty end means no limit',
    fillBlanks: 'Fill in the boxes; › moves on',
    addedInstead: (equation: string) => `${equation} is of another kind, so it is added as a new function`,
    notTheVariable: (letter: string, x: string) =>
      `${letter} gets a slider. To draw against it, add its range or type ${x} instead`,
    bringBack: (text: string) => `Bring back ${text}`,
    range: '+ Range',
    piece: '+ Piece',
    point: '+ Point',
    wholeOnly: 'Whole numbers',
    forms: 'Through points',
    remove: 'Remove',
    add: 'Add',
    /** Each follows the variable in a range, and the reader knows them all. */
    numberKinds: { whole: ' is whole', positive: ' is a positive integer', natural: ' is natural' } as Record<
      keyof typeof NUMBER_KINDS,
      string
    >,
    formNames: {
      line: 'Line',
      direct: 'Direct proportion',
      inverse: 'Inverse proportion',
      general: 'Parabola',
      monic: 'Parabola with a = 1',
      vertex: 'Vertex (h, k) known',
      roots: 'x-intercepts known',
    } satisfies Record<Form['id'], string>,
    keys: {
      '⌫': 'Delete',
      '‹': 'Move left',
      '›': 'Move right',
      '⇧': 'Capitals',
    } as Record<string, string | undefined>,
  },
  {
    typeEquation: '输入解析式',
    typeEquationHint: '照题目原样输入，可带取值范围',
    throughPoints: '已知点求解析式',
    throughPointsHint: '待定系数法，有完整步骤',
    field: '解析式',
    example: '如 y = 2x + 1，x = 3 或 A(1, 2)',
    pickForm: '选一种函数形式，或自己输入',
    ownForm: '自己输入',
    ownFormHint: '先输入含字母的解析式，如 y = ax² + 2，再添加点',
    openEnds: '填写方框，按 › 到下一格；不填表示这一端没有限制',
    fillBlanks: '填写方框，按 › 到下一格',
    addedInstead: (equation) => `${equation} 不是这一类函数，将作为新的函数添加`,
    notTheVariable: (letter, x) => `${letter} 会当作字母系数；如果它是自变量，请加上取值范围，或改用 ${x}`,
    bringBack: (text) => `恢复 ${text}`,
    range: '+ 取值范围',
    piece: '+ 再分一段',
    point: '+ 点',
    wholeOnly: '只取整数',
    forms: '待定系数法',
    remove: '移除',
    add: '添加',
    numberKinds: NUMBER_KINDS,
    formNames: {
      line: '一次函数',
      direct: '正比例函数',
      inverse: '反比例函数',
      general: '一般式',
      monic: '二次项系数为 1',
      vertex: '顶点式：已知顶点',
      roots: '交点式：已知两根',
    },
    keys: { '⌫': '删除', '‹': '左移', '›': '右移', '⇧': '大写' },
  },
);

/** A stored entry with its words in the pupil's language. */
export function inOwnWords(text: string): string {
  return Object.entries(NUMBER_KINDS).reduce(
    (done, [kind, words]) =>
      done.split(words).join(editorStrings.numberKinds[kind as keyof typeof NUMBER_KINDS]),
    text,
  );
}
