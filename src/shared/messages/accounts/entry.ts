import { lifetimes, limits } from '../../limits';
import { defineMessages } from '../define';

const shortest = limits.passwordLength.min;
const codeHours = lifetimes.signInCodeHours;

/** Signing in, registering, setting up and changing a password. */
export const accountMessages = defineMessages({
  vi: {
    phone: 'Số điện thoại',
    password: 'Mật khẩu',
    newPassword: 'Mật khẩu mới',
    passwordHint: `Ít nhất ${shortest} ký tự.`,
    signIn: 'Đăng nhập',
    haveCode: 'Quên mật khẩu hoặc có mã đăng nhập',
    noAccount: 'Chưa có tài khoản? Ứng tuyển',
    register: {
      title: 'Tạo tài khoản',
      lead: 'Tạo tài khoản để nộp hồ sơ ứng tuyển và theo dõi từng bước.',
      phoneHint: 'Bạn sẽ đăng nhập bằng số này.',
      consent:
        'Tôi đồng ý để công ty lưu và dùng thông tin của tôi cho việc tuyển dụng và công việc.',
      notice: 'Đọc thông báo về quyền riêng tư',
      taken: 'Số này đã có tài khoản. Hãy đăng nhập, hoặc gọi công ty nếu đó không phải là bạn.',
    },
    code: {
      title: 'Dùng mã đăng nhập',
      lead: `Điều phối viên cấp mã cho người mới và người quên mật khẩu. Mã dùng được một lần, trong ${codeHours} giờ.`,
      label: 'Mã đăng nhập',
      submit: 'Đặt mật khẩu và đăng nhập',
      ask: 'Gọi công ty để xin mã',
      wrong: 'Số điện thoại hoặc mã chưa đúng, hoặc mã đã hết hạn.',
    },
    setUp: {
      title: 'Thiết lập công ty',
      lead: 'Chỉ cần làm một lần. Bạn sẽ là điều phối viên đầu tiên.',
      company: 'Công ty',
      companyName: 'Tên công ty',
      officePhone: 'Điện thoại văn phòng',
      officePhoneHint: 'Điều dưỡng sẽ gọi số này khi cần gấp.',
      you: 'Tài khoản của bạn',
      fullName: 'Họ và tên',
      submit: 'Tạo công ty',
      badLink: 'Đường dẫn thiết lập không dùng được',
      badLinkText:
        'Hãy mở nguyên vẹn đường dẫn mà máy chủ in ra. Nếu công ty đã được thiết lập, hãy đăng nhập.',
    },
    account: {
      signsInWith: (phone: string) => `Đăng nhập bằng số ${phone}`,
      motorbike: 'Chỉ đường xe máy',
      motorbikeText: 'Nút Chỉ đường mở Google Maps',
      changePassword: 'Đổi mật khẩu',
      currentPassword: 'Mật khẩu hiện tại',
      otherDevices: 'Các máy khác của bạn sẽ bị đăng xuất.',
      changed: 'Đã đổi mật khẩu',
      privacy: 'Quyền riêng tư',
      delete: 'Xóa tài khoản',
    },
  },
  en: {
    phone: 'Phone number',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: `At least ${shortest} characters.`,
    signIn: 'Sign in',
    haveCode: 'Forgot password, or have a code',
    noAccount: 'No account yet? Apply',
    register: {
      title: 'Create an account',
      lead: 'Create an account to apply and to follow each step.',
      phoneHint: 'You will sign in with this number.',
      consent: 'I agree that the company may keep and use my details for hiring and for work.',
      notice: 'Read the privacy notice',
      taken: 'This number already has an account. Sign in, or call the office if it is not yours.',
    },
    code: {
      title: 'Use a sign-in code',
      lead: `A coordinator gives codes to newcomers and for forgotten passwords. A code works once, within ${codeHours} hours.`,
      label: 'Sign-in code',
      submit: 'Set password and sign in',
      ask: 'Call the office for a code',
      wrong: 'The phone number or code is wrong, or the code has expired.',
    },
    setUp: {
      title: 'Set up the company',
      lead: 'This is done once. You will be the first coordinator.',
      company: 'Company',
      companyName: 'Company name',
      officePhone: 'Office phone',
      officePhoneHint: 'Nurses call this number when something is urgent.',
      you: 'Your account',
      fullName: 'Full name',
      submit: 'Create the company',
      badLink: 'This set-up link does not work',
      badLinkText:
        'Open the whole link that the server prints. If the company is already set up, sign in.',
    },
    account: {
      signsInWith: (phone: string) => `Signs in with ${phone}`,
      motorbike: 'Motorbike directions',
      motorbikeText: 'Directions opens Google Maps',
      changePassword: 'Change password',
      currentPassword: 'Current password',
      otherDevices: 'Your other devices will be signed out.',
      changed: 'Password changed',
      privacy: 'Privacy',
      delete: 'Delete account',
    },
  },
});
