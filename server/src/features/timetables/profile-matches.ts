import { DomainError } from '@lesson-tracker/domain/errors';
import type { ProfileMatch } from '@lesson-tracker/domain/schemas/profile-matches';
import { sql } from 'kysely';

import type { MemberContext } from '../../context';
import type { Database } from '../../database/database';
import { publishToSchool } from '../../events';
import { acquireScheduleLock } from '../classes/overlap';
import { matchNames } from './name-matching';

export interface MatchableProfile {
  id: string;
  displayName: string;
  isMember: boolean;
  /** The names under which imported files list this person. */
  timetableNames: string[];
}

/** Returns a school's staff profiles, except those whose request to be an administrator is pending. */
export function loadMatchableProfiles(database: Database, schoolId: string): Promise<MatchableProfile[]> {
  return database
    .selectFrom('staffProfiles')
    .leftJoin('members', 'members.staffId', 'staffProfiles.id')
    .leftJoin('timetableTeacherNames as names', (join) =>
      join.onRef('names.staffId', '=', 'staffProfiles.id').on('names.schoolId', '=', schoolId),
    )
    .select([
      'staffProfiles.id',
      'displayName',
      sql<boolean>`count(members.user_id) > 0`.as('isMember'),
      sql<string[]>`array_remove(array_agg(names.name), null)`.as('timetableNames'),
    ])
    .where('staffProfiles.schoolId', '=', schoolId)
    .where('role', 'is distinct from', 'admin_pending')
    .groupBy('staffProfiles.id')
    .orderBy('displayName')
    .execute();
}

export async function listProfileMatches({ database, actor }: MemberContext): Promise<ProfileMatch[]> {
  const [profiles, dismissals] = await Promise.all([
    loadMatchableProfiles(database, actor.schoolId),
    database
      .selectFrom('dismissedProfileMatches')
      .selectAll()
      .where('schoolId', '=', actor.schoolId)
      .execute(),
  ]);
  const dismissedKeys = new Set(dismissals.map(({ profileId, memberStaffId }) => profileId + memberStaffId));
  return matchNames(
    profiles.filter(({ isMember }) => !isMember),
    profiles.filter(({ isMember, timetableNames }) => isMember && timetableNames.length === 0),
    (profile, member) => !dismissedKeys.has(profile.id + member.id),
  ).map(([profile, member]) => ({ profileId: profile.id, memberStaffId: member.id }));
}

/** Takes the schedule lock, which keeps both profiles in existence, and throws unless they can be merged. */
export async function requireMergeableProfiles(
  context: MemberContext,
  { profileId, memberStaffId }: ProfileMatch,
): Promise<void> {
  await acquireScheduleLock(context, context.actor.schoolId);
  const profiles = await loadMatchableProfiles(context.database, context.actor.schoolId);
  const profile = profiles.find(({ id }) => id === profileId);
  const member = profiles.find(({ id }) => id === memberStaffId);
  if (!profile || !member) throw new DomainError('forbidden');
  if (profile.isMember) {
    throw new DomainError('conflict', { message: `${profile.displayName} already has an account.` });
  }
  if (!member.isMember) {
    throw new DomainError('conflict', { message: `${member.displayName} is not a member of the school.` });
  }
}

export async function dismissProfileMatch(context: MemberContext, match: ProfileMatch): Promise<void> {
  await requireMergeableProfiles(context, match);
  await context.database
    .insertInto('dismissedProfileMatches')
    .values({ ...match, schoolId: context.actor.schoolId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  publishToSchool(context, 'members_changed');
}
