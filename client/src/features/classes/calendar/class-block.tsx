import { hasUnconfirmedWarning } from '@lesson-tracker/domain/rules/resources';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { formatTime } from '../../../ui/format';
import type { StatusAppearance } from '../../../ui/status';
import { SecondaryText } from '../../../ui/text';
import { layout, useAppTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { getEvidenceAppearance } from '../../evidence/evidence-badge';
import { PLAN_STATUS_APPEARANCES, PlanStatusChip } from '../../plans/plan-status';
import { getResourceAppearance } from '../../resources/resource-badge';
import { ClassDropTarget } from '../../uploads/class-drop-target';
import { ClassUploadChip } from '../../uploads/class-upload-chip';
import { CANCELLED_APPEARANCE, CANCELLED_TEXT_STYLE, NOT_TAUGHT_APPEARANCE } from '../class-row';
import { formatClassName, formatClassStaff, formatClassTime, joinDetails } from '../format';
import { StatusMark } from './status-counts';

interface ClassBlockProps {
  classSession: ClassSession;
  /** The person whose calendar this is; the block does not repeat their name. */
  staffId: string;
  now: Date;
  style?: StyleProp<ViewStyle>;
}

function getAppearances({
  classSession,
  now,
}: ClassBlockProps): Record<'plan' | 'resources' | 'evidence', StatusAppearance> {
  return {
    plan: classSession.cancelled ? CANCELLED_APPEARANCE : PLAN_STATUS_APPEARANCES[classSession.planStatus],
    resources: getResourceAppearance(classSession, now),
    evidence:
      classSession.notTaughtReason === null
        ? getEvidenceAppearance(classSession, now)
        : NOT_TAUGHT_APPEARANCE,
  };
}

/** Opens Class Detail. Its accessible name has everything that the content may truncate. */
function ClassButton({ children, ...props }: ClassBlockProps & { children: ReactNode }): ReactNode {
  const { classSession, staffId, style } = props;
  const statuses = classSession.cancelled ? [CANCELLED_APPEARANCE] : Object.values(getAppearances(props));
  const label = joinDetails(
    formatClassTime(classSession),
    formatClassName(classSession),
    classSession.room,
    formatClassStaff(classSession, staffId),
    ...statuses.map((status) => status.label),
  );
  return (
    <Touchable aria-label={label} onPress={() => router.push(`/classes/${classSession.id}`)} style={style}>
      {children}
    </Touchable>
  );
}

/** A class in a grid cell. */
export function ClassBlock({ style, ...props }: ClassBlockProps): ReactNode {
  const { classSession, staffId } = props;
  const { id, startAt, subject, group, room, cancelled } = classSession;
  const { colors, tones } = useAppTheme();
  const { plan, resources, evidence } = getAppearances(props);
  const textStyle = cancelled && CANCELLED_TEXT_STYLE;
  const hasEvidenceLabel = evidence.tone !== 'neutral';
  const colorStyle = {
    backgroundColor: cancelled ? colors.background : colors.surface,
    borderColor: colors.outlineVariant,
    borderLeftColor: plan.tone === 'neutral' ? colors.outline : tones[plan.tone].color,
  };
  return (
    <ClassDropTarget classSession={classSession} style={style}>
      <ClassButton {...props} style={[styles.block, colorStyle]}>
        <View>
          <Text variant="labelLarge" numberOfLines={1} style={[styles.title, textStyle]}>
            <Text variant="bodySmall">{formatTime(startAt)}</Text> {subject}
          </Text>
          <SecondaryText variant="bodySmall" numberOfLines={1} style={[styles.text, textStyle]}>
            {joinDetails(group, room, formatClassStaff(classSession, staffId))}
          </SecondaryText>
        </View>
        <View style={styles.chips}>
          {cancelled ? <StatusMark {...plan} /> : <PlanStatusChip classSession={classSession} />}
          <ClassUploadChip classId={id} />
        </View>
        {!cancelled && (
          <View style={styles.marks}>
            <StatusMark {...resources} />
            <StatusMark {...evidence} label={hasEvidenceLabel ? evidence.label : null} />
          </View>
        )}
      </ClassButton>
    </ClassDropTarget>
  );
}

/** A class on one line, with its plan status and any resource warning as icons. */
export function ClassLine(props: ClassBlockProps): ReactNode {
  const { classSession, now } = props;
  const { plan, resources } = getAppearances(props);
  const { color, backgroundColor } = useAppTheme().tones[plan.tone];
  const textStyle = [styles.text, { color }, classSession.cancelled && CANCELLED_TEXT_STYLE];
  return (
    <ClassButton {...props} style={[styles.line, { backgroundColor }]}>
      <Text variant="bodySmall" style={[layout.tabularFigures, textStyle]}>
        {formatTime(classSession.startAt)}
      </Text>
      <Text variant="labelMedium" numberOfLines={1} style={[layout.fill, textStyle]}>
        {formatClassName(classSession)}
      </Text>
      {hasUnconfirmedWarning(classSession, now) && <StatusMark {...resources} label={null} />}
      <StatusMark {...plan} label={null} />
    </ClassButton>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderRadius: 4,
    overflow: 'hidden',
  },
  title: { fontWeight: '600', letterSpacing: 0 },
  text: { letterSpacing: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, minWidth: 104 },
  marks: { flexDirection: 'row', gap: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 28,
    paddingHorizontal: 6,
    borderRadius: 4,
  },
});
