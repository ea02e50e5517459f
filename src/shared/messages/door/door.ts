import { defineMessages } from '../define';

export const doorMessages = defineMessages({
  vi: {
    explainHeading: 'Cho phép lấy vị trí khi bấm?',
    explainText:
      'Công ty xác nhận ca bằng vị trí. Ứng dụng chỉ lấy vị trí một lần khi bạn bấm Bắt đầu và Hoàn thành. Công ty chỉ lưu khoảng cách tới nhà khách, không lưu vị trí của bạn. Từ chối thì ca vẫn được ghi như thường.',
    allow: 'Cho phép',
    notNow: 'Để sau',
    heading: 'Vị trí nhà',
    hint: 'Lưu ghim và mốc nhận biết cho người đến sau',
    landmark: 'Mốc nhận biết',
    landmarkExample: 'Cổng xanh, qua tiệm thuốc 20 m',
    noPin: 'Nhà này chưa có ghim. Khi đang đứng ở cửa, bạn có thể lưu vị trí của mình làm ghim.',
    hasPin: 'Nhà này đã có ghim. Nếu ghim sai, hãy đứng ở cửa và gửi ghim mới để công ty duyệt.',
    takePin: 'Tôi đang ở cửa: lấy vị trí',
    taken: (metres: number) => `Đã lấy vị trí, sai số ${metres} m.`,
    tooRough: (metres: number) => `Vị trí còn lệch tới ${metres} m. Hãy ra chỗ thoáng rồi lấy lại.`,
    noFix: 'Không lấy được vị trí',
    noFixNeed: 'Hãy bật định vị và cho ứng dụng dùng vị trí.',
    saved: 'Đã lưu vị trí nhà',
    proposed: 'Đã lưu. Ghim mới chờ công ty duyệt',
    checkLocation: 'Lấy vị trí khi điều dưỡng bắt đầu và hoàn thành ca',
    checkLocationHint:
      'Chỉ lưu khoảng cách tới nhà khách. Ca bấm ở xa sẽ vào danh sách cần xem lại, và không bị chặn.',
  },
  en: {
    explainHeading: 'Share your location at a tap?',
    explainText:
      'The company confirms sessions by location. The app takes it once when you tap Start and once at Complete. The office keeps only your distance from the door, never where you were. If you refuse, the session is recorded as usual.',
    allow: 'Allow',
    notNow: 'Not now',
    heading: 'Finding the door',
    hint: 'Save its pin and a landmark for the next nurse',
    landmark: 'Landmark',
    landmarkExample: 'Green gate, 20 m past the pharmacy',
    noPin:
      'This door has no pin yet. While you stand at it, you can save your position as its pin.',
    hasPin: 'This door has a pin. If it is wrong, stand at the door and send the office a new one.',
    takePin: 'I am at the door: take its position',
    taken: (metres) => `Position taken, to within ${metres} m.`,
    tooRough: (metres) => `It may be ${metres} m off. Step into the open and try again.`,
    noFix: 'No position',
    noFixNeed: 'Switch location on, and let the app use it.',
    saved: 'The door is saved',
    proposed: 'Saved. The new pin waits for the office',
    checkLocation: 'Take a nurse’s location at Start and Complete',
    checkLocationHint:
      'Only her distance from the door is kept. A tap from far away is listed for a second look, and never blocked.',
  },
});
