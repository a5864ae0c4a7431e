import type { Job } from '../../../job';

export const exportJobs: Job[] = [];
