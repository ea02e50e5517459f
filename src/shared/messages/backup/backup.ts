import { defineMessages, plural } from '../define';

export const backupMessages = defineMessages({
  vi: {
    heading: 'Sao lưu',
    last: (time: string) => `Bản sao lưu gần nhất: ${time}`,
    kept: (days: number) => `Máy chủ tự sao lưu mỗi ngày và giữ ${days} ngày gần nhất.`,
    overdue: 'Đã hơn một ngày chưa sao lưu. Hãy báo cho người quản trị máy chủ.',
    none: 'Chưa có bản sao lưu nào',
    off: 'Sao lưu tự động đang tắt',
    failed: (time: string) => `Lần sao lưu lúc ${time} bị lỗi`,
    tell: 'Hãy báo cho người quản trị máy chủ.',
  },
  en: {
    heading: 'Backups',
    last: (time) => `Last backup: ${time}`,
    kept: (days) => `The server makes one each day and keeps the last ${plural(days, 'day')}.`,
    overdue: 'There has been none for over a day. Tell whoever runs the server.',
    none: 'No backup yet',
    off: 'Automatic backups are off',
    failed: (time) => `The backup at ${time} failed`,
    tell: 'Tell whoever runs the server.',
  },
});
