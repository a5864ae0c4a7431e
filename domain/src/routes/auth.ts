import {
  accountSchema,
  deleteAccountBodySchema,
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestBodySchema,
  signInBodySchema,
  signUpBodySchema,
  tokenResponseSchema,
} from '../schemas/auth';
import type { RouteTable } from './route';

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account and a session',
    body: signUpBodySchema,
    response: tokenResponseSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Create a session',
    body: signInBodySchema,
    response: tokenResponseSchema,
  },
  signOut: { method: 'POST', path: '/auth/signout', access: 'user', summary: 'End the session' },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset-code',
    access: 'public',
    summary: 'Send a reset code by e-mail; an unknown address gets the same response',
    body: resetRequestBodySchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set the password with a reset code, end every session and create a new one',
    body: passwordResetSchema,
    response: tokenResponseSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/api/me/password',
    access: 'user',
    summary: "Change the password and end the account's other sessions",
    body: passwordChangeSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/me/delete',
    access: 'user',
    summary: 'Delete the account; its classes and files stay with the school',
    body: deleteAccountBodySchema,
  },
  getAccount: {
    method: 'GET',
    path: '/api/me',
    access: 'user',
    summary: 'Get the account and its membership',
    response: accountSchema,
  },
} as const satisfies RouteTable;
