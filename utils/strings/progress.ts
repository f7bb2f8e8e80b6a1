import { translated } from './translated';

export const progressStrings = translated(
  {
    progress: 'Progress',
    tabs: { reading: 'Reading', mistakes: 'Mistakes', history: 'History' },
    thisWeek: 'This week',
    read: (count: number | string) => `${count} read`,
    mastered: (count: number | string) => `${count} mastered`,
    noHistory: 'Read a point or master a mistake, and it shows here.',
  },
  {
    progress: '学习进度',
    tabs: { reading: '阅读', mistakes: '易错题', history: '记录' },
    thisWeek: '本周',
    read: (count) => `已读 ${count}`,
    mastered: (count) => `已掌握 ${count}`,
    noHistory: '读一个知识点或掌握一道易错题，这里就会有记录。',
  },
);
