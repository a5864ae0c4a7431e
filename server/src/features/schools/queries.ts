import { DomainError } from '@lesson-tracker/domain/errors';
import { idSchema, MAX_PAGE_SIZE, type Page, type PageQuery } from '@lesson-tracker/domain/schemas/common';
import {
  displayNameSchema,
  type Member,
  type MemberDetail,
  type StaffProfile,
} from '@lesson-tracker/domain/schemas/schools';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod';

import { matchStaffClasses } from '../../access';
import type { MemberContext } from '../../context';
import type { Tables } from '../../database/database';
import { createPage, parseCursor } from '../../database/pagination';

const sortKeySchema = z.tuple([displayNameSchema, idSchema]);

/** A condition on `staffProfiles`: the rows after `cursor` in the order of name and id. */
function matchLaterProfiles(cursor: string | undefined): Expression<SqlBool> {
  const sortKey = parseCursor(sortKeySchema, cursor);
  return sortKey
    ? sql<boolean>`(display_name, staff_profiles.id) > (${sortKey[0]}, ${sortKey[1]})`
    : sql.lit(true);
}

function selectMembers({
  database,
  actor,
}: MemberContext): SelectQueryBuilder<Tables, 'members' | 'staffProfiles' | 'users', Member> {
  return database
    .selectFrom('members')
    .innerJoin('staffProfiles', 'staffProfiles.id', 'members.staffId')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['userId', 'staffId', 'displayName', 'email', 'role', 'joinedAt'])
    .where('members.schoolId', '=', actor.schoolId);
}

export async function listMembers(
  context: MemberContext,
  { cursor, limit = MAX_PAGE_SIZE }: PageQuery,
): Promise<Page<Member>> {
  const rows = await selectMembers(context)
    .where(matchLaterProfiles(cursor))
    .orderBy('displayName')
    .orderBy('staffId')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (member) => [member.displayName, member.staffId]);
}

export async function getMemberDetail(context: MemberContext, userId: string): Promise<MemberDetail> {
  const member = await selectMembers(context)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  const { futureClassCount } = await context.database
    .selectFrom('classSessions')
    .select((builder) => builder.fn.countAll<number>().as('futureClassCount'))
    .where(matchStaffClasses(member.staffId))
    .where('startAt', '>', context.now.toISOString())
    .where('cancelled', '=', false)
    .executeTakeFirstOrThrow();
  return { ...member, futureClassCount };
}

export async function listStaff(
  { database, actor }: MemberContext,
  { cursor, limit = MAX_PAGE_SIZE }: PageQuery,
): Promise<Page<StaffProfile>> {
  const status = sql<StaffProfile['status']>`
    case when role is not null then 'member' when left_at is null then 'imported' else 'former' end`;
  const rows = await database
    .selectFrom('staffProfiles')
    .leftJoin('members', 'members.staffId', 'staffProfiles.id')
    .select(['id', 'displayName', status.as('status')])
    .where('staffProfiles.schoolId', '=', actor.schoolId)
    .where('role', 'is distinct from', 'admin_pending')
    .where(matchLaterProfiles(cursor))
    .orderBy('displayName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (profile) => [profile.displayName, profile.id]);
}
