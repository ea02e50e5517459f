import type { Role } from '#types/accounts/account';
import type { CustomerStatus } from '#types/customers/customer';
import type { Kit, ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import { defineMessages } from '../define';

interface Terms {
  services: Record<ServiceType, string>;
  shortServices: Record<ServiceType, string>;
  kits: Record<Kit, string>;
  roles: Record<Role, string>;
  sessionStatuses: Record<SessionStatus, string>;
  customerStatuses: Record<CustomerStatus, string>;
  /** For a value that a newer server knows and this build does not. */
  unknown: string;
}

/** The trade's words. */
export const termMessages = defineMessages<Terms>({
  vi: {
    services: {
      newborn_bath: 'Tắm bé tại nhà',
      postpartum_care: 'Chăm sóc mẹ sau sinh',
      duct_clearing: 'Thông tắc tia sữa',
      baby_hydro_swim: 'Bơi thủy liệu',
      hospital_patient: 'Chăm sóc bệnh nhân tại bệnh viện',
      elderly_care: 'Chăm sóc người cao tuổi tại nhà',
      cancer_care: 'Chăm sóc bệnh nhân ung thư tại nhà',
    },
    shortServices: {
      newborn_bath: 'Tắm bé',
      postpartum_care: 'Chăm mẹ',
      duct_clearing: 'Thông tia sữa',
      baby_hydro_swim: 'Bơi thủy liệu',
      hospital_patient: 'Chăm tại viện',
      elderly_care: 'Người cao tuổi',
      cancer_care: 'Bệnh nhân ung thư',
    },
    kits: {
      bathing: 'Bộ dụng cụ tắm bé',
      postpartum: 'Bộ dụng cụ chăm sóc sau sinh',
      duct_clearing: 'Bộ dụng cụ thông tắc tia sữa',
    },
    roles: { applicant: 'Ứng viên', nurse: 'Điều dưỡng', coordinator: 'Điều phối viên' },
    sessionStatuses: {
      scheduled: 'Đã lên lịch',
      in_progress: 'Đang thực hiện',
      completed: 'Đã hoàn thành',
      missed: 'Không thực hiện được',
      cancelled: 'Đã hủy',
    },
    customerStatuses: {
      open: 'Chờ nhận',
      active: 'Đang chăm sóc',
      finished: 'Đã kết thúc',
      cancelled: 'Đã hủy',
    },
    unknown: 'Khác',
  },
  en: {
    services: {
      newborn_bath: 'Newborn bathing at home',
      postpartum_care: 'Postpartum care for the mother',
      duct_clearing: 'Clearing blocked milk ducts',
      baby_hydro_swim: 'Baby hydrotherapy swimming',
      hospital_patient: 'Patient care in hospital',
      elderly_care: 'Elderly care at home',
      cancer_care: 'Cancer care at home',
    },
    shortServices: {
      newborn_bath: 'Baby bath',
      postpartum_care: 'Mother care',
      duct_clearing: 'Duct clearing',
      baby_hydro_swim: 'Baby swim',
      hospital_patient: 'Hospital care',
      elderly_care: 'Elderly care',
      cancer_care: 'Cancer care',
    },
    kits: {
      bathing: 'Baby bathing kit',
      postpartum: 'Postpartum care kit',
      duct_clearing: 'Duct-clearing kit',
    },
    roles: { applicant: 'Applicant', nurse: 'Nurse', coordinator: 'Coordinator' },
    sessionStatuses: {
      scheduled: 'Scheduled',
      in_progress: 'In progress',
      completed: 'Completed',
      missed: 'Missed',
      cancelled: 'Cancelled',
    },
    customerStatuses: {
      open: 'Open',
      active: 'Active',
      finished: 'Finished',
      cancelled: 'Cancelled',
    },
    unknown: 'Other',
  },
});
