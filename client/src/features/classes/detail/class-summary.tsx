import { ERRORS } from '@lesson-tracker/domain/errors';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useMember } from '../../../data/session-context';
import { Icon, type IconName } from '../../../ui/icon';
import { Notice } from '../../../ui/status';
import { layout } from '../../../ui/theme';
import { MissedLessonSection } from '../../reports/missed-lessons/missed-lesson-section';
import { formatClassName, formatClassStaff, formatClassTime } from '../format';
import { AdminActions } from './admin-actions';

/** The screen's title may truncate a longer class name. */
const MAX_TITLE_LENGTH = 30;

export function ClassSummary({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { room, cancelled, notTaughtReason } = classDetail;
  const { staffId } = useMember();
  const name = formatClassName(classDetail);
  const details: { icon: IconName; text: string | null }[] = [
    { icon: 'book-open-outline', text: name.length > MAX_TITLE_LENGTH ? name : null },
    { icon: 'clock-outline', text: formatClassTime(classDetail) },
    { icon: 'map-marker-outline', text: room },
    { icon: 'account-outline', text: formatClassStaff(classDetail, staffId) },
  ];
  return (
    <>
      <View style={[layout.wrappingRow, styles.details]}>
        {details.map(
          ({ icon, text }) =>
            text !== null && (
              <View key={icon} style={[layout.row, styles.shrinking]}>
                <Icon name={icon} size={20} />
                <Text variant="bodyLarge" style={styles.shrinking}>
                  {text}
                </Text>
              </View>
            ),
        )}
      </View>
      {cancelled && <Notice tone="neutral" icon="cancel" message={ERRORS.class_cancelled.message} />}
      {notTaughtReason !== null && <MissedLessonSection classSession={classDetail} />}
    </>
  );
}

/** The infrequent actions, which follow the three steps on a phone. */
export function ClassActions({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { role } = useMember();
  return (
    <>
      {role === 'admin' && <AdminActions classDetail={classDetail} />}
      {classDetail.notTaughtReason === null && <MissedLessonSection classSession={classDetail} />}
    </>
  );
}

const styles = StyleSheet.create({ details: { columnGap: 16 }, shrinking: { flexShrink: 1 } });
