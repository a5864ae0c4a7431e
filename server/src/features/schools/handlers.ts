import { DomainError } from '@lesson-tracker/domain/errors';
import type { schoolRoutes } from '@lesson-tracker/domain/routes/schools';
import { idSchema, MAX_PAGE_SIZE } from '@lesson-tracker/domain/schemas/common';
import { displayNameSchema, type StaffProfile } from '@lesson-tracker/domain/schemas/schools';
import { sql } from 'kysely';
import * as z from 'zod';

import { runTransaction } from '../../context';
import { createPage, parseCursor } from '../../database/pagination';
import type { Handlers } from '../../http/handler';
import { issueToken } from '../auth/sessions';
import { notifyMembers } from '../notifications/notify';
import { generateJoinCode } from './join-codes';
import { addMember } from './members';

const staffSortKeySchema = z.tuple([displayNameSchema, idSchema]);

export const schoolHandlers: Handlers<typeof schoolRoutes> = {
  async createSchool(context, { body: { name, timeZone, displayName }, reply }) {
    const { school, membership } = await runTransaction(context, async (context) => {
      const school = await context.database
        .insertInto('schools')
        .values({ name, timeZone, joinCode: generateJoinCode(), createdAt: context.now.toISOString() })
        .returning(['id', 'name', 'joinCode'])
        .executeTakeFirstOrThrow();
      return { school, membership: await addMember(context, school.id, 'admin', displayName) };
    });
    return { school, token: await issueToken(context, reply, { ...context.actor, membership }) };
  },

  async joinSchool(context, { body: { joinCode, role, displayName }, reply }) {
    const membership = await runTransaction(context, async (context) => {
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
    });
    return { token: await issueToken(context, reply, { ...context.actor, membership }) };
  },

  async listStaff({ database, actor }, { query: { cursor, limit = MAX_PAGE_SIZE } }) {
    const sortKey = parseCursor(staffSortKeySchema, cursor);
    let query = database
      .selectFrom('staffProfiles')
      .leftJoin('members', 'members.staffId', 'staffProfiles.id')
      .select(['id', 'displayName'])
      .select(
        sql<
          StaffProfile['status']
        >`case when role is not null then 'member' when left_at is null then 'imported' else 'former' end`.as(
          'status',
        ),
      )
      .where('staffProfiles.schoolId', '=', actor.schoolId)
      .where('role', 'is distinct from', 'admin_pending')
      .orderBy('displayName')
      .orderBy('id')
      .limit(limit + 1);
    if (sortKey) query = query.where(sql<boolean>`(display_name, id) > (${sortKey[0]}, ${sortKey[1]})`);
    return createPage(await query.execute(), limit, (profile) => [profile.displayName, profile.id]);
  },
};
