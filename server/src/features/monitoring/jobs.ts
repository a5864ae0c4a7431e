import type { Job } from '../../job';

export const systemJobs: Job[] = [];
