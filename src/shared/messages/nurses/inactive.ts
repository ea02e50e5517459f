import { defineMessages } from '../define';

export const inactiveMessages = defineMessages({
  vi: {
    title: 'Tài khoản của bạn',
    heading: 'Bạn đã ngừng làm việc tại công ty',
    text: 'Bạn không còn xem được lịch và khách hàng. Các ca đã làm vẫn được ghi nhận. Nếu có nhầm lẫn, hãy gọi công ty.',
    unsent: 'Báo cáo chưa gửi',
  },
  en: {
    title: 'Your account',
    heading: 'Your account has been deactivated',
    text: 'You can no longer see schedules or customers. The sessions you did are still on record. If this is a mistake, call the office.',
    unsent: 'Unsent reports',
  },
});
