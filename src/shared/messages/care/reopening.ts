import { defineMessages, plural } from '../define';

export const reopeningMessages = defineMessages({
  vi: {
    heading: 'Mở lại ca',
    headingMany: (count: number) => `Mở lại ${count} ca`,
    text: 'Ca trở về trạng thái chưa làm và không còn được tính công. Kết quả cũ vẫn còn trong lịch sử; cảnh báo vẫn chờ xử lý.',
    makeUp: 'Ca bù đã xếp sẽ bị hủy nếu chưa bắt đầu.',
    reason: 'Lý do',
    reasons: ['Điều dưỡng bấm nhầm', 'Nhầm ca', 'Gia đình nói ca không diễn ra'],
    next: 'Sau đó',
    nextSteps: { keep: 'Giữ giờ cũ', move: 'Dời lịch', cancel: 'Hủy ca', record: 'Ghi kết quả' },
    confirm: 'Mở lại',
    changed: 'Ca vừa thay đổi. Hãy đóng hộp này và xem lại.',
    done: (count: number): string => (count === 1 ? 'Đã mở lại ca' : `Đã mở lại ${count} ca`),
    unassigned: 'Đã mở lại ca. Điều dưỡng không còn nhận được giờ đó, nên ca đang chưa có người.',
  },
  en: {
    heading: 'Reopen the session',
    headingMany: (count) => `Reopen ${count} sessions`,
    text: 'It is scheduled again, and no longer counts as work done. Its result stays in the history, and any alert stays open.',
    makeUp: 'Its make-up will be cancelled, unless that has begun.',
    reason: 'Reason',
    reasons: ['Tapped by mistake', 'Wrong session', 'The family says it did not happen'],
    next: 'Then',
    nextSteps: {
      keep: 'Keep its time',
      move: 'Reschedule',
      cancel: 'Cancel it',
      record: 'Record a result',
    },
    confirm: 'Reopen',
    changed: 'The session has just changed. Close this and look again.',
    done: (count) => `${plural(count, 'session')} reopened`,
    unassigned: 'Reopened. Its nurse can no longer take that time, so it has no nurse now.',
  },
});
