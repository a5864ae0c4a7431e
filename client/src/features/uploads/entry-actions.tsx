import { correctFileExtension } from '@lesson-tracker/domain/rules/files';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/session-context';
import {
  type EntryClass,
  findDraft,
  needsResourceCheck,
  type UploadEntry,
} from '../../data/upload-queue/upload-entry';
import { useDependencies } from '../../dependencies';
import { Button, IconButton, OnlineButton } from '../../ui/button';
import { useConfirm } from '../../ui/prompt';
import { layout } from '../../ui/theme';
import { AnotherClassDialog } from './another-class-dialog';
import { formatEntryContent } from './format';
import { useQueueChange, useQueueContents, useUploadQueue } from './queue-context';
import { RetryButton } from './retry-button';

interface DiscardButtonProps {
  entryId: string;
  /** Names what is discarded. */
  content: string;
  isCompact?: boolean;
}

export function DiscardButton({ entryId, content, isCompact }: DiscardButtonProps): ReactNode {
  const confirmAction = useConfirm();
  const changeQueue = useQueueChange();

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this upload?',
      message: `${content} will be deleted from the app. This cannot be undone.`,
      confirmLabel: 'Discard upload',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) await changeQueue((queue) => queue.deleteEntry(entryId));
  }

  return isCompact ? (
    <IconButton icon="trash-can-outline" label={`Discard ${content}`} onPress={discardEntry} />
  ) : (
    <Button mode="text" label="Discard" isDestructive onPress={discardEntry} />
  );
}

function SaveCopyButton({ entry }: { entry: UploadEntry }): ReactNode {
  const { storage } = useUploadQueue();
  const { fileOpener, toaster } = useDependencies();

  async function saveCopies(): Promise<void> {
    for (const { id, fileName, mimeType } of entry.files) {
      const content = await storage.readFile(entry.id, id);
      if (content)
        await fileOpener.saveCopy({ fileName: correctFileExtension(fileName, mimeType), mimeType, content });
    }
  }

  return (
    <Button
      mode="text"
      label="Save a copy"
      onPress={() => saveCopies().catch(() => toaster.showError('The copy could not be saved.'))}
    />
  );
}

/** The actions of a draft or a refused entry. */
export function EntryActions({ entry }: { entry: UploadEntry }): ReactNode {
  const { purpose, classes, files, reusedDocument, refusal } = entry;
  const { member } = useAccount();
  const { entries } = useQueueContents();
  const changeQueue = useQueueChange();
  const pathname = usePathname();
  const [isChoosingClass, setIsChoosingClass] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  function openForm(classId: string): void {
    const href = `/classes/${classId}/${purpose}${reusedDocument ? `?documentId=${reusedDocument.id}` : ''}`;
    if (pathname.startsWith('/classes/') && pathname.endsWith(`/${purpose}`)) router.replace(href);
    else router.push(href);
  }

  function reopenEntry(classSession: EntryClass): Promise<void> {
    setIsChoosingClass(false);
    return changeQueue(async (queue) => {
      // A reused plan has no file on this device to keep.
      await (reusedDocument ? queue.deleteEntry(entry.id) : queue.reopenEntry(entry.id, classSession));
      openForm(classSession.id);
    });
  }

  const canEdit =
    typeof refusal?.fileId === 'string' && files.length > 1 && !findDraft(entries, classes[0].id, purpose);
  return (
    <View style={layout.wrappingRow}>
      {needsResourceCheck(entry) && (
        <OnlineButton
          mode="contained-tonal"
          label="Confirm Resources"
          onPress={() => router.push(`/classes/${classes[0].id}/resources`)}
        />
      )}
      {canEdit && <Button mode="contained-tonal" label="Edit" onPress={() => reopenEntry(classes[0])} />}
      {refusal ? (
        <RetryButton entry={entry} />
      ) : (
        <Button mode="contained-tonal" label="Continue draft" onPress={() => openForm(classes[0].id)} />
      )}
      {refusal || isExpanded ? (
        <>
          {member && <Button label="Use for another class" onPress={() => setIsChoosingClass(true)} />}
          {files.length > 0 && <SaveCopyButton entry={entry} />}
          <DiscardButton entryId={entry.id} content={formatEntryContent(entry)} />
        </>
      ) : (
        <Button mode="text" label="More" onPress={() => setIsExpanded(true)} />
      )}
      {isChoosingClass && (
        <AnotherClassDialog
          purpose={entry.purpose}
          initialTime={entry.classes[0].startAt}
          onSelect={reopenEntry}
          onDismiss={() => setIsChoosingClass(false)}
        />
      )}
    </View>
  );
}
