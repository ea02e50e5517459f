import { repeatUrgentAlerts } from '../../alerts/jobs';
import { dailyBackup } from '../backup/daily';
import type { Job } from '../../core/job';
import { sweepPhotos } from '../../photos/jobs';
import { eraseRejectedApplications } from '../privacy/retention';
import { sendPushes } from '../../push/jobs';
import { dropExpiredRecords, withdrawLapsedOffers } from './housekeeping';

export const jobs: readonly Job[] = [
  repeatUrgentAlerts,
  sendPushes,
  sweepPhotos,
  dropExpiredRecords,
  withdrawLapsedOffers,
  eraseRejectedApplications,
  dailyBackup,
];
