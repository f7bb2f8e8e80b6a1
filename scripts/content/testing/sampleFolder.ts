import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { stringify } from 'yaml';

const point = (id, section, fields) => ({
  id,
  section,
  title: '正比例函数',
  english: 'Direct proportion',
  definition: '形如 $y=kx$ 的函数。',
  keyPoints: ['图象是直线。', '它经过原点。', '$k$ 不能是 $0$。'],
  example: '求 $2\\times3$。\n$2\\times3=6$。',
  ...fields,
});

export const sampleFigure = () => ({
  about: '线段 AB',
  points: { A: [0, 0], B: [4, 1] },
  draw: ['segment A B'],
});

/** The smallest content that passes. Each call gives a copy that a test may spoil. */
export function sampleContent() {
  return {
    edition: { version: '1.9', edition: '人教版', grades: [{ id: 8, name: '八年级' }] },
    chapter: {
      id: 'functions',
      number: 23,
      grade: 8,
      term: 2,
      title: '一次函数',
      english: 'Linear functions',
      sections: { 23.1: '概念', 23.2: '图象' },
      points: [
        point('direct', '23.1', { formulas: ['square'], graph: { preset: 'direct', params: { k: '-1/2' } } }),
        point('slope', '23.2'),
      ],
      formulas: [
        {
          id: 'square',
          category: 'algebra',
          name: '完全平方公式',
          english: 'Perfect square',
          latex: '(a+1)^2=a^2+2a+1',
          conditions: '对任意实数成立。',
          variables: { a: '任意实数' },
          check: { let: { a: 'real(-9, 9)' } },
        },
      ],
    },
    category: {
      id: 'signs',
      order: 1,
      title: '符号',
      english: 'Signs',
      items: [
        {
          id: 'minus-square',
          title: '负号与乘方',
          problem: '计算 $-3^2$。',
          wrongWork: '$-3^2=9$。',
          wrongAnswer: '$9$',
          errorAnalysis: '底数是 $3$。',
          correctSolution: '$-3^2=-9$。',
          answer: '$-9$',
          points: ['slope'],
          check: { value: 'shown(1)' },
        },
      ],
    },
    presets: [
      {
        id: 'direct',
        family: 'direct',
        expressionTemplate: 'y=kx',
        pointId: 'direct',
        defaultViewport: { xMin: -6, xMax: 6, yMin: -6, yMax: 6 },
        params: [
          { key: 'k', label: 'k', min: -5, max: 5, step: 0.1, default: 1, nonZero: true, bounded: true },
        ],
      },
    ],
    retired: [],
    /** Files to add or replace, as they are on disk. */
    raw: {},
  };
}

/** Writes `<a new temporary folder>/content`, and gives the temporary folder. */
export function writeProject({ edition, chapter, category, presets, retired, raw }) {
  const root = mkdtempSync(join(tmpdir(), 'content-'));
  const files = {
    'edition.yaml': stringify(edition),
    'chapters/23.yaml': stringify(chapter),
    'mistakes/signs.yaml': stringify(category),
    'presets.yaml': stringify(presets),
    'retired.yaml': stringify(retired),
    ...raw,
  };
  for (const [name, text] of Object.entries(files)) {
    const path = join(root, 'content', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
  }
  return root;
}
