import { defineMessages } from '../define';

export const signedOutMessages = defineMessages({
  vi: {
    heading: 'Máy này đã bị đăng xuất',
    causes: {
      password_changed: 'Mật khẩu đã được đổi trên máy khác. Hãy đăng nhập bằng mật khẩu mới.',
      by_office:
        'Công ty đã đăng xuất tài khoản của bạn. Nếu không đăng nhập lại được, hãy gọi công ty.',
      unused: 'Ứng dụng đã lâu không được dùng trên máy này. Hãy đăng nhập lại.',
      unknown:
        'Máy chủ không còn nhận lần đăng nhập cũ, ví dụ sau khi khôi phục dữ liệu. Hãy đăng nhập lại.',
    },
    waiting: (count: number, phone: string) =>
      `Báo cáo của ${count} ca chưa gửi vẫn còn trên máy này, và sẽ tự gửi khi bạn đăng nhập lại bằng số ${phone}. Đừng gỡ ứng dụng.`,
  },
  en: {
    heading: 'This device was signed out',
    causes: {
      password_changed: 'The password was changed on another device. Sign in with the new one.',
      by_office:
        'The office signed your account out. If you cannot sign in again, call the office.',
      unused: 'The app had not been used on this device for a long time. Sign in again.',
      unknown:
        'The server no longer knows your sign-in, as happens after it is restored from a backup. Sign in again.',
    },
    waiting: (count, phone) =>
      `${count === 1 ? 'The report of 1 visit waits' : `Reports of ${count} visits wait`} on this device, and will be sent once you sign in as ${phone}. Do not remove the app.`,
  },
});
