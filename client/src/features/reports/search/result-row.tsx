import type { PlanSearchResult, SnippetPart } from '@lesson-tracker/domain/schemas/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useMember } from '../../../data/session-context';
import { Button } from '../../../ui/button';
import { formatDate } from '../../../ui/format';
import { type StatusAppearance, StatusChip } from '../../../ui/status';
import { SecondaryText } from '../../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { CANCELLED_APPEARANCE } from '../../classes/class-row';
import { formatClassName, joinDetails } from '../../classes/format';
import { formatDocumentName } from '../../plans/format';
import { PLAN_STATUS_APPEARANCES } from '../../plans/plan-status';

const REPLACED_APPEARANCE: StatusAppearance = { label: 'Earlier version', icon: 'history', tone: 'neutral' };

function getAppearance({ isReplaced, cancelled, planStatus }: PlanSearchResult): StatusAppearance {
  if (isReplaced) return REPLACED_APPEARANCE;
  return cancelled ? CANCELLED_APPEARANCE : PLAN_STATUS_APPEARANCES[planStatus];
}

function Snippet({ parts }: { parts: SnippetPart[] }): ReactNode {
  const { colors } = useAppTheme();
  const matchStyle = [
    styles.match,
    { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
  ];
  return (
    <SecondaryText>
      {parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </SecondaryText>
  );
}

interface ResultRowProps {
  result: PlanSearchResult;
  /** Absent for someone without classes. */
  onReuse?: (documentId: string) => void;
}

export function ResultRow({ result, onReuse }: ResultRowProps): ReactNode {
  const { classId, version, documentId, teacherName, snippet } = result;
  const { colors } = useAppTheme();
  const { displayName } = useMember();
  const isWide = useIsWide();
  const documentName = formatDocumentName(result.files);
  return (
    <View style={[isWide && layout.row, { backgroundColor: colors.surface }]}>
      <Touchable
        onPress={() => router.push(`/classes/${classId}/versions/${version}`)}
        style={[styles.summary, isWide && layout.fill]}
      >
        <View style={layout.wrappingRow}>
          <Text variant="titleMedium" style={styles.title}>
            {documentName}
          </Text>
          <StatusChip {...getAppearance(result)} />
        </View>
        <Text variant="bodyMedium">
          {joinDetails(
            formatClassName(result),
            teacherName !== displayName && teacherName,
            formatDate(result.startAt),
          )}
        </Text>
        {snippet.length > 0 && <Snippet parts={snippet} />}
      </Touchable>
      {onReuse && (
        <Button
          mode="text"
          label="Use for another class"
          accessibilityLabel={`Use for another class: ${documentName}`}
          onPress={() => onReuse(documentId)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingHorizontal: 16, paddingVertical: 12, outlineOffset: -3 },
  title: { flexShrink: 1 },
  match: { fontWeight: '600' },
  action: { alignItems: 'flex-start', paddingHorizontal: 4 },
});
