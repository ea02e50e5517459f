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
      date: 'Không đọc được ngày. Hãy ghi ngày/tháng/năm, ví dụ 25/04/2027.',
      month_first: 'Có vẻ tháng được ghi trước ngày. Hãy ghi năm-tháng-ngày, ví dụ 2027-04-25.',
      time: 'Không đọc được giờ. Hãy ghi một giờ bắt đầu, ví dụ 9h30 hoặc 09:30.',
      ambiguous_time: 'Chưa rõ là sáng hay chiều. Hãy ghi theo 24 giờ, ví dụ 15:00 hoặc 03:00.',
      duration: 'Chưa rõ thời lượng. Hãy ghi kèm đơn vị, ví dụ 45 phút hoặc 12 giờ.',
      weekdays: 'Không đọc được các thứ. Hãy ghi như T2-T7, “T2, T4, T6” hoặc hằng ngày.',
      service: 'Không nhận ra dịch vụ. Hãy dùng tên trong tệp mẫu; mỗi dòng khách một dịch vụ.',
      kit: 'Không nhận ra dụng cụ. Hãy ghi tắm bé, sau sinh hoặc thông tia sữa.',
      district: 'Không nhận ra nơi này. Hãy ghi quận/huyện cũ (Q3, Gò Vấp) hoặc tên phường.',
      ambiguous_district: 'Tên này khớp với nhiều quận/huyện.',
      unknown_nurse:
        'Không có điều dưỡng này. Hãy nhập danh sách điều dưỡng trước, hoặc ghi số điện thoại của chị ấy.',
      ambiguous_nurse: 'Tên này khớp với nhiều điều dưỡng, nên cần số điện thoại.',
      incomplete_package: 'Một gói cần đủ ngày bắt đầu, giờ và số buổi.',
      in_past: 'Buổi đầu tiên đã qua. Chỉ nhập các buổi còn lại, tính từ buổi sắp tới.',
      repeated: 'Trùng với một dòng khác nhưng nội dung khác nhau. Hãy gộp thành một dòng.',
      overlap: 'Điều dưỡng bị trùng giờ. Hãy đổi giờ, đổi người hoặc để trống ô Điều dưỡng.',
      duplicate: 'Số điện thoại này đang thuộc một tài khoản khác.',
    },
    ranges: {
      count: `Số buổi cần từ 1 đến ${sessionsPerRequest}.`,
      durationMin: `Thời lượng cần từ ${sessionMinutes.min} phút đến 24 giờ. Số không kèm đơn vị là phút.`,
    },
    writeInstead: (day, count) => `Theo lịch này, hãy ghi ngày ${day} và ${count} buổi.`,
    couldBe: (names) => `Hãy chọn một trong: ${names}.`,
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
      date: 'The date cannot be read. Write day/month/year, such as 25/04/2027.',
      month_first: 'The month seems to come first. Write year-month-day, such as 2027-04-25.',
      time: 'The time cannot be read. Write one start time, such as 9h30 or 09:30.',
      ambiguous_time: 'Morning or afternoon? Use the 24-hour clock, such as 15:00 or 03:00.',
      duration: 'The length is unclear. Give its unit, such as 45 min or 12 hours.',
      weekdays: 'The weekdays cannot be read. Write Mon-Sat, “Mon, Wed, Fri” or daily.',
      service: 'Unknown service. Use the template’s names, and one service for each customer row.',
      kit: 'Unknown kit. Write bathing, postpartum or duct clearing.',
      district: 'Unknown place. Write a former district (District 3, Gò Vấp) or a ward.',
      ambiguous_district: 'This name fits several districts.',
      unknown_nurse: 'There is no such nurse. Import the nurses first, or write her phone number.',
      ambiguous_nurse: 'This name fits several nurses, so it needs a phone number.',
      incomplete_package: 'A package needs a start date, a time and a number of sessions.',
      in_past: 'The first session is past. Import only the sessions left, from the next one on.',
      repeated: 'This repeats another row but says something else. Merge the two.',
      overlap: 'The nurse is busy then. Change the time or the nurse, or leave the nurse blank.',
      duplicate: 'This phone number belongs to another account.',
    },
    ranges: {
      count: `A package has 1 to ${sessionsPerRequest} sessions.`,
      durationMin: `A session lasts ${sessionMinutes.min} minutes to 24 hours. A bare number is minutes.`,
    },
    writeInstead: (day, count) => `By this schedule, write ${day} and ${plural(count, 'session')}.`,
    couldBe: (names) => `Choose one of: ${names}.`,
    clashesWith: (name, when) => `The other session: ${name}, ${when}.`,
    seeRow: (row) => `See row ${row}.`,
    row: (row) => `Row ${row}`,
    cell: (row, column) => `Row ${row}, column ${column}`,
  },
});
