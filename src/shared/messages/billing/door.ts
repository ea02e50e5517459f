import { defineMessages } from '../define';

/** What a nurse sees of families' money. */
export const doorCashMessages = defineMessages({
  vi: {
    collect: (amount: string) => `Thu ${amount} ở ca này`,
    received: (amount: string) => `Bạn đã nhận ${amount} tiền mặt`,
    record: 'Đã nhận tiền mặt',
    amount: 'Số tiền đã nhận',
    confirm: 'Ghi đã nhận',
    final: 'Nếu ghi nhầm, hãy báo văn phòng để hủy.',
    showQr: 'Mã QR',
    scan: 'Khách quét mã để chuyển khoản',
    scanned: 'Tiền vào thẳng tài khoản công ty, nên bạn không cần ghi gì.',
    inHand: (amount: string) => `Bạn đang giữ ${amount} tiền mặt của khách`,
    handIn: 'Hãy nộp về văn phòng. Khoản này không bị trừ vào lương.',
  },
  en: {
    collect: (amount) => `Collect ${amount} at this session`,
    received: (amount) => `You received ${amount} in cash`,
    record: 'Cash received',
    amount: 'Amount received',
    confirm: 'Record it',
    final: 'If you make a mistake, ask the office to void it.',
    showQr: 'QR code',
    scan: 'The family scans this to transfer',
    scanned: 'The money goes straight to the company, so you record nothing.',
    inHand: (amount) => `You hold ${amount} of families’ cash`,
    handIn: 'Hand it in at the office. It is not taken from your pay.',
  },
});
