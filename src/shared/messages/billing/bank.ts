import { defineMessages } from '../define';

export const bankMessages = defineMessages({
  vi: { bank: 'Ngân hàng', account: 'Số tài khoản' },
  en: { bank: 'Bank', account: 'Account number' },
});
