import * as z from 'zod';

import { createTextSchema, idSchema } from './common';

export const JOIN_CODE_LENGTH = 8;

/** Excludes the look-alike characters 0, O, 1, I and L. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const roleSchema = z.enum(['teacher', 'admin', 'admin_pending']);
export type Role = z.infer<typeof roleSchema>;

function isTimeZoneName(name: string): boolean {
  try {
    // Intl also accepts offsets such as +01:00, whose sign PostgreSQL inverts.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const schoolNameSchema = createTextSchema('School name', 2, 80);
export const displayNameSchema = createTextSchema('Name', 1, 80);
export const timeZoneSchema = createTextSchema('Time zone', 1, 64).refine(
  isTimeZoneName,
  'Time zone must be a name such as Africa/Lagos.',
);

export const createSchoolBodySchema = z.object({
  name: schoolNameSchema,
  timeZone: timeZoneSchema,
  displayName: displayNameSchema,
});

export const joinSchoolBodySchema = z.object({
  joinCode: createTextSchema('Join code', 1, 64)
    .toUpperCase()
    .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} characters.`),
  role: z.enum(['teacher', 'admin']),
  displayName: displayNameSchema,
});

export const createdSchoolSchema = z.object({
  token: z.string(),
  school: z.object({ id: idSchema, name: z.string(), joinCode: z.string() }),
});

export const staffProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** `imported` was created by a timetable import and has not joined; `former` left or was removed. */
  status: z.enum(['member', 'imported', 'former']),
});

export type StaffProfile = z.infer<typeof staffProfileSchema>;
