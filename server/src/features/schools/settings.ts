import type { School } from '@lesson-tracker/domain/schemas/schools';

import type { MemberContext } from '../../context';
import { publishEvent, publishToSchool } from '../../events';
import { updatePlanDueTimes } from '../plans/deadline';
import { generateJoinCode } from './join-codes';
import { lockSchoolAsAdmin } from './school-lock';
import { getSchoolTimeZone } from './time-zone';

export async function getSchool({ database, actor }: MemberContext): Promise<School> {
  const school = await database
    .selectFrom('schools')
    .select(['id', 'name', 'timeZone', 'joinCode'])
    .where('id', '=', actor.schoolId)
    .executeTakeFirstOrThrow();
  return actor.role === 'admin' ? school : { ...school, joinCode: null };
}

export async function updateSchool(
  context: MemberContext,
  details: Pick<School, 'name' | 'timeZone'>,
): Promise<void> {
  const { schoolId } = context.actor;
  await lockSchoolAsAdmin(context);
  const previousTimeZone = await getSchoolTimeZone(context.database, schoolId);
  await context.database.updateTable('schools').set(details).where('id', '=', schoolId).execute();
  if (details.timeZone !== previousTimeZone) await updatePlanDueTimes(context);
  // Each member's account holds the school's name, and this event makes the app refetch everything.
  publishToSchool(context, 'account_changed');
}

export async function regenerateJoinCode(context: MemberContext): Promise<{ joinCode: string }> {
  const { schoolId } = context.actor;
  const joinCode = generateJoinCode();
  await lockSchoolAsAdmin(context);
  await context.database.updateTable('schools').set({ joinCode }).where('id', '=', schoolId).execute();
  publishEvent(context, { schoolId, roles: ['admin'], staffIds: [] }, { type: 'school_changed' });
  return { joinCode };
}
