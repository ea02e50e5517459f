import { defineMessages } from '../define';

export const hoursMessages = defineMessages({
  vi: {
    from: 'Từ',
    until: 'Đến',
    overnight: 'Đến sáng hôm sau.',
    invalid: 'Hãy nhập hai giờ khác nhau, ví dụ 07:00 và 17:00.',
  },
  en: {
    from: 'From',
    until: 'Until',
    overnight: 'Until the next morning.',
    invalid: 'Enter two different times, such as 07:00 and 17:00.',
  },
});
