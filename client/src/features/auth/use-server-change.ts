import { DomainError } from '@lesson-tracker/domain/errors';
import { useContext } from 'react';

import { formatHost, saveServerUrl } from '../../data/server-url';
import { Session } from '../../data/session';
import { SetSessionContext, useSession } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { useConfirm } from '../../ui/prompt';

const REQUEST_OPTIONS = { timeoutMs: 10_000 };

/** Returns a function that asks, signs out and moves the app to `serverUrl`. It resolves to false if declined. */
export function useServerChange(): (serverUrl: string) => Promise<boolean> {
  const dependencies = useDependencies();
  const session = useSession();
  const setSession = useContext(SetSessionContext);
  const confirmAction = useConfirm();

  return async (serverUrl) => {
    const { api, serverUrl: previousUrl } = session.connection;
    if (serverUrl === previousUrl) return true;
    const host = formatHost(serverUrl);
    const account = session.account.getValue();
    const signOutWarning = account
      ? ` You will be signed out of ${formatHost(previousUrl)}. Unsent files wait on this phone until you sign in there again.`
      : '';
    const isConfirmed = await confirmAction({
      title: `Connect to ${host}?`,
      message: `Connect only if your school gave you this address. Your password and files will go to it.${signOutWarning}`,
      confirmLabel: account ? 'Sign out and connect' : 'Connect',
    });
    if (!isConfirmed) return false;

    const nextSession = new Session(dependencies, serverUrl);
    await nextSession.connection.api.checkHealth({}, REQUEST_OPTIONS).catch((cause: unknown) => {
      const message = `Can't reach Lesson Tracker at ${host}. Check the address and your connection.`;
      throw new DomainError('service_unavailable', { message, cause });
    });
    if (account) {
      // The previous server may no longer exist, which must not prevent the change.
      await api.signOut({}, REQUEST_OPTIONS).catch(() => undefined);
      await session.eraseAccount(account.userId);
    }
    await saveServerUrl(dependencies, serverUrl);
    setSession(nextSession);
    return true;
  };
}
