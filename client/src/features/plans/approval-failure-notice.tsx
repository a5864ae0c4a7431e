import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button, OnlineButton } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/status';
import { layout } from '../../ui/theme';
import { useUnsavedApprovals, useUnsavedApprovalStore } from './decisions';

interface ApprovalFailureNoticeProps {
  onOpenPlan: (plan: WaitingPlan) => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the oldest failed approval until the reviewer retries, opens or dismisses it. Retry repeats all it can. */
export function ApprovalFailureNotice({ onOpenPlan, style }: ApprovalFailureNoticeProps): ReactNode {
  const store = useUnsavedApprovalStore();
  const failures = useUnsavedApprovals().filter(({ errorMessage }) => errorMessage !== undefined);
  const [failure] = failures;
  if (failure?.errorMessage === undefined) return null;

  const dismissFailure = (): void => store.setValue(store.getValue().filter((other) => other !== failure));
  const retryApprovals = (): void => failures.forEach(({ retryApproval }) => void retryApproval?.());
  const openPlan = (): void => {
    dismissFailure();
    onOpenPlan(failure.plan);
  };
  const otherFailuresText =
    failures.length > 1 ? `\n${formatCount(failures.length - 1, 'other approval')} also failed.` : '';
  return (
    <View style={style}>
      <Notice
        tone="danger"
        message={failure.errorMessage + otherFailuresText}
        action={
          <View style={layout.wrappingRow}>
            {failure.retryApproval ? (
              <OnlineButton mode="text" label="Retry" onPress={retryApprovals} />
            ) : (
              <Button mode="text" label="Open plan" onPress={openPlan} />
            )}
            <Button mode="text" label="Dismiss" onPress={dismissFailure} />
          </View>
        }
      />
    </View>
  );
}
