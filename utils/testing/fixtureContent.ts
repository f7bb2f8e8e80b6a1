import { writeSvg } from '../typeset/renderedSvg';

const glyph = (outline) => ({ box: [600, 450, 10], glyphs: [outline, 0, 0, 100] });

export const fixturePoint = (id, fields = {}) => ({
  id,
  chapterId: 'quadratic-functions',
  section: '26.1',
  order: 1,
  title: `知识点 ${id}`,
  englishTitle: `Point ${id}`,
  aliases: [],
  definition: '自变量是 $x$。',
  keyPoints: ['第一条。', '第二条。'],
  example: '例题。',
  formulaIds: [],
  ...fields,
});

export const fixtureFormula = (id, fields = {}) => ({
  id,
  category: 'function',
  name: `公式 ${id}`,
  englishName: `Formula ${id}`,
  aliases: [],
  latex: 'y',
  renderedSvg: writeSvg(glyph(1)),
  conditions: '对任意实数成立。',
  variables: [{ symbol: 'a', meaning: '系数' }],
  relatedPointIds: [],
  ...fields,
});

export const fixtureMistake = (id, fields = {}) => ({
  id,
  categoryId: 'signs',
  title: `易错题 ${id}`,
  aliases: [],
  problem: '求 $k$。',
  wrongWork: '错误的过程。',
  wrongAnswer: '错误的答案',
  errorAnalysis: '错因。',
  correctSolution: '正确的过程。',
  answer: '正确的答案',
  relatedPointIds: [],
  ...fields,
});

export const fixtureGraph = (k = '2', fields = {}) => ({
  presetId: 'linear',
  viewport: { xMin: -6, xMax: 6, yMin: -6, yMax: 6 },
  stretch: 1,
  graph: {
    functions: [{ name: 'y', pieces: [{ family: 'linear', params: { k, b: '0' }, range: null }] }],
    pinned: null,
    overlay: false,
  },
  ...fields,
});

/** A small bundle: points p1 to p3, formulas f1 and f2, mistakes m1 to m3, and the linear preset. */
export function fixtureContent(fields = {}) {
  return {
    contentVersion: '1.0',
    edition: '人教版',
    grades: [7, 8, 9].map((id) => ({ id, name: `${'七八九'[id - 7]}年级` })),
    chapters: [
      {
        id: 'quadratic-functions',
        gradeId: 9,
        term: 1,
        order: 26,
        title: '二次函数',
        englishTitle: 'Quadratic functions',
        sections: [{ number: '26.1', title: '二次函数的概念' }],
      },
    ],
    points: [
      fixturePoint('p1', { formulaIds: ['f2', 'f1'] }),
      fixturePoint('p2', { order: 2 }),
      fixturePoint('p3', { order: 3 }),
    ],
    formulas: [
      fixtureFormula('f1', { relatedPointIds: ['p1'] }),
      fixtureFormula('f2', { category: 'algebra', relatedPointIds: ['p1'] }),
    ],
    mistakeCategories: [{ id: 'signs', order: 1, title: '符号错误', englishTitle: 'Signs' }],
    mistakes: [1, 2, 3].map((order) => fixtureMistake(`m${order}`, { order })),
    presets: [
      {
        id: 'linear',
        family: 'linear',
        expressionTemplate: 'y = kx + b',
        params: [
          { key: 'k', label: 'k', min: -5, max: 5, step: 0.1, default: 1, bounded: true },
          { key: 'b', label: 'b', min: -10, max: 10, step: 0.1, default: 0 },
        ],
        defaultViewport: fixtureGraph().viewport,
        pointId: 'p1',
      },
    ],
    retired: [],
    typesetting: {
      inline: { x: [glyph(0)], a: [glyph(2)], k: [glyph(3)] },
      outlines: { 0: 'h500v-400z', 1: 'h500v-410z', 2: 'h500v-420z', 3: 'h500v-430z' },
    },
    ...fields,
  };
}
