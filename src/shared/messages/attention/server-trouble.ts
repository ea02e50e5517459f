import type { ServerTrouble } from '#types/attention/server-trouble';
import { defineMessages } from '../define';

interface TroubleMessages {
  titles: Record<ServerTrouble, string>;
  /** What it means for the company, and what to ask for. */
  advice: Record<ServerTrouble, string>;
  since: (time: string) => string;
  lastBackup: (time: string) => string;
  free: (gigabytes: string) => string;
  full: string;
  reference: (reference: string) => string;
}

export const serverTroubleMessages = defineMessages<TroubleMessages>({
  vi: {
    titles: {
      disk_low: 'Ổ đĩa máy chủ sắp đầy',
      backup_foreign: 'Không sao lưu được: thư mục đang chứa dữ liệu khác',
      backup_no_room: 'Không sao lưu được: hết chỗ trống',
      backup_failed: 'Sao lưu bị lỗi',
      backup_overdue: 'Đã hơn một ngày chưa sao lưu',
      backup_disk_low: 'Ổ đĩa sao lưu sắp đầy',
      pushes_failing: 'Thông báo không tới được điện thoại',
      job_stuck: 'Một việc tự động của máy chủ bị kẹt',
    },
    advice: {
      disk_low: 'Khi đầy sẽ không lưu được gì nữa. Hãy nhờ người quản trị máy chủ tăng dung lượng.',
      backup_foreign: 'Có thể máy chủ đang mở nhầm dữ liệu. Hãy gọi ngay người quản trị máy chủ.',
      backup_no_room:
        'Dữ liệu mới chưa có bản dự phòng. Hãy nhờ người quản trị máy chủ tăng dung lượng.',
      backup_failed:
        'Dữ liệu mới chưa có bản dự phòng. Nếu sau một giờ vẫn còn, hãy báo người quản trị máy chủ.',
      backup_overdue:
        'Dữ liệu mới chưa có bản dự phòng. Hãy nhờ người quản trị khởi động lại máy chủ.',
      backup_disk_low:
        'Khi đầy sẽ không sao lưu được nữa. Hãy nhờ người quản trị máy chủ tăng dung lượng.',
      pushes_failing:
        'Việc gấp hãy gọi điện. Nhờ người quản trị máy chủ kiểm tra mạng và khóa Firebase.',
      job_stuck:
        'Thông báo hoặc việc dọn dẹp có thể bị chậm. Hãy nhờ người quản trị khởi động lại máy chủ.',
    },
    since: (time) => `Từ ${time}`,
    lastBackup: (time) => `Bản gần nhất: ${time}`,
    free: (gigabytes) => `Còn trống ${gigabytes} GB`,
    full: 'Gần như không còn chỗ trống',
    reference: (reference) => `Mã để báo: ${reference}`,
  },
  en: {
    titles: {
      disk_low: 'The server’s disk is nearly full',
      backup_foreign: 'No backup: its folder holds other data',
      backup_no_room: 'No backup: there is no room',
      backup_failed: 'The backup failed',
      backup_overdue: 'No backup for over a day',
      backup_disk_low: 'The backup disk is nearly full',
      pushes_failing: 'Notifications are not reaching phones',
      job_stuck: 'One of the server’s own jobs is stuck',
    },
    advice: {
      disk_low:
        'Once it is full, nothing can be saved. Ask whoever runs the server for a larger disk.',
      backup_foreign: 'The server may have opened the wrong data. Call whoever runs it now.',
      backup_no_room:
        'New records have no spare copy. Ask whoever runs the server for a larger disk.',
      backup_failed:
        'New records have no spare copy. If this is still here in an hour, tell whoever runs the server.',
      backup_overdue: 'New records have no spare copy. Ask whoever runs the server to restart it.',
      backup_disk_low:
        'Once it is full, backups stop. Ask whoever runs the server for a larger disk.',
      pushes_failing:
        'Phone people about anything urgent. Ask whoever runs the server to check its network and Firebase key.',
      job_stuck:
        'Notifications or clean-up may be late. Ask whoever runs the server to restart it.',
    },
    since: (time) => `Since ${time}`,
    lastBackup: (time) => `Last one: ${time}`,
    free: (gigabytes) => `${gigabytes} GB free`,
    full: 'Almost no room is left',
    reference: (reference) => `Quote: ${reference}`,
  },
});
