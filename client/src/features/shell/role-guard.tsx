import { ERRORS } from '@lesson-tracker/domain/errors';
import type { Account } from '@lesson-tracker/domain/schemas/auth';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/session-context';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

const HOME_PATHS = { none: '/join', admin_pending: '/waiting', teacher: '/schedule', admin: '/admin/plans' };

type AccountRole = keyof typeof HOME_PATHS;

/** The roles that can open the screens of each route group. Other screens are open to any account. */
const ROLES_BY_GROUP: Partial<Record<string, AccountRole[]>> = {
  '(no-school)': ['none'],
  '(pending)': ['admin_pending'],
  '(member)': ['teacher', 'admin'],
  '(admin)': ['admin'],
};

function getAccountRole({ member }: Account): AccountRole {
  return member?.role ?? 'none';
}

export function HomeRedirect(): ReactNode {
  return <Redirect href={HOME_PATHS[getAccountRole(useAccount())]} />;
}

/** Guides navigation only; the server authorizes every request itself. */
export function RoleGuard({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const role = getAccountRole(useAccount());
  const [group = ''] = routeName.split('/');
  if (ROLES_BY_GROUP[group]?.includes(role) ?? true) return children;
  // The creator of a new school starts at its empty Schedule tab, which shows the join code.
  if (group === '(no-school)' && role === 'admin') return <Redirect href="/admin/schedule" />;
  if (group !== '(admin)' || role !== 'teacher') return <HomeRedirect />;
  return (
    <Screen title="Administrators only">
      <EmptyState
        icon="lock-outline"
        title={ERRORS.forbidden.message}
        hint="Ask an administrator of your school."
      />
    </Screen>
  );
}
