import type { Job } from '../../job';

export const evidenceJobs: Job[] = [];
