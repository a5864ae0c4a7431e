import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from './icon';
import { Panel } from './panel';
import { Heading } from './text';
import { layout, useAppTheme } from './theme';

interface StepPanelProps {
  stepNumber: number;
  title: string;
  isComplete: boolean;
  /** The step's status chips. */
  status: ReactNode;
  children: ReactNode;
}

export function StepPanel({ stepNumber, title, isComplete, status, children }: StepPanelProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Panel style={[layout.padded, layout.stack]}>
      <View style={layout.wrappingRow}>
        <View
          aria-hidden
          style={[styles.marker, { backgroundColor: isComplete ? colors.primary : colors.surfaceVariant }]}
        >
          {isComplete ? (
            <Icon name="check" size={18} color={colors.onPrimary} />
          ) : (
            <Text variant="labelLarge">{stepNumber}</Text>
          )}
        </View>
        <Heading style={styles.title}>{title}</Heading>
        {status}
      </View>
      {children}
    </Panel>
  );
}

/** A step's buttons. `hasTextButtons` aligns their labels, not their edges, with the step's content. */
export function StepActions({
  hasTextButtons,
  children,
}: {
  hasTextButtons: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[layout.wrappingRow, styles.actions, hasTextButtons && styles.textActions]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: 28, minHeight: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  actions: { alignItems: 'flex-start' },
  textActions: { gap: 0, marginHorizontal: -12, marginVertical: -8 },
  title: { flexGrow: 1 },
});
