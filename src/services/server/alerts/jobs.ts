import type { Job } from '../core/job';

export const alertJobs: Job[] = [];
