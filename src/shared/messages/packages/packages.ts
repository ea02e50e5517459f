import { defineMessages, plural } from '../define';

export const packageMessages = defineMessages({
  vi: {
    packages: 'Các gói',
    cancelled: (count: number) => `đã hủy ${count} ca`,
    owed: (count: number) => `còn nợ ${count} ca bù`,
    extend: (service: string) => `Thêm ca vào gói ${service}`,
  },
  en: {
    packages: 'Packages',
    cancelled: (count) => `${count} cancelled`,
    owed: (count) => `${plural(count, 'make-up')} owed`,
    extend: (service) => `Add sessions to ${service}`,
  },
});
