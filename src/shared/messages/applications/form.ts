import { defineMessages } from '../define';

export const applicationFormMessages = defineMessages({
  vi: {
    heading: 'Hồ sơ ứng tuyển',
    aboutYou: 'Về bạn',
    training: 'Bằng cấp và kinh nghiệm',
    districtHint: 'Nơi bạn muốn nhận ca. Sau này bạn có thể thêm quận khác.',
    degreeHint: 'Chụp rõ cả tấm bằng, ở nơi đủ sáng.',
    yearsUnit: 'năm',
    statementHint: (length: number, limit: number) => `${length}/${limit} ký tự`,
    statementExample: 'Bạn đã làm ở đâu, vì sao bạn yêu nghề chăm sóc mẹ và bé?',
    honesty: 'Tôi cam kết những thông tin trên là đúng sự thật.',
    submit: 'Nộp hồ sơ',
    submitted: 'Đã nộp hồ sơ',
    waitForPhoto: 'Bạn có thể gửi hồ sơ khi ảnh đã gửi xong.',
    degreeRequired: 'Hãy thêm ảnh bằng cấp.',
    skillRequired: 'Hãy chọn ít nhất một dịch vụ.',
    locked: (status: string) =>
      `Chưa lưu được: hồ sơ đã chuyển sang “${status}” nên không sửa được nữa. Nội dung bạn nhập vẫn còn ở đây; hãy gọi công ty nếu cần bổ sung.`,
    alreadySaved: 'Hồ sơ đã có một bản mới hơn. Bấm Lưu lần nữa để thay bằng nội dung này.',
  },
  en: {
    heading: 'Application',
    aboutYou: 'About you',
    training: 'Qualification and experience',
    districtHint: 'Where you would like to work. You can add other districts later.',
    degreeHint: 'Show the whole degree, in good light.',
    yearsUnit: 'years',
    statementHint: (length: number, limit: number) => `${length} of ${limit} characters`,
    statementExample: 'Where have you worked, and why do you love mother and baby care?',
    honesty: 'I declare that everything above is true.',
    submit: 'Submit',
    submitted: 'Application submitted',
    waitForPhoto: 'You can send this once the photo has been sent.',
    degreeRequired: 'Add a photo of your degree.',
    skillRequired: 'Choose at least one service.',
    locked: (status: string) =>
      `Not saved: your application has moved on to “${status}” and can no longer be edited. Your text is still here; call the office to add anything.`,
    alreadySaved: 'A newer version has been saved. Tap Save again to replace it with this one.',
  },
});
