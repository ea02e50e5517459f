import { defineMessages, plural } from '../define';

export const warningMessages = defineMessages({
  vi: {
    clash: (name: string, span: string) => `Trùng giờ với ca ${span} của ${name}`,
    past: 'Giờ này đã qua',
    closure: (name: string) => `Công ty nghỉ: ${name}`,
    leave: 'Điều dưỡng nghỉ ngày này',
    notAvailable: 'Điều dưỡng không làm vào thứ này',
    tightRide: (gap: number, ride: number) => `Chỉ có ${gap} phút di chuyển, cần khoảng ${ride}`,
    familyBusy: 'Khách đã có ca khác vào giờ này',
    outsideDistricts: 'Ngoài khu vực của điều dưỡng',
    outsideSkills: 'Điều dưỡng chưa đăng ký dịch vụ này',
  },
  en: {
    clash: (name, span) => `Clashes with ${name}’s session at ${span}`,
    past: 'This time has passed',
    closure: (name) => `The company is closed: ${name}`,
    leave: 'The nurse is on leave that day',
    notAvailable: 'The nurse does not work on that weekday',
    tightRide: (gap, ride) => `Only ${gap} min for a ride of about ${ride}`,
    familyBusy: 'The customer has another session then',
    outsideDistricts: 'Outside the nurse’s districts',
    outsideSkills: 'Not among the nurse’s skills',
  },
});

export const previewMessages = defineMessages({
  vi: {
    preview: 'Xem trước',
    checking: 'Đang kiểm tra…',
    clear: 'Không vướng gì',
    clashes: (count: number) => `${count} ca trùng giờ`,
    warnings: (count: number) => `${count} ca cần lưu ý`,
    resolve: (count: number) => `Sửa ${count} ca trùng giờ để tiếp tục`,
    overlapsItself:
      'Khách có hai ca trùng giờ nên một điều dưỡng không nhận hết được. Hãy đổi giờ hoặc giao riêng một ca rồi mới đăng.',
    withdrawsOffer:
      'Khách sẽ có hai ca trùng giờ chưa có người, nên các ca đang đăng sẽ được thu hồi.',
    was: (when: string) => `Trước: ${when}`,
    nobody: 'Chưa có người',
    unchanged: 'Giữ nguyên',
    leftOut: 'Đã bỏ ra',
    edit: (when: string) => `Sửa ca ${when}`,
    leaveOut: 'Bỏ ca này ra',
    keep: 'Giữ lại',
    putBack: 'Đưa lại vào',
    otherNurse: 'Đổi người',
    day: 'Ngày',
    clock: 'Giờ bắt đầu',
    duration: 'Thời lượng',
    minutes: 'phút',
    durationRange: (min: number, max: number) => `Từ ${min} đến ${max} phút.`,
    nurse: 'Điều dưỡng',
    chooseNurse: 'Chọn điều dưỡng',
  },
  en: {
    preview: 'Preview',
    checking: 'Checking…',
    clear: 'All clear',
    clashes: (count) => plural(count, 'clash', 'clashes'),
    warnings: (count) => `${count} to look at`,
    resolve: (count) => `Resolve ${plural(count, 'clash', 'clashes')} to go on`,
    overlapsItself:
      'Two of this customer’s sessions overlap, so no one nurse can take them. Move or assign one before you publish.',
    withdrawsOffer:
      'Two sessions with no nurse would overlap, so the open offer will be withdrawn.',
    was: (when) => `Was ${when}`,
    nobody: 'Unassigned',
    unchanged: 'Unchanged',
    leftOut: 'Left out',
    edit: (when) => `Edit the session of ${when}`,
    leaveOut: 'Leave it out',
    keep: 'Keep',
    putBack: 'Put back',
    otherNurse: 'Other nurse',
    day: 'Day',
    clock: 'Start time',
    duration: 'Length',
    minutes: 'min',
    durationRange: (min, max) => `From ${min} to ${max} minutes.`,
    nurse: 'Nurse',
    chooseNurse: 'Choose a nurse',
  },
});

export const freeTimeMessages = defineMessages({
  vi: {
    of: (nurse: string) => `Giờ trống của ${nurse}`,
    any: 'Chọn nhanh',
    none: 'Không còn giờ trống',
    unknown: 'Chưa tải được lịch',
  },
  en: {
    of: (nurse) => `${nurse}’s free times`,
    any: 'Quick choices',
    none: 'No free time left',
    unknown: 'Her schedule did not load',
  },
});
