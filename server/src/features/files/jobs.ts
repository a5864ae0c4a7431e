import type { Job } from '../../job';
import { deleteFileBytesJob, expireUploadsJob } from './cleanup';
import { renderPreviewJob } from './preview';

export const fileJobs: Job[] = [renderPreviewJob, deleteFileBytesJob, expireUploadsJob];
