import type { Job } from '../core/job';

export const photoJobs: Job[] = [];
