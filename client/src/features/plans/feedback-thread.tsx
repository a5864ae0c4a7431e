import type { FeedbackMessage, PlanVersion } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDayAndTime } from '../../ui/format';
import { Icon } from '../../ui/icon';
import type { StatusAppearance } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme } from '../../ui/theme';
import { PLAN_STATUS_APPEARANCES } from './plan-status';

const MESSAGE_APPEARANCES: Partial<Record<FeedbackMessage['kind'], StatusAppearance>> = {
  query: { ...PLAN_STATUS_APPEARANCES.Query, label: 'queried' },
  approval: { ...PLAN_STATUS_APPEARANCES.Approved, label: 'approved' },
  reply: { label: 'replied about', icon: 'reply-outline', tone: 'neutral' },
};

interface FeedbackThreadProps {
  messages: FeedbackMessage[];
  versions: PlanVersion[];
}

export function FeedbackThread({ messages, versions }: FeedbackThreadProps): ReactNode {
  const { tones } = useAppTheme();
  return messages.map(({ id, kind, authorName, text, planVersionId, createdAt }) => {
    const appearance = MESSAGE_APPEARANCES[kind];
    const planVersion = versions.find((version) => version.id === planVersionId);
    if (!appearance || !planVersion) return null;
    const { color, backgroundColor } = tones[appearance.tone];
    return (
      <View key={id} style={styles.message}>
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon name={appearance.icon} size={16} color={color} />
        </View>
        <View style={[layout.fill, styles.body]}>
          <Text variant="titleSmall">{`${authorName} ${appearance.label} version ${planVersion.version}`}</Text>
          {text !== '' && (
            <Text variant="bodyLarge" selectable>
              {text}
            </Text>
          )}
          <SecondaryText variant="bodySmall">{formatDayAndTime(createdAt)}</SecondaryText>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 8 },
  marker: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  body: { gap: 2, paddingTop: 4 },
});
