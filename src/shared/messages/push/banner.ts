import { defineMessages } from '../define';

export const bannerMessages = defineMessages({
  vi: {
    needs: {
      nurse: 'Bật thông báo để được nhắc trước mỗi ca 60 phút và biết ngay khi có khách mới.',
      applicant: 'Bật thông báo để biết ngay khi có lịch phỏng vấn hoặc kết quả.',
      coordinator: 'Bật thông báo để biết ngay khi có cảnh báo khẩn hoặc hồ sơ mới.',
    },
    allow: 'Bật thông báo',
    turnOn: 'Bật',
    off: 'Thông báo đang tắt',
    noToken: 'Thiết bị này chưa nhận được thông báo từ công ty',
    noTokenHint: 'Trong lúc chờ, hãy mở ứng dụng thường xuyên để xem tin mới.',
    late: 'Điện thoại có thể nhắc ca trễ. Hãy cho phép “Chuông báo và lời nhắc”.',
    allowOnTime: 'Cho phép nhắc đúng giờ',
    unsupported:
      'Trình duyệt này không hiện được thông báo. Hãy cài ứng dụng, hoặc trên iPhone hãy thêm trang này vào Màn hình chính.',
    view: 'Xem',
  },
  en: {
    needs: {
      nurse: 'Get a reminder 60 minutes before each session, and news of new customers.',
      applicant: 'Turn notifications on to hear of your interview or a decision at once.',
      coordinator: 'Turn notifications on to hear of urgent alerts and new applications at once.',
    },
    allow: 'Turn on notifications',
    turnOn: 'Turn on',
    off: 'Notifications are off',
    noToken: 'This device cannot receive the office’s notifications yet',
    noTokenHint: 'Meanwhile, open the app often to see what is new.',
    late: 'Your phone may remind you late. Allow “Alarms & reminders”.',
    allowOnTime: 'Allow punctual reminders',
    unsupported:
      'This browser cannot show notifications. Install the app or, on an iPhone, add this page to the Home Screen.',
    view: 'View',
  },
});
