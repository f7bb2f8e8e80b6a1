import { fixtureContent, fixtureFormula, fixtureMistake, fixturePoint } from './fixtureContent';

const chapter = (id, gradeId, order, title) => ({
  ...fixtureContent().chapters[0],
  id,
  gradeId,
  order,
  title,
});

/** Chapters a and b of grade 8 and c of grade 9, each with one point. The mistake s2 needs both a and c. */
export const THREE_CHAPTERS = fixtureContent({
  chapters: [chapter('a', 8, 18, '分式'), chapter('b', 8, 23, '一次函数'), chapter('c', 9, 26, '二次函数')],
  points: [...'abc'].map((chapterId) => fixturePoint(`p${chapterId}`, { chapterId })),
  formulas: [fixtureFormula('f1', { relatedPointIds: ['pc', 'pb'] })],
  mistakeCategories: [
    { id: 'signs', order: 1, title: '符号错误' },
    { id: 'functions', order: 2, title: '函数' },
  ],
  mistakes: [
    fixtureMistake('u1', { categoryId: 'functions', relatedPointIds: ['pc'] }),
    fixtureMistake('u2', { categoryId: 'functions', relatedPointIds: ['pa'] }),
    fixtureMistake('s1', { relatedPointIds: ['pb'] }),
    fixtureMistake('s2', { relatedPointIds: ['pc', 'pa'] }),
    fixtureMistake('s3', { relatedPointIds: ['pa'] }),
  ],
});
