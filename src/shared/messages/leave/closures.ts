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
    moveAll: 'Dời tất cả qua kỳ nghỉ',
    moveAllQuestion: 'Dời tất cả qua kỳ nghỉ?',
    moveAllText:
      'Các ca còn lại của mỗi gia đình lùi lại sau kỳ nghỉ, giữ nguyên giờ và điều dưỡng. Gia đình bị trùng giờ hoặc có điều cần lưu ý, và các ca chăm sóc người bệnh, người cao tuổi sẽ ở lại đây để bạn quyết định.',
    moved: (count: number, total: number) => `Đã dời ${count}/${total} gia đình`,
    keep: 'Vẫn làm',
    keepQuestion: (count: number, name: string) => `Vẫn làm ${count} ca của ${name} trong kỳ nghỉ?`,
    remove: 'Xóa kỳ nghỉ',
    removeQuestion: (name: string) => `Xóa kỳ nghỉ “${name}”?`,
    removeText: 'Những ca đã dời hoặc đã hủy vẫn giữ nguyên.',
  },
  en: {
    closures: 'Company closures',
    purpose:
      'New packages skip these days. Sessions already booked are never cancelled for you: you decide for each family.',
    add: 'Add a closure',
    name: 'Name',
    usualNames: ['Tết', 'Hùng Kings’ Day', '30 April and 1 May', 'National Day'],
    overlaps: 'These days overlap another closure.',
    none: 'No closures ahead',
    undecided: (count) => `${plural(count, 'session')} to decide on`,
    allDecided: 'No session needs a decision',
    allDecidedHint: 'A session that is booked on these days later will show here and on Today.',
    moveAfter: 'Move past it',
    moveAll: 'Move all past the closure',
    moveAllQuestion: 'Move all past the closure?',
    moveAllText:
      'Each family’s remaining sessions move to after the closure, with the same times and nurse. Families with a clash or a warning, and patient and elderly care, stay here for you to decide.',
    moved: (count, total) => `Moved ${count} of ${plural(total, 'family', 'families')}`,
    keep: 'Go ahead',
    keepQuestion: (count, name) =>
      `Go ahead with ${plural(count, 'session')} to ${name} during the closure?`,
    remove: 'Delete the closure',
    removeQuestion: (name) => `Delete the closure “${name}”?`,
    removeText: 'Sessions that were moved or cancelled stay as they are.',
  },
});
