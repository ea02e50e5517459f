import type { CustomerStatus } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import type { IconName } from './icons';

/** The class `tone-red` sets `--tone` and `--tone-soft` for an element and all inside it. */
export type Tone = 'teal' | 'blue' | 'amber' | 'green' | 'red' | 'grey';

export interface Look {
  tone: Tone;
  icon: IconName;
}

const unknownLook: Look = { tone: 'grey', icon: 'help' };

const sessionLooks: Record<SessionStatus, Look> = {
  scheduled: { tone: 'blue', icon: 'time' },
  in_progress: { tone: 'amber', icon: 'play' },
  completed: { tone: 'green', icon: 'check' },
  missed: { tone: 'red', icon: 'alert' },
  cancelled: { tone: 'grey', icon: 'close' },
};

const customerLooks: Record<CustomerStatus, Look> = {
  open: { tone: 'amber', icon: 'hourglass' },
  active: { tone: 'blue', icon: 'heart' },
  finished: { tone: 'green', icon: 'check' },
  cancelled: { tone: 'grey', icon: 'close' },
};

const serviceIcons: Record<ServiceType, IconName> = {
  newborn_bath: 'water',
  postpartum_care: 'heart',
  duct_clearing: 'flower',
  baby_hydro_swim: 'buoy',
  hospital_patient: 'bed',
  elderly_care: 'home',
  cancer_care: 'ribbon',
};

export function sessionLook(status: SessionStatus): Look {
  return sessionLooks[status] ?? unknownLook;
}

export function customerLook(status: CustomerStatus): Look {
  return customerLooks[status] ?? unknownLook;
}

export function serviceIcon(service: ServiceType): IconName {
  return serviceIcons[service] ?? 'medkit';
}
