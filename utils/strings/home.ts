import { translated } from './translated';

export const homeStrings = translated(
  {
    settings: 'Settings',
    search: 'Search',
    searchHint: 'Search points, formulas, mistakes',
    pointsRead: 'Points read',
    mastered: 'Mastered',
    progressLabel: (read: string, mastered: string) => `Progress: ${read} points read, ${mastered} mastered`,
    starredLabel: (count: number) => `${count} starred`,
    graphs: 'Function Graphs',
    graphsHint: 'See what each coefficient does',
    gradeRange: 'Grades 7–9',
    categories: (count: number) => `${count} categories`,
    saved: (count: number) => `${count} saved`,
    continueReading: 'Continue reading',
  },
  {
    settings: '设置',
    search: '搜索',
    searchHint: '搜索知识点、公式、易错题',
    pointsRead: '已读知识点',
    mastered: '已掌握',
    progressLabel: (read, mastered) => `学习进度：已读 ${read}，已掌握 ${mastered}`,
    starredLabel: (count) => `收藏 ${count} 项`,
    graphs: '函数图象',
    graphsHint: '看看每个系数的作用',
    gradeRange: '七至九年级',
    categories: (count) => `${count} 个类别`,
    saved: (count) => `已收藏 ${count} 项`,
    continueReading: '继续阅读',
  },
);
