import type { WaitingClass, WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { ListRow, RowPanel } from '../../ui/panel';
import { StatusChip } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClassName, formatClassTime } from '../classes/format';
import { formatPlanClasses, formatPlanTitle } from './format';
import { LATE_APPEARANCE } from './plan-status';

function PlanChips({ classes }: { classes: WaitingClass[] }): ReactNode {
  return (
    <>
      {classes.some(({ isLate }) => isLate) && <StatusChip {...LATE_APPEARANCE} />}
      {classes.some(({ version }) => version > 1) && (
        <StatusChip label="Revised" icon="history" tone="neutral" />
      )}
    </>
  );
}

interface WaitingPlanRowProps {
  plan: WaitingPlan;
  isSelected: boolean;
  onOpen: (plan: WaitingPlan) => void;
}

export const WaitingPlanRow = memo(function WaitingPlanRow({
  plan,
  isSelected,
  onOpen,
}: WaitingPlanRowProps): ReactNode {
  const chips = (
    <View style={styles.chips}>
      <PlanChips classes={plan.classes} />
    </View>
  );
  return (
    <ListRow
      title={formatPlanTitle(plan)}
      titleVariant="titleMedium"
      description={plan.teacherName}
      trailing={chips}
      isSelected={isSelected}
      onPress={() => onOpen(plan)}
    >
      <SecondaryText variant="bodySmall">{formatPlanClasses(plan)}</SecondaryText>
    </ListRow>
  );
});

/** Summarizes the classes that a decision on `plan` covers, and lists them when pressed. */
export function PlanClassesButton({ plan }: { plan: WaitingPlan }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={[layout.row, styles.classesButton]}>
        <View style={[layout.wrappingRow, styles.classesLabel]}>
          <Text variant="bodyMedium">{formatPlanClasses(plan)}</Text>
          <PlanChips classes={plan.classes} />
        </View>
        <Icon name="menu-down" size={20} />
      </Touchable>
      {isOpen && (
        <Dialog
          title="Classes of this plan"
          subtitle="Your decision applies to each of them."
          onDismiss={closeDialog}
          actions={<Button mode="text" label="Close" onPress={closeDialog} />}
        >
          <RowPanel>
            {plan.classes.map((waitingClass) => (
              <ListRow
                key={waitingClass.id}
                title={formatClassTime(waitingClass)}
                description={`${formatClassName(waitingClass)} · Version ${waitingClass.version}`}
                onPress={() => {
                  closeDialog();
                  router.push(`/classes/${waitingClass.id}`);
                }}
              >
                {waitingClass.isLate && <StatusChip {...LATE_APPEARANCE} />}
              </ListRow>
            ))}
          </RowPanel>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 4 },
  classesButton: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 4,
  },
  classesLabel: { flexShrink: 1, rowGap: 2 },
});
