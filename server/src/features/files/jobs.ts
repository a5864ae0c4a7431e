import type { Job } from '../../job';
import { deleteFileBytesJob, expireUploadsJob } from './cleanup';
import { renderPreviewJob, resumePreviewsJob } from './preview';

export const fileJobs: Job[] = [renderPreviewJob, resumePreviewsJob, deleteFileBytesJob, expireUploadsJob];
