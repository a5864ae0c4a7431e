import * as z from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './common';

export const JOIN_CODE_LENGTH = 8;

/** Excludes the look-alike characters 0, O, 1, I and L. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const roleSchema = z.enum(['teacher', 'admin', 'admin_pending']);
export type Role = z.infer<typeof roleSchema>;

function isTimeZoneName(name: string): boolean {
  // Intl accepts ambiguous abbreviations such as IST, which Temporal refuses.
  if (/^(?!UTC|GMT)[A-Z]{3}$/i.test(name)) return false;
  try {
    // Intl also accepts offsets such as +01:00, whose sign PostgreSQL inverts.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const schoolNameSchema = createTextSchema('School name', 2, 80);
export const displayNameSchema = createTextSchema('Name', 1, 80);
export const timeZoneSchema = createTextSchema('Time zone', 1, 64).refine(
  isTimeZoneName,
  'Time zone must be a name such as Africa/Lagos.',
);

export const schoolDetailsSchema = z.object({ name: schoolNameSchema, timeZone: timeZoneSchema });

export const createSchoolBodySchema = schoolDetailsSchema.extend({ displayName: displayNameSchema });

/** A role that a user can ask for and an administrator can give. */
export const assignableRoleSchema = roleSchema.exclude(['admin_pending']);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export const joinSchoolBodySchema = z.object({
  joinCode: createTextSchema('Join code', 1, 64)
    .toUpperCase()
    .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} characters.`),
  role: assignableRoleSchema,
  displayName: displayNameSchema,
});

export const createdSchoolSchema = z.object({
  token: z.string(),
  school: z.object({ id: idSchema, name: z.string(), joinCode: z.string() }),
});

export const schoolSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  /** Null for a teacher. */
  joinCode: z.string().nullable(),
});

export type School = z.infer<typeof schoolSchema>;

export const memberParamsSchema = z.object({ userId: idSchema });

export const memberSchema = z.object({
  userId: idSchema,
  staffId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  joinedAt: timestampSchema,
});

export type Member = z.infer<typeof memberSchema>;

export const memberDetailSchema = memberSchema.extend({
  /** The classes that would need a teacher if the member were removed. */
  futureClassCount: z.number(),
});

export type MemberDetail = z.infer<typeof memberDetailSchema>;

export const profileChangesSchema = z.object({
  displayName: displayNameSchema.optional(),
  notify: z.boolean().optional(),
});

export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const staffProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** `imported` was created by a timetable import and has not joined; `former` left or was removed. */
  status: z.enum(['member', 'imported', 'former']),
});

export type StaffProfile = z.infer<typeof staffProfileSchema>;
