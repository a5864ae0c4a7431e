import type { Job } from '../../job';

export const fileJobs: Job[] = [];
