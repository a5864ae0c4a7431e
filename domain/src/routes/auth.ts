import { accountSchema, signInBodySchema, signUpBodySchema, tokenResponseSchema } from '../schemas/auth';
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
  getAccount: {
    method: 'GET',
    path: '/api/me',
    access: 'user',
    summary: 'Get the account and its membership',
    response: accountSchema,
  },
} as const satisfies RouteTable;
