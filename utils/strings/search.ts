import { translated } from './translated';

export const searchStrings = translated(
  {
    search: 'Search',
    placeholder: 'Word or formula',
    clear: 'Clear',
    groups: { point: 'Knowledge Points', formula: 'Formulas', mistake: 'Mistakes' },
    showMore: (count: number) => `Show ${count} more`,
    cutAt: (shown: number, total: number) => `The best ${shown} of ${total} are listed.`,
    readAs: (words: string) => `Showing results for “${words}”`,
    recent: 'Recent searches',
    hint: 'Search every chapter, formula and mistake. Try 勾股定理, ggdl, b²-4ac or a question.',
    noMatches: 'No matches — try fewer characters.',
    tooLong: (limit: number) => `A search can have up to ${limit} characters.`,
  },
  {
    search: '搜索',
    placeholder: '关键词或公式',
    clear: '清空',
    groups: { point: '知识点', formula: '公式定理', mistake: '易错题' },
    showMore: (count) => `再显示 ${count} 条`,
    cutAt: (shown, total) => `共 ${total} 条，只列出最相关的 ${shown} 条。`,
    readAs: (words) => `已按“${words}”搜索`,
    recent: '最近搜索',
    hint: '可以搜索全部知识点、公式和易错题。试试“勾股定理”“ggdl”“b²-4ac”，或者直接提问。',
    noMatches: '没有找到，试试少输入几个字。',
    tooLong: (limit) => `最多只能搜索 ${limit} 个字。`,
  },
);
