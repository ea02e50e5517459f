import type { BabyAway, Sex } from '#types/customers/customer';
import type { Kit, ServiceType } from '#types/sessions/service';

// What people write in a cell, besides the app's own names, with commas between.

export const serviceWords: Record<ServiceType, string> = {
  newborn_bath:
    'tắm, tắm em bé, tắm cho bé, tắm bé sơ sinh, tắm trẻ sơ sinh, bath, bathing, newborn bathing, baby bathing',
  postpartum_care:
    'chăm sóc mẹ, chăm mẹ sau sinh, chăm sóc sau sinh, CS mẹ, CS sau sinh, sau sinh, postpartum, postnatal care',
  duct_clearing:
    'tắc tia sữa, tắc sữa, thông sữa, thông tắc sữa, thông tắc, tia sữa, blocked ducts, blocked milk ducts',
  baby_hydro_swim:
    'bơi, bé bơi, bơi bé, thủy liệu, bơi thủy liệu cho bé, swim, swimming, baby swimming, hydrotherapy',
  hospital_patient:
    'chăm sóc bệnh nhân tại viện, chăm sóc tại bệnh viện, chăm sóc tại viện, bệnh viện, nuôi bệnh, hospital',
  elderly_care: 'chăm sóc người già, chăm người già, chăm người cao tuổi, người già, elderly',
  cancer_care: 'chăm sóc ung thư, ung thư, cancer',
};

export const kitWords: Record<Kit, string> = {
  bathing: `tắm bé, baby bath, ${serviceWords.newborn_bath}`,
  postpartum: `chăm mẹ, chăm sóc mẹ sau sinh, mother care, ${serviceWords.postpartum_care}`,
  duct_clearing: `thông tia sữa, ${serviceWords.duct_clearing}`,
};

export const sexWords: Record<Sex, string> = {
  female: 'gái, bé gái, nữ, girl',
  male: 'trai, bé trai, nam, boy',
};

/** Sunday first, as weekdays are numbered. Days 2 to 7 are also written as digits. */
export const weekdayWords: readonly string[] = [
  'chủ nhật, CN, sunday, sun',
  'hai, monday, mon',
  'ba, tuesday, tues, tue',
  'tư, wednesday, wed',
  'năm, thursday, thurs, thur, thu',
  'sáu, friday, fri',
  'bảy, saturday, sat',
];

export const everyDayWords =
  'hằng ngày, mỗi ngày, mọi ngày, cả tuần, tất cả, tất cả các ngày, daily, every day, all, all week';
export const allWords = 'tất cả, đủ, đầy đủ, all';
export const noneWords = 'không, không có, chưa, chưa có, chưa giao, none, null, unassigned';
export const yesWords = 'x, v, 1, có, đúng, gia hạn, yes, y, true, renewal';
export const paidUpWords =
  'x, v, đủ, hết, xong, rồi, đã đủ, đã thanh toán, đã thanh toán đủ, đã thu đủ, đã trả đủ, trả đủ, thu đủ, hết nợ, paid, paid in full, full';

/** How a line under the table starts. */
export const footerWords =
  'người lập, lập bảng, lập biểu, người duyệt, người kiểm tra, giám đốc, kế toán, trưởng phòng, quản lý, xác nhận, ký tên, chữ ký, đã ký, ghi chú, lưu ý, prepared by, approved by, signed, signature, notes?';

/** Short forms in headers, by their folded spelling. */
export const headerAbbreviations: Readonly<Record<string, string>> = {
  dd: 'điều dưỡng',
  ddv: 'điều dưỡng viên',
  nv: 'nhân viên',
  kh: 'khách hàng',
  bn: 'bệnh nhân',
  dv: 'dịch vụ',
  bd: 'bắt đầu',
  hd: 'hợp đồng',
  ns: 'ngày sinh',
  sdt: 'số điện thoại',
  dt: 'điện thoại',
  dc: 'địa chỉ',
  sl: 'số',
  gd: 'giao dịch',
};

/** In Vietnamese and then in English, as an export writes them. */
export const awayWords: Record<BabyAway, string> = {
  in_hospital: 'nằm viện, in hospital',
  passed_away: 'đã mất, passed away',
  other: 'lý do khác, other',
};
