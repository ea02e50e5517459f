import { defineMessages, plural } from '../define';

/** A payslip's lines: on the nurse's phone, at the desk and in the saved file. */
export const payLineMessages = defineMessages({
  vi: {
    kinds: {
      wasted_trip: 'Phí đi lại, ca không làm được',
      bonus: 'Thưởng',
      advance: 'Tạm ứng',
      correction: 'Điều chỉnh',
      carried_in: 'Số âm chuyển từ tháng trước',
      carried_out: 'Số âm chuyển sang tháng sau',
    },
    changes: {
      late: (month: string) => `Bổ sung cho ${month.toLowerCase()}`,
      repriced: (month: string) => `Tính lại cho ${month.toLowerCase()}`,
      withdrawn: (month: string) => `Thu hồi của ${month.toLowerCase()}`,
    },
    perVisit: (amount: string) => `${amount} một ca`,
    perHour: (length: string, rate: string, amount: string) => `${length} × ${rate} = ${amount}`,
    night: (length: string, percent: number) => `ban đêm ${length}, ${percent}%`,
    holiday: (length: string, percent: number) => `ngày lễ ${length}, ${percent}%`,
    babies: (count: number) => `thêm ${count} bé`,
    paidBefore: (amount: string) => `Đã tính trước đây: ${amount}`,
    unpriced: 'Chưa có mức lương',
  },
  en: {
    kinds: {
      wasted_trip: 'Wasted trip',
      bonus: 'Bonus',
      advance: 'Advance',
      correction: 'Correction',
      carried_in: 'Brought from last month',
      carried_out: 'Carried to next month',
    },
    changes: {
      late: (month: string) => `Added for ${month}`,
      repriced: (month: string) => `Worked out again for ${month}`,
      withdrawn: (month: string) => `Taken back from ${month}`,
    },
    perVisit: (amount: string) => `${amount} a session`,
    perHour: (length: string, rate: string, amount: string) => `${length} × ${rate} = ${amount}`,
    night: (length: string, percent: number) => `night, ${length} at ${percent}%`,
    holiday: (length: string, percent: number) => `holiday, ${length} at ${percent}%`,
    babies: (count: number) => plural(count, 'more baby', 'more babies'),
    paidBefore: (amount: string) => `Counted before: ${amount}`,
    unpriced: 'No rate yet',
  },
});
