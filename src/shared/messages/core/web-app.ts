import { defineMessages } from '../define';

/** Updating and installing the web app. */
export const webAppMessages = defineMessages({
  vi: {
    updateReady: 'Đã có bản mới của ứng dụng.',
    update: 'Cập nhật',
    installHint: 'Thêm ứng dụng vào màn hình chính để mở nhanh, kể cả khi không có mạng.',
    install: 'Cài ứng dụng',
  },
  en: {
    updateReady: 'A new version of the app is ready.',
    update: 'Update',
    installHint: 'Add the app to your home screen to open it quickly, with or without a signal.',
    install: 'Install the app',
  },
});
