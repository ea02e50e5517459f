import { defineMessages } from '../define';

export const mergeMessages = defineMessages({
  vi: {
    heading: 'Hồ sơ khác cùng số điện thoại',
    hint: 'Nếu là cùng một người, hãy gộp lại. Bản sao và việc xóa dữ liệu chỉ áp dụng cho hồ sơ đang mở.',
    merge: 'Gộp vào hồ sơ này',
    question: (name: string) => `Gộp vào hồ sơ của ${name}?`,
    otherName: (name: string) => `Hồ sơ kia mang tên khác: ${name}. Hãy chắc đó là cùng một người.`,
    what: 'Mọi gói, ca, ghi chép và lịch sử sẽ chuyển sang đây, rồi hồ sơ kia bị xóa. Không thể tách lại.',
    address: (address: string) => `Mọi ca sẽ theo địa chỉ ${address}.`,
    confirm: 'Gộp',
    merged: 'Đã gộp. Hãy hủy những ca bị đặt hai lần, nếu có.',
    refusals: {
      wrong_status: 'Chưa gộp được: hồ sơ kia còn báo cáo đang chờ xem lại.',
      baby_moved:
        'Chưa gộp được: hai hồ sơ ghi các bé khác nhau, mà điều dưỡng còn ca ở hồ sơ kia, nên số đo có thể bị ghi nhầm bé. Hãy gộp khi các ca đó đã xong.',
      too_many: 'Chưa gộp được: hai hồ sơ cộng lại có quá nhiều bé hoặc ghi chú quá dài.',
    },
  },
  en: {
    heading: 'Other records with this phone',
    hint: 'If they are the same person, merge them. A copy or an erasure covers only the open record.',
    merge: 'Merge into this record',
    question: (name) => `Merge into the record of ${name}?`,
    otherName: (name) =>
      `The other record has another name: ${name}. Make sure that it is the same person.`,
    what: 'All its packages, visits, notes and history move here, and it is deleted. This cannot be undone.',
    address: (address) => `Every visit will be at ${address}.`,
    confirm: 'Merge',
    merged: 'Merged. Cancel any visits that were booked twice.',
    refusals: {
      wrong_status: 'Not yet: the other record has a report held for review.',
      baby_moved:
        'Not yet: the records list different babies, and a nurse still has visits on the other one, so a reading could go to the wrong baby. Merge when those visits are over.',
      too_many: 'Together the two records have too many babies, or notes that are too long.',
    },
  },
});
