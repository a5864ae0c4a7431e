import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryFile, UploadEntry } from '../../data/upload-queue/upload-entry';
import { Button, IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useConfirm } from '../../ui/prompt';
import { Touchable } from '../../ui/touchable';
import { IMAGE_NOUNS } from './format';
import { useQueueChange } from './queue-context';
import { StoredImage } from './stored-image';

interface DraftPhotoRowProps {
  entry: UploadEntry;
  file: EntryFile;
  /** Shown between the thumbnail and the remove button. */
  children: ReactNode;
}

export function DraftPhotoRow({ entry, file, children }: DraftPhotoRowProps): ReactNode {
  const confirmAction = useConfirm();
  const changeQueue = useQueueChange();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const title = `${IMAGE_NOUNS[entry.purpose]} ${entry.files.indexOf(file) + 1}`;
  const name = title.toLowerCase();
  const closePreview = (): void => setIsPreviewOpen(false);

  async function removeFile(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: 'A photo that you took in the app is not kept anywhere else.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) await changeQueue((queue) => queue.removeDraftFile(entry.id, file.id));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`View ${name}`}
        onPress={() => setIsPreviewOpen(true)}
        style={styles.thumbnailButton}
      >
        <StoredImage entryId={entry.id} file={file} style={styles.thumbnail} />
      </Touchable>
      {children}
      <IconButton icon="trash-can-outline" label={`Remove ${name}`} onPress={removeFile} />
      {isPreviewOpen && (
        <Dialog
          title={title}
          maxWidth={720}
          onDismiss={closePreview}
          actions={<Button mode="text" label="Done" onPress={closePreview} />}
        >
          <StoredImage entryId={entry.id} file={file} resizeMode="contain" style={styles.preview} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingLeft: 8 },
  thumbnailButton: { marginRight: 12, borderRadius: 4 },
  thumbnail: { width: 72, height: 72 },
  preview: { width: '100%', aspectRatio: 1 },
});
