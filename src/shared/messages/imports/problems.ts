import type { ImportField, SheetCode } from '#types/imports/import';
import { limits } from '../../limits';
import { defineMessages, plural } from '../define';

const { sessionsPerRequest, sessionMinutes } = limits;

interface ProblemTexts {
  /** In place of the form's words, where a sheet needs others. */
  codes: Record<SheetCode | 'required' | 'district' | 'unknown_nurse' | 'in_past', string>;
  ranges: Partial<Record<ImportField, string>>;
  writeInstead: (day: string, count: number) => string;
  couldBe: (names: string) => string;
  otherCustomer: (name: string) => string;
  clashesWith: (name: string, when: string) => string;
  seeRow: (row: number) => string;
  row: (row: number) => string;
  cell: (row: number, column: string) => string;
}

/** Why a row or a sheet cannot be imported, and what to write instead. */
export const importProblemMessages = defineMessages<ProblemTexts>({
  vi: {
    codes: {
      required: 'Ô này không được để trống.',
      no_rows: 'Không tìm thấy dòng dữ liệu nào.',
      undecodable:
        'Chữ không ở bảng mã UTF-8 nên không đọc được. Trong Excel, hãy lưu lại dạng .xlsx hoặc “CSV UTF-8”.',
      open_quote: 'Có dấu ngoặc kép (") mở mà không đóng. Hãy xóa dấu đó hoặc lưu dạng .xlsx.',
      missing_column: 'Không tìm thấy cột. Hãy thêm vào tệp hoặc tự ghép cột.',
      column_twice: 'Có hai cột cùng nghĩa. Hãy đổi tên một cột hoặc tự ghép cột.',
      extra_cells: 'Dòng có nhiều ô hơn dòng tiêu đề. Ô có dấu phẩy cần đặt trong ngoặc kép.',
      formula_error: 'Công thức của ô này đang báo lỗi. Hãy sửa hoặc gõ thẳng giá trị.',
      phone_rounded: 'Excel đã làm tròn số này. Hãy định dạng cột là Text rồi gõ lại.',
      retyped: 'Excel đã đổi ô này thành số hoặc ngày. Hãy định dạng cột là Text rồi gõ lại.',
      three_phones: 'Ô có hơn hai số điện thoại. Hãy giữ hai số và chuyển số còn lại sang Ghi chú.',
      lost_letters:
        'Chữ có dấu đã thành dấu hỏi (?) vì tệp được lưu dạng ANSI. Hãy lưu lại bản gốc dạng .xlsx hoặc “CSV UTF-8”.',
      swapped_date:
        'Có vẻ Excel đã đảo ngày và tháng trong cột này. Hãy định dạng cột là Text rồi gõ lại ngày.',
      tick: 'Hãy ghi x nếu đúng, hoặc để trống.',
      not_a_baby:
        'Đây có phải ngày sinh của bé không? Nếu là ngày sinh của mẹ hoặc bệnh nhân, hãy bỏ qua cột này.',
      counts_differ: 'Số buổi đã mua, đã làm và còn lại không khớp nhau.',
      date: 'Không đọc được ngày. Hãy ghi ngày/tháng/năm, ví dụ 25/04/2027.',
      month_first: 'Có vẻ tháng được ghi trước ngày. Hãy ghi năm-tháng-ngày, ví dụ 2027-04-25.',
      time: 'Không đọc được giờ. Hãy ghi như 9h30, 09:30 hoặc 8h-9h.',
      ambiguous_time: 'Chưa rõ là sáng hay chiều. Hãy ghi theo 24 giờ, ví dụ 15:00 hoặc 03:00.',
      duration: 'Chưa rõ thời lượng. Hãy ghi kèm đơn vị, ví dụ 45 phút hoặc 12 giờ.',
      weekdays: 'Không đọc được các thứ. Hãy ghi như T2-T7, “T2, T4, T6” hoặc hằng ngày.',
      service: 'Không nhận ra dịch vụ. Hãy dùng tên trong tệp mẫu, nối nhiều dịch vụ bằng dấu +.',
      kit: 'Không nhận ra dụng cụ. Hãy ghi tắm bé, sau sinh hoặc thông tia sữa.',
      district: 'Không nhận ra nơi này. Hãy ghi quận/huyện cũ (Q3, Gò Vấp) hoặc tên phường.',
      ambiguous_district: 'Tên này khớp với nhiều quận/huyện.',
      unknown_nurse:
        'Không có điều dưỡng này. Hãy nhập danh sách điều dưỡng trước, hoặc ghi số điện thoại của chị ấy.',
      ambiguous_nurse: 'Tên này khớp với nhiều điều dưỡng, nên cần số điện thoại.',
      incomplete_package: 'Một gói cần đủ ngày bắt đầu, giờ và số buổi.',
      in_past: 'Buổi đầu tiên đã qua. Chỉ nhập các buổi còn lại, tính từ buổi sắp tới.',
      repeated:
        'Trùng với một dòng khác nhưng nội dung khác nhau. Hãy gộp thành một dòng hoặc, nếu đây là gói khác giờ, đánh dấu Gia hạn.',
      overlap: 'Điều dưỡng bị trùng giờ. Hãy đổi giờ, đổi người hoặc để trống ô Điều dưỡng.',
      duplicate: 'Số điện thoại này đang thuộc một tài khoản khác.',
      too_long_for_hours: 'Thời lượng dài hơn khung giờ ở cột Giờ. Hãy sửa một trong hai.',
      past_midnight: 'Dịch vụ thứ hai sẽ bắt đầu sang ngày hôm sau. Hãy ghi mỗi dịch vụ một dòng.',
      shared_phone: 'Quá nhiều khách dùng chung số này. Hãy ghi số riêng của từng khách.',
      second_package:
        'Khách này đã có một gói cùng dịch vụ ở dòng trên. Nếu mua thêm, hãy đánh dấu gia hạn (ghi x ở cột Gia hạn); nếu ghi nhầm, hãy xóa một dòng.',
      still_booked:
        'Khách này đã có hồ sơ và còn buổi chưa làm của dịch vụ này. Nếu mua thêm, hãy đánh dấu gia hạn (ghi x ở cột Gia hạn); nếu đổi lịch, hãy sửa trong hồ sơ khách.',
      erased:
        'Một khách đã được xóa dữ liệu có cùng quận, dịch vụ và giờ bắt đầu. Nếu đúng là khách đó, hãy xóa dòng này khỏi tệp; nếu là khách khác, hãy đánh dấu gia hạn (ghi x ở cột Gia hạn).',
      shares_bad_row: 'Dòng này dùng chung gói với một dòng cần sửa.',
      blocked: 'Gia đình này đã yêu cầu không cử điều dưỡng đó. Hãy đổi người.',
      small_amount:
        'Số tiền quá nhỏ. Hãy ghi đủ (1.500.000), ghi kèm đơn vị (1500k, 1tr5) hoặc thêm “(nghìn)” vào tiêu đề cột.',
      amounts_differ: 'Thành tiền, số đã thanh toán và số còn nợ không khớp nhau.',
      large_amount: 'Số tiền lớn khác thường.',
      nothing_paid: 'Tệp không có cột Đã thanh toán hay Còn nợ, nên khách sẽ nợ toàn bộ số này.',
      overpaid: 'Khách đã trả nhiều hơn thành tiền, nên công ty sẽ nợ khách phần dư.',
      paid_without_price: 'Dòng không có thành tiền hay số còn nợ, nên số đã trả không được nhập.',
      same_amounts:
        'Dòng trên của khách này có cùng số tiền, và cả hai đều được tính. Nếu là giá chung, chỉ ghi ở một dòng.',
      money_left_out:
        'Tiền ở dòng này không được nhập vì khách hoặc gói đã có sẵn. Nếu còn thiếu, hãy ghi trong hồ sơ khách.',
      unmatched: 'Chưa rõ khoản này của khách nào, nên cần người chọn.',
      maybe_recorded: 'Có thể khoản này đã được ghi tay, nên cần người xác nhận.',
      booking: 'Lịch cần xem lại',
      closure_skipped: 'Gói bỏ qua những ngày công ty nghỉ nên kết thúc muộn hơn.',
      twin_added: 'Khách này đã có hồ sơ. Bé sinh cùng lần sẽ được thêm vào đó.',
      known_customer: 'Khách này đã có hồ sơ. Gói sẽ được thêm vào đó; thông tin khác giữ nguyên.',
      differs:
        'Dòng này đã có nên được bỏ qua, nhưng tệp ghi khác hồ sơ. Nếu tệp đúng, hãy sửa trong hồ sơ khách.',
      rows_differ: 'Hai dòng của cùng một khách ghi khác nhau. Hồ sơ sẽ theo dòng trên.',
      same_phone: 'Số điện thoại này trùng với một khách khác tên, nên sẽ thành hai hồ sơ.',
      maybe_erased:
        'Một khách cùng quận và dịch vụ, cũng nhập từ tệp, đã được xóa dữ liệu. Hãy chắc rằng đây không phải khách đó.',
      one_after_another: 'Mỗi dịch vụ thành một gói, làm nối tiếp nhau và chia đều thời lượng.',
      first_service_only: 'Dòng chưa có lịch nên hồ sơ chỉ ghi dịch vụ đầu tiên.',
      none_left: 'Gói không còn buổi nào nên không được xếp lịch.',
    },
    ranges: {
      count: `Số buổi cần từ 1 đến ${sessionsPerRequest}.`,
      durationMin: `Thời lượng cần từ ${sessionMinutes.min} phút đến 24 giờ. Số không kèm đơn vị là phút.`,
    },
    writeInstead: (day, count) => `Theo lịch này, hãy ghi ngày ${day} và ${count} buổi.`,
    couldBe: (names) => `Hãy chọn một trong: ${names}.`,
    otherCustomer: (name) => `Khách kia: ${name}.`,
    clashesWith: (name, when) => `Ca bị trùng: ${name}, ${when}.`,
    seeRow: (row) => `Xem dòng ${row}.`,
    row: (row) => `Dòng ${row}`,
    cell: (row, column) => `Dòng ${row}, cột ${column}`,
  },
  en: {
    codes: {
      required: 'This cell must not be empty.',
      no_rows: 'No rows of data were found.',
      undecodable:
        'The text is not in UTF-8, so it cannot be read. In Excel, save it as .xlsx or “CSV UTF-8”.',
      open_quote: 'A quotation mark (") opens and never closes. Remove it, or save as .xlsx.',
      missing_column: 'No such column was found. Add it to the file, or map it by hand.',
      column_twice: 'Two columns mean the same. Rename one, or map them by hand.',
      extra_cells: 'The row has more cells than the header. A cell with a comma needs quotes.',
      formula_error: 'This cell’s formula gives an error. Mend it, or type the value.',
      phone_rounded: 'Excel has rounded this number. Format the column as Text and type it again.',
      retyped:
        'Excel has turned this cell into a number or a date. Format the column as Text and type it again.',
      three_phones: 'The cell has more than two numbers. Keep two, and move the rest to Notes.',
      lost_letters:
        'Accented letters became question marks when the file was saved as ANSI. Save the original as .xlsx or “CSV UTF-8”.',
      swapped_date:
        'Excel seems to have swapped day and month in this column. Format it as Text and type the date again.',
      tick: 'Write x for yes, or leave the cell blank.',
      not_a_baby:
        'Is this the baby’s birth date? If it is the mother’s or the patient’s, leave this column out.',
      counts_differ: 'The sessions bought, done and left do not add up.',
      date: 'The date cannot be read. Write day/month/year, such as 25/04/2027.',
      month_first: 'The month seems to come first. Write year-month-day, such as 2027-04-25.',
      time: 'The time cannot be read. Write it as 9h30, 09:30 or 8h-9h.',
      ambiguous_time: 'Morning or afternoon? Use the 24-hour clock, such as 15:00 or 03:00.',
      duration: 'The length is unclear. Give its unit, such as 45 min or 12 hours.',
      weekdays: 'The weekdays cannot be read. Write Mon-Sat, “Mon, Wed, Fri” or daily.',
      service: 'Unknown service. Use the template’s names, with + between several.',
      kit: 'Unknown kit. Write bathing, postpartum or duct clearing.',
      district: 'Unknown place. Write a former district (District 3, Gò Vấp) or a ward.',
      ambiguous_district: 'This name fits several districts.',
      unknown_nurse: 'There is no such nurse. Import the nurses first, or write her phone number.',
      ambiguous_nurse: 'This name fits several nurses, so it needs a phone number.',
      incomplete_package: 'A package needs a start date, a time and a number of sessions.',
      in_past: 'The first session is past. Import only the sessions left, from the next one on.',
      repeated:
        'This repeats another row but says something else. Merge the two or, for a package at another time, mark it as a renewal.',
      overlap: 'The nurse is busy then. Change the time or the nurse, or leave the nurse blank.',
      duplicate: 'This phone number belongs to another account.',
      too_long_for_hours: 'The length is more than the hours in the Time column. Mend one of them.',
      past_midnight:
        'The second service would start on the next day. Give each service its own row.',
      shared_phone: 'Too many customers share this number. Write each customer’s own.',
      second_package:
        'A row above gives this customer a package of the same service. If she bought another, mark this row as a renewal (x in a Renewal column); if not, delete one.',
      still_booked:
        'This customer has a record, with sessions of this service still to come. If she bought more, mark the row as a renewal (x in a Renewal column); if the dates changed, move them on her page.',
      erased:
        'An erased customer had the same district, service and start. If this is her, delete the row from your file; if not, mark it as a renewal (x in a Renewal column).',
      shares_bad_row: 'This row shares its package with a row that needs mending.',
      blocked: 'This family has asked never to be sent that nurse. Choose another.',
      small_amount:
        'The amount is too small. Write it in full (1,500,000) or with a unit (1500k), or add “(thousands)” to the header.',
      amounts_differ: 'The price, what is paid and what is owing do not add up.',
      large_amount: 'The amount is unusually large.',
      nothing_paid: 'The file has no Paid or Owing column, so the customer will owe all of this.',
      overpaid: 'She has paid more than the price, so the company will owe her the rest.',
      paid_without_price: 'The row has neither a price nor a debt, so what was paid is left out.',
      same_amounts:
        'A row above has the same amounts for this customer, and both count. Write a shared price on one row only.',
      money_left_out:
        'This row’s money is left out, since its customer or package is there already. If it is missing, enter it on her page.',
      unmatched: 'It is not clear whose transfer this is, so a person must decide.',
      maybe_recorded: 'This transfer may have been entered by hand, so a person must decide.',
      booking: 'Check the schedule',
      closure_skipped: 'The package skips days on which the company is closed, so it ends later.',
      twin_added: 'This customer has a record already. The twin will be added to it.',
      known_customer:
        'This customer has a record. The package will be added to it, and the rest stays as it is.',
      differs:
        'This row is there already and is skipped, but the file differs from the record. If the file is right, change it on her page.',
      rows_differ: 'Two rows of one customer differ. The record will follow the upper one.',
      same_phone: 'A customer with another name has this phone, so they will be two records.',
      maybe_erased:
        'An imported customer with this district and service was erased. Make sure that this is not her.',
      one_after_another:
        'Each service becomes a package. They follow one another, and share the length equally.',
      first_service_only: 'The row has no schedule, so the record keeps only its first service.',
      none_left: 'The package has no sessions left, so none is booked.',
    },
    ranges: {
      count: `A package has 1 to ${sessionsPerRequest} sessions.`,
      durationMin: `A session lasts ${sessionMinutes.min} minutes to 24 hours. A bare number is minutes.`,
    },
    writeInstead: (day, count) => `By this schedule, write ${day} and ${plural(count, 'session')}.`,
    couldBe: (names) => `Choose one of: ${names}.`,
    otherCustomer: (name) => `The other customer: ${name}.`,
    clashesWith: (name, when) => `The other session: ${name}, ${when}.`,
    seeRow: (row) => `See row ${row}.`,
    row: (row) => `Row ${row}`,
    cell: (row, column) => `Row ${row}, column ${column}`,
  },
});
