import { DomainError } from '@lesson-tracker/domain/errors';
import { WORK_KINDS_BY_TYPE } from '@lesson-tracker/domain/rules/notifications';
import type { NotificationType } from '@lesson-tracker/domain/schemas/notifications';
import type { AssignableRole, ProfileChanges } from '@lesson-tracker/domain/schemas/schools';

import type { Context } from '../../context';
import { publishAccessChange, publishEvent } from '../../events';
import { notifyMembers } from '../notifications/notify';
import type { MemberRow } from './school-lock';

// Each write in this file takes a member row that was read under the school's lock.

export function publishMemberChange(
  context: Context,
  { userId, schoolId }: Pick<MemberRow, 'userId' | 'schoolId'>,
): void {
  publishAccessChange(context, [userId]);
  publishEvent(context, { schoolId, roles: ['admin'], staffIds: [] }, { type: 'members_changed' });
}

/** Classes show their teacher's name, whether they need a teacher, and who may review them. */
function publishStaffChange(context: Context, member: MemberRow): void {
  publishMemberChange(context, member);
  publishEvent(
    context,
    { schoolId: member.schoolId, roles: ['admin'], staffIds: [] },
    { type: 'schedule_changed' },
  );
}

async function requireOtherAdmin({ database }: Context, { schoolId, userId }: MemberRow): Promise<void> {
  await database
    .selectFrom('members')
    .select('userId')
    .where((builder) => builder.and({ schoolId, role: 'admin' }))
    .where('userId', '!=', userId)
    .limit(1)
    .executeTakeFirstOrThrow(() => new DomainError('last_admin'));
}

/** These name other teachers and their classes, which a teacher may not see. */
async function deleteAdminNotifications({ database }: Context, userId: string): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('type', 'in', Object.keys(WORK_KINDS_BY_TYPE) as NotificationType[])
    .execute();
}

export async function setMemberRole(
  context: Context,
  member: MemberRow,
  role: AssignableRole,
): Promise<void> {
  const { userId, schoolId, staffId } = member;
  if (member.role === role) return;
  if (member.role === 'admin') await requireOtherAdmin(context, member);
  await context.database.updateTable('members').set({ role }).where('userId', '=', userId).execute();
  if (member.role === 'admin') await deleteAdminNotifications(context, userId);
  if (role === 'admin') {
    await notifyMembers(context, {
      type: 'admin_approved',
      schoolId,
      recipients: { staffIds: [staffId] },
      refId: staffId,
    });
  }
  publishStaffChange(context, member);
}

/** Ends a membership. The staff profile stays with its records; a pending administrator has none. */
export async function deleteMember(context: Context, member: MemberRow): Promise<void> {
  const { database, now } = context;
  if (member.role === 'admin') await requireOtherAdmin(context, member);
  await database.deleteFrom('members').where('userId', '=', member.userId).execute();
  if (member.role === 'admin_pending') {
    await database.deleteFrom('staffProfiles').where('id', '=', member.staffId).execute();
  } else {
    await database
      .updateTable('staffProfiles')
      .set({ leftAt: now.toISOString() })
      .where('id', '=', member.staffId)
      .execute();
  }
  publishStaffChange(context, member);
}

export async function updateProfile(
  context: Context,
  member: MemberRow,
  { displayName, notify }: ProfileChanges,
): Promise<void> {
  const { database } = context;
  if (displayName !== undefined) {
    await database
      .updateTable('staffProfiles')
      .set({ displayName })
      .where('id', '=', member.staffId)
      .execute();
    publishStaffChange(context, member);
  }
  if (notify !== undefined) {
    await database.updateTable('members').set({ notify }).where('userId', '=', member.userId).execute();
    publishAccessChange(context, [member.userId]);
  }
}
