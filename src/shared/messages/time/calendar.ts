import { defineMessages } from '../define';

/** Weekday lists start on Sunday, as `availableDays` does. Patterns are date-fns's. */
export const calendarMessages = defineMessages({
  vi: {
    weekdays: ['Chủ Nhật', 'Thứ Hai', 'Thứ Ba', 'Thứ Tư', 'Thứ Năm', 'Thứ Sáu', 'Thứ Bảy'],
    shortWeekdays: ['CN', 'T2', 'T3', 'T4', 'T5', 'T6', 'T7'],
    everyDay: 'hằng ngày',
    today: 'Hôm nay',
    tomorrow: 'Ngày mai',
    yesterday: 'Hôm qua',
    hours: (count: number) => `${count} giờ`,
    minutes: (count: number) => `${count} phút`,
    patterns: {
      short: 'EEEEE dd/MM',
      long: 'EEEE dd/MM',
      full: 'EEEE dd/MM/yyyy',
      date: 'dd/MM/yyyy',
      dayMonth: 'dd/MM',
      month: "'Tháng' M/yyyy",
    },
    yearPattern: '/yyyy',
  },
  en: {
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    everyDay: 'daily',
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    hours: (count: number) => `${count} h`,
    minutes: (count: number) => `${count} min`,
    // Months are named, because 07/01 means July to some readers of English.
    patterns: {
      short: 'EEE d MMM',
      long: 'EEEE d MMM',
      full: 'EEEE d MMM yyyy',
      date: 'd MMM yyyy',
      dayMonth: 'd MMM',
      month: 'MMMM yyyy',
    },
    yearPattern: ' yyyy',
  },
});
