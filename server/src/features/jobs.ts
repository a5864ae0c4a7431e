import type { Job } from '../job';
import { authJobs } from './auth/jobs';
import { evidenceJobs } from './evidence/jobs';
import { fileJobs } from './files/jobs';
import { notificationJobs } from './notifications/jobs';
import { exportJobs } from './reports/exports/jobs';
import { monitoringJobs } from './monitoring/jobs';
import { timetableJobs } from './timetables/jobs';

export const jobs: Job[] = [
  ...authJobs,
  ...evidenceJobs,
  ...fileJobs,
  ...notificationJobs,
  ...exportJobs,
  ...monitoringJobs,
  ...timetableJobs,
];
