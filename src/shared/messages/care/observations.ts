import { defineMessages, plural } from '../define';

/** What is recorded while a session goes on. */
export const observationMessages = defineMessages({
  vi: {
    heading: 'Diễn biến trong ca',
    handover: (nurse: string) => `Diễn biến ca trước${nurse && `, ${nurse} ghi`}`,
    count: (count: number) => `${count} lần ghi diễn biến`,
    add: 'Ghi diễn biến',
    addHint: 'Công ty nhận ngay, ca vẫn tiếp tục',
    none: 'Chưa ghi gì. Mỗi lần ghi được gửi ngay cho công ty và cho điều dưỡng ca sau.',
    save: 'Lưu diễn biến',
    saved: 'Đã ghi diễn biến',
    required: 'Hãy ghi ít nhất một điều.',
    notArrived: 'Chưa vào hồ sơ',
    earlier: (count: number) => `Xem ${count} lần ghi trước`,
    tellOffice: 'Báo công ty ngay',
    alsoSent: 'Những gì bạn đã nhập cũng sẽ được gửi',
    leftPhoto: 'Ảnh đã chụp',
  },
  en: {
    heading: 'Observations',
    handover: (nurse: string) => `The last session’s observations${nurse && `, by ${nurse}`}`,
    count: (count: number) => plural(count, 'observation'),
    add: 'Add an observation',
    addHint: 'The office gets it now, and the session goes on',
    none: 'None yet. Each one goes at once to the office and to the next shift’s nurse.',
    save: 'Save the observation',
    saved: 'Observation saved',
    required: 'Record at least one thing.',
    notArrived: 'Not yet in the record',
    earlier: (count: number) => `Show ${count} earlier`,
    tellOffice: 'Tell the office now',
    alsoSent: 'What you typed earlier will be sent too',
    leftPhoto: 'The photo that you took',
  },
});
