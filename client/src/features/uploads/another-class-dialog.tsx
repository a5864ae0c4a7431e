import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useMember } from '../../data/session-context';
import { findDraft } from '../../data/upload-queue/upload-entry';
import { useNow } from '../../data/use-now';
import { Button, IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { formatDay } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { QueryView } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { formatClassName, formatClassTime } from '../classes/format';
import { getDraftRefusal } from './draft-refusal';
import { useOwnWeekQuery } from './queries';
import { useQueueContents } from './queue-context';

interface AnotherClassDialogProps {
  purpose: UploadPurpose;
  /** A time in the week that is shown first. */
  initialTime: Date | string;
  onSelect: (classSession: ClassSession) => unknown;
  onDismiss: () => void;
}

export function AnotherClassDialog({
  purpose,
  initialTime,
  onSelect,
  onDismiss,
}: AnotherClassDialogProps): ReactNode {
  const member = useMember();
  const now = useNow();
  const { entries } = useQueueContents();
  const [weekStart, setWeekStart] = useState(() => startOfWeek(initialTime));
  const query = useOwnWeekQuery(weekStart);
  const candidates = query.data?.filter(
    (classSession) =>
      getDraftRefusal(member, classSession, purpose, now) === null &&
      !findDraft(entries, classSession.id, purpose),
  );

  return (
    <Dialog
      title="Use for another class"
      onDismiss={onDismiss}
      actions={<Button mode="text" label="Cancel" onPress={onDismiss} />}
    >
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => setWeekStart(addWeeks(weekStart, -1))}
        />
        <Text variant="titleSmall" style={[layout.fill, styles.centered]}>
          {formatDay(weekStart)} – {formatDay(endOfWeek(weekStart))}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next week"
          onPress={() => setWeekStart(addWeeks(weekStart, 1))}
        />
      </View>
      <QueryView query={query}>
        {() =>
          candidates?.length ? (
            <RowPanel>
              {candidates.map((classSession) => (
                <ListRow
                  key={classSession.id}
                  title={formatClassName(classSession)}
                  description={formatClassTime(classSession)}
                  onPress={() => onSelect(classSession)}
                />
              ))}
            </RowPanel>
          ) : (
            <SecondaryText style={styles.centered}>No class in this week can take this upload.</SecondaryText>
          )
        }
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
