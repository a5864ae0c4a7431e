import { canTransitionRequest } from '@lesson-tracker/domain/rules/resources';
import {
  type RequestState,
  type RequestTransition,
  requestTransitionBodySchema,
  type ResourceRequest,
} from '@lesson-tracker/domain/schemas/resources';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUserMessage } from '../../data/errors';
import { useDependencies } from '../../dependencies';
import { OnlineButton } from '../../ui/button';
import { FormDialog } from '../../ui/form/containers';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { formatCount, formatDayAndTime } from '../../ui/format';
import { BulkFailureDialog, type BulkReport } from '../../ui/selection';
import { useTransitionRequestsMutation } from './queries';
import { formatRequestedItem } from './request-summary';

const MIN_PROVISION_INTERVAL_MS = 500;

const ACTIONS = [
  { state: 'Declined', label: 'Decline' },
  { state: 'Acknowledged', label: 'Acknowledge' },
  { state: 'Provisioned', label: 'Mark Provisioned' },
] as const;

interface DeclineDialogProps {
  requests: ResourceRequest[];
  onSubmit: (transition: RequestTransition) => Promise<void>;
  onDismiss: () => void;
}

function DeclineDialog({ requests, onSubmit, onDismiss }: DeclineDialogProps): ReactNode {
  const form = useForm({
    initialValues: { state: 'Declined', declineReason: '' },
    schema: requestTransitionBodySchema,
    onSubmit,
  });
  return (
    <FormDialog
      title={`Decline ${formatCount(requests.length, 'request')}`}
      subtitle={requests.length <= 3 ? requests.map(formatRequestedItem).join(', ') : undefined}
      form={form}
      submitLabel="Decline"
      isDestructive
      onDismiss={onDismiss}
    >
      <TextField form={form} name="declineReason" label="Reason" hint="The teacher sees this." autoFocus />
    </FormDialog>
  );
}

export interface RequestTransitions {
  /** Declining only opens the dialog that asks for the reason. */
  startTransition: (requests: ResourceRequest[], state: RequestState) => Promise<void>;
  /** Rendered outside the rows, since a row leaves its list when its request changes. */
  dialogs: ReactNode;
}

export function useRequestTransitions(onApplied?: (requestIds: string[]) => void): RequestTransitions {
  const { toaster } = useDependencies();
  const mutation = useTransitionRequestsMutation();
  const [requestsToDecline, setRequestsToDecline] = useState<ResourceRequest[]>();
  const [report, setReport] = useState<BulkReport>();
  const lastProvisionTimeMs = useRef(-Infinity);

  async function applyTransition(requests: ResourceRequest[], transition: RequestTransition): Promise<void> {
    const labelsById = new Map(
      requests.map((request) => [
        request.id,
        `${formatRequestedItem(request)} · ${formatDayAndTime(request.neededBy)}`,
      ]),
    );
    const result = await mutation.mutateAsync({
      body: { ...transition, requestIds: [...labelsById.keys()] },
    });
    const { appliedIds, failures } = result;
    setRequestsToDecline(undefined);
    onApplied?.(appliedIds);
    if (failures.length > 0) setReport({ ...result, labelsById });
    else
      toaster.showSuccess(`${formatCount(appliedIds.length, 'request')} ${transition.state.toLowerCase()}`);
  }

  return {
    async startTransition(requests, state) {
      if (state === 'Declined') return setRequestsToDecline(requests);
      if (state === 'Provisioned') {
        // The next row moves under the pointer, where the second click of a double click would provision it.
        if (performance.now() - lastProvisionTimeMs.current < MIN_PROVISION_INTERVAL_MS) return;
        lastProvisionTimeMs.current = performance.now();
      }
      await applyTransition(requests, { state, declineReason: null }).catch((error: unknown) =>
        toaster.showError(getUserMessage(error)),
      );
    },
    dialogs: (
      <>
        {requestsToDecline && (
          <DeclineDialog
            requests={requestsToDecline}
            onSubmit={(transition) => applyTransition(requestsToDecline, transition)}
            onDismiss={() => setRequestsToDecline(undefined)}
          />
        )}
        {report && <BulkFailureDialog report={report} onDismiss={() => setReport(undefined)} />}
      </>
    ),
  };
}

interface RequestActionsProps {
  requests: ResourceRequest[];
  transitions: RequestTransitions;
  /** Fills the main button. */
  isPrimary?: boolean;
}

/** The buttons for the transitions that at least one of `requests` allows. */
export function RequestActions({ requests, transitions, isPrimary }: RequestActionsProps): ReactNode {
  const [pendingState, setPendingState] = useState<RequestState>();
  const actions = ACTIONS.filter(({ state }) =>
    requests.some((request) => canTransitionRequest(request.state, state)),
  );
  const mainMode = isPrimary ? 'contained' : 'outlined';
  async function runAction(state: RequestState): Promise<void> {
    setPendingState(state);
    await transitions.startTransition(requests, state);
    setPendingState(undefined);
  }
  if (actions.length === 0) return null;
  return (
    <View style={styles.actions}>
      {actions.map(({ state, label }) => (
        <OnlineButton
          key={state}
          mode={state === 'Provisioned' ? mainMode : 'text'}
          label={label}
          isPending={pendingState === state}
          onPress={() => runAction(state)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
});
