import { ACTIVE_REQUEST_STATES } from '@lesson-tracker/domain/rules/resources';
import type { ResourceRequest } from '@lesson-tracker/domain/schemas/resources';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useNow } from '../../data/use-now';
import { formatDayAndTime } from '../../ui/format';
import { StatusChip } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme } from '../../ui/theme';
import { REQUEST_APPEARANCES } from './resource-badge';

export function formatRequestedItem({ item, quantity }: Pick<ResourceRequest, 'item' | 'quantity'>): string {
  return `${item} × ${quantity}`;
}

/** Describes a request. `children` follow its needed-by time. */
export function RequestSummary({
  request,
  children,
}: {
  request: ResourceRequest;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const { state, neededBy, note, declineReason } = request;
  const isOverdue = neededBy < useNow().toISOString() && ACTIVE_REQUEST_STATES.includes(state);
  return (
    <View style={styles.summary}>
      <View style={[layout.wrappingRow, styles.titleRow]}>
        <Text variant="titleMedium" style={styles.title}>
          {formatRequestedItem(request)}
        </Text>
        <StatusChip {...REQUEST_APPEARANCES[state]} />
      </View>
      <SecondaryText style={[layout.tabularFigures, isOverdue && { color: colors.error }]}>
        {isOverdue ? 'Overdue: needed' : 'Needed'} by {formatDayAndTime(neededBy)}
      </SecondaryText>
      {children}
      {note !== null && <Text variant="bodyMedium">“{note}”</Text>}
      {declineReason !== null && <Text variant="bodyMedium">Reason: {declineReason}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  titleRow: { rowGap: 2 },
  title: { maxWidth: '100%' },
});
