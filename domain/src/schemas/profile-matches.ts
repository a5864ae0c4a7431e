import * as z from 'zod';

import { idSchema } from './common';
import { classOverlapSchema } from './terms';

const MAX_CANCELLED_CLASS_COUNT = 10_000;

/** A staff profile without a member, and the staff id of the member who may be that person. */
export const profileMatchSchema = z.object({
  profileId: z.guid('Choose a name.').toLowerCase(),
  memberStaffId: z.guid('Choose a member.').toLowerCase(),
});

export const profileMergeBodySchema = profileMatchSchema.extend({
  /** The `cancelledClass` ids of a previous 409 response, which the administrator has accepted. */
  cancelledClassIds: z.array(idSchema).max(MAX_CANCELLED_CLASS_COUNT).default([]),
});

/** The details of a merge's `class_overlap` error. */
export const mergeOverlapsSchema = z.object({ overlaps: z.array(classOverlapSchema) });

export type ProfileMatch = z.infer<typeof profileMatchSchema>;
