import { defineMessages, plural } from '../define';

export interface NoticeFacts {
  company: string;
  rejectedDays: number;
  backupDays: number;
  checkLocation: boolean;
}

export const privacyMessages = defineMessages({
  vi: {
    title: 'Thông báo quyền riêng tư',
    sections: ({ company, rejectedDays, backupDays, checkLocation }: NoticeFacts) => [
      {
        heading: 'Ai giữ dữ liệu của bạn',
        points: [
          `${company} dùng ứng dụng này để tuyển điều dưỡng, xếp lịch và ghi nhận các ca chăm sóc. Ứng dụng không có quảng cáo, không theo dõi vị trí và không bán dữ liệu.`,
        ],
      },
      {
        heading: 'Chúng tôi lưu những gì',
        points: [
          'Ứng viên: họ tên, ngày sinh, số điện thoại, khu vực, bằng cấp và ảnh bằng, kinh nghiệm, lời giới thiệu.',
          'Điều dưỡng: hồ sơ, ảnh đại diện, ngày nghỉ, các ca đã làm và giờ bắt đầu, kết thúc.',
          checkLocation
            ? 'Vị trí: khi điều dưỡng bấm Bắt đầu và Hoàn thành, ứng dụng lấy vị trí một lần nếu được cho phép. Chỉ khoảng cách tới nhà khách và sai số được lưu, không lưu vị trí. Điều dưỡng cũng có thể tự lưu ghim nhà khách.'
            : 'Vị trí: chỉ được lấy khi điều dưỡng tự lưu ghim nhà khách.',
          'Gia đình: tên, số điện thoại, địa chỉ, ghi chú, chỉ số sức khỏe và ảnh của từng ca. Đây là dữ liệu cá nhân nhạy cảm, chỉ được lưu khi gia đình đồng ý.',
        ],
      },
      {
        heading: 'Ai xem được',
        points: [
          'Hồ sơ ứng tuyển: chỉ bạn và điều phối viên.',
          'Thông tin gia đình: điều phối viên và điều dưỡng phụ trách. Điều dưỡng làm thay xem được đến 7 ngày sau ca cuối của mình.',
          'Thông báo đẩy đi qua Google Firebase và không chứa tên, số điện thoại hay địa chỉ. Khi bấm “Chỉ đường”, địa chỉ được gửi cho Apple Maps hoặc Google Maps.',
        ],
      },
      {
        heading: 'Lưu trong bao lâu',
        points: [
          `Hồ sơ không trúng tuyển được xóa sau ${rejectedDays} ngày.`,
          'Dữ liệu khác được giữ cho đến khi bạn hoặc gia đình yêu cầu xóa. Sau khi xóa, chỉ còn số ca và giờ làm, không kèm tên.',
          backupDays > 0
            ? `Dữ liệu đã xóa còn trong bản sao lưu hằng ngày tối đa ${backupDays} ngày.`
            : 'Ứng dụng không tự sao lưu. Hãy hỏi công ty về thời hạn giữ bản sao lưu.',
        ],
      },
      {
        heading: 'Quyền của bạn',
        points: [
          'Bạn có thể xem, sửa, xin bản sao dữ liệu, rút lại sự đồng ý hoặc yêu cầu xóa bất cứ lúc nào. Gia đình vui lòng gọi công ty.',
        ],
      },
    ],
    callOffice: 'Gọi công ty',
  },
  en: {
    title: 'Privacy notice',
    sections: ({ company, rejectedDays, backupDays, checkLocation }) => [
      {
        heading: 'Who holds your data',
        points: [
          `${company} uses this app to hire nurses, schedule visits and record care. The app has no advertising, does not track your location and sells no data.`,
        ],
      },
      {
        heading: 'What we keep',
        points: [
          'Applicants: name, date of birth, phone, district, qualification and its image, experience and statement.',
          'Nurses: profile, photo, days off, and the visits done with their start and end times.',
          checkLocation
            ? 'Location: if a nurse allows it, the app takes it once at Start and once at Complete. Only her distance from the door and its accuracy are kept, never her position. She may also choose to save a door’s pin.'
            : 'Location: it is taken only when a nurse chooses to save a door’s pin.',
          'Families: names, phone, address, notes, and each visit’s readings and photo. This is sensitive personal data, kept only with the family’s consent.',
        ],
      },
      {
        heading: 'Who can see it',
        points: [
          'An application: only you and the coordinators.',
          'A family’s record: the coordinators and the family’s nurse. A substitute sees it until 7 days after her last visit there.',
          'Push messages pass through Google Firebase and hold no name, phone or address. Tapping Directions sends the address to Apple Maps or Google Maps.',
        ],
      },
      {
        heading: 'How long we keep it',
        points: [
          `An application that was not accepted is erased after ${plural(rejectedDays, 'day')}.`,
          'Other data stays until you or the family ask for its erasure. After that, only the number and hours of visits remain, with no name.',
          backupDays > 0
            ? `Erased data stays in the daily backups for up to ${plural(backupDays, 'day')}.`
            : 'The app makes no backups by itself. Ask the company how long it keeps its own.',
        ],
      },
      {
        heading: 'Your rights',
        points: [
          'You may see, correct or get a copy of your data, withdraw your consent or ask for erasure at any time. Families should call the office.',
        ],
      },
    ],
    callOffice: 'Call the office',
  },
});
