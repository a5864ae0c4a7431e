import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useMember } from '../../data/session-context';
import { formatDay, formatTime } from '../../ui/format';
import { type StatusAppearance, StatusChip } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme, useTextWidth } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EvidenceBadge } from '../evidence/evidence-badge';
import { PlanStatusChip } from '../plans/plan-status';
import { ResourceBadge } from '../resources/resource-badge';
import { ClassDropTarget } from '../uploads/class-drop-target';
import { ClassUploadChip } from '../uploads/class-upload-chip';
import { formatClassName, formatClassStaff, joinDetails } from './format';

export const CANCELLED_APPEARANCE: StatusAppearance = { label: 'Cancelled', icon: 'cancel', tone: 'neutral' };
export const NOT_TAUGHT_APPEARANCE: StatusAppearance = {
  label: 'Not taught',
  icon: 'calendar-remove-outline',
  tone: 'warning',
};
export const CANCELLED_TEXT_STYLE: TextStyle = { textDecorationLine: 'line-through' };

interface ClassRowProps {
  classSession: ClassSession;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
  /** Replaces the status chips. */
  chips?: ReactNode;
}

function ClassBadges({ classSession }: ClassRowProps): ReactNode {
  if (classSession.cancelled) return null;
  return (
    <>
      <ResourceBadge classSession={classSession} />
      {classSession.notTaughtReason === null ? (
        <EvidenceBadge classSession={classSession} />
      ) : (
        <StatusChip {...NOT_TAUGHT_APPEARANCE} />
      )}
    </>
  );
}

/** A class with its statuses, which opens Class Detail. */
export function ClassRow({ classSession, showsDate, chips }: ClassRowProps): ReactNode {
  const { id, startAt, endAt, room, cancelled } = classSession;
  const { colors } = useAppTheme();
  const minDescriptionWidth = useTextWidth(140);
  const textStyle = cancelled && CANCELLED_TEXT_STYLE;
  const details = joinDetails(
    showsDate && formatDay(startAt),
    room,
    formatClassStaff(classSession, useMember().staffId),
  );
  return (
    <ClassDropTarget classSession={classSession}>
      <Touchable
        onPress={() => router.push(`/classes/${id}`)}
        style={[styles.row, { backgroundColor: colors.surface }]}
      >
        <View style={{ minWidth: formatTime(startAt).length > 5 ? 64 : 40 }}>
          <Text variant="titleSmall" style={[styles.startTime, layout.tabularFigures, textStyle]}>
            {formatTime(startAt)}
          </Text>
          <SecondaryText style={[layout.tabularFigures, textStyle]}>{formatTime(endAt)}</SecondaryText>
        </View>
        <View style={styles.content}>
          <View style={styles.summary}>
            <View style={[styles.description, { flexBasis: minDescriptionWidth }]}>
              <Text variant="titleMedium" style={textStyle}>
                {formatClassName(classSession)}
              </Text>
              {details !== '' && <SecondaryText>{details}</SecondaryText>}
            </View>
            {chips === undefined && (
              <View style={styles.planChips}>
                {cancelled ? (
                  <StatusChip {...CANCELLED_APPEARANCE} />
                ) : (
                  <PlanStatusChip classSession={classSession} />
                )}
              </View>
            )}
          </View>
          <View style={[styles.chips, chips === undefined && styles.badges]}>
            {chips ?? <ClassBadges classSession={classSession} />}
            <ClassUploadChip classId={id} />
          </View>
        </View>
      </Touchable>
    </ClassDropTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12, outlineOffset: -3 },
  startTime: { lineHeight: 24 },
  content: { flex: 1, minWidth: 0, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 280, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  description: { flexGrow: 1, flexShrink: 1 },
  planChips: { gap: 4 },
  badges: { alignSelf: 'flex-start', width: 296 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, maxWidth: '100%' },
});
