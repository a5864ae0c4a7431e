import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useIsOnline, useMember } from '../../data/session-context';
import { IconButton } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { EmptyState } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { CORNER_RADIUS, layout, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FileViewer } from '../files/file-viewer';
import { PlanStatusChip } from '../plans/plan-status';
import { EvidenceNotes } from './evidence-notes';
import { RemovePhotoDialog } from './remove-photo-dialog';
import { formatCaptureTime, formatUploadTime, getPhotoFile, PhotoThumbnail } from './thumbnails';

interface GalleryTabProps {
  /** A photo's id, `plan` or `notes`. */
  view: string;
  currentView: string | undefined;
  label: string;
}

function GalleryTab({
  view,
  currentView,
  label,
  children,
}: GalleryTabProps & { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={view === currentView}
      onPress={() => router.setParams({ view })}
      style={[styles.tab, { borderColor: view === currentView ? colors.primary : 'transparent' }]}
    >
      {children}
    </Touchable>
  );
}

function IconTab({ icon, ...props }: GalleryTabProps & { icon: IconName }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <GalleryTab {...props}>
      <View style={[styles.iconTab, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={icon} size={20} />
        <Text variant="labelMedium" maxFontSizeMultiplier={1.5}>
          {props.label}
        </Text>
      </View>
    </GalleryTab>
  );
}

function PlanView({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const planVersion = classDetail.planVersions.at(-1);
  if (planVersion === undefined) return <EmptyState icon="file-outline" title="This class has no plan." />;
  return (
    <>
      <FileViewer files={planVersion.files} />
      <View style={[layout.wrappingRow, styles.details]}>
        <Text variant="bodyMedium">Plan, version {planVersion.version}</Text>
        <PlanStatusChip classSession={classDetail} />
      </View>
    </>
  );
}

function PhotoView({ classDetail, photoIndex }: { classDetail: ClassDetail; photoIndex: number }): ReactNode {
  const { role } = useMember();
  const isOnline = useIsOnline();
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string>();
  const { evidencePhotos, startAt } = classDetail;
  const photo = evidencePhotos[photoIndex];
  if (photo === undefined) return <EmptyState icon="image-off-outline" title="This class has no photos." />;
  return (
    <>
      <FileViewer
        files={[getPhotoFile(photo)]}
        label={`Photo ${photoIndex + 1} of ${evidencePhotos.length}`}
      />
      <View style={[layout.row, styles.details]}>
        <View style={layout.fill}>
          {photo.caption !== null && <Text variant="bodyMedium">{photo.caption}</Text>}
          <SecondaryText variant="bodySmall" style={layout.tabularFigures}>
            {formatCaptureTime(photo, startAt)} · {formatUploadTime(photo, startAt)}
          </SecondaryText>
        </View>
        {role === 'admin' && (
          <IconButton
            icon="delete-outline"
            label="Remove photo"
            disabled={!isOnline}
            onPress={() => setPhotoIdToRemove(photo.id)}
          />
        )}
      </View>
      {photoIdToRemove !== undefined && (
        <RemovePhotoDialog photoId={photoIdToRemove} onDismiss={() => setPhotoIdToRemove(undefined)} />
      )}
    </>
  );
}

/** Fills its parent with the photo, plan or notes that the URL's `view` names; by default the latest submission. */
export function EvidenceGallery({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { colors } = useAppTheme();
  const { view } = useLocalSearchParams<{ view?: string }>();
  const { evidencePhotos: photos, latestEvidenceSubmissionId, photoRemovals, feedbackMessages } = classDetail;
  const photo =
    photos.find(({ id }) => id === view) ??
    photos.find(({ evidenceSubmissionId }) => evidenceSubmissionId === latestEvidenceSubmissionId) ??
    photos[0];
  const currentView = view === 'plan' || view === 'notes' ? view : photo?.id;
  const hasNotes = photoRemovals.length > 0 || feedbackMessages.some(({ kind }) => kind === 'evidence_note');

  return (
    <View style={[layout.fill, { backgroundColor: colors.surface }]}>
      {currentView === 'plan' && <PlanView classDetail={classDetail} />}
      {currentView === 'notes' && (
        <ScrollView contentContainerStyle={[layout.padded, layout.tightStack]}>
          <EvidenceNotes classDetail={classDetail} />
        </ScrollView>
      )}
      {currentView === photo?.id && (
        <PhotoView classDetail={classDetail} photoIndex={photos.findIndex(({ id }) => id === currentView)} />
      )}
      <ScrollView horizontal style={styles.tabScroller}>
        <View role="tablist" style={styles.tabs}>
          <IconTab view="plan" currentView={currentView} label="Plan" icon="file-document-outline" />
          {hasNotes && (
            <IconTab view="notes" currentView={currentView} label="Notes" icon="comment-text-outline" />
          )}
          {photos.map((tabPhoto, index) => (
            <GalleryTab
              key={tabPhoto.id}
              view={tabPhoto.id}
              currentView={currentView}
              label={`Photo ${index + 1}`}
            >
              <PhotoThumbnail photo={tabPhoto} />
            </GalleryTab>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignContent: 'center', minHeight: 56, paddingLeft: 16, paddingRight: 4, paddingVertical: 4 },
  tabScroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexDirection: 'row', paddingHorizontal: 12, paddingBottom: 8 },
  tab: { width: 72, padding: 2, borderWidth: 2, borderRadius: CORNER_RADIUS },
  iconTab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 48, borderRadius: 4 },
});
