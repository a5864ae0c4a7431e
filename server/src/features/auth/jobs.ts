import type { Job } from '../../job';

export const authJobs: Job[] = [];
