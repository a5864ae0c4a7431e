import { DomainError } from '@lesson-tracker/domain/errors';
import type { schoolRoutes } from '@lesson-tracker/domain/routes/schools';
import type { FastifyRequest } from 'fastify';

import { type Context, runTransaction, type UserActor } from '../../context';
import type { Handlers } from '../../http/handler';
import { runIdempotentWrite } from '../../http/idempotency';
import { issueToken } from '../auth/sessions';
import { createSchool, joinSchool, requireJoinCode } from './joining';
import { deleteMember, setMemberRole, updateProfile } from './members';
import { getMemberDetail, listMembers, listStaff } from './queries';
import { lockOwnSchool, requireLockedMember } from './school-lock';
import { getSchool, regenerateJoinCode, updateSchool } from './settings';

/** Gives a `user` route the transaction and Idempotency-Key of a `member` route, without storing its token. */
function runUserWrite<Result>(
  context: Context<UserActor>,
  request: FastifyRequest,
  write: (context: Context<UserActor>) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, (context) =>
    runIdempotentWrite(context, request, () => write(context)),
  ) as Promise<Result>;
}

export const schoolHandlers: Handlers<typeof schoolRoutes> = {
  async createSchool(context, { body, request, reply }) {
    const { school, membership } = await runUserWrite(context, request, (context) =>
      createSchool(context, body),
    );
    return { school, token: await issueToken(context, reply, { ...context.actor, membership }) };
  },

  async joinSchool(context, { body, request, reply }) {
    await requireJoinCode(context, body.joinCode, request.ip);
    const membership = await runUserWrite(context, request, (context) => joinSchool(context, body));
    return { token: await issueToken(context, reply, { ...context.actor, membership }) };
  },

  getSchool,
  updateSchool: (context, { body }) => updateSchool(context, body),
  regenerateJoinCode,
  listTimeZones: () =>
    Promise.resolve({
      items: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
      nextCursor: null,
    }),
  listMembers: (context, { query }) => listMembers(context, query),
  getMember: (context, { params }) => getMemberDetail(context, params.userId),
  listStaff: (context, { query }) => listStaff(context, query),

  async setMemberRole(context, { params, body }) {
    await setMemberRole(context, await requireLockedMember(context, params.userId), body.role);
  },

  async rejectAdminRequest(context, { params }) {
    const member = await requireLockedMember(context, params.userId);
    if (member.role !== 'admin_pending')
      throw new DomainError('conflict', { message: 'This request has already been answered.' });
    await deleteMember(context, member);
  },

  async removeMember(context, { params }) {
    await deleteMember(context, await requireLockedMember(context, params.userId));
  },

  async updateProfile(context, { body, request }) {
    await runUserWrite(context, request, async (context) => {
      const member = await lockOwnSchool(context);
      if (member === undefined) throw new DomainError('forbidden');
      await updateProfile(context, member, body);
    });
  },

  async leaveSchool(context, { request }) {
    await runUserWrite(context, request, async (context) => {
      const member = await lockOwnSchool(context);
      if (member) await deleteMember(context, member);
    });
  },
};
