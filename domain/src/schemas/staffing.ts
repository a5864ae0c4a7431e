import * as z from 'zod';

import { MAX_GROUP_LENGTH, MAX_SUBJECT_LENGTH, teacherIdSchema } from './classes';
import {
  createIdListSchema,
  createTextSchema,
  createTimestampSchema,
  idSchema,
  MAX_BULK_ITEM_COUNT,
  timestampSchema,
} from './common';

const MAX_SUBSTITUTION_CLASS_COUNT = 50;

/** A course is one subject taught to one group. */
const courseSchema = z.object({
  subject: createTextSchema('Subject', 1, MAX_SUBJECT_LENGTH),
  group: createTextSchema('Group', 1, MAX_GROUP_LENGTH),
});

export type Course = z.infer<typeof courseSchema>;

const teacherRangeSchema = z
  .object({
    teacherId: teacherIdSchema,
    from: createTimestampSchema('First day'),
    /** Absent for no upper limit. */
    to: createTimestampSchema('Last day').optional(),
  })
  .refine(({ from, to }) => to === undefined || from < to, {
    path: ['to'],
    error: 'Last day must not be before first day.',
  });

export const classSelectionSchema = teacherRangeSchema.safeExtend({
  /** Absent for all courses. */
  courses: z.array(courseSchema).max(MAX_BULK_ITEM_COUNT).optional(),
});

export type ClassSelection = z.output<typeof classSelectionSchema>;

export const reassignmentBodySchema = classSelectionSchema.safeExtend({ newTeacherId: teacherIdSchema });

export const courseCountQuerySchema = teacherRangeSchema.safeExtend({
  action: z.enum(['cancel', 'reassign']),
});

export type SelectionAction = z.output<typeof courseCountQuerySchema>['action'];

export const courseCountSchema = z.object({ subject: z.string(), group: z.string(), classCount: z.int() });

export type CourseCount = z.infer<typeof courseCountSchema>;

/** A former member of staff and their future classes. */
export const vacancySchema = z.object({
  teacherId: idSchema,
  displayName: z.string(),
  classCount: z.int(),
  firstStartAt: timestampSchema,
});

export type Vacancy = z.infer<typeof vacancySchema>;

const substitutionClassIdsSchema = createIdListSchema('classes', MAX_SUBSTITUTION_CLASS_COUNT);

export const freeStaffQuerySchema = z.object({
  /** Separated by commas. */
  classIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(substitutionClassIdsSchema),
});

export const substitutionBodySchema = z.object({
  classIds: substitutionClassIdsSchema,
  /** Null ends the substitution. */
  substituteTeacherId: teacherIdSchema.nullable(),
});
