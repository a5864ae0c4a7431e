import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import type { UploadEntry } from '../../data/upload-queue/upload-entry';
import { IconButton } from '../../ui/button';
import { RowPanel } from '../../ui/panel';
import { layout } from '../../ui/theme';
import { DraftPhotoRow } from './draft-photo-row';
import { useQueueChange } from './queue-context';

export function PlanPages({ entry }: { entry: UploadEntry }): ReactNode {
  const changeQueue = useQueueChange();
  const movePage = (fileId: string, newIndex: number): Promise<void> =>
    changeQueue((queue) => queue.moveDraftFile(entry.id, fileId, newIndex));
  return (
    <RowPanel>
      {entry.files.map((file, index) => (
        <DraftPhotoRow key={file.id} entry={entry} file={file}>
          <Text variant="bodyLarge" style={layout.fill}>
            Page {index + 1}
          </Text>
          <IconButton
            icon="arrow-up"
            label={`Move page ${index + 1} up`}
            disabled={index === 0}
            onPress={() => movePage(file.id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move page ${index + 1} down`}
            disabled={index === entry.files.length - 1}
            onPress={() => movePage(file.id, index + 1)}
          />
        </DraftPhotoRow>
      ))}
    </RowPanel>
  );
}
