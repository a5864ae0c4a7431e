import { isDigestItem, WORK_KINDS_BY_TYPE } from '@lesson-tracker/domain/rules/notifications';
import type { NotificationDetails, NotificationType } from '@lesson-tracker/domain/schemas/notifications';
import { sql } from 'kysely';

import { type Context, createContext } from '../../context';
import { compileQueryOnce } from '../../database/compiled-query';
import { publishEvent } from '../../events';
import { getSessionCutoff, type PushRow, selectPushRecipient, sendPushMessages } from './push';

interface NotificationEntry {
  /** Null addresses each administrator who has chosen the type's kind of work and the entry's subject. */
  staffId: string | null;
  refId: string;
  details: NotificationDetails;
}

interface NotificationBatch {
  schoolId: string;
  type: NotificationType;
  entries: NotificationEntry[];
  neededBy?: string;
}

interface InsertValues extends Pick<NotificationBatch, 'schoolId' | 'type'> {
  entriesJson: string;
  workKind: string | null;
  actorUserId: string | null;
  isDigestItem: boolean;
  now: string;
  sessionCutoff: string;
}

type InsertedRow = PushRow & { isDigestPending: boolean };

const insertRows = compileQueryOnce(
  (_database, values: InsertValues) => sql<InsertedRow>`
    with recipient_entries as (
      select user_id, role, notify, "refId", details
      from json_to_recordset(${values.entriesJson}) as entry("staffId" uuid, "refId" uuid, details jsonb)
      join members on school_id = ${values.schoolId} and (staff_id = "staffId" or "staffId" is null and role = 'admin'
        and (${values.workKind} = any(notified_kinds)) is not false
        and (details->>'subject' = any(notified_subjects)) is not false)
      where user_id is distinct from ${values.actorUserId}
      for key share of members
    )
    insert into notifications (user_id, type, ref_id, details, is_digest_pending, created_at)
    select distinct on (user_id) user_id, ${values.type}::text, "refId",
      jsonb_strip_nulls(details || jsonb_build_object(
        'classCount', sum((details->'classCount')::integer) over (partition by user_id))),
      ${values.isDigestItem} and role = 'admin' and notify, ${values.now}::timestamptz
    from recipient_entries
    order by user_id, details->>'startAt'
    returning id, user_id as "userId", type, ref_id as "refId", details, is_digest_pending as "isDigestPending",
      ${selectPushRecipient(values.sessionCutoff)}`,
);

function deliverNotifications(context: Context, rows: InsertedRow[]): void {
  if (rows.length === 0) return;
  publishEvent(context, { userIds: rows.map((row) => row.userId) }, { type: 'notifications_changed' });
  sendPushMessages(
    context,
    rows.filter((row) => !row.isDigestPending),
  );
}

/**
 * Writes one notification per recipient: the earliest of their entries, with the sum of their `classCount`.
 * This is on the path of every write, so one pipelined statement also returns all that push needs.
 */
export async function insertNotifications(
  context: Context,
  { schoolId, type, entries, neededBy }: NotificationBatch,
): Promise<void> {
  const { services, database, actor, now } = context;
  const values: InsertValues = {
    schoolId,
    type,
    entriesJson: JSON.stringify(entries),
    workKind: WORK_KINDS_BY_TYPE[type] ?? null,
    actorUserId: actor?.userId ?? null,
    isDigestItem: isDigestItem(type, neededBy, now),
    now: now.toISOString(),
    sessionCutoff: getSessionCutoff(now),
  };
  let insertedRows: InsertedRow[] = [];
  await insertRows(database, values, (rows) => (insertedRows = rows));
  context.runAfterCommit(() => deliverNotifications(createContext(services, actor), insertedRows));
}
