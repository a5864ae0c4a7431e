import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ResourceRequest } from '@lesson-tracker/domain/schemas/resources';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { useMember } from '../../data/session-context';
import { OnlineButton } from '../../ui/button';
import { formatDayAndTime } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { useConfirm } from '../../ui/prompt';
import type { StatusAppearance } from '../../ui/status';
import { StepActions, StepPanel } from '../../ui/step-panel';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';
import { createCheckValues, type ItemValues } from './check-values';
import { RequestActions, useRequestTransitions } from './request-actions';
import { formatRequestedItem, RequestSummary } from './request-summary';
import { ResourceBadge } from './resource-badge';
import { useWithdrawRequestMutation } from './queries';
import { useResourceRefusal } from './use-resource-refusal';

const TEACHER_ACTIONS = [
  { label: 'Confirm Resources', path: 'resources' },
  { label: 'Request Resource', path: 'request' },
];

function getItemAppearance(available: boolean | null): StatusAppearance {
  if (available === null) return { label: '', icon: 'circle-small', tone: 'neutral' };
  return available
    ? { label: 'Available', icon: 'check-circle-outline', tone: 'success' }
    : { label: 'Missing', icon: 'alert-circle-outline', tone: 'warning' };
}

function ItemLine({ name, available }: Pick<ItemValues, 'name' | 'available'>): ReactNode {
  const { label, icon, tone } = getItemAppearance(available);
  return (
    <View style={layout.row}>
      <Icon name={icon} size={20} color={useAppTheme().tones[tone].color} />
      <Text variant="bodyLarge" style={layout.fill}>
        {name}
      </Text>
      <SecondaryText>{label}</SecondaryText>
    </View>
  );
}

function WithdrawButton({ request }: { request: ResourceRequest }): ReactNode {
  const mutation = useWithdrawRequestMutation();
  const confirmAction = useConfirm();
  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this request?',
      message: `Your request for ${formatRequestedItem(request)} will be deleted.`,
      confirmLabel: 'Withdraw request',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ params: { id: request.id } });
  }
  return (
    <OnlineButton
      mode="text"
      label="Withdraw"
      accessibilityLabel={`Withdraw ${request.item}`}
      isPending={mutation.isPending}
      onPress={withdrawRequest}
    />
  );
}

interface ResourceSectionProps {
  classDetail: ClassDetail;
  /** The label of the button that the screen's footer shows instead. */
  omittedAction?: string;
}

export function ResourceSection({ classDetail, omittedAction }: ResourceSectionProps): ReactNode {
  const { id, resourceCheck, resourceConfirmation, resourceRequests } = classDetail;
  const { staffId, role } = useMember();
  const canConfirm = useResourceRefusal(classDetail) === null;
  const isChecked = resourceCheck !== 'NotDone';
  const isWide = useIsWide();
  const transitions = useRequestTransitions();
  const { items } = createCheckValues(classDetail);
  return (
    <StepPanel
      stepNumber={2}
      title="Resources"
      isComplete={isChecked}
      status={<ResourceBadge classSession={classDetail} />}
    >
      <View style={layout.tightStack}>
        {items.map((item) => (
          <ItemLine key={item.name} {...item} />
        ))}
        {items.length === 0 && <SecondaryText>Nothing is listed for this class.</SecondaryText>}
        {resourceConfirmation && (
          <SecondaryText variant="bodySmall">
            Confirmed {formatDayAndTime(resourceConfirmation.confirmedAt)}
          </SecondaryText>
        )}
      </View>
      {resourceRequests.map((request) => (
        <View key={request.id} style={layout.stack}>
          <Divider />
          <View style={styles.request}>
            <View style={styles.requestSummary}>
              <RequestSummary request={request} />
            </View>
            {role === 'admin' && <RequestActions requests={[request]} transitions={transitions} />}
            {canConfirm && request.state === 'Open' && request.teacherId === staffId && (
              <WithdrawButton request={request} />
            )}
          </View>
        </View>
      ))}
      {canConfirm && (
        <StepActions hasTextButtons={isChecked}>
          {TEACHER_ACTIONS.filter(({ label }) => label !== omittedAction).map(({ label, path }) => (
            <OnlineButton
              key={label}
              mode={isChecked ? 'text' : 'outlined'}
              label={label}
              onPress={() => router.push(`/classes/${id}/${path}`)}
              style={!isWide && !isChecked && styles.narrowButton}
            />
          ))}
        </StepActions>
      )}
      {transitions.dialogs}
    </StepPanel>
  );
}

const styles = StyleSheet.create({
  request: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  narrowButton: { flexGrow: 1 },
  requestSummary: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
