import { DomainError } from '@lesson-tracker/domain/errors';
import type { Credentials } from '@lesson-tracker/domain/schemas/auth';
import { useRef } from 'react';

import { isTransientError } from '../../data/errors';
import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { useSession } from '../../data/session-context';

/** Rethrows `error`, with the sign-in screens' message if the server could not be reached. */
export function throwSignInError(error: unknown): never {
  if (!isTransientError(error)) throw error;
  throw new DomainError('service_unavailable', { message: "Can't reach sign-in, try again", cause: error });
}

/**
 * Returns a function that sets a password through `requestToken` and signs in. If an earlier response was
 * lost, a refusal can mean that the server applied that request, so the credentials are then tried.
 */
export function useNewPasswordMutation<Body extends Credentials>(
  requestToken: (input: { body: Body }) => Promise<{ token: string }>,
): (body: Body) => Promise<void> {
  const session = useSession();
  const hasLostResponse = useRef(false);

  return (body) =>
    requestToken({ body })
      .catch((error: Error) => {
        if (!hasLostResponse.current || isTransientError(error)) throw error;
        return session.connection.api
          .signIn({ body: { email: body.email, password: body.password } })
          .catch((signInError: Error) => Promise.reject(isTransientError(signInError) ? signInError : error));
      })
      .then(({ token }) => session.applyToken(token))
      .catch((error: unknown) => {
        if (isTransientError(error)) hasLostResponse.current = true;
        throwSignInError(error);
      });
}

export function useSignOutMutation(): ApiMutation<'signOut'> {
  return useApiMutation('signOut', { topics: [] });
}

export function useChangePasswordMutation(): ApiMutation<'changePassword'> {
  return useApiMutation('changePassword', { topics: [], successMessage: 'Password changed' });
}

export function useDeleteAccountMutation(): ApiMutation<'deleteAccount'> {
  return useApiMutation('deleteAccount', { topics: [], successMessage: 'Account deleted' });
}
