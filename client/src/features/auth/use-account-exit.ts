import { DomainError } from '@lesson-tracker/domain/errors';
import { router } from 'expo-router';

import { getUserMessage } from '../../data/errors';
import { useAccount, useSession } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { formatCount } from '../../ui/format';
import { useConfirm } from '../../ui/prompt';
import { useLeaveSchoolMutation } from '../schools/queries';
import { useUnsentUploads } from '../uploads/use-unsent-uploads';
import { useDeleteAccountMutation, useSignOutMutation } from './queries';

interface AccountExit {
  /** Shows a failure as a toast. */
  signOut: () => Promise<void>;
  isSigningOut: boolean;
  /** Shows a failure as a toast. */
  leaveSchool: () => Promise<void>;
  isLeaving: boolean;
  /** Rejects on failure, for the form that asks for `password`. */
  deleteAccount: (password: string) => Promise<void>;
}

/** A Retry after a lost response gets 401, since the first request ended the session. */
function ignoreEndedSession(error: unknown): void {
  if (!(error instanceof DomainError && error.code === 'unauthenticated')) throw error;
}

/**
 * The actions that erase the account's data from this device. Each asks first if uploads are unsent, and
 * erases nothing until the server has answered: only the server can end a session, its cookie and its push.
 */
export function useAccountExit(): AccountExit {
  const session = useSession();
  const { userId } = useAccount();
  const { toaster } = useDependencies();
  const { unsentCount, eraseUploads } = useUnsentUploads();
  const confirmAction = useConfirm();
  const signOutMutation = useSignOutMutation();
  const leaveMutation = useLeaveSchoolMutation();
  const deleteMutation = useDeleteAccountMutation();

  async function runExit(
    confirmLabel: string,
    sendRequest: () => Promise<unknown>,
    eraseData: () => Promise<void>,
  ): Promise<void> {
    const prompt = {
      title: `Discard ${formatCount(unsentCount, 'unsent upload')}?`,
      message: 'Files that have not reached your school will be erased from this device.',
      confirmLabel,
      isDestructive: true,
    };
    if (unsentCount > 0 && !(await confirmAction(prompt))) return;
    await sendRequest();
    await eraseUploads().finally(eraseData);
  }

  const showError = (error: unknown): void => toaster.showError(getUserMessage(error));
  const eraseAccount = (): Promise<void> => session.eraseAccount(userId);

  async function eraseSchoolData(): Promise<void> {
    await session.refreshAccount();
    await session.eraseLocalData(userId);
    router.replace('/');
  }

  return {
    signOut: () =>
      runExit(
        'Discard and sign out',
        () => signOutMutation.mutateAsync({}).catch(ignoreEndedSession),
        eraseAccount,
      ).catch(showError),
    isSigningOut: signOutMutation.isPending,
    leaveSchool: () =>
      runExit('Discard and leave', () => leaveMutation.mutateAsync({}), eraseSchoolData).catch(showError),
    isLeaving: leaveMutation.isPending,
    deleteAccount: (password) =>
      runExit(
        'Discard and delete',
        () => deleteMutation.mutateAsync({ body: { password } }).catch(ignoreEndedSession),
        eraseAccount,
      ),
  };
}
