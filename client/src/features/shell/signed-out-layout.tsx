import { Redirect, Slot, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context';
import { useStore } from '../../data/store';
import { LoadingState } from '../../ui/states';

/** The `(auth)` group. After sign-in it continues at the path in the `next` parameter. */
export function SignedOutLayout(): ReactNode {
  const session = useSession();
  const account = useStore(session.account);
  const { next } = useGlobalSearchParams();
  if (account === undefined) return <LoadingState />;
  if (session.connection.serverUrl === '') return <Redirect href="/server" />;
  if (account === null) return <Slot />;
  return <Redirect href={typeof next === 'string' && /^\/\w/.test(next) ? next : '/'} />;
}
