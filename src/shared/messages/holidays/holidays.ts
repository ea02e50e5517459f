import { defineMessages } from '../define';

export const holidayMessages = defineMessages({
  vi: {
    title: 'Ngày lễ',
    summary: 'Những ngày tính là ca lễ, dù công ty nghỉ hay không',
    purpose:
      'Ca làm vào những ngày này được tính là ca lễ. Mỗi năm Chính phủ công bố ngày nghỉ Tết và Quốc khánh, hãy sửa cho đúng.',
    ownersOnly: 'Chỉ chủ công ty mới sửa được.',
    noLunarDays: 'Ứng dụng không có lịch âm của năm này. Hãy tự thêm Tết và Giỗ Tổ Hùng Vương.',
    earlier: 'Năm trước',
    later: 'Năm sau',
    add: 'Thêm ngày lễ',
    day: 'Ngày',
    name: 'Tên',
    occasions: {
      new_year: 'Tết Dương lịch',
      tet: 'Tết Nguyên đán',
      hung_kings: 'Giỗ Tổ Hùng Vương',
      reunification: 'Ngày Thống nhất',
      labour: 'Quốc tế Lao động',
      national: 'Quốc khánh',
      culture: 'Ngày Văn hóa Việt Nam',
    },
    pastQuestion: 'Sửa một ngày đã qua?',
    pastText:
      'Bảng công của tháng đó sẽ đổi theo. Phiếu lương đã chốt giữ nguyên, chênh lệch vào tháng đang mở.',
    pastConfirm: 'Sửa ngày này',
  },
  en: {
    title: 'Public holidays',
    summary: 'The days that count as holidays, open or closed',
    purpose:
      'Sessions on these days count as holiday work. The government sets the days of Tết and National Day each year, so check them.',
    ownersOnly: 'Only an owner can change them.',
    noLunarDays: 'The app has no lunar dates for this year. Add Tết and Hùng Kings’ day yourself.',
    earlier: 'Previous year',
    later: 'Next year',
    add: 'Add a holiday',
    day: 'Day',
    name: 'Name',
    occasions: {
      new_year: 'New Year’s Day',
      tet: 'Tết',
      hung_kings: 'Hùng Kings’ day',
      reunification: 'Reunification Day',
      labour: 'Labour Day',
      national: 'National Day',
      culture: 'Vietnamese Culture Day',
    },
    pastQuestion: 'Change a day that has passed?',
    pastText:
      'That month’s report will follow. Closed payslips stay, and the difference goes into the open month.',
    pastConfirm: 'Change it',
  },
});
