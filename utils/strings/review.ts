import { translated } from './translated';

const counted = (count: number, one: string): string => `${count} ${one}${count === 1 ? '' : 's'}`;

export const reviewStrings = translated(
  {
    upTo: (chapter: string) => `Only up to ${chapter}`,
    widen: 'Include all',
    nothingTaughtHint: 'No common mistake belongs to these chapters.',
    checks: 'Quick check',
    checksLeft: (count: number) => `${count} left`,
    dueToday: (count: number) => `${counted(count, 'check')} due today`,
    dueKinds: {
      mistake: (count: number) => counted(count, 'mastered mistake'),
      formula: (count: number) => counted(count, 'starred formula'),
      point: (count: number) => counted(count, 'starred point'),
    },
    comma: ', ',
    start: 'Start',
    prompts: {
      formula: 'Write it down from memory, with its conditions.',
      point: 'Say its definition and key points from memory.',
    },
    remembered: 'Remembered',
    forgot: 'Forgot',
    nothingDue: 'Nothing is due',
    nothingDueHint: 'What you master or star comes back for a quick check in a few days.',
    checked: 'Check done',
    outcome: (remembered: number, all: number) => `You remembered ${remembered} of ${all}.`,
    forgottenHint: ' What you forgot is listed in Progress.',
  },
  {
    upTo: (chapter) => `只含学过的，到 ${chapter}`,
    widen: '复习全部',
    nothingTaughtHint: '这些章节里还没有易错题。',
    checks: '巩固',
    checksLeft: (count) => `还剩 ${count} 项`,
    dueToday: (count) => `今天巩固 ${count} 项`,
    dueKinds: {
      mistake: (count) => `${count} 道已掌握的题`,
      formula: (count) => `${count} 个收藏的公式`,
      point: (count) => `${count} 个收藏的知识点`,
    },
    comma: '，',
    start: '开始',
    prompts: { formula: '先默写一遍，别漏了适用条件。', point: '先回想它的定义和要点。' },
    remembered: '记得',
    forgot: '忘了',
    nothingDue: '今天没有要巩固的了',
    nothingDueHint: '掌握的题、收藏的公式和知识点，过几天会回来让你巩固。',
    checked: '巩固完成',
    outcome: (remembered, all) => `共 ${all} 项，记得 ${remembered} 项。`,
    forgottenHint: '忘了的列在“学习进度”里。',
  },
);
