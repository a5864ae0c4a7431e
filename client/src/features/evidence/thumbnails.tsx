import type { EvidencePhoto } from '@lesson-tracker/domain/schemas/evidence';
import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { createDateFormatter, formatDate, formatTime } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { SecondaryText } from '../../ui/text';
import { useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFilesQuery } from '../files/queries';

const formatDayOfMonth = createDateFormatter({ day: 'numeric', month: 'short' });

/** Includes as much of the date as differs from the class's, so that an old photo stands out. */
function formatPhotoTime(timestamp: string, classStartAt: string): string {
  if (isSameDay(timestamp, classStartAt)) return formatTime(timestamp);
  const formatPhotoDate = isSameYear(timestamp, classStartAt) ? formatDayOfMonth : formatDate;
  return `${formatPhotoDate(timestamp)}, ${formatTime(timestamp)}`;
}

export function formatCaptureTime({ takenAt }: EvidencePhoto, classStartAt: string): string {
  return takenAt === null ? 'No capture time' : `Taken ${formatPhotoTime(takenAt, classStartAt)}`;
}

export function formatUploadTime({ uploadedAt }: EvidencePhoto, classStartAt: string): string {
  return `Sent ${formatPhotoTime(uploadedAt, classStartAt)}`;
}

export function getPhotoFile({ fileId, fileName, mimeType, sizeBytes }: EvidencePhoto): StoredFile {
  return { id: fileId, fileName, mimeType, sizeBytes };
}

function Thumbnail({ url }: { url: string | null | undefined }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.thumbnail,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      <Icon name="image-outline" />
      {url ? <Image source={{ uri: url }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

/** A thumbnail that queries its own URL. */
export function PhotoThumbnail({ photo }: { photo: EvidencePhoto }): ReactNode {
  return <Thumbnail url={useFilesQuery([getPhotoFile(photo)]).data?.[0]?.thumbnailUrl} />;
}

interface PhotoGridProps {
  photos: (EvidencePhoto & { thumbnailUrl?: string })[];
  classStartAt: string;
  onOpenPhoto: (photoId: string) => void;
}

/** The photos of one submission. */
export function PhotoGrid({ photos, classStartAt, onOpenPhoto }: PhotoGridProps): ReactNode {
  const [firstPhoto] = photos;
  if (firstPhoto === undefined)
    return <SecondaryText variant="bodySmall">The photos were removed.</SecondaryText>;
  return (
    <View style={styles.submission}>
      <SecondaryText variant="bodySmall" style={styles.text}>
        {formatUploadTime(firstPhoto, classStartAt)}
      </SecondaryText>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={[`Photo ${index + 1}`, photo.caption, formatCaptureTime(photo, classStartAt)]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onOpenPhoto(photo.id)}
            style={styles.cell}
          >
            {photo.thumbnailUrl ? <Thumbnail url={photo.thumbnailUrl} /> : <PhotoThumbnail photo={photo} />}
            <SecondaryText variant="bodySmall" style={styles.text}>
              {formatCaptureTime(photo, classStartAt)}
            </SecondaryText>
            {photo.caption !== null && (
              <Text variant="bodySmall" numberOfLines={2} style={styles.text}>
                {photo.caption}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
  submission: { gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', maxWidth: 168, gap: 2, padding: 4, borderRadius: 4 },
  text: { letterSpacing: 0 },
});
