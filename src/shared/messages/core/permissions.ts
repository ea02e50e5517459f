import { defineMessages } from '../define';

export const permissionMessages = defineMessages({
  vi: {
    openSettings: 'Mở cài đặt',
    inBrowser: 'Hãy bấm biểu tượng bên trái thanh địa chỉ, mở cài đặt trang web và chọn Cho phép.',
  },
  en: {
    openSettings: 'Open settings',
    inBrowser:
      'Tap the icon to the left of the address bar, open the site settings and choose Allow.',
  },
});
