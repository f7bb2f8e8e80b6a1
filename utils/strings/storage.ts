import { translated } from './translated';

export const storageStrings = translated(
  {
    star: (title: string) => `Favourite: ${title}`,
    removed: (title: string) => `Removed ${title}`,
    removedMany: (count: number) => `Removed ${count} favourites`,
    undo: 'Undo',
    writeFailed: 'Could not save. Check that the device has free space, then try again.',
    notStarred: 'Star this item first.',
    nameTooLong: (limit: number) => `A name can have at most ${limit} characters.`,
    noteTooLong: (limit: number) => `A note can have at most ${limit} characters.`,
  },
  {
    star: (title) => `收藏：${title}`,
    removed: (title) => `已取消收藏 ${title}`,
    removedMany: (count) => `已取消 ${count} 项收藏`,
    undo: '撤销',
    writeFailed: '没能保存。请确认设备还有存储空间，然后再试一次。',
    notStarred: '请先收藏这一项。',
    nameTooLong: (limit) => `名称最多 ${limit} 个字。`,
    noteTooLong: (limit) => `笔记最多 ${limit} 个字。`,
  },
);
