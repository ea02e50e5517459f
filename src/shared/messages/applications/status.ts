import { defineMessages } from '../define';

export const statusMessages = defineMessages({
  vi: {
    heading: 'Hồ sơ của bạn',
    account: 'Tài khoản',
    invitation: 'Ứng tuyển chỉ mất khoảng 5 phút',
    prepare: 'Hãy để sẵn bằng điều dưỡng, hộ sinh hoặc bằng cấp liên quan để chụp ảnh.',
    apply: 'Điền hồ sơ',
    resume: 'Điền tiếp hồ sơ',
    edit: 'Sửa hồ sơ',
    applyAgain: 'Ứng tuyển lại',
    rejected: 'Cảm ơn bạn đã ứng tuyển. Lần này hồ sơ của bạn chưa phù hợp.',
    againHint: 'Bạn có thể ứng tuyển lại bất cứ lúc nào. Thông tin cũ sẽ được điền sẵn.',
    answers: 'Thông tin bạn đã nộp',
    next: {
      submitted: 'Công ty đang xem hồ sơ. Lịch phỏng vấn sẽ hiện ở đây khi được xếp.',
      interviewed: 'Bạn đã phỏng vấn xong. Công ty sẽ liên hệ để xếp lịch đào tạo quy trình.',
      trained: 'Bạn đã đào tạo xong. Công ty sẽ mời bạn đến ký hợp đồng và nhận dụng cụ.',
      contracted: 'Chào mừng bạn! Ứng dụng đang mở lịch làm việc của bạn.',
    },
  },
  en: {
    heading: 'Your application',
    account: 'Account',
    invitation: 'Applying takes about 5 minutes',
    prepare: 'Have your nursing, midwifery or related degree at hand to photograph.',
    apply: 'Fill in the application',
    resume: 'Continue your application',
    edit: 'Edit the application',
    applyAgain: 'Apply again',
    rejected: 'Thank you for applying. Your application was not accepted this time.',
    againHint: 'You can apply again at any time. Your earlier answers will be filled in.',
    answers: 'What you submitted',
    next: {
      submitted:
        'The office is reading your application. Your interview will show here once it is set.',
      interviewed: 'Your interview is done. The office will contact you to arrange your training.',
      trained: 'Your training is done. The office will invite you to sign and collect your kits.',
      contracted: 'Welcome aboard! The app is opening your schedule.',
    },
  },
});
