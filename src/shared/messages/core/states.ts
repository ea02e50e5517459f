import { defineMessages } from '../define';

/** Loading, failing and being offline. */
export const stateMessages = defineMessages({
  vi: {
    loading: 'Đang tải…',
    offline: 'Không có mạng',
    offlineHint: 'Màn hình này sẽ tự tải khi có mạng trở lại.',
    loadFailed: 'Chưa tải được',
    notFound: 'Không tìm thấy',
    refreshFailed: 'Chưa cập nhật được. Thông tin bên dưới có thể đã cũ.',
    noConnection: 'Không có kết nối. Hãy kiểm tra mạng rồi thử lại.',
    cutOff:
      'Tệp chưa tới máy chủ. Nếu gửi lại vẫn không được, có thể tệp lớn hơn mức máy chủ nhận.',
    noAnswer: 'Máy chủ chưa trả lời. Hãy thử lại sau giây lát.',
    storageFull: 'Máy đã hết bộ nhớ nên chưa lưu được. Hãy xóa bớt ảnh hoặc ứng dụng rồi thử lại.',
    unexpected: 'Có lỗi xảy ra. Hãy thử lại.',
    screenFailed: 'Chưa mở được màn hình này. Hãy kiểm tra mạng.',
  },
  en: {
    loading: 'Loading…',
    offline: 'You are offline',
    offlineHint: 'This screen will load by itself once you are back online.',
    loadFailed: 'Could not load',
    notFound: 'Not found',
    refreshFailed: 'Could not refresh. What you see may be out of date.',
    noConnection: 'No connection. Check your network and try again.',
    cutOff:
      'The file did not reach the server. If it fails again, it may be larger than the server accepts.',
    noAnswer: 'The server did not answer. Try again in a moment.',
    storageFull: 'This phone is full, so nothing was saved. Free some space and try again.',
    unexpected: 'Something went wrong. Try again.',
    screenFailed: 'Could not open that screen. Check your network.',
  },
});
