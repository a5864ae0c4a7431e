import { getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import { hasUnconfirmedWarning } from '@lesson-tracker/domain/rules/resources';
import {
  type CalendarKeys,
  getToDoItems,
  selectTopItems,
  type ToDoItem,
} from '@lesson-tracker/domain/rules/to-do';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { useMember } from '../../data/session-context';
import { findDraft, type UploadEntry } from '../../data/upload-queue/upload-entry';
import { Button } from '../../ui/button';
import { formatDateValue } from '../../ui/form/date-time-value';
import { formatDay, formatTime } from '../../ui/format';
import { Icon, type IconName } from '../../ui/icon';
import { CountBadge } from '../../ui/status';
import { Heading, SecondaryText } from '../../ui/text';
import { CORNER_RADIUS, layout, type Tone, TOUCH_TARGET_SIZE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { isDueAfterCheck } from '../evidence/evidence-badge';
import { PLAN_STATUS_APPEARANCES } from '../plans/plan-status';
import { useQueueContents } from '../uploads/queue-context';
import { useQueuedClassIds } from '../uploads/use-queued-class-ids';
import { getPeriod } from './calendar/period';
import { formatClassCount, formatClassName, joinDetails } from './format';
import { useToDoClassesQuery } from './queries';

const CALENDAR_KEYS: CalendarKeys = {
  getDayKey: formatDateValue,
  getWeekKey: (timestamp) => getPeriod('week', new Date(timestamp)).from,
};

const DAY_NAMES: Partial<Record<number, string>> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

interface ItemContent {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  href: string;
}

function getItemContent({ kind, classes }: ToDoItem, now: Date, entries: UploadEntry[]): ItemContent {
  const [firstClass] = classes;
  const name = formatClassName(firstClass);
  const classCountText = classes.length > 1 && formatClassCount(classes.length);
  const formatRelativeDay = (timestamp: string): string =>
    DAY_NAMES[differenceInCalendarDays(timestamp, now)] ?? formatDay(timestamp);
  const formatRelativeTime = (timestamp: string): string =>
    `${formatRelativeDay(timestamp)}, ${formatTime(timestamp)}`;
  const getDraftNote = (purpose: UploadEntry['purpose']): string | false =>
    findDraft(entries, firstClass.id, purpose) !== undefined && 'Draft not sent';
  switch (kind) {
    case 'query':
      return {
        ...PLAN_STATUS_APPEARANCES.Query,
        title: `Query on ${name}`,
        description: joinDetails(`For ${formatRelativeTime(firstClass.startAt)}`, classCountText),
        href: `/classes/${firstClass.id}?section=feedback`,
      };
    case 'plan': {
      const isOverdue = getPlanTimeliness(firstClass, now) === 'missing';
      return {
        title: `Plan for ${name}`,
        description: joinDetails(
          `${isOverdue ? 'Was due' : 'Due'} ${formatRelativeTime(firstClass.planDueAt)}`,
          classCountText,
          getDraftNote('plan'),
        ),
        icon: 'file-plus-outline',
        tone: isOverdue ? 'danger' : 'neutral',
        href: `/classes/${firstClass.id}/plan`,
      };
    }
    case 'resources':
      return {
        title: `Resources for ${formatRelativeDay(firstClass.startAt)}`,
        description: `${formatClassCount(classes.length)} to confirm`,
        icon: 'package-variant-closed',
        tone: hasUnconfirmedWarning(firstClass, now) ? 'danger' : 'neutral',
        href: `/resources/${formatDateValue(firstClass.startAt)}`,
      };
    case 'evidence':
      return {
        title: `Evidence for ${name}`,
        description: joinDetails(
          firstClass.evidenceStatus === 'MoreRequested'
            ? `More photos needed for ${formatRelativeDay(firstClass.startAt)}`
            : `Ended ${formatRelativeTime(firstClass.endAt)}`,
          isDueAfterCheck(firstClass, now) ? 'Check resources first' : getDraftNote('evidence'),
        ),
        icon: 'camera-plus-outline',
        tone: 'warning',
        href: `/classes/${firstClass.id}/evidence`,
      };
  }
}

function ToDoRow({ title, description, icon, tone, href }: ItemContent): ReactNode {
  const { colors, tones } = useAppTheme();
  return (
    <Touchable onPress={() => router.push(href)} style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={[styles.icon, { backgroundColor: tones[tone].backgroundColor }]}>
        <Icon name={icon} size={20} color={tones[tone].color} />
      </View>
      <View style={layout.fill}>
        <Text variant="titleSmall" numberOfLines={3}>
          {title}
        </Text>
        <SecondaryText variant="bodySmall">{description}</SecondaryText>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

/** Lists the member's open work. It shows `collapsedRowCount` items, one of each kind first, until expanded. */
export function ToDoList({ now, collapsedRowCount }: { now: Date; collapsedRowCount: number }): ReactNode {
  const { staffId } = useMember();
  const { data: classes, isError, isPaused, refetch } = useToDoClassesQuery();
  const { entries } = useQueueContents();
  const queuedPlanClassIds = useQueuedClassIds('plan');
  const queuedEvidenceClassIds = useQueuedClassIds('evidence');
  const [isExpanded, setIsExpanded] = useState(false);
  const items = getToDoItems(classes ?? [], {
    staffId,
    now,
    keys: CALENDAR_KEYS,
    excludedClassIds: {
      query: queuedPlanClassIds,
      plan: queuedPlanClassIds,
      evidence: queuedEvidenceClassIds,
    },
  });

  function renderHeaderEnd(): ReactNode {
    if (classes === undefined && isError)
      return <Button mode="text" label="Couldn't load. Retry" onPress={refetch} />;
    if (classes === undefined)
      return (
        <SecondaryText style={styles.status}>{isPaused ? 'Needs a connection' : 'Loading…'}</SecondaryText>
      );
    if (items.length === 0) return <SecondaryText style={styles.status}>Nothing due</SecondaryText>;
    if (items.length <= collapsedRowCount) return null;
    return (
      <Button
        mode="text"
        label={isExpanded ? 'Show fewer' : 'Show all'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    );
  }

  return (
    <View>
      <View style={[layout.row, styles.header]}>
        <Heading>To do</Heading>
        <CountBadge count={items.length} />
        <View style={styles.headerEnd}>{renderHeaderEnd()}</View>
      </View>
      <Divider />
      {(isExpanded ? items : selectTopItems(items, collapsedRowCount)).map((item) => (
        <Fragment key={item.kind + item.classes[0].id}>
          <ToDoRow {...getItemContent(item, now, entries)} />
          <Divider />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, paddingLeft: 16, paddingRight: 4 },
  headerEnd: { flex: 1, alignItems: 'flex-end' },
  status: { paddingRight: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 6,
    minHeight: TOUCH_TARGET_SIZE,
    outlineOffset: -3,
  },
  icon: { padding: 6, borderRadius: CORNER_RADIUS },
});
