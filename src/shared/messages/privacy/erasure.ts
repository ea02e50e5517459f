import { defineMessages, plural } from '../define';

export const erasureMessages = defineMessages({
  vi: {
    heading: 'Dữ liệu cá nhân',
    erased: (day: string) => `Dữ liệu cá nhân đã được xóa ngày ${day}.`,
    erase: 'Xóa vĩnh viễn',
    customer: {
      hint: 'Dùng khi gia đình xin bản sao hoặc yêu cầu xóa dữ liệu.',
      page: 'Tải trang để in',
      export: 'Tải bản sao',
      othersStay: (names: string) =>
        `Hồ sơ khác cùng số điện thoại (${names}) sẽ không bị xóa; nếu là cùng một người, hãy gộp trước.`,
      ownSheets: 'Các tệp Excel của văn phòng vẫn còn thông tin này: hãy xóa cả ở đó.',
      question: (name: string) => `Xóa vĩnh viễn dữ liệu của ${name}?`,
      warning:
        'Tên, số điện thoại, địa chỉ, ghi chú, chỉ số và ảnh sẽ mất hẳn. Số ca đã làm vẫn được tính trong báo cáo.',
      blocked:
        'Chưa xóa được: hãy hủy hoặc kết thúc các ca còn lại và xử lý các báo cáo đang chờ xem lại.',
    },
    nurse: {
      requested: (day: string) => `Điều dưỡng đã yêu cầu xóa tài khoản ngày ${day}`,
      ready: 'Đã bàn giao xong, có thể xóa tài khoản.',
      deactivate: 'Cho ngừng làm việc trước.',
      sessions: (count: number) => `Còn ${count} ca cần bàn giao.`,
      heldReports: (count: number) => `Còn ${count} báo cáo chờ xem lại.`,
      dismiss: 'Bỏ yêu cầu',
      question: (name: string) => `Xóa vĩnh viễn tài khoản của ${name}?`,
      warning: 'Hãy chốt công trước: sau khi xóa, báo cáo vẫn có số ca nhưng không còn tên.',
    },
  },
  en: {
    heading: 'Personal data',
    erased: (day) => `The personal data was erased on ${day}.`,
    erase: 'Erase for good',
    customer: {
      hint: 'For when the family asks for a copy of its data, or for its erasure.',
      page: 'Download a page to print',
      export: 'Download a copy',
      othersStay: (names) =>
        `Other records with this phone (${names}) will not be erased; if they are the same person, merge them first.`,
      ownSheets: 'The office’s own spreadsheets still hold her: delete her there too.',
      question: (name) => `Erase the data of ${name} for good?`,
      warning:
        'Names, phone, address, notes, readings and photos will be gone. The visits still count in reports.',
      blocked:
        'Not yet: first cancel or close the remaining visits, and decide any reports held for review.',
    },
    nurse: {
      requested: (day) => `She asked on ${day} for her account to be deleted`,
      ready: 'Her work is handed over, so the account can be erased.',
      deactivate: 'Deactivate her first.',
      sessions: (count) => `${plural(count, 'visit')} still to hand over.`,
      heldReports: (count) => `${plural(count, 'report')} still to review.`,
      dismiss: 'Drop the request',
      question: (name) => `Erase the account of ${name} for good?`,
      warning: 'Settle her pay first: afterwards reports keep her visits but not her name.',
    },
  },
});
