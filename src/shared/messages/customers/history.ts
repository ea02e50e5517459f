import type { Outcome } from '#types/care/outcome';
import type { HistoryAction } from '#types/core/history';
import type { NewCustomer } from '#types/customers/customer';
import { defineMessages, plural } from '../define';

/** What a deed concerned: its visits, such as "3 sessions", and its nurse. */
type Deed = (sessions: string, nurse: string) => string;

const viDeeds = {
  customer_created: () => 'đã thêm khách',
  imported: () => 'đã nhập khách từ bảng tính',
  customer_edited: () => 'đã sửa thông tin',
  offer_claimed: () => 'đã nhận khách',
  sessions_added: (sessions, nurse) => `đã đặt ${sessions}${nurse && ` cho ${nurse}`}`,
  sessions_moved: (sessions) => `đã dời ${sessions}`,
  sessions_unassigned: (sessions) => `đã gỡ điều dưỡng khỏi ${sessions}`,
  sessions_assigned: (sessions, nurse) => `đã giao ${sessions} cho ${nurse}`,
  sessions_cancelled: (sessions) => `đã hủy ${sessions}`,
  main_nurse_changed: (_, nurse) =>
    nurse ? `đã đặt ${nurse} làm điều dưỡng chính` : 'đã gỡ điều dưỡng chính',
  offer_withdrawn: () => 'đã thu hồi ca đang đăng',
  offer_published: () => 'đã đăng ca',
  session_started: (sessions) => `đã bắt đầu ${sessions}`,
  session_completed: (sessions) => `đã ghi hoàn thành ${sessions}`,
  session_missed: (sessions) => `đã báo không thực hiện được ${sessions}`,
  session_photo_attached: (sessions) => `đã gửi ảnh của ${sessions}`,
  make_up_waived: (sessions) => `đã ghi không cần bù ${sessions}`,
  report_corrected: (sessions) => `đã sửa báo cáo của ${sessions}`,
  report_held: () => 'đã gửi một báo cáo chờ duyệt',
  held_report_accepted: () => 'đã duyệt một báo cáo',
  held_report_declined: () => 'đã từ chối báo cáo chờ duyệt',
  alert_acknowledged: () => 'đã xử lý cảnh báo',
  customer_cancelled: () => 'đã hủy khách',
  customer_exported: () => 'đã xuất dữ liệu của khách',
  customer_erased: () => 'đã xóa dữ liệu cá nhân của khách',
} satisfies Partial<Record<HistoryAction, Deed>>;

export type CustomerDeed = keyof typeof viDeeds;

const deeds: Record<CustomerDeed, Deed> = viDeeds;

/** The deeds stand in the order in which they happen within one save. */
export const historyMessages = defineMessages({
  vi: {
    heading: 'Lịch sử thay đổi',
    empty: 'Chưa có thay đổi nào.',
    system: 'Hệ thống',
    removed: 'Tài khoản đã xóa',
    deeds,
    otherDeed: 'đã thay đổi',
    thisSession: 'ca này',
    oneSession: (when: string) => `ca ${when}`,
    sessions: (count: number) => `${count} ca`,
    more: (count: number) => `và ${count} ca khác`,
    instead: (nurse: string) => `Trước đó: ${nurse}`,
    reason: (text: string) => `“${text}”`,
    resized: 'đổi thời lượng',
    blank: '(trống)',
  },
  en: {
    heading: 'History',
    empty: 'Nothing has changed yet.',
    system: 'The system',
    removed: 'A deleted account',
    deeds: {
      customer_created: () => 'added the customer',
      imported: () => 'imported the customer',
      customer_edited: () => 'edited the details',
      offer_claimed: () => 'accepted the customer',
      sessions_added: (sessions, nurse) => `booked ${sessions}${nurse && ` for ${nurse}`}`,
      sessions_moved: (sessions) => `moved ${sessions}`,
      sessions_unassigned: (sessions) => `unassigned ${sessions}`,
      sessions_assigned: (sessions, nurse) => `assigned ${sessions} to ${nurse}`,
      sessions_cancelled: (sessions) => `cancelled ${sessions}`,
      main_nurse_changed: (_, nurse) =>
        nurse ? `made ${nurse} the main nurse` : 'removed the main nurse',
      offer_withdrawn: () => 'withdrew the offer',
      offer_published: () => 'published the offer',
      session_started: (sessions) => `started ${sessions}`,
      session_completed: (sessions) => `recorded ${sessions} as completed`,
      session_missed: (sessions) => `recorded ${sessions} as missed`,
      session_photo_attached: (sessions) => `sent the photo of ${sessions}`,
      make_up_waived: (sessions) => `waived the make-up for ${sessions}`,
      report_corrected: (sessions) => `corrected the report of ${sessions}`,
      report_held: () => 'sent a report for review',
      held_report_accepted: () => 'accepted a held report',
      held_report_declined: () => 'declined a held report',
      alert_acknowledged: () => 'acknowledged an alert',
      customer_cancelled: () => 'cancelled the customer',
      customer_exported: () => 'exported the customer’s data',
      customer_erased: () => 'erased the customer’s personal data',
    },
    otherDeed: 'made a change',
    thisSession: 'this session',
    oneSession: (when) => `the session of ${when}`,
    sessions: (count) => plural(count, 'session'),
    more: (count) => `and ${count} more`,
    instead: (nurse) => `Before: ${nurse}`,
    reason: (text) => `“${text}”`,
    resized: 'length changed',
    blank: '(blank)',
  },
});

type RecordedField = keyof NewCustomer | keyof Outcome | 'missedReason';

/** The name of every field whose change the history records. A missing one fails the build. */
export const changedFieldMessages = defineMessages<Record<RecordedField, string>>({
  vi: {
    motherName: 'Tên',
    phone: 'Số điện thoại',
    address: 'Địa chỉ',
    district: 'Quận/huyện',
    ward: 'Phường/xã',
    lat: 'Vĩ độ',
    lng: 'Kinh độ',
    service: 'Dịch vụ',
    babyName: 'Tên bé',
    babyBirthDate: 'Ngày sinh của bé',
    babySex: 'Giới tính của bé',
    birthWeightG: 'Cân nặng lúc sinh',
    otherBabies: 'Các bé khác',
    notes: 'Ghi chú riêng',
    offerNote: 'Ghi chú khi đăng ca',
    consent: 'Khách đồng ý lưu thông tin',
    babyWeightG: 'Cân nặng',
    babyTempC: 'Thân nhiệt',
    motherNotes: 'Ghi chú',
    issues: 'Vấn đề khác',
    dangerSigns: 'Dấu hiệu nguy hiểm',
    tempOutOfRange: 'Thân nhiệt ngoài khoảng',
    missedReason: 'Lý do không thực hiện được',
  },
  en: {
    motherName: 'Name',
    phone: 'Phone',
    address: 'Address',
    district: 'District',
    ward: 'Ward',
    lat: 'Latitude',
    lng: 'Longitude',
    service: 'Service',
    babyName: 'Baby’s name',
    babyBirthDate: 'Baby’s date of birth',
    babySex: 'Baby’s sex',
    birthWeightG: 'Birth weight',
    otherBabies: 'Other babies',
    notes: 'Private notes',
    offerNote: 'Note on the offer',
    consent: 'Consent to keep the record',
    babyWeightG: 'Weight',
    babyTempC: 'Temperature',
    motherNotes: 'Notes',
    issues: 'Other issues',
    dangerSigns: 'Danger signs',
    tempOutOfRange: 'Temperature out of range',
    missedReason: 'Why it was missed',
  },
});

export const valueMessages = defineMessages({
  vi: { sexes: { female: 'Bé gái', male: 'Bé trai' }, yes: 'Có', no: 'Không' },
  en: { sexes: { female: 'Girl', male: 'Boy' }, yes: 'Yes', no: 'No' },
});
