import type { Job } from '../core/job';

export const pushJobs: Job[] = [];
