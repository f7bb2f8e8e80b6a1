import { translated } from './translated';

export const commonStrings = translated(
  {
    appName: 'Math Reference',
    back: 'Back',
    cancel: 'Cancel',
    goHome: 'Go home',
    loading: 'Loading',
    notFound: 'Page not found',
    notFoundHint: 'There is nothing at this address.',
    crashed: 'Something went wrong',
    crashedHint: 'Your favourites and progress are safe.',
    tags: { optional: 'Optional', extension: 'Extension' },
  },
  {
    appName: '初中数学手册',
    back: '返回',
    cancel: '取消',
    goHome: '回到首页',
    loading: '正在加载',
    notFound: '找不到这个页面',
    notFoundHint: '这个地址下没有内容。',
    crashed: '出了点问题',
    crashedHint: '你的收藏和学习进度都还在。',
    tags: { optional: '选学', extension: '拓展' },
  },
);
