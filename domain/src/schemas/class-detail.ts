import type * as z from 'zod';

import { classSessionSchema } from './classes';
import { evidenceRecordsSchema } from './evidence';
import { planRecordsSchema } from './plans';
import { resourceRecordsSchema } from './resources';

export const classDetailSchema = classSessionSchema.extend({
  ...planRecordsSchema.shape,
  ...resourceRecordsSchema.shape,
  ...evidenceRecordsSchema.shape,
});

export type ClassDetail = z.infer<typeof classDetailSchema>;
