import { DomainError } from '@lesson-tracker/domain/errors';
import type { Page, PageQuery } from '@lesson-tracker/domain/schemas/common';
import { MAX_UNREAD_COUNT, type Notification } from '@lesson-tracker/domain/schemas/notifications';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Context, MemberContext } from '../../context';
import { createPage, parseCursor } from '../../database/pagination';
import { publishEvent } from '../../events';

const DEFAULT_PAGE_SIZE = 50;
const NOTIFICATION_LIFETIME_MS = 90 * 24 * 3_600_000;

export async function listNotifications(
  { database, actor }: MemberContext,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await database
    .selectFrom('notifications')
    .select(['id', 'userId', 'type', 'refId', 'details', 'read', 'createdAt', 'sequenceNumber'])
    .where('userId', '=', actor.userId)
    .where('sequenceNumber', '<', parseCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (row) => row.sequenceNumber);
  return {
    items: items.map(({ sequenceNumber: _sequenceNumber, ...notification }) => notification),
    nextCursor,
  };
}

export async function countUnread({ database, actor }: MemberContext): Promise<{ unreadCount: number }> {
  const unreadRows = database
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', actor.userId)
    .where(sql<boolean>`not read`)
    .limit(MAX_UNREAD_COUNT);
  return database
    .selectFrom(unreadRows.as('unreadRows'))
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .executeTakeFirstOrThrow();
}

/** Updates the member's other devices. */
function publishReadChange(context: MemberContext): void {
  publishEvent(context, { userIds: [context.actor.userId] }, { type: 'notifications_changed' });
}

/** Returns the notification's `sequenceNumber`. */
export async function markRead(context: MemberContext, id: string): Promise<number> {
  const { database, actor } = context;
  const { sequenceNumber } = await database
    .updateTable('notifications')
    .set({ read: true })
    .where('id', '=', id)
    .where('userId', '=', actor.userId)
    .returning('sequenceNumber')
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  publishReadChange(context);
  return sequenceNumber;
}

export async function markAllRead(context: MemberContext, newestId: string | undefined): Promise<void> {
  const { database, actor } = context;
  // A second call, or the member's deletion, would lock the same notifications in another order.
  await sql`select from members where user_id = ${actor.userId} for no key update`.execute(database);
  const maxSequenceNumber = newestId ? await markRead(context, newestId) : Number.MAX_SAFE_INTEGER;
  await sql`
    update notifications set read = true
    where user_id = ${actor.userId} and not read and sequence_number < ${maxSequenceNumber}`.execute(
    database,
  );
  publishReadChange(context);
}

export async function deleteOldNotifications({ database, now }: Context): Promise<void> {
  await sql`
    delete from notifications where id = any(array(
      select id from notifications where created_at <= ${new Date(now.getTime() - NOTIFICATION_LIFETIME_MS)}
      for update skip locked))`.execute(database);
}
