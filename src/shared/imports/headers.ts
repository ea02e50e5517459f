import type { ImportField } from '#types/imports/import';

/**
 * Other headers that people write, with commas between. Each line yields to the one before, and
 * all to the template's own, so "Họ tên" is the mother only in a sheet without "Tên mẹ".
 */
export const otherHeaders: Partial<Record<ImportField, readonly string[]>> = {
  motherName: [
    'họ tên mẹ, họ và tên mẹ, mẹ, sản phụ, tên sản phụ, mother name, mother',
    'tên khách, tên khách hàng, họ tên khách hàng, khách hàng, tên KH, customer, customer name',
    'bệnh nhân, tên bệnh nhân, patient, patient name, client, client name',
    'họ tên, họ và tên, tên, name, full name',
  ],
  babyName: ['họ tên bé, tên em bé, tên con, bé, baby name, baby, child name'],
  babyBirthDate: [
    'ngày sinh của bé, ngày bé sinh, NS bé, baby birth date, baby DOB, baby date of birth',
    'ngày sinh con, ngày sinh em bé, ngày đẻ',
    'ngày sinh, birth date, date of birth, DOB, birthday',
  ],
  phone: [
    'SĐT, số ĐT, ĐT, điện thoại, phone number, phone no, telephone, tel',
    'SĐT mẹ, SĐT khách, số điện thoại mẹ, SĐT liên hệ, di động, mobile, mobile number',
  ],
  address: ['địa chỉ nhà, địa chỉ khách, Đ/C, home address, street address'],
  district: ['quận/huyện, quận/huyện cũ, huyện', 'khu vực, area', 'phường, phường/xã, ward'],
  service: ['loại dịch vụ, tên dịch vụ, DV, service type', 'gói dịch vụ, gói, package'],
  notes: ['lưu ý, note, comments, comment, remarks'],
  firstDay: ['ngày BĐ, từ ngày, first day, first visit, starting date', 'bắt đầu, start'],
  clock: ['giờ bắt đầu, giờ hẹn, giờ làm, giờ tắm, start time, hour', 'khung giờ'],
  count: [
    'số ca, số lần, number of sessions, no of sessions, session count, visits, number of visits',
    'tổng số buổi, tổng buổi, số buổi mua, số buổi đăng ký, số buổi của gói, total sessions',
  ],
  leftCount: [
    'buổi còn lại, số buổi còn, số ca còn lại, số lần còn lại, remaining sessions, remaining visits, visits left',
  ],
  doneCount: [
    'buổi đã làm, đã làm, số buổi đã dùng, số buổi đã thực hiện, số buổi đã xong, số ca đã làm, visits done, sessions used',
  ],
  renewal: ['gói gia hạn, gói tiếp theo, mua thêm, renew, renewed'],
  price: [
    'tổng tiền, tổng thanh toán, phải thanh toán, giá sau giảm, total price, total amount',
    'giá gói, giá trị gói, giá trị hợp đồng, giá dịch vụ, giá tiền, giá, số tiền, chi phí, phí, package price',
    'đơn giá, giá/buổi, giá mỗi buổi, giá 1 buổi, unit price, price per session',
  ],
  paid: [
    'đã trả, đã thu, đã đóng, đã TT, số tiền đã thanh toán, số tiền đã thu, khách đã trả, amount paid',
    'đặt cọc, đã cọc, cọc, tiền cọc, tạm ứng, trả trước, deposit',
  ],
  owing: [
    'nợ, công nợ, còn thiếu, còn phải thu, còn phải trả, tiền còn lại, số tiền còn lại, chưa thanh toán, owed, owes, balance, balance due, debt, outstanding',
  ],
  contactName: ['người liên hệ, người nhà, người thân, tên chồng, tên bố, contact name, husband'],
  contactPhone: [
    'SĐT 2, điện thoại 2, SĐT phụ, SĐT khác, SĐT người nhà, SĐT người thân, SĐT chồng, SĐT bố, phone 2, other phone, contact phone',
  ],
  durationMin: ['số phút, phút, minutes, duration minutes, length'],
  weekdays: [
    'các thứ, thứ trong tuần, ngày trong tuần, weekday, days of week, days of the week, days',
  ],
  nurse: [
    'tên điều dưỡng, điều dưỡng phụ trách, điều dưỡng viên, ĐD, nurse name, assigned nurse',
    'nhân viên, nhân viên phụ trách, người phụ trách, phụ trách, người làm, y tá, hộ sinh, điều dưỡng chính, điều dưỡng thực hiện, điều dưỡng viên phụ trách',
  ],
  fullName: ['họ và tên, tên điều dưỡng, điều dưỡng, nurse name, nurse', 'tên, nhân viên, name'],
  districts: [
    'khu vực làm việc, khu vực phục vụ, địa bàn, area, areas',
    'quận, quận/huyện, district',
  ],
  skills: ['chuyên môn, skill', 'dịch vụ, services'],
  availableDays: ['ngày làm, lịch làm việc, work days, available days, availability', 'thứ, days'],
  contractDate: ['ngày hợp đồng, ngày ký HĐ, ngày ký, contract signed, contract', 'ngày vào làm'],
  kits: ['bộ dụng cụ, dụng cụ đã nhận, kit, equipment'],
  paidOn: [
    'thời gian giao dịch, ngày giờ giao dịch, trans date, txn date',
    'ngày hạch toán, posting date, booking date',
    'ngày hiệu lực, effective date, value date',
    'ngày, date',
  ],
  credit: [
    'ghi có, phát sinh có, số tiền gửi vào, tiền vào, có, có credit, credit amount, money in',
    'số tiền, số tiền giao dịch, amount',
  ],
  message: [
    'nội dung, nội dung chuyển khoản, nội dung chi tiết, mô tả, mô tả giao dịch, diễn giải, chi tiết giao dịch, transaction description, transaction details, details',
    'ghi chú, remark, remarks, narrative',
  ],
  reference: [
    'mã tham chiếu, reference number, reference no, ref no',
    'số bút toán, bút toán',
    'số giao dịch, mã giao dịch, transaction number, transaction no, transaction id',
    'số chứng từ, số CT',
  ],
  sender: [
    'tên người chuyển, tên đối ứng, tên tài khoản đối ứng, đối tác, remitter, counterparty, corresponsive name',
    'đơn vị thụ hưởng/đơn vị chuyển',
  ],
  direction: ['ghi nợ/ghi có, thay đổi, D/C, C/D', 'loại giao dịch'],
};
