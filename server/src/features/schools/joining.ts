import { DomainError } from '@lesson-tracker/domain/errors';
import type { Membership } from '@lesson-tracker/domain/rules/permissions';
import type {
  createSchoolBodySchema,
  joinSchoolBodySchema,
  Role,
} from '@lesson-tracker/domain/schemas/schools';
import type * as z from 'zod';

import type { Context, UserActor } from '../../context';
import { limitGuesses, type RateLimit } from '../../rate-limits';
import { lockUser } from '../auth/user-lock';
import { notifyMembers } from '../notifications/notify';
import { generateJoinCode } from './join-codes';
import { publishMemberChange } from './members';

const WRONG_CODES_PER_USER: RateLimit = { name: 'join_user', maxAttemptCount: 10, windowMinutes: 15 };
const WRONG_CODES_PER_IP: RateLimit = { name: 'join_ip', maxAttemptCount: 1000, windowMinutes: 15 };

export interface CreatedSchool {
  school: { id: string; name: string; joinCode: string };
  membership: Membership;
}

async function addMember(
  context: Context<UserActor>,
  schoolId: string,
  role: Role,
  displayName: string,
): Promise<Membership> {
  const { database, actor, now } = context;
  const profile = await database
    .insertInto('staffProfiles')
    .values({ schoolId, displayName })
    .returning('id')
    .executeTakeFirstOrThrow();
  const membership = await database
    .insertInto('members')
    .values({ userId: actor.userId, schoolId, staffId: profile.id, role, joinedAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .returning(['schoolId', 'staffId', 'role'])
    .executeTakeFirstOrThrow(() => new DomainError('already_member'));
  publishMemberChange(context, { userId: actor.userId, schoolId });
  return membership;
}

/** Creates a school with the actor as its administrator. Must run in a transaction. */
export async function createSchool(
  context: Context<UserActor>,
  { name, timeZone, displayName }: z.output<typeof createSchoolBodySchema>,
): Promise<CreatedSchool> {
  await lockUser(context);
  const school = await context.database
    .insertInto('schools')
    .values({ name, timeZone, joinCode: generateJoinCode(), createdAt: context.now.toISOString() })
    .returning(['id', 'name', 'joinCode'])
    .executeTakeFirstOrThrow();
  return { school, membership: await addMember(context, school.id, 'admin', displayName) };
}

/** Throws 400 for a `joinCode` that no school has, and 429 after too many of them. */
export async function requireJoinCode(
  context: Context<UserActor>,
  joinCode: string,
  ipAddress: string,
): Promise<void> {
  const school = await limitGuesses(
    context,
    [
      [WRONG_CODES_PER_USER, context.actor.userId],
      [WRONG_CODES_PER_IP, ipAddress],
    ],
    () =>
      context.database.selectFrom('schools').select('id').where('joinCode', '=', joinCode).executeTakeFirst(),
  );
  if (school === undefined) throw new DomainError('invalid_join_code');
}

/** Adds the actor as a teacher or as a pending administrator. Must run in a transaction. */
export async function joinSchool(
  context: Context<UserActor>,
  { joinCode, role, displayName }: z.output<typeof joinSchoolBodySchema>,
): Promise<Membership> {
  await lockUser(context);
  const { id: schoolId } = await context.database
    .selectFrom('schools')
    .select('id')
    .where('joinCode', '=', joinCode)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('invalid_join_code'));
  const membership = await addMember(
    context,
    schoolId,
    role === 'admin' ? 'admin_pending' : role,
    displayName,
  );
  await notifyMembers(context, {
    type: role === 'admin' ? 'admin_requested' : 'member_joined',
    schoolId,
    recipients: 'admins',
    refId: membership.staffId,
    personName: displayName,
  });
  return membership;
}
