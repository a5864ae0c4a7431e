import * as z from 'zod';

import { idSchema } from './schemas/common';
import { pushContentSchema } from './schemas/notifications';

/** A write that changes more classes publishes `schedule_changed`, which lists no ids. */
export const MAX_EVENT_CLASS_COUNT = 50;

export const WEBSOCKET_CLOSE_CODES = { serviceRestart: 1012, sessionEnded: 4401 } as const;

/** The server sends `heartbeat` at this interval, so that a client can detect a dead connection. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribed') }),
  z.object({ type: z.literal('heartbeat') }),
  /** Events may have been lost; the client refetches after a random delay. */
  z.object({ type: z.literal('resync') }),
  /** The classes or any of their plans, feedback, resources or evidence changed. */
  z.object({ type: z.literal('class_changed'), classIds: z.array(idSchema) }),
  z.object({ type: z.literal('schedule_changed') }),
  z.object({ type: z.literal('file_changed'), fileId: idSchema }),
  /** The recipient's own account, role or membership changed. */
  z.object({ type: z.literal('account_changed') }),
  z.object({ type: z.literal('members_changed') }),
  /** School settings, terms or holidays changed. */
  z.object({ type: z.literal('school_changed') }),
  z.object({ type: z.literal('notifications_changed') }),
  /** A push message for an open app; it is the only event with text. */
  z.object({ type: z.literal('push'), content: pushContentSchema }),
]);

export type LiveEvent = z.infer<typeof liveEventSchema>;
