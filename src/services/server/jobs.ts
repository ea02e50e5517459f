import { dailyBackup } from './backup/daily';
import { dropOldNews } from './booking/jobs';
import { repeatUrgentAlerts } from './care/jobs';
import { watchClock } from './core/clock-watch';
import { dropExpiredRecords } from './core/housekeeping';
import type { Job } from './core/job';
import { releaseImportNotices } from './imports/held-notices';
import { withdrawLapsedOffers } from './offers/jobs';
import { sweepPhotos } from './photos/jobs';
import { eraseClosedEnquiries } from './privacy/erase-enquiries';
import { eraseRejectedApplications } from './privacy/retention';
import { sendPushes } from './push/jobs';

export const jobs: readonly Job[] = [
  watchClock,
  repeatUrgentAlerts,
  releaseImportNotices,
  sendPushes,
  sweepPhotos,
  dropExpiredRecords,
  dropOldNews,
  withdrawLapsedOffers,
  eraseRejectedApplications,
  eraseClosedEnquiries,
  dailyBackup,
];
