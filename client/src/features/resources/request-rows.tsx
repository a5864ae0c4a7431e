import { ACTIVE_REQUEST_STATES } from '@lesson-tracker/domain/rules/resources';
import type { ListedRequest } from '@lesson-tracker/domain/schemas/resource-queue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choices';
import { formatDay } from '../../ui/format';
import type { Selection } from '../../ui/selection';
import { Heading, SecondaryText } from '../../ui/text';
import { CORNER_RADIUS, layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClassName } from '../classes/format';
import { RequestActions, type RequestTransitions } from './request-actions';
import { RequestSummary } from './request-summary';

interface DayHeaderProps {
  day: string;
  /** The day's listed Open and Acknowledged requests. */
  activeIds: string[];
  selection: Selection;
  onShowTotals: () => void;
}

export function DayHeader({ day, activeIds, selection, onShowTotals }: DayHeaderProps): ReactNode {
  const { colors } = useAppTheme();
  const isSelectable = activeIds.length > 0;
  return (
    <View style={[styles.dayHeader, !isSelectable && styles.inset, { backgroundColor: colors.background }]}>
      {isSelectable && (
        <Checkbox
          label={`Select all for ${formatDay(day)}`}
          isLabelHidden
          isChecked={activeIds.every((id) => selection.selectedIds.has(id))}
          onChange={(isChecked) => selection.setSelected(activeIds, isChecked)}
        />
      )}
      <Heading variant="titleSmall" style={layout.fill}>
        {formatDay(day)}
      </Heading>
      {isSelectable && (
        <Button
          mode="text"
          icon="sigma"
          label="Totals"
          accessibilityLabel={`Totals for ${formatDay(day)}`}
          onPress={onShowTotals}
        />
      )}
    </View>
  );
}

interface RequestRowProps {
  request: ListedRequest;
  selection: Selection;
  transitions: RequestTransitions;
}

export function RequestRow({ request, selection, transitions }: RequestRowProps): ReactNode {
  const { id, item, state, classId, room, teacherName } = request;
  const isSelectable = ACTIVE_REQUEST_STATES.includes(state);
  const label = `${item} for ${formatClassName(request)}`;
  return (
    <View role="group" aria-label={label} style={[styles.row, !isSelectable && styles.inset]}>
      <View style={styles.content}>
        {isSelectable && (
          <Checkbox
            label={`Select ${label}`}
            isLabelHidden
            isChecked={selection.selectedIds.has(id)}
            onChange={(isChecked) => selection.setSelected([id], isChecked)}
          />
        )}
        <Touchable onPress={() => router.push(`/classes/${classId}`)} style={[layout.fill, styles.summary]}>
          <RequestSummary request={request}>
            <SecondaryText>
              {[formatClassName(request), room, teacherName].filter(Boolean).join(' · ')}
            </SecondaryText>
          </RequestSummary>
        </Touchable>
      </View>
      <RequestActions requests={[request]} transitions={transitions} />
    </View>
  );
}

const styles = StyleSheet.create({
  dayHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
  },
  inset: { paddingLeft: 16 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 4,
    paddingRight: 12,
    paddingBottom: 8,
  },
  content: { flexDirection: 'row', alignItems: 'flex-start', flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  summary: { paddingTop: 12, paddingBottom: 4, borderRadius: CORNER_RADIUS },
});
