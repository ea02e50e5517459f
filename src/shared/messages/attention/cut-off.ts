import { defineMessages } from '../define';

export const cutOffMessages = defineMessages({
  vi: {
    heading: 'Không nhận được cảnh báo mới.',
    hint: 'Mất kết nối với máy chủ, đang thử lại.',
  },
  en: {
    heading: 'New alerts cannot arrive.',
    hint: 'The server is out of reach. Trying again.',
  },
});
