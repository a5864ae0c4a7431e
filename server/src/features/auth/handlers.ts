import type { authRoutes } from '@lesson-tracker/domain/routes/auth';

import type { Handlers } from '../../http/handler';
import { writeSessionCookie } from '../../http/session-cookie';
import { createAccount, deleteAccount, getAccount } from './accounts';
import { changePassword, signIn } from './credentials';
import { requestPasswordReset, resetPassword } from './password-reset';
import { endSession, issueToken } from './sessions';

export const authHandlers: Handlers<typeof authRoutes> = {
  async signUp(context, { body, request, reply }) {
    return { token: await issueToken(context, reply, await createAccount(context, body, request.ip)) };
  },

  async signIn(context, { body, request, reply }) {
    return { token: await issueToken(context, reply, await signIn(context, body, request.ip)) };
  },

  async signOut(context, { reply }) {
    await endSession(context);
    writeSessionCookie(reply, context.services.config.publicUrl, null);
  },

  requestPasswordReset: (context, { body, request }) => requestPasswordReset(context, body.email, request.ip),

  async resetPassword(context, { body, request, reply }) {
    return { token: await issueToken(context, reply, await resetPassword(context, body, request.ip)) };
  },

  changePassword: (context, { body }) => changePassword(context, body),

  async deleteAccount(context, { body, reply }) {
    await deleteAccount(context, body.password);
    writeSessionCookie(reply, context.services.config.publicUrl, null);
  },

  getAccount,
};
