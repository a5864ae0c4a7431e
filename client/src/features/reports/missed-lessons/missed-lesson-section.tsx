import { getMakeUpError, getNotTaughtError } from '@lesson-tracker/domain/rules/missed-lessons';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { LinkedClass } from '@lesson-tracker/domain/schemas/missed-lessons';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../../data/session-context';
import { Button, OnlineButton } from '../../../ui/button';
import { formatDayAndTime } from '../../../ui/format';
import { Notice } from '../../../ui/status';
import { layout } from '../../../ui/theme';
import { NOT_TAUGHT_APPEARANCE } from '../../classes/class-row';
import { useMakeUpLinksQuery, useUndoNotTaughtMutation } from '../queries';
import { NotTaughtDialog } from './not-taught-dialog';

function LinkedClassNotice({
  prefix,
  linkedClass,
}: {
  prefix: string;
  linkedClass?: LinkedClass | null;
}): ReactNode {
  if (!linkedClass) return null;
  const { id, startAt } = linkedClass;
  return (
    <Notice
      tone="info"
      icon="calendar-refresh-outline"
      message={`${prefix} ${formatDayAndTime(startAt)}`}
      action={
        id !== null && <Button mode="text" label="View" onPress={() => router.push(`/classes/${id}`)} />
      }
    />
  );
}

/** The part of Class Detail that records a class as not taught and links it with its make-up class. */
export function MissedLessonSection({ classSession }: { classSession: ClassSession }): ReactNode {
  const { id, notTaughtReason } = classSession;
  const isAdmin = useMember().role === 'admin';
  const links = useMakeUpLinksQuery(id).data;
  const undoMutation = useUndoNotTaughtMutation();
  const [isEditing, setIsEditing] = useState(false);
  const isMissed = notTaughtReason !== null;
  const needsMakeUp = getMakeUpError(classSession, Boolean(links?.makeUpClass)) === null;
  return (
    <>
      <LinkedClassNotice prefix="Makes up for" linkedClass={links?.missedClass} />
      {isMissed && <Notice {...NOT_TAUGHT_APPEARANCE} message={`Not taught: ${notTaughtReason}`} />}
      <LinkedClassNotice prefix="Make-up class:" linkedClass={links?.makeUpClass} />
      {isAdmin && needsMakeUp && (
        <OnlineButton
          mode="contained-tonal"
          label="Schedule make-up class"
          onPress={() => router.push(`/classes/${id}/make-up`)}
        />
      )}
      {getNotTaughtError(classSession) === null && (
        <View style={[layout.wrappingRow, styles.textButtons]}>
          <OnlineButton
            mode="text"
            label={isMissed ? 'Change reason' : 'Record as not taught'}
            onPress={() => setIsEditing(true)}
          />
          {needsMakeUp && (
            <OnlineButton
              mode="text"
              label="Undo"
              accessibilityLabel="Undo not taught"
              isPending={undoMutation.isPending}
              onPress={() => undoMutation.mutate({ params: { id } })}
            />
          )}
        </View>
      )}
      {isEditing && <NotTaughtDialog classSession={classSession} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}

// The margin offsets the buttons' padding, so that their labels align with the text around them.
const styles = StyleSheet.create({ textButtons: { margin: -12 } });
