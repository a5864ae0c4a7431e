import { describeDigest, type TimeFormatter } from '@lesson-tracker/domain/rules/notification-text';
import { createPushContent, type NotificationContent } from '@lesson-tracker/domain/rules/notifications';
import type { PushContent, PushTarget } from '@lesson-tracker/domain/schemas/notifications';
import { type RawBuilder, sql } from 'kysely';

import { type Context, createContext } from '../../context';
import type { PushMessage } from '../../dependencies';
import { publishEvent } from '../../events';
import { SESSION_IDLE_TIMEOUT_MS } from '../../http/authentication';
import { applyPushReport } from './push-reports';
import { isServiceConfigured } from './subscriptions';

export interface PushRow extends NotificationContent {
  userId: string;
  /** Null when the member has turned notifications off. */
  recipient: { timeZone: string; subscriptions: { sessionId: string; target: PushTarget }[] } | null;
  /** Set when the row stands for several notifications. */
  countsByType?: Record<string, number> | null;
}

const TIME_FORMAT_OPTIONS = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
} as const;
const timeFormatsByZone = new Map<string, Intl.DateTimeFormat>();

function getTimeFormatter(timeZone: string): TimeFormatter {
  const format =
    timeFormatsByZone.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...TIME_FORMAT_OPTIONS, timeZone });
  timeFormatsByZone.set(timeZone, format);
  return (timestamp) => format.format(new Date(timestamp));
}

/** Returns the `lastUsedAt` at or before which a session has expired. */
export function getSessionCutoff(now: Date): string {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString();
}

/** The `recipient` column of a `PushRow`, in a query that has `notifications.user_id`. */
export function selectPushRecipient(sessionCutoff: string): RawBuilder<unknown> {
  return sql`(
    select json_build_object('timeZone', time_zone, 'subscriptions', array(
      select json_build_object('sessionId', session_id, 'target', target)
      from push_subscriptions
      where user_id = members.user_id
        and (select last_used_at from auth_sessions where id = session_id) > ${sessionCutoff}))
    from members join schools on schools.id = school_id
    where members.user_id = notifications.user_id and notify) as recipient`;
}

function createContent(row: PushRow, timeZone: string): PushContent {
  const { type, refId, countsByType } = row;
  return countsByType
    ? { ...describeDigest(countsByType), data: { type, refId, path: '/notifications' } }
    : createPushContent(row, getTimeFormatter(timeZone));
}

/**
 * After the commit, alerts each device once: through its push service if its session has a subscription, and
 * otherwise over its WebSocket. The caller does not wait for a push service.
 */
export function sendPushMessages(context: Context, rows: PushRow[]): void {
  const { services } = context;
  const messages: PushMessage[] = [];
  for (const row of rows) {
    const { userId, recipient } = row;
    if (recipient === null) continue;
    const content = createContent(row, recipient.timeZone);
    const subscriptions = recipient.subscriptions.filter(({ target }) =>
      isServiceConfigured(services.config, target),
    );
    const excludedSessionIds = subscriptions.map(({ sessionId }) => sessionId);
    publishEvent(context, { userIds: [userId], excludedSessionIds }, { type: 'push', content });
    messages.push({ ...content, to: { userId, targets: subscriptions.map(({ target }) => target) } });
  }
  if (messages.length === 0) return;
  context.runAfterCommit(() => {
    services.pushSender
      .sendMessages(messages)
      .then((report) => applyPushReport(createContext(services, null), report))
      .catch((error: unknown) => services.logger.error(error, 'Push delivery failed'));
  });
}
