import type { ImportKind, templateFields } from '#types/imports/import';
import { defineMessages } from '../define';

type TemplateField = (typeof templateFields)[ImportKind][number];

interface TemplateTexts {
  sheet: string;
  headers: [column: string, required: string, example: string, how: string];
  /** Each column's example, and how to write it. */
  columns: Record<TemplateField, [example: string, how: string]>;
}

/** The template's second sheet. Examples stay off the first, where they would be imported. */
export const templateMessages = defineMessages<TemplateTexts>({
  vi: {
    sheet: 'Hướng dẫn',
    headers: ['Cột', 'Bắt buộc', 'Ví dụ', 'Cách ghi'],
    columns: {
      motherName: ['Trần Thu Hà', 'Với dịch vụ cho người lớn, ghi tên người bệnh.'],
      babyName: ['Bông', ''],
      babyBirthDate: ['28/12/2026', 'Ngày/tháng/năm.'],
      phone: ['0912 345 678', 'Mất số 0 ở đầu cũng không sao. Khách có thể có hai số.'],
      address: ['12 Cao Thắng', ''],
      district: ['Q3', 'Quận/huyện cũ hoặc tên phường.'],
      service: ['Tắm bé', 'Mỗi gói một dòng, hoặc nối bằng dấu +:'],
      notes: ['Gọi trước khi đến', 'Chỉ công ty và điều dưỡng phụ trách đọc được.'],
      firstDay: ['25/04/2027', 'Ngày của buổi sắp tới. Để trống nếu chưa có lịch.'],
      clock: ['9h30', 'Theo 24 giờ. Có thể ghi cả giờ kết thúc: 8h-9h.'],
      count: ['10', 'Số buổi còn lại.'],
      durationMin: ['45 phút', 'Để trống là 60 phút.'],
      weekdays: ['T2-T7', 'Để trống là hằng ngày.'],
      nurse: ['Ngọc Lan', 'Tên hoặc số điện thoại. Để trống nếu chưa giao.'],
      fullName: ['Nguyễn Thị Ngọc Lan', ''],
      districts: ['Q1, Q3, Bình Thạnh', 'Cách nhau bằng dấu phẩy.'],
      skills: ['Tắm bé, Chăm mẹ', 'Cách nhau bằng dấu phẩy:'],
      availableDays: ['T2-T7', 'Để trống là hằng ngày.'],
      contractDate: ['01/06/2026', 'Ngày/tháng/năm.'],
      kits: ['Tắm bé, Sau sinh', 'Tắm bé, Sau sinh, Thông tia sữa.'],
    },
  },
  en: {
    sheet: 'Guide',
    headers: ['Column', 'Required', 'Example', 'How to write it'],
    columns: {
      motherName: ['Trần Thu Hà', 'For adult care, the patient’s name.'],
      babyName: ['Bông', ''],
      babyBirthDate: ['28/12/2026', 'Day/month/year.'],
      phone: ['0912 345 678', 'A lost leading zero does no harm. A customer may have two numbers.'],
      address: ['12 Cao Thắng', ''],
      district: ['District 3', 'A former district or a ward.'],
      service: ['Baby bath', 'A row for each package, or joined by +:'],
      notes: ['Call before coming', 'Only the office and her nurse read this.'],
      firstDay: ['25/04/2027', 'The day of the next session. Blank if nothing is booked.'],
      clock: ['09:30', 'By the 24-hour clock. It may have its end too: 8:00-9:00.'],
      count: ['10', 'The sessions that are left.'],
      durationMin: ['45 min', 'Blank means 60 minutes.'],
      weekdays: ['Mon-Sat', 'Blank means every day.'],
      nurse: ['Ngọc Lan', 'A name or a phone number. Blank if unassigned.'],
      fullName: ['Nguyễn Thị Ngọc Lan', ''],
      districts: ['District 1, Bình Thạnh', 'With commas between.'],
      skills: ['Baby bath, Mother care', 'With commas between:'],
      availableDays: ['Mon-Sat', 'Blank means every day.'],
      contractDate: ['01/06/2026', 'Day/month/year.'],
      kits: ['Bathing, Postpartum', 'Bathing, Postpartum, Duct clearing.'],
    },
  },
});
