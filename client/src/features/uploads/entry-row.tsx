import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useIsOnline } from '../../data/session-context';
import {
  isQueued,
  needsResourceCheck,
  sumFileBytes,
  type UploadEntry,
} from '../../data/upload-queue/upload-entry';
import { Button } from '../../ui/button';
import { formatFileSize } from '../../ui/format';
import { ProgressBar } from '../../ui/progress-bar';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme } from '../../ui/theme';
import { formatClassCount, formatClassName, formatClassTime, joinDetails } from '../classes/format';
import { DiscardButton, EntryActions } from './entry-actions';
import { EntryStatusChip, useEntryProgress } from './entry-status';
import { formatEntryContent, IMAGE_NOUNS } from './format';
import { useEntryActivity, useQueueChange } from './queue-context';
import { StoredImage } from './stored-image';

function QueuedDetails({ entry }: { entry: UploadEntry }): ReactNode {
  const progress = useEntryProgress(entry);
  const activity = useEntryActivity(entry.id);
  const changeQueue = useQueueChange();
  if (!useIsOnline())
    return <SecondaryText>Saved on this device. It will be sent when the connection returns.</SecondaryText>;
  if (progress !== undefined) return <ProgressBar label="Upload progress" progress={progress} />;
  if (activity?.type !== 'retrying') return null;
  return (
    <View style={layout.row}>
      <SecondaryText style={layout.fill}>{activity.message} The app keeps trying.</SecondaryText>
      <Button label="Retry" onPress={() => changeQueue((queue) => queue.retryEntry(entry.id))} />
    </View>
  );
}

function RefusalText({ entry }: { entry: UploadEntry }): ReactNode {
  const { files, purpose, refusal } = entry;
  const { color } = useAppTheme().tones[needsResourceCheck(entry) ? 'warning' : 'danger'];
  const fileIndex = files.length > 1 ? files.findIndex(({ id }) => id === refusal?.fileId) : -1;
  return (
    <Text variant="bodyMedium" style={{ color }}>
      {fileIndex >= 0 && `${IMAGE_NOUNS[purpose]} ${fileIndex + 1}: `}
      {refusal?.message}
    </Text>
  );
}

/** An unsent item with its state and actions. `showsClass` is for a list that spans classes. */
export function EntryRow({ entry, showsClass }: { entry: UploadEntry; showsClass?: boolean }): ReactNode {
  const { purpose, classes, files } = entry;
  const content = formatEntryContent(entry);
  const details = [
    showsClass && content,
    entry.reusedDocument ? 'Earlier plan' : formatFileSize(sumFileBytes(files)),
    classes.length > 1 && formatClassCount(classes.length),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <StoredImage entryId={entry.id} file={files[0]} style={styles.thumbnail} />
        <View style={[layout.fill, styles.text]}>
          <Text variant="bodyLarge">
            {showsClass
              ? `${purpose === 'plan' ? 'Plan' : 'Evidence'} for ${formatClassName(classes[0])}`
              : content}
          </Text>
          {showsClass && <SecondaryText>{formatClassTime(classes[0])}</SecondaryText>}
          <SecondaryText style={styles.details}>{joinDetails(...details)}</SecondaryText>
          <EntryStatusChip entry={entry} />
        </View>
        {isQueued(entry) && <DiscardButton entryId={entry.id} content={content} isCompact />}
      </View>
      {entry.refusal && <RefusalText entry={entry} />}
      {isQueued(entry) ? <QueuedDetails entry={entry} /> : <EntryActions entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, padding: 12 },
  summary: { flexDirection: 'row', alignItems: 'flex-start' },
  thumbnail: { width: 48, height: 48, marginRight: 12 },
  text: { gap: 2 },
  details: { marginBottom: 4 },
});
