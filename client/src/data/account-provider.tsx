import type { Account } from '@lesson-tracker/domain/schemas/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useDependencies } from '../dependencies';
import { startLiveConnection } from './live-connection';
import { createCacheInvalidator, LiveEventListenersContext } from './live-events';
import { createQueryClient } from './query-cache';
import { AccountContext, useSession } from './session-context';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

function CacheProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const { network } = useDependencies();
  const [queryClient] = useState(createQueryClient);
  const [listeners] = useState(() => new Set([createCacheInvalidator(session, queryClient)]));

  useEffect(
    () => startLiveConnection(session, network, (event) => listeners.forEach((listener) => listener(event))),
    [session, network, listeners],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <LiveEventListenersContext value={listeners}>{children}</LiveEventListenersContext>
    </QueryClientProvider>
  );
}

/** Provides the account with its own query cache, which is discarded when the account's access changes. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const accessKey = [account.userId, account.member?.schoolId, account.member?.role].join('|');
  return (
    <AccountContext value={account}>
      <CacheProvider key={accessKey}>{children}</CacheProvider>
    </AccountContext>
  );
}
