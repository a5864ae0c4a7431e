import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDayAndTime } from '../../ui/format';
import { Icon, type IconName } from '../../ui/icon';
import { CORNER_RADIUS, layout, type Tone, useAppTheme } from '../../ui/theme';

interface NoteProps {
  icon: IconName;
  tone: Tone;
  title: string;
  createdAt: string;
  text: string;
}

function Note({ icon, tone, title, createdAt, text }: NoteProps): ReactNode {
  const { color, backgroundColor } = useAppTheme().tones[tone];
  return (
    <View style={[styles.note, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={layout.fill}>
        <Text variant="labelLarge" style={{ color }}>
          {title}
        </Text>
        <Text variant="bodyMedium">{text}</Text>
        <Text variant="bodySmall" style={{ color }}>
          {formatDayAndTime(createdAt)}
        </Text>
      </View>
    </View>
  );
}

/** The class's Request More notes and photo removals. The parent lays them out as a stack. */
export function EvidenceNotes({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const messages = classDetail.feedbackMessages.filter(({ kind }) => kind === 'evidence_note');
  const unansweredMessage = classDetail.evidenceStatus === 'MoreRequested' ? messages.at(-1) : undefined;
  return (
    <>
      {messages.map((message) => (
        <Note
          key={message.id}
          icon="camera-retake-outline"
          tone={message === unansweredMessage ? 'warning' : 'neutral'}
          title={`${message.authorName} asked for more`}
          createdAt={message.createdAt}
          text={message.text}
        />
      ))}
      {classDetail.photoRemovals.map(({ id, removedByName, removedAt, reason }) => (
        <Note
          key={id}
          icon="image-remove-outline"
          tone="neutral"
          title={`${removedByName} removed a photo`}
          createdAt={removedAt}
          text={reason}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
  },
});
