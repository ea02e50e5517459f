import { defineMessages } from '../define';

export const deletionMessages = defineMessages({
  vi: {
    title: 'Xóa tài khoản',
    applicants: 'Ứng viên và điều phối viên: tài khoản, hồ sơ và ảnh được xóa ngay.',
    nurses:
      'Điều dưỡng: công ty xóa tài khoản sau khi bàn giao xong các ca và chốt công. Số ca đã làm được giữ lại, không kèm tên.',
    phone: 'Số điện thoại đăng nhập',
    password: 'Mật khẩu',
    forgot: 'Quên mật khẩu? Hãy gọi công ty để nhận mã đặt lại.',
    question: 'Xóa tài khoản này?',
    warning: 'Dữ liệu đã xóa không thể khôi phục.',
    done: {
      deleted: {
        heading: 'Đã xóa tài khoản',
        text: 'Số điện thoại, hồ sơ và ảnh của bạn đã được xóa.',
      },
      requested: {
        heading: 'Đã gửi yêu cầu xóa',
        text: 'Điều phối viên sẽ liên hệ để bàn giao các ca, rồi xóa tài khoản của bạn.',
      },
    },
    home: 'Về trang đầu',
    notice: 'Thông báo quyền riêng tư',
  },
  en: {
    title: 'Delete account',
    applicants: 'Applicants and coordinators: the account, application and photos go at once.',
    nurses:
      'Nurses: the company deletes the account once your visits are handed over and your work is counted. The number of visits stays, with no name.',
    phone: 'Sign-in phone number',
    password: 'Password',
    forgot: 'Forgot your password? Call the office for a reset code.',
    question: 'Delete this account?',
    warning: 'What is deleted cannot be brought back.',
    done: {
      deleted: {
        heading: 'Account deleted',
        text: 'Your phone number, application and photos are gone.',
      },
      requested: {
        heading: 'Deletion requested',
        text: 'A coordinator will contact you to hand your visits over, and then delete your account.',
      },
    },
    home: 'Back to the start',
    notice: 'Privacy notice',
  },
});
