import { DomainError } from '@lesson-tracker/domain/errors';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import { sql } from 'kysely';

import { partitionBulkItems } from '../../bulk';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { requireStaffProfile } from '../classes/staff';
import { notifyMembers } from '../notifications/notify';

const REMINDER_INTERVAL_MS = 3_600_000;

interface Recipient {
  id: string;
  isMember: boolean;
  isReminded: boolean;
}

function getReminderError(recipient: Recipient, senderStaffId: string): DomainError | null {
  if (recipient.isReminded) return null;
  if (recipient.id === senderStaffId)
    return new DomainError('conflict', { message: 'You cannot remind yourself.' });
  return recipient.isMember
    ? new DomainError('rate_limited', { message: 'Already reminded in the last hour.' })
    : new DomainError('conflict', { message: 'No account in this school.' });
}

/** Reminds each teacher at most once in REMINDER_INTERVAL_MS, whichever administrators ask and however often. */
export async function remindTeachers(context: MemberContext, teacherIds: string[]): Promise<BulkResult> {
  const { database, actor, now } = context;
  const { rows } = await sql<Recipient>`
    with recipients as (
      select user_id, staff_id from members
      where school_id = ${actor.schoolId} and staff_id = ${matchAnyId(teacherIds)}
        and role <> 'admin_pending' and user_id <> ${actor.userId}
      order by user_id
      for key share
    ), reminded as (
      insert into member_reminders (user_id, reminded_at) select user_id, ${now} from recipients
      on conflict (user_id) do update set reminded_at = excluded.reminded_at
        where member_reminders.reminded_at <= ${new Date(now.getTime() - REMINDER_INTERVAL_MS)}
      returning user_id
    )
    select id, recipients.user_id is not null as is_member, reminded.user_id is not null as is_reminded
    from staff_profiles
    left join recipients on staff_id = id
    left join reminded using (user_id)
    where school_id = ${actor.schoolId} and id = ${matchAnyId(teacherIds)}`.execute(database);

  const { result } = partitionBulkItems(teacherIds, rows, (row) => getReminderError(row, actor.staffId));
  await notifyMembers(context, {
    type: 'reminder',
    schoolId: actor.schoolId,
    recipients: { staffIds: result.appliedIds },
    refId: actor.staffId,
    personName: (await requireStaffProfile(context, actor.staffId)).displayName,
  });
  return result;
}
