import { lifetimes } from '../../limits';
import { defineMessages, plural } from '../define';

const hours = lifetimes.signInCodeHours;

/** Helping someone to sign in. */
export const accessMessages = defineMessages({
  vi: {
    heading: 'Đăng nhập',
    number: 'Số đăng nhập',
    noNumber: 'Chưa có số',
    state: 'Tình trạng',
    devices: (count: number) =>
      count ? `Đang đăng nhập trên ${count} máy` : 'Không đăng nhập trên máy nào',
    noPassword: 'Chưa đặt mật khẩu',
    codeUntil: (time: string) => `Có mã dùng được đến ${time}`,
    issue: 'Cấp mã đăng nhập',
    issueText: 'Khi quên mật khẩu hoặc đăng nhập lần đầu',
    issueQuestion: (name: string) => `Cấp mã mới cho ${name}?`,
    issueWarning:
      'Ai có mã đều vào được tài khoản này. Hãy gọi lại đúng số đăng nhập để đọc mã. Mã cũ sẽ hết hiệu lực.',
    signOut: 'Đăng xuất mọi máy',
    signOutText: 'Khi mất điện thoại',
    signOutQuestion: (name: string) => `Đăng xuất ${name} khỏi mọi máy?`,
    signOutWarning:
      'Mật khẩu vẫn như cũ. Nếu mật khẩu có thể đã lộ, hãy cấp thêm mã đăng nhập để đặt lại.',
    signedOut: 'Đã đăng xuất mọi máy',
    changeNumber: 'Đổi số đăng nhập',
    newNumber: 'Số đăng nhập mới',
    numberChanged: 'Đã đổi số đăng nhập',
    release: 'Thu hồi số',
    releaseText: 'Khi số này thuộc về người khác',
    releaseQuestion: (phone: string) => `Thu hồi số ${phone}?`,
    releaseWarning:
      'Tài khoản này sẽ bị đăng xuất và không đăng nhập được nữa. Chủ thật của số có thể dùng số để tạo tài khoản.',
    released: 'Đã thu hồi số',
    taken: 'Số này đang là số đăng nhập của một tài khoản khác.',
    seeHolder: 'Xem tài khoản đang dùng số này',
    lookUp: 'Trợ giúp đăng nhập',
    lookUpText: 'Tìm tài khoản theo số điện thoại, kể cả ứng viên',
    eitherNumber: 'Số đăng nhập hoặc số liên hệ',
    find: 'Tìm tài khoản',
    nobody: 'Không có tài khoản nào dùng số này.',
    code: 'Mã đăng nhập',
    codeText: (phone: string) =>
      `Trong ứng dụng, chọn Đăng nhập, rồi “Quên mật khẩu hoặc có mã đăng nhập”, và nhập mã này cùng số ${phone}.`,
    codeOnce: `Mã chỉ hiện lần này và dùng được một lần, trong ${hours} giờ.`,
    copy: 'Sao chép lời nhắn',
    copyFailed: 'Không sao chép được. Hãy chọn mã và tự sao chép.',
  },
  en: {
    heading: 'Sign-in',
    number: 'Sign-in number',
    noNumber: 'No number',
    state: 'State',
    devices: (count: number) =>
      count ? `Signed in on ${plural(count, 'device')}` : 'Not signed in anywhere',
    noPassword: 'No password set yet',
    codeUntil: (time: string) => `A code is valid until ${time}`,
    issue: 'Issue a sign-in code',
    issueText: 'For a forgotten password or a first sign-in',
    issueQuestion: (name: string) => `Issue a new code for ${name}?`,
    issueWarning:
      'Whoever has the code can enter this account, so call the sign-in number back to give it. Any earlier code stops working.',
    signOut: 'Sign out all devices',
    signOutText: 'For a lost phone',
    signOutQuestion: (name: string) => `Sign ${name} out everywhere?`,
    signOutWarning:
      'The password stays as it is. If someone else may know it, also issue a sign-in code to reset it.',
    signedOut: 'Signed out everywhere',
    changeNumber: 'Change sign-in number',
    newNumber: 'New sign-in number',
    numberChanged: 'Sign-in number changed',
    release: 'Release the number',
    releaseText: 'When it belongs to someone else',
    releaseQuestion: (phone: string) => `Release ${phone}?`,
    releaseWarning:
      'This account is signed out and can no longer sign in. The number’s real owner can then use it.',
    released: 'Number released',
    taken: 'Another account signs in with this number.',
    seeHolder: 'See whose number it is',
    lookUp: 'Help someone sign in',
    lookUpText: 'Find any account by its phone number, applicants’ too',
    eitherNumber: 'Sign-in or contact number',
    find: 'Find the account',
    nobody: 'No account has this number.',
    code: 'Sign-in code',
    codeText: (phone: string) =>
      `In the app, choose Sign in, then “Forgot password, or have a code”, and enter this code with the number ${phone}.`,
    codeOnce: `The code is shown only now. It works once, within ${hours} hours.`,
    copy: 'Copy the message',
    copyFailed: 'Could not copy. Select the code and copy it yourself.',
  },
});
