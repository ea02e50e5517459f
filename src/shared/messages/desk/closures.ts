import { defineMessages, plural } from '../define';

export const closureMessages = defineMessages({
  vi: {
    closures: 'Ngày công ty nghỉ',
    purpose:
      'Gói dịch vụ mới tự bỏ qua những ngày này. Ca đã đặt không bị hủy: bạn quyết định cho từng gia đình.',
    add: 'Thêm kỳ nghỉ',
    name: 'Tên kỳ nghỉ',
    usualNames: ['Tết Nguyên đán', 'Giỗ Tổ Hùng Vương', 'Lễ 30/4 và 1/5', 'Quốc khánh'],
    overlaps: 'Những ngày này trùng với một kỳ nghỉ đã có.',
    none: 'Chưa có kỳ nghỉ nào sắp tới',
    undecided: (count: number) => `${count} ca cần quyết định`,
    allDecided: 'Không còn ca nào cần quyết định',
    allDecidedHint: 'Nếu có ca mới rơi vào những ngày này, ca đó sẽ hiện ở đây và ở Hôm nay.',
    moveAfter: 'Dời qua kỳ nghỉ',
    keep: 'Vẫn làm',
    keepQuestion: (count: number, name: string) => `Vẫn làm ${count} ca của ${name} trong kỳ nghỉ?`,
    remove: 'Xóa kỳ nghỉ',
    removeQuestion: (name: string) => `Xóa kỳ nghỉ “${name}”?`,
    removeText: 'Những ca đã dời hoặc đã hủy vẫn giữ nguyên.',
  },
  en: {
    closures: 'Company closures',
    purpose:
      'New packages skip these days. Visits already booked are never cancelled for you: you decide for each family.',
    add: 'Add a closure',
    name: 'Name',
    usualNames: ['Tết', 'Hùng Kings’ Day', '30 April and 1 May', 'National Day'],
    overlaps: 'These days overlap another closure.',
    none: 'No closures ahead',
    undecided: (count) => `${plural(count, 'visit')} to decide on`,
    allDecided: 'No visit needs a decision',
    allDecidedHint: 'A visit that is booked on these days later will show here and on Today.',
    moveAfter: 'Move past it',
    keep: 'Go ahead',
    keepQuestion: (count, name) =>
      `Go ahead with ${plural(count, 'visit')} to ${name} during the closure?`,
    remove: 'Delete the closure',
    removeQuestion: (name) => `Delete the closure “${name}”?`,
    removeText: 'Visits that were moved or cancelled stay as they are.',
  },
});
