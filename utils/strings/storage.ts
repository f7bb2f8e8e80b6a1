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
    updateFailed: 'Content update failed; using previous version',
    notesKept: (count: number) =>
      `The content update withdrew ${count === 1 ? 'an item' : `${count} items`} that you had starred. Your notes are in Favourites, under Recently removed.`,
    carriedOver: (favourites: number, read: number, mastered: number) =>
      `Brought over: ${favourites} starred, ${read} read, ${mastered} mastered`,
    dismiss: 'Dismiss',
    notSaving: 'Nothing is being saved',
    why: 'Details',
    carryOn: 'Continue without saving',
    tryAgain: 'Try again',
    startAfresh: 'Start afresh',
    troubles: {
      damaged: {
        title: 'Your saved data is damaged',
        hint: 'Start afresh to save again. The damaged file stays on this device, and the favourites and progress that can still be read come with you.',
      },
      newer: {
        title: 'Your data is from a newer version',
        hint: 'Update the app to get your favourites and progress back. They have not been touched. Graphs and reading work meanwhile.',
      },
      inUse: {
        title: 'Already open in another tab',
        hint: 'Only one tab can save favourites and progress. Use that tab, or close it and try again.',
      },
      unavailable: {
        title: 'Your saved data could not be opened',
        hint: 'Nothing has been deleted. Check that the device has free space, then try again. Graphs and reading work meanwhile.',
      },
    },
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
    updateFailed: '内容更新失败，正在使用之前的版本',
    notesKept: (count) => `内容更新后，你收藏的 ${count} 项已下架。笔记保留在“我的收藏”的“最近移除”里。`,
    carriedOver: (favourites, read, mastered) =>
      `已找回：收藏 ${favourites} 项，已读 ${read} 个，已掌握 ${mastered} 题`,
    dismiss: '知道了',
    notSaving: '收藏和进度不会被保存',
    why: '详情',
    carryOn: '不保存，继续使用',
    tryAgain: '重试',
    startAfresh: '重新开始',
    troubles: {
      damaged: {
        title: '保存的数据已损坏',
        hint: '重新开始后就能继续保存。损坏的文件会留在这台设备上，还能读出的收藏和进度会一起带过去。',
      },
      newer: {
        title: '数据来自更新的版本',
        hint: '更新应用后就能找回收藏和进度，它们都原样保留着。函数图象和阅读现在仍可使用。',
      },
      inUse: {
        title: '已在另一个标签页中打开',
        hint: '只有一个标签页能保存收藏和进度。请使用那个标签页，或者关闭它后重试。',
      },
      unavailable: {
        title: '无法打开保存的数据',
        hint: '数据没有被删除。请确认设备还有存储空间，然后重试。函数图象和阅读现在仍可使用。',
      },
    },
  },
);
