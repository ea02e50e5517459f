import { alertJobs } from '../../alerts/jobs';
import { dailyBackup } from '../backup/daily';
import type { Job } from '../../core/job';
import { photoJobs } from '../../photos/jobs';
import { eraseRejectedApplications } from '../privacy/retention';
import { pushJobs } from '../../push/jobs';
import { dropExpiredRecords, withdrawLapsedOffers } from './housekeeping';

export const jobs: readonly Job[] = [
  ...alertJobs,
  ...pushJobs,
  ...photoJobs,
  dropExpiredRecords,
  withdrawLapsedOffers,
  eraseRejectedApplications,
  dailyBackup,
];
