import * as z from 'zod';

import {
  createIdListSchema,
  createBoundarySchema,
  createOptionalTextSchema,
  createTextSchema,
  createTimestampSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { evidenceStatusSchema } from './evidence';
import { planStatusSchema } from './plans';
import { requestStateSchema, resourceCheckStatusSchema, resourceNameSchema } from './resources';

export const MAX_SUBJECT_LENGTH = 60;
export const MAX_GROUP_LENGTH = 40;
export const MAX_ROOM_LENGTH = 60;
export const MAX_REQUIRED_RESOURCE_COUNT = 20;
export const MAX_REPEAT_WEEK_COUNT = 20;
export const MAX_CLASS_HOURS = 8;

export const classSessionSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  teacherId: idSchema,
  teacherName: z.string(),
  substituteTeacherId: idSchema.nullable(),
  substituteTeacherName: z.string().nullable(),
  subject: z.string(),
  group: z.string(),
  room: z.string().nullable(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  requiredResources: z.array(z.string()),
  planStatus: planStatusSchema,
  planDueAt: timestampSchema,
  firstPlanUploadedAt: timestampSchema.nullable(),
  resourceCheck: resourceCheckStatusSchema,
  /** The state of each resource request of the class. */
  requestStates: z.array(requestStateSchema),
  evidenceStatus: evidenceStatusSchema,
  cancelled: z.boolean(),
  notTaughtReason: z.string().nullable(),
  seriesId: idSchema.nullable(),
  revision: z.int(),
  updatedAt: timestampSchema,
});

export type ClassSession = z.infer<typeof classSessionSchema>;

export const teacherIdSchema = z.guid('Choose a teacher.').toLowerCase();

const classFieldsSchema = z.object({
  teacherId: teacherIdSchema,
  subject: createTextSchema('Subject', 1, MAX_SUBJECT_LENGTH),
  group: createTextSchema('Group', 1, MAX_GROUP_LENGTH),
  room: createOptionalTextSchema('Room', MAX_ROOM_LENGTH),
  startAt: createTimestampSchema('Start'),
  endAt: createTimestampSchema('End'),
  requiredResources: z
    .array(resourceNameSchema)
    .max(
      MAX_REQUIRED_RESOURCE_COUNT,
      `A class can have up to ${MAX_REQUIRED_RESOURCE_COUNT} required resources.`,
    )
    .nullish()
    .transform((names) => names ?? []),
});

export type ClassFields = z.output<typeof classFieldsSchema>;

function checkClassDuration(
  { startAt, endAt }: { startAt: string; endAt: string },
  context: z.RefinementCtx,
): void {
  const durationHours = (Date.parse(endAt) - Date.parse(startAt)) / 3_600_000;
  if (durationHours <= 0) {
    context.addIssue({ code: 'custom', path: ['endAt'], message: 'End must be after start.' });
  } else if (durationHours > MAX_CLASS_HOURS) {
    const message = `End must be within ${MAX_CLASS_HOURS} hours of start.`;
    context.addIssue({ code: 'custom', path: ['endAt'], message });
  }
}

const repeatError = `Repeat must be between 1 and ${MAX_REPEAT_WEEK_COUNT} weeks.`;

export const createClassBodySchema = classFieldsSchema
  .extend({
    /** Includes the first class. */
    repeatWeekCount: z
      .int(repeatError)
      .min(1)
      .max(MAX_REPEAT_WEEK_COUNT)
      .nullish()
      .transform((weekCount) => weekCount ?? 1),
  })
  .superRefine(checkClassDuration);

export const updateClassBodySchema = classFieldsSchema
  .extend({
    /** The revision that the editor saw. */
    revision: z.int('revision must be a whole number.'),
    /** `following` also applies the changed fields to the later classes of the series. */
    scope: z.enum(['class', 'following']).default('class'),
  })
  .superRefine(checkClassDuration);

export const classListQuerySchema = pageQuerySchema.extend({
  from: createBoundarySchema('From'),
  to: createBoundarySchema('To'),
  /** Selects the classes that this person teaches or substitutes in. */
  teacherId: idSchema.optional(),
  /** Separated by commas. Selects only these classes. */
  classIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(createIdListSchema('classes'))
    .optional(),
});

export const suggestionsSchema = z.object({
  subjects: z.array(z.string()),
  groups: z.array(z.string()),
  rooms: z.array(z.string()),
  resources: z.array(z.string()),
});

export type Suggestions = z.infer<typeof suggestionsSchema>;
