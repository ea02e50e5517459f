import { defineMessages, plural } from '../define';

export const doubtMessages = defineMessages({
  vi: {
    names: {
      too_short: 'Quá ngắn',
      before_start: 'Xong trước giờ hẹn',
      two_at_once: 'Trùng giờ nhà khác',
      far: 'Bấm ở xa nhà',
      clock: 'Giờ trên máy sai',
    },
    title: 'Ca cần xem lại',
    meaning:
      'Các ca này có điểm bất thường, thường chỉ vì quên bấm đúng lúc. Chúng vẫn được tính công cho đến khi bạn mở lại.',
    none: 'Không có ca nào cần xem lại',
    booked: (times: string) => `Hẹn ${times}`,
    tapped: (times: string, length: string) => `Bấm ${times} (${length})`,
    taps: { start: 'Lúc bắt đầu', complete: 'Lúc hoàn thành' },
    distance: (tap: string, metres: string, accuracy: string) =>
      `${tap}: cách nhà ${metres} m (±${accuracy} m)`,
    choose: (session: string) => `Chọn ${session}`,
    chooseAll: 'Chọn tất cả',
    confirm: 'Xác nhận',
    reopen: 'Mở lại',
    confirmMany: (count: number) => `Xác nhận ${count} ca`,
    reopenMany: (count: number) => `Mở lại ${count} ca`,
    confirmed: (count: number) => `Đã xác nhận ${count} ca`,
  },
  en: {
    names: {
      too_short: 'Very short',
      before_start: 'Ended before it was due',
      two_at_once: 'Beside another family’s',
      far: 'Tapped far from the door',
      clock: 'The phone’s clock was wrong',
    },
    title: 'Worth a second look',
    meaning:
      'Something is unusual about these sessions, most often a tap at the wrong moment. Each counts as done unless you reopen it.',
    none: 'No session needs a second look',
    booked: (times) => `Booked ${times}`,
    tapped: (times, length) => `Tapped ${times} (${length})`,
    taps: { start: 'At Start', complete: 'At Complete' },
    distance: (tap, metres, accuracy) => `${tap}: ${metres} m from the door (±${accuracy} m)`,
    choose: (session) => `Choose ${session}`,
    chooseAll: 'Choose all',
    confirm: 'Confirm',
    reopen: 'Reopen',
    confirmMany: (count) => `Confirm ${plural(count, 'session')}`,
    reopenMany: (count) => `Reopen ${plural(count, 'session')}`,
    confirmed: (count) => `${plural(count, 'session')} confirmed`,
  },
});
