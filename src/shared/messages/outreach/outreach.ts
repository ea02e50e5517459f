import { defineMessages, plural } from '../define';

export const outreachMessages = defineMessages({
  vi: {
    heading: 'Liên hệ gia đình',
    lists: {
      enquiries: 'Khách hỏi',
      expecting: 'Chờ sinh',
      untold: 'Cần báo',
      ending: 'Sắp hết gói',
    },
    none: {
      expecting: 'Không có gia đình nào đang chờ sinh',
      untold: 'Các gia đình đã được báo mọi thay đổi',
      ending: 'Chưa có gói nào sắp hết',
    },
    hints: {
      expecting: 'Khách có ngày sinh của bé ở tương lai sẽ hiện ở đây.',
      untold: 'Khi dời, hủy ca hoặc đổi điều dưỡng, gia đình sẽ hiện ở đây đến khi bạn báo xong.',
      ending: 'Gói còn từ hai ca trở xuống sẽ hiện ở đây.',
    },
    untold: (count: number) => `Chưa báo gia đình về ${count} ca thay đổi`,
    compose: 'Soạn tin Zalo',
    told: 'Đã báo',
    changedAgain: 'Lịch vừa đổi thêm. Hãy xem lại tin nhắn trước khi đánh dấu.',
    ending: (service: string, left: number) =>
      left > 0 ? `${service}: còn ${left} ca` : `${service}: đã hết gói`,
    lastOn: (day: string) => `Ca cuối ${day}`,
    extend: 'Gia hạn',
    notRenewing: 'Không gia hạn',
    whyNot: (name: string) => `Vì sao ${name} không gia hạn?`,
    reasons: [
      'Gia đình tự chăm được',
      'Về quê hoặc chuyển nhà',
      'Giá cao',
      'Chưa hài lòng',
      'Không rõ',
    ],
    due: (day: string) => `Dự sinh ${day}`,
    dueIn: (days: number) =>
      days > 0 ? `còn ${days} ngày` : days === 0 ? 'đúng hôm nay' : `đã qua ${-days} ngày`,
    askBirth: (name: string) => `${name} đã sinh chưa?`,
    born: 'Bé đã sinh',
    summary: 'Tổng kết gửi gia đình',
    savePicture: 'Lưu ảnh cân nặng',
  },
  en: {
    heading: 'Keeping in touch',
    lists: { enquiries: 'Enquiries', expecting: 'Expecting', untold: 'To tell', ending: 'Ending' },
    none: {
      expecting: 'No family is expecting',
      untold: 'Every family has been told of its changes',
      ending: 'No package is about to end',
    },
    hints: {
      expecting: 'A customer whose baby’s birth date lies ahead shows here.',
      untold:
        'After a move, a cancellation or a new nurse, the family shows here until it is told.',
      ending: 'A package with two sessions or fewer to go shows here.',
    },
    untold: (count) => `Tell the family of ${plural(count, 'changed session')}`,
    compose: 'Text for Zalo',
    told: 'Told them',
    changedAgain: 'The schedule has changed again. Read the text once more before you tick it.',
    ending: (service, left) =>
      left > 0 ? `${service}: ${plural(left, 'session')} left` : `${service}: used up`,
    lastOn: (day) => `The last is on ${day}`,
    extend: 'Extend',
    notRenewing: 'Not renewing',
    whyNot: (name) => `Why is ${name} not renewing?`,
    reasons: ['They can manage now', 'Moving away', 'Too expensive', 'Not satisfied', 'Not known'],
    due: (day) => `Due ${day}`,
    dueIn: (days) =>
      days > 0 ? `in ${plural(days, 'day')}` : days === 0 ? 'today' : `${plural(-days, 'day')} ago`,
    askBirth: (name) => `Has ${name} given birth?`,
    born: 'The baby is born',
    summary: 'Summary for the family',
    savePicture: 'Save the weights picture',
  },
});

export const birthMessages = defineMessages({
  vi: {
    birthDate: 'Ngày sinh',
    notYet: 'Nếu chưa sinh, nhập ngày dự sinh mới.',
    newDueDate: 'Ngày này chưa tới, nên sẽ được lưu là ngày dự sinh mới.',
    firstDay: 'Ca đầu tiên vào ngày',
    firstDayHint: 'Các gói dời theo, giữ nguyên thứ, giờ và điều dưỡng.',
    save: (moved: number) => (moved > 0 ? `Lưu và dời ${moved} ca` : 'Lưu'),
  },
  en: {
    birthDate: 'Date of birth',
    notYet: 'If the baby has not come yet, enter the new due date.',
    newDueDate: 'This day is still to come, so it is saved as the new due date.',
    firstDay: 'First session on',
    firstDayHint: 'The packages follow, with the same weekdays, times and nurses.',
    save: (moved) => (moved > 0 ? `Save and move ${plural(moved, 'session')}` : 'Save'),
  },
});

/** What a family reads. */
export const familyTextMessages = defineMessages({
  vi: {
    changed: 'Lịch của gia đình có thay đổi:',
    moved: (from: string, to: string) => `${from} dời sang ${to}`,
    cancelled: (time: string) => `${time} đã hủy`,
    madeUp: (time: string) => `thêm buổi bù ${time}`,
    nurse: (name: string) => `điều dưỡng ${name} sẽ đến`,
    anotherNurse: 'công ty sẽ cử điều dưỡng khác',
    andMore: (count: number) => `và ${count} buổi nữa`,
    summary: (name: string) => `Tổng kết gói chăm sóc của ${name}`,
    done: (service: string, count: number) => `${service}: ${count} buổi`,
    weights: 'Cân nặng của bé',
    atBirth: 'lúc sinh',
    thanks: 'Cảm ơn gia đình đã tin tưởng chúng tôi.',
    callAgain: (phone: string) => `Khi cần, gia đình vui lòng gọi ${phone}.`,
  },
  en: {
    changed: 'Your schedule has changed:',
    moved: (from, to) => `${from} has moved to ${to}`,
    cancelled: (time) => `${time} is cancelled`,
    madeUp: (time) => `a make-up visit on ${time}`,
    nurse: (name) => `your nurse will be ${name}`,
    anotherNurse: 'we will send another nurse',
    andMore: (count) => `and ${plural(count, 'more visit')}`,
    summary: (name) => `Summary of care for ${name}`,
    done: (service, count) => `${service}: ${plural(count, 'visit')}`,
    weights: 'Your baby’s weight',
    atBirth: 'at birth',
    thanks: 'Thank you for trusting us.',
    callAgain: (phone) => `Whenever you need us, please call ${phone}.`,
  },
});
