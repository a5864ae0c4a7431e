import type { RouteName } from '@lesson-tracker/domain/routes/table';
import { QueryClientContext } from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';

import { useDependencies } from '../dependencies';
import { useConfirm } from '../ui/prompt';
import { getUserMessage, isTransientError } from './errors';
import { callRoute, type InputOf, type ResponseOf } from './queries';
import { invalidateTopic, type QueryTopic } from './query-cache';
import { useApi } from './session-context';

interface MutationOptions {
  /** The queries to refetch afterwards. */
  topics: QueryTopic[];
  successMessage?: string;
  /** Replaces the 15 s timeout. */
  timeoutMs?: number;
  /** False rejects on a transient failure instead of offering Retry. */
  offersRetry?: boolean;
}

export interface ApiMutation<Name extends RouteName> {
  isPending: boolean;
  /** Rejects on failure; for a form, which shows the error itself. */
  mutateAsync: (input: InputOf<Name>) => Promise<ResponseOf<Name>>;
  /** Shows a failure as a toast; for a button. */
  mutate: (input: InputOf<Name>, onSuccess?: (response: ResponseOf<Name>) => unknown) => void;
}

/**
 * Sends a write. After a timeout or a network or server failure it offers Retry. An input keeps its
 * Idempotency-Key until the server has answered it, so no repeat can apply the write twice.
 */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  { topics, successMessage, timeoutMs, offersRetry = true }: MutationOptions,
): ApiMutation<Name> {
  const api = useApi();
  const { toaster, createUuid } = useDependencies();
  // The sign-in screens have no query cache.
  const queryClient = useContext(QueryClientContext);
  const confirmAction = useConfirm();
  const keysByInput = useRef(new Map<string, string>());
  const [pendingCount, setPendingCount] = useState(0);

  async function sendWithRetry(input: InputOf<Name>): Promise<ResponseOf<Name>> {
    const inputJson = JSON.stringify(input);
    const idempotencyKey = keysByInput.current.get(inputJson) ?? createUuid();
    keysByInput.current.set(inputJson, idempotencyKey);
    try {
      const response = await callRoute(api, name, input, { idempotencyKey, timeoutMs });
      // After a success, an earlier input that is sent again is a new write.
      keysByInput.current.clear();
      return response;
    } catch (error) {
      if (!isTransientError(error)) keysByInput.current.delete(inputJson);
      else if (offersRetry) {
        const prompt = {
          title: 'This may not be saved',
          message: getUserMessage(error),
          confirmLabel: 'Retry',
        };
        if (await confirmAction(prompt)) return sendWithRetry(input);
      }
      throw error;
    }
  }

  async function mutateAsync(input: InputOf<Name>): Promise<ResponseOf<Name>> {
    setPendingCount((count) => count + 1);
    try {
      const response = await sendWithRetry(input);
      if (successMessage !== undefined) toaster.showSuccess(successMessage);
      return response;
    } finally {
      setPendingCount((count) => count - 1);
      // A refusal often means that the screen is out of date, so it also causes a refetch.
      if (queryClient) for (const topic of topics) void invalidateTopic(queryClient, topic);
    }
  }

  return {
    isPending: pendingCount > 0,
    mutateAsync,
    mutate: (input, onSuccess) =>
      void mutateAsync(input)
        .then(onSuccess)
        .catch((error: unknown) => toaster.showError(getUserMessage(error))),
  };
}
