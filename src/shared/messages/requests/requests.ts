import { defineMessages } from '../define';

/** What a request says and how it stands, for the nurse and the desk alike. */
export const requestMessages = defineMessages({
  vi: {
    heading: 'Yêu cầu gửi văn phòng',
    kinds: {
      late: 'Đến trễ',
      hand_back: 'Xin trả ca',
      other_time: 'Gia đình muốn đổi giờ',
      wrong_address: 'Sai địa chỉ',
      correction: 'Nhờ sửa báo cáo',
      other: 'Việc khác',
    },
    lateBy: (duration: string, clock: string) => `Đến trễ ${duration}, tới lúc ${clock}`,
    handBackRest: 'Xin trả ca này và các ca sau',
    otherTime: (time: string) => `Gia đình muốn đổi sang ${time}`,
    states: {
      unsent: 'Chưa tới văn phòng',
      refused: 'Không gửi được',
      open: 'Văn phòng đã nhận',
      done: 'Đã xử lý',
      answered: 'Đã trả lời',
      declined: 'Không được',
      withdrawn: 'Đã rút',
      lapsed: 'Không còn cần',
    },
    answer: 'Văn phòng trả lời',
    seen: 'Đã xem',
    aboutSession: (time: string) => `Ca ${time}`,
  },
  en: {
    heading: 'Requests to the office',
    kinds: {
      late: 'Running late',
      hand_back: 'Hand back',
      other_time: 'The family wants another time',
      wrong_address: 'Wrong address',
      correction: 'Correct the report',
      other: 'Something else',
    },
    lateBy: (duration, clock) => `${duration} late, there at ${clock}`,
    handBackRest: 'Hand back this and the rest',
    otherTime: (time) => `The family wants ${time}`,
    states: {
      unsent: 'Not at the office yet',
      refused: 'Could not be sent',
      open: 'The office has it',
      done: 'Done',
      answered: 'Answered',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
      lapsed: 'No longer needed',
    },
    answer: 'The office’s answer',
    seen: 'Seen',
    aboutSession: (time) => `Session ${time}`,
  },
});
