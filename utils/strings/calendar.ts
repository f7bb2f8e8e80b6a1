import { translated } from './translated';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Weeks start on Monday, and months count from 0. */
export const calendarStrings = translated(
  {
    today: 'Today',
    yesterday: 'Yesterday',
    thisWeek: 'This week',
    lastWeek: 'Last week',
    date: (month: number, date: number) => `${date} ${MONTHS[month]}`,
    weekdays: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    weekdayInitials: 'MTWTFSS',
    thisYear: (weekday: string, month: number, date: number) => `${weekday} ${date} ${MONTHS[month]}`,
    otherYear: (year: number, month: number, date: number) => `${date} ${MONTHS[month]} ${year}`,
  },
  {
    today: '今天',
    yesterday: '昨天',
    thisWeek: '本周',
    lastWeek: '上周',
    date: (month, date) => `${month + 1}月${date}日`,
    weekdays: ['周一', '周二', '周三', '周四', '周五', '周六', '周日'],
    weekdayInitials: '一二三四五六日',
    thisYear: (weekday, month, date) => `${month + 1}月${date}日 ${weekday}`,
    otherYear: (year, month, date) => `${year}年${month + 1}月${date}日`,
  },
);
