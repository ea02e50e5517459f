import { defineMessages, plural } from '../define';

/** The texts of pushes and reminders. None may take a family's name, phone or address. */
export const announcementMessages = defineMessages({
  vi: {
    offer: (service: string) => `Khách mới: ${service}`,
    sessions: {
      assigned: (count: number) => `Bạn được giao ${count} ca`,
      moved: (count: number) => `${count} ca của bạn đã dời lịch`,
      cancelled: (count: number) => `${count} ca của bạn đã bị hủy`,
      removed: (count: number) => `Bạn không còn phụ trách ${count} ca`,
    },
    series: (count: number, first: string) => `${count} ca, từ ${first}`,
    firstOfThem: (time: string) => `Ca sớm nhất: ${time}`,
    application: 'Hồ sơ của bạn',
    steps: {
      submitted: 'Công ty đã nhận được hồ sơ của bạn.',
      interview_scheduled: 'Bạn có lịch phỏng vấn mới. Chạm để xem giờ và địa điểm.',
      interviewed: 'Bạn đã phỏng vấn xong. Bước tiếp theo là đào tạo quy trình.',
      trained: 'Bạn đã đào tạo xong. Bước tiếp theo là ký hợp đồng.',
      contracted: 'Chúc mừng! Bạn đã có thể nhận ca.',
      rejected: 'Hồ sơ của bạn đã có kết quả. Chạm để xem.',
    },
    newApplication: 'Có hồ sơ ứng tuyển mới',
    openApplication: 'Chạm để xem và hẹn phỏng vấn.',
    urgentAlert: 'Cảnh báo khẩn',
    openAlert: 'Điều dưỡng báo có dấu hiệu nguy hiểm. Hãy mở xem ngay.',
    reminder: (clock: string) => `Sắp đến ca lúc ${clock}`,
    channels: {
      schedule: 'Lịch làm việc và nhắc ca',
      offers: 'Khách mới',
      alerts: 'Cảnh báo khẩn',
      applications: 'Hồ sơ ứng tuyển',
    },
  },
  en: {
    offer: (service: string) => `New customer: ${service}`,
    sessions: {
      assigned: (count: number) => `${plural(count, 'session')} assigned to you`,
      moved: (count: number) => `${plural(count, 'session')} moved`,
      cancelled: (count: number) => `${plural(count, 'session')} cancelled`,
      removed: (count: number) => `${plural(count, 'session')} no longer yours`,
    },
    series: (count: number, first: string) => `${count} sessions, from ${first}`,
    firstOfThem: (time: string) => `The first: ${time}`,
    application: 'Your application',
    steps: {
      submitted: 'The office has received your application.',
      interview_scheduled: 'You have a new interview time. Tap to see when and where.',
      interviewed: 'Your interview is done. Training comes next.',
      trained: 'Your training is done. The contract comes next.',
      contracted: 'Congratulations! You can now accept sessions.',
      rejected: 'There is a decision on your application. Tap to read it.',
    },
    newApplication: 'New application',
    openApplication: 'Tap to read it and set an interview.',
    urgentAlert: 'Urgent alert',
    openAlert: 'A nurse has reported a danger sign. Open it now.',
    reminder: (clock: string) => `Session coming up at ${clock}`,
    channels: {
      schedule: 'Schedule and reminders',
      offers: 'New customers',
      alerts: 'Urgent alerts',
      applications: 'Applications',
    },
  },
});
