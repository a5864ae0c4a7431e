import { ERRORS } from '@lesson-tracker/domain/errors';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useMember } from '../../../data/session-context';
import { Icon, type IconName } from '../../../ui/icon';
import { Panel } from '../../../ui/panel';
import { Notice } from '../../../ui/status';
import { Heading } from '../../../ui/text';
import { layout } from '../../../ui/theme';
import { MissedLessonSection } from '../../reports/missed-lessons/missed-lesson-section';
import { CANCELLED_TEXT_STYLE } from '../class-row';
import { formatClassName, formatClassStaff, formatClassTime } from '../format';
import { AdminActions } from './admin-actions';

export function ClassSummary({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { room, cancelled } = classDetail;
  const { staffId, role } = useMember();
  const details: { icon: IconName; text: string | null }[] = [
    { icon: 'clock-outline', text: formatClassTime(classDetail) },
    { icon: 'map-marker-outline', text: room },
    { icon: 'account-outline', text: formatClassStaff(classDetail, staffId) },
  ];
  return (
    <Panel style={[layout.padded, layout.stack]}>
      <View style={layout.tightStack}>
        <Heading variant="titleLarge" style={cancelled && CANCELLED_TEXT_STYLE}>
          {formatClassName(classDetail)}
        </Heading>
        {details.map(
          ({ icon, text }) =>
            text !== null && (
              <View key={icon} style={layout.row}>
                <Icon name={icon} size={20} />
                <Text variant="bodyLarge" style={layout.fill}>
                  {text}
                </Text>
              </View>
            ),
        )}
      </View>
      {cancelled && <Notice tone="neutral" icon="cancel" message={ERRORS.class_cancelled.message} />}
      <MissedLessonSection classSession={classDetail} />
      {role === 'admin' && <AdminActions classDetail={classDetail} />}
    </Panel>
  );
}
