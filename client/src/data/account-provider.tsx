import type { Account } from '@lesson-tracker/domain/schemas/auth';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { useDependencies } from '../dependencies';
import { createPersistOptions, getAccessKey } from './cache-persistence';
import { startLiveConnection } from './live-connection';
import { type LiveEventListener, LiveEventListenersContext, startCacheInvalidator } from './live-events';
import { createQueryClient } from './query-cache';
import { AccountContext, useSession } from './session-context';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

function CacheProvider({ account, children }: AccountProviderProps): ReactNode {
  const session = useSession();
  const { network, keyValueStore } = useDependencies();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(session, keyValueStore, account));
  const [listeners] = useState(() => new Set<LiveEventListener>());

  useEffect(() => startCacheInvalidator(session, queryClient, listeners), [session, queryClient, listeners]);
  useEffect(
    () => startLiveConnection(session, network, (event) => listeners.forEach((listener) => listener(event))),
    [session, network, listeners],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <LiveEventListenersContext value={listeners}>{children}</LiveEventListenersContext>
    </PersistQueryClientProvider>
  );
}

/** Provides the account with its own query cache, which is discarded when the account's access changes. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  return (
    <AccountContext value={account}>
      <CacheProvider key={getAccessKey(account)} account={account}>
        {children}
      </CacheProvider>
    </AccountContext>
  );
}
