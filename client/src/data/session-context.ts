import type { Account } from '@lesson-tracker/domain/schemas/auth';
import { createContext, useContext } from 'react';

import type { Api } from './server-connection';
import type { Session } from './session';
import { useStore } from './store';

export const SessionContext = createContext<Session | null>(null);
/** Replaces the session with one on another server. */
export const SetSessionContext = createContext<(session: Session) => void>(() => undefined);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useApi(): Api {
  return useSession().connection.api;
}

export function useIsOnline(): boolean {
  return useStore(useSession().connection.isOnline);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (account === null) throw new Error('useAccount was called outside the (app) route group');
  return account;
}

export function useMember(): NonNullable<Account['member']> {
  const { member } = useAccount();
  if (member === null) throw new Error('useMember was called for an account without a member');
  return member;
}
