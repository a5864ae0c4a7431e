import * as z from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './common';

/** Counting stops here, so that its cost does not grow with an administrator's unread list. */
export const MAX_UNREAD_COUNT = 100;
const MAX_NOTIFIED_SUBJECT_COUNT = 500;

export const notificationTypeSchema = z.enum([
  'plan_submitted',
  'query',
  'approved',
  'reply',
  'resource_requested',
  'resource_updated',
  'evidence_received',
  'evidence_more',
  'schedule_changed',
  'timetable_changed',
  'class_not_taught',
  'member_joined',
  'admin_requested',
  'admin_approved',
  'reminder',
]);

export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** What a `schedule_changed` or `resource_updated` notification reports. */
const notificationChangeSchema = z.enum([
  'added',
  'edited',
  'cancelled',
  'deleted',
  'restored',
  'substituted',
  'substitution_ended',
  'removed',
  'Acknowledged',
  'Provisioned',
  'Declined',
]);

export type NotificationChange = z.infer<typeof notificationChangeSchema>;

/** The facts at the time of the event. The class fields are those of the earliest of `classCount` classes. */
const notificationDetailsSchema = z
  .object({
    subject: z.string(),
    group: z.string(),
    startAt: timestampSchema,
    classCount: z.int(),
    change: notificationChangeSchema,
    personName: z.string(),
    /** The number of To do items of each kind, in a daily reminder. */
    toDoCounts: z.record(z.string(), z.int()),
  })
  .partial();

export type NotificationDetails = z.infer<typeof notificationDetailsSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: notificationTypeSchema,
  refId: idSchema,
  details: notificationDetailsSchema,
  read: z.boolean(),
  createdAt: timestampSchema,
});

export type Notification = z.infer<typeof notificationSchema>;

/** The kinds of work that an administrator can choose to be notified of. */
export const workKindSchema = z.enum(['plans', 'resources', 'evidence', 'missed_lessons', 'members']);

export type WorkKind = z.infer<typeof workKindSchema>;

export const notificationPreferencesSchema = z.object({
  kinds: z.array(workKindSchema).max(workKindSchema.options.length),
  /** Null selects every subject, including those added later. */
  subjects: z
    .array(createTextSchema('Subject', 1, 60))
    .min(1, 'Choose at least one subject.')
    .max(MAX_NOTIFIED_SUBJECT_COUNT, `Choose up to ${MAX_NOTIFIED_SUBJECT_COUNT} subjects.`)
    .nullable(),
});

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const pushDataSchema = z.object({
  type: notificationTypeSchema,
  refId: idSchema,
  /** The screen that a tap opens. */
  path: z.string().regex(/^\/[a-z]/),
  /** Absent from a message that combines several notifications. */
  notificationId: idSchema.optional(),
});

export type PushData = z.infer<typeof pushDataSchema>;

export const pushContentSchema = z.object({ title: z.string(), body: z.string(), data: pushDataSchema });

export type PushContent = z.infer<typeof pushContentSchema>;

/** The address of a device at a push service. */
export const pushTargetSchema = z.discriminatedUnion('service', [
  z.object({
    service: z.literal('expo'),
    token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,150}\]$/, 'token is not an Expo push token.'),
  }),
  z.object({
    service: z.literal('web'),
    endpoint: z.url().regex(/^[!-~]{1,2000}$/, 'endpoint must have at most 2000 ASCII characters.'),
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/, 'p256dh must be 65 bytes in base64url.'),
      auth: z.string().regex(/^[\w-]{22}(==)?$/, 'auth must be 16 bytes in base64url.'),
    }),
  }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;

/** The push services that the server is configured for. */
export const pushServicesSchema = z.object({
  isExpoEnabled: z.boolean(),
  vapidPublicKey: z.string().nullable(),
});

export type PushServices = z.infer<typeof pushServicesSchema>;
