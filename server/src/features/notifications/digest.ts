import { sql } from 'kysely';

import type { Context } from '../../context';
import { getSessionCutoff, type PushRow, selectPushRecipient, sendPushMessages } from './push';

/**
 * Sends each administrator one push message for the deferred notifications that are still unread. The update
 * claims the rows, so that concurrent runs send each at most once.
 */
export async function sendDigests(context: Context): Promise<void> {
  const { rows } = await sql<PushRow>`
    with claimed as (
      update notifications set is_digest_pending = false
      where id = any(array(select id from notifications where is_digest_pending for update skip locked))
      returning user_id, type, read, sequence_number
    ), type_counts as (
      select user_id, type, count(*) as type_count, max(sequence_number) as sequence_number
      from claimed where not read group by user_id, type
    ), digests as (
      select user_id, max(sequence_number) as sequence_number,
        case when sum(type_count) > 1 then json_object_agg(type, type_count) end as counts_by_type
      from type_counts group by user_id
    )
    select id, user_id, type, ref_id, details, counts_by_type, ${selectPushRecipient(getSessionCutoff(context.now))}
    from digests join notifications using (user_id, sequence_number)`.execute(context.database);
  sendPushMessages(context, rows);
}
