import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { WaitingEvidence } from '@lesson-tracker/domain/schemas/evidence-queue';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { IconButton } from '../../ui/button';
import { Checkbox } from '../../ui/choices';
import { formatCount, formatDayAndTime } from '../../ui/format';
import type { Selection } from '../../ui/selection';
import { SecondaryText } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClassName } from '../classes/format';
import { PhotoGrid } from './thumbnails';

export function formatTeacherAndTime(classSession: ClassSession): string {
  return `${classSession.substituteTeacherName ?? classSession.teacherName} · ${formatDayAndTime(classSession.startAt)}`;
}

export function formatEvidenceLabel(classSession: ClassSession): string {
  return `${formatClassName(classSession)}, ${formatDayAndTime(classSession.startAt)}`;
}

interface EvidenceTileProps {
  item: WaitingEvidence;
  isOpen: boolean;
  selection: Selection;
  /** `view` is as in `EvidenceGallery`. */
  onOpen: (view?: string) => void;
  style: StyleProp<ViewStyle>;
}

export function EvidenceTile({ item, isOpen, selection, onOpen, style }: EvidenceTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { evidenceSubmissionId, photos, earlierPhotoCount } = item;
  const label = formatEvidenceLabel(item);
  return (
    <View
      role="group"
      aria-label={label}
      style={[style, isOpen && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.header}>
        <Checkbox
          label={`Select ${label}`}
          isLabelHidden
          isChecked={selection.selectedIds.has(evidenceSubmissionId)}
          onChange={(isChecked) => selection.setSelected([evidenceSubmissionId], isChecked)}
        />
        <Touchable aria-current={isOpen} onPress={() => onOpen()} style={[layout.fill, styles.title]}>
          <Text variant="titleSmall">{formatClassName(item)}</Text>
          <SecondaryText variant="bodySmall">{formatTeacherAndTime(item)}</SecondaryText>
        </Touchable>
        {item.planStatus !== 'Pending' && (
          <IconButton icon="file-document-outline" label="Open plan" onPress={() => onOpen('plan')} />
        )}
      </View>
      <View style={styles.photos}>
        <PhotoGrid photos={photos} classStartAt={item.startAt} onOpenPhoto={onOpen} />
        {earlierPhotoCount > 0 && (
          <SecondaryText variant="bodySmall">
            + {formatCount(earlierPhotoCount, 'earlier photo')}
          </SecondaryText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  title: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
    paddingRight: 8,
    borderRadius: 4,
  },
  photos: { gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
});
