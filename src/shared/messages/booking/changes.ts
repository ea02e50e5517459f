import { defineMessages, plural } from '../define';

type ScopeLabels = Record<
  'one' | 'remaining' | 'package' | 'nurse' | 'unassigned',
  (count: number) => string
>;

const sessions = (count: number): string => plural(count, 'session');

const viScopes: ScopeLabels = {
  one: () => 'Chỉ ca này',
  remaining: (count: number) => `Từ ca này (${count})`,
  package: (count: number) => `Cả gói (${count})`,
  nurse: (count: number) => `Cùng điều dưỡng (${count})`,
  unassigned: (count: number) => `Chưa có người (${count})`,
};

export const changeMessages = defineMessages({
  vi: {
    headings: {
      move: 'Dời lịch',
      reassign: 'Phân công',
      offer: 'Gỡ điều dưỡng và đăng lại',
      cancel: 'Hủy ca',
    },
    confirm: {
      move: (count: number) => `Dời ${count} ca`,
      reassign: (count: number) => `Giao ${count} ca`,
      offer: (count: number) => `Đăng lại ${count} ca`,
      unassign: (count: number) => `Gỡ điều dưỡng khỏi ${count} ca`,
      cancel: (count: number) => `Hủy ${count} ca`,
    },
    done: {
      move: (count: number) => `Đã dời ${count} ca`,
      reassign: (count: number) => `Đã giao ${count} ca`,
      offer: (count: number) => `Đã đăng lại ${count} ca`,
      unassign: (count: number) => `Đã gỡ điều dưỡng khỏi ${count} ca`,
      cancel: (count: number) => `Đã hủy ${count} ca`,
    },
    nothingYet: 'Chưa có gì thay đổi',
    appliesTo: 'Áp dụng cho',
    scopes: viScopes,
    earlier: (days: number) => `sớm hơn ${days} ngày`,
    later: (days: number) => `lùi ${days} ngày`,
    keepWeekdays: (weekdays: string) => `Giữ các thứ trong tuần (${weekdays})`,
    sameNurse: 'Giữ nguyên',
    publish: 'Đăng cho các điều dưỡng phù hợp nhận',
    handOver: (name: string) => `${name} trở thành điều dưỡng chính`,
    release: 'Người nhận ca sẽ là điều dưỡng chính',
    mainNurseNow: (name: string) => `Điều dưỡng chính hiện là ${name}.`,
    reason: 'Lý do',
    addReason: 'Ghi lý do',
    reasons: ['Khách yêu cầu', 'Điều dưỡng bận', 'Bé chưa xuất viện', 'Nhập nhầm'],
    notScheduled: 'Ca này đã bắt đầu, kết thúc hoặc bị hủy nên không thay đổi được nữa.',
    outdated: 'Có người vừa thay đổi lịch của khách này. Bản xem trước đã cập nhật, hãy xem lại.',
  },
  en: {
    headings: {
      move: 'Reschedule',
      reassign: 'Assign',
      offer: 'Unassign and offer again',
      cancel: 'Cancel sessions',
    },
    confirm: {
      move: (count) => `Move ${sessions(count)}`,
      reassign: (count) => `Assign ${sessions(count)}`,
      offer: (count) => `Offer ${sessions(count)} again`,
      unassign: (count) => `Unassign ${sessions(count)}`,
      cancel: (count) => `Cancel ${sessions(count)}`,
    },
    done: {
      move: (count) => `${sessions(count)} moved`,
      reassign: (count) => `${sessions(count)} assigned`,
      offer: (count) => `${sessions(count)} offered again`,
      unassign: (count) => `${sessions(count)} unassigned`,
      cancel: (count) => `${sessions(count)} cancelled`,
    },
    nothingYet: 'Nothing has changed yet',
    appliesTo: 'Applies to',
    scopes: {
      one: () => 'This one',
      remaining: (count) => `From here on (${count})`,
      package: (count) => `Package (${count})`,
      nurse: (count) => `Same nurse (${count})`,
      unassigned: (count) => `Unassigned (${count})`,
    },
    earlier: (days) => `${plural(days, 'day')} earlier`,
    later: (days) => `${plural(days, 'day')} later`,
    keepWeekdays: (weekdays) => `Keep to the same weekdays (${weekdays})`,
    sameNurse: 'No change',
    publish: 'Offer to the nurses who match',
    handOver: (name) => `${name} becomes the main nurse`,
    release: 'Whoever takes over becomes the main nurse',
    mainNurseNow: (name) => `The main nurse is now ${name}.`,
    reason: 'Reason',
    addReason: 'Give a reason',
    reasons: [
      'The family asked',
      'The nurse is busy',
      'Baby still in hospital',
      'Entered by mistake',
    ],
    notScheduled: 'This session has started, ended or been cancelled, so it cannot be changed.',
    outdated: 'Someone has just changed this schedule. The preview is up to date: check it again.',
  },
});

export const bookingMessages = defineMessages({
  vi: {
    headings: { book: 'Đặt lịch', extend: 'Gia hạn gói', makeUp: 'Xếp ca bù' },
    service: 'Dịch vụ',
    count: 'Số ca',
    countRange: (max: number) => `Từ 1 đến ${max} ca.`,
    firstDay: 'Ngày đầu',
    weekdays: 'Các ngày trong tuần',
    skipped: (names: string) => `Đã bỏ qua ngày công ty nghỉ: ${names}.`,
    staffing: 'Ai sẽ làm',
    staffings: { offer: 'Đăng ca', assign: 'Phân công', later: 'Để sau' },
    staffingHints: {
      offer: 'Các điều dưỡng đúng khu vực và kỹ năng sẽ thấy. Ai nhận trước được ca.',
      assign: '',
      later: 'Các ca được lưu, chưa có người làm.',
    },
    allPast: 'Các ca đã qua không đăng được. Hãy giao cho điều dưỡng hoặc chọn “Để sau”.',
    alreadyMadeUp: 'Ca này đã có ca bù.',
    confirm: {
      offer: (count: number) => `Đăng ${count} ca`,
      assign: (count: number) => `Giao ${count} ca`,
      later: (count: number) => `Lưu ${count} ca`,
    },
    done: {
      offer: (count: number) => `Đã đăng ${count} ca`,
      assign: (count: number) => `Đã giao ${count} ca`,
      later: (count: number) => `Đã lưu ${count} ca`,
    },
  },
  en: {
    headings: { book: 'Book sessions', extend: 'Extend the package', makeUp: 'Book a make-up' },
    service: 'Service',
    count: 'Sessions',
    countRange: (max) => `From 1 to ${max} sessions.`,
    firstDay: 'First day',
    weekdays: 'Weekdays',
    skipped: (names) => `Closed days are skipped: ${names}.`,
    staffing: 'Who will do it',
    staffings: { offer: 'Publish', assign: 'Assign', later: 'Decide later' },
    staffingHints: {
      offer: 'Nurses with the district and the skill will see it. The first to accept gets it.',
      assign: '',
      later: 'The sessions are saved without a nurse.',
    },
    allPast: 'Past sessions cannot be published. Assign them, or choose “Decide later”.',
    alreadyMadeUp: 'This session has a make-up already.',
    confirm: {
      offer: (count) => `Publish ${sessions(count)}`,
      assign: (count) => `Assign ${sessions(count)}`,
      later: (count) => `Save ${sessions(count)}`,
    },
    done: {
      offer: (count) => `${sessions(count)} published`,
      assign: (count) => `${sessions(count)} assigned`,
      later: (count) => `${sessions(count)} saved`,
    },
  },
});

export const waiverMessages = defineMessages({
  vi: {
    heading: 'Không cần ca bù',
    text: 'Ca này sẽ không còn được nhắc ở Hôm nay. Sau này vẫn xếp ca bù được.',
    reason: 'Lý do',
    reasons: ['Khách không cần bù', 'Đã hoàn tiền', 'Khách báo nghỉ quá trễ'],
    confirm: 'Xác nhận không bù',
    done: 'Đã ghi nhận không cần ca bù',
  },
  en: {
    heading: 'No make-up needed',
    text: 'Today will stop listing this session. A make-up can still be booked later.',
    reason: 'Reason',
    reasons: ['The family does not want one', 'Refunded', 'Called off too late'],
    confirm: 'Waive the make-up',
    done: 'Make-up waived',
  },
});

export const recordMessages = defineMessages({
  vi: {
    heading: 'Ghi kết quả giúp điều dưỡng',
    result: 'Kết quả',
    doneBy: 'Người đã làm',
    startedAt: 'Bắt đầu lúc',
    completedAt: 'Xong lúc',
    timesHint: 'Chỉ nhập giờ mà bạn được báo. Không biết thì để trống.',
    timeErrors: {
      in_future: 'Chưa đến giờ này.',
      before_start: 'Giờ xong phải sau giờ bắt đầu.',
    },
    reason: { completed: 'Vì sao điều dưỡng không tự ghi', missed: 'Vì sao không thực hiện được' },
    reasons: {
      completed: ['Điện thoại hết pin', 'Điều dưỡng quên bấm', 'Điều dưỡng báo qua điện thoại'],
      missed: ['Khách vắng nhà', 'Khách báo nghỉ', 'Bé nhập viện', 'Điều dưỡng không đến'],
    },
    notYet: 'Chưa đến giờ ca nên chưa thể ghi là đã hoàn thành.',
    closed: 'Ca này đã có kết quả hoặc đã hủy.',
    confirm: 'Ghi nhận',
    done: 'Đã ghi nhận kết quả ca',
  },
  en: {
    heading: 'Record for the nurse',
    result: 'Result',
    doneBy: 'Done by',
    startedAt: 'Started at',
    completedAt: 'Ended at',
    timesHint: 'Enter only the times that you were told. Leave them blank if you do not know.',
    timeErrors: {
      in_future: 'This time has not come yet.',
      before_start: 'It must end after it started.',
    },
    reason: { completed: 'Why you are recording it', missed: 'Why it was missed' },
    reasons: {
      completed: ['Her phone was flat', 'She forgot to report', 'She reported by phone'],
      missed: [
        'Nobody home',
        'The family called it off',
        'Baby in hospital',
        'The nurse did not come',
      ],
    },
    notYet: 'This session lies ahead, so it cannot be recorded as completed.',
    closed: 'This session already has a result, or was cancelled.',
    confirm: 'Record',
    done: 'The result is recorded',
  },
});
