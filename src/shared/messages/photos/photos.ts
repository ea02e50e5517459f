import { defineMessages } from '../define';

export const photoMessages = defineMessages({
  vi: {
    take: 'Chụp ảnh',
    retake: 'Chụp lại',
    choose: 'Chọn ảnh',
    chooseOther: 'Đổi ảnh',
    remove: 'Bỏ ảnh',
    enlarge: (name: string) => `Xem lớn: ${name}`,
    zoomIn: 'Phóng to',
    zoomOut: 'Thu nhỏ',
    rotate: 'Xoay ảnh',
    loadFailed: 'Chưa tải được ảnh',
    uploading: 'Đang gửi ảnh…',
    uploadFailed: 'Ảnh chưa gửi được',
    faults: {
      camera_denied: 'Ứng dụng chưa được phép dùng máy ảnh',
      gallery_denied: 'Ứng dụng chưa được phép mở thư viện ảnh',
      no_camera: 'Không mở được máy ảnh trên thiết bị này. Hãy chọn một ảnh có sẵn.',
      failed: 'Chưa lấy được ảnh. Hãy thử lại.',
    },
    needs: {
      degree: 'Công ty cần ảnh bằng cấp để xét hồ sơ của bạn.',
      session: 'Ứng dụng cần quyền này để thêm ảnh vào báo cáo ca.',
      profile: 'Ứng dụng cần quyền này để đặt ảnh đại diện của bạn.',
    },
  },
  en: {
    take: 'Take photo',
    retake: 'Retake',
    choose: 'Pick photo',
    chooseOther: 'Change',
    remove: 'Remove the photo',
    enlarge: (name: string) => `Enlarge: ${name}`,
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    rotate: 'Rotate',
    loadFailed: 'Could not load the photo',
    uploading: 'Sending the photo…',
    uploadFailed: 'The photo has not been sent',
    faults: {
      camera_denied: 'The app is not allowed to use the camera',
      gallery_denied: 'The app is not allowed to open your photos',
      no_camera: 'No camera could be opened on this device. Choose a photo instead.',
      failed: 'Could not get the photo. Try again.',
    },
    needs: {
      degree: 'The company needs a photo of your degree to review your application.',
      session: 'The app needs this to add a photo to the session’s report.',
      profile: 'The app needs this to set your profile photo.',
    },
  },
});
