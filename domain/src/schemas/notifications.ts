import * as z from 'zod';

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

export const pushContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({ type: notificationTypeSchema, refId: z.string() }),
});

export type PushContent = z.infer<typeof pushContentSchema>;

/** The address of a device at a push service. */
export const pushTargetSchema = z.discriminatedUnion('service', [
  z.object({ service: z.literal('expo'), token: z.string().max(200) }),
  z.object({
    service: z.literal('web'),
    endpoint: z.url().max(2000),
    keys: z.object({ p256dh: z.string().max(200), auth: z.string().max(100) }),
  }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;
