import { defineMessages } from '../define';

export const restoreMessages = defineMessages({
  vi: { reason: 'Gửi lại bản sửa sau khi khôi phục bản sao lưu' },
  en: { reason: 'A correction, sent again after a restore' },
});
