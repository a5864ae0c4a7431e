import type { PickedFile } from '../../dependencies';
import { Store } from '../store';
import type { EntryActivity, UploadStorage } from './ports';
import {
  type DraftTarget,
  ENTRY_FORMAT_VERSION,
  type EntryClass,
  type EntryFile,
  findDraft,
  isQueued,
  parseEntry,
  serializeEntry,
  SKIPPED_CLASSES_CODE,
  type UploadEntry,
} from './upload-entry';

export interface QueueContents {
  /** Oldest first. */
  entries: UploadEntry[];
  /** Entries of an unknown format. They and their files stay untouched until the user discards them. */
  unreadableIds: string[];
}

function getNextSequenceNumber(entries: UploadEntry[]): number {
  return (entries.at(-1)?.sequenceNumber ?? 0) + 1;
}

/** The stored entries of one account. Each change rereads them under a lock, since tabs share the storage. */
export class UploadQueue {
  /** Undefined until loaded. It holds only what is durable. */
  readonly contents = new Store<QueueContents | undefined>(undefined);
  readonly activities = new Store<Partial<Record<string, EntryActivity>>>({});

  constructor(
    readonly storage: UploadStorage,
    private readonly createUuid: () => string,
  ) {}

  /** Keeps `contents` and `activities` current. Returns the function that stops it. */
  watchStorage(): () => void {
    const reloadEntries = (): void => void this.loadEntries().catch(console.warn);
    reloadEntries();
    return this.storage.addMessageListener((message) => {
      if (message.type === 'changed') reloadEntries();
      if (message.type === 'activity')
        this.activities.setValue({ ...this.activities.getValue(), [message.entryId]: message.activity });
    });
  }

  loadEntries(): Promise<UploadEntry[]> {
    return this.storage.runExclusive('entries', () => this.readEntries());
  }

  /** Appends `file` to the draft of `target`. The bytes are durable before the entry refers to them. */
  addDraftFile(target: DraftTarget, { fileName, mimeType, content, takenAt }: PickedFile): Promise<void> {
    return this.changeEntries(async (entries) => {
      const draft =
        findDraft(entries, target.classSession.id, target.purpose) ?? this.createDraft(entries, target);
      const file: EntryFile = {
        id: this.createUuid(),
        uploadId: this.createUuid(),
        fileName,
        mimeType,
        sizeBytes: content.size,
        caption: '',
        takenAt: takenAt ?? null,
      };
      try {
        await this.storage.writeFile(draft.id, file.id, content);
        await this.writeEntry({ ...draft, files: [...draft.files, file] });
      } catch (error) {
        await this.storage.deleteFile(draft.id, file.id);
        throw error;
      }
    });
  }

  removeDraftFile(entryId: string, fileId: string): Promise<void> {
    return this.changeDraft(entryId, async (draft) => {
      const files = draft.files.filter(({ id }) => id !== fileId);
      if (files.length === 0) return this.storage.deleteEntry(entryId);
      await this.writeEntry({ ...draft, files });
      await this.storage.deleteFile(entryId, fileId);
    });
  }

  moveDraftFile(entryId: string, fileId: string, newIndex: number): Promise<void> {
    return this.changeDraft(entryId, (draft) => {
      const files = draft.files.filter(({ id }) => id !== fileId);
      files.splice(newIndex, 0, ...draft.files.filter(({ id }) => id === fileId));
      return this.writeEntry({ ...draft, files });
    });
  }

  setDraftCaptions(entryId: string, captionsByFileId: Partial<Record<string, string>>): Promise<void> {
    return this.changeDraft(entryId, (draft) => {
      const files = draft.files.map((file) => ({
        ...file,
        caption: captionsByFileId[file.id] ?? file.caption,
      }));
      return this.writeEntry({ ...draft, files });
    });
  }

  submitDraft(entryId: string, otherClasses: EntryClass[] = []): Promise<void> {
    return this.changeDraft(entryId, (draft, entries) =>
      this.writeEntry({
        ...draft,
        classes: [draft.classes[0], ...otherClasses],
        sequenceNumber: getNextSequenceNumber(entries),
        stage: 'queued',
      }),
    );
  }

  /** Queues an earlier plan for `classes` and returns the entry's id. */
  submitDocument(
    classes: UploadEntry['classes'],
    reusedDocument: UploadEntry['reusedDocument'],
  ): Promise<string> {
    return this.changeEntries(async (entries) => {
      const draft = this.createDraft(entries, { purpose: 'plan', classSession: classes[0] });
      await this.writeEntry({ ...draft, classes, reusedDocument, stage: 'queued' });
      return draft.id;
    });
  }

  /** Turns a refused entry or a draft into a draft of `classSession`. */
  reopenEntry(entryId: string, classSession: EntryClass): Promise<void> {
    this.resetActivity(entryId);
    return this.updateEntry(entryId, (entry) =>
      isQueued(entry)
        ? {}
        : {
            ...this.createResubmission(entry),
            classes: classSession.id === entry.classes[0].id ? entry.classes : [classSession],
            stage: 'draft',
            refusal: null,
          },
    );
  }

  /** Deletes a committed entry. One with `skippedClasses` stays, with its files, as refused for those classes. */
  completeEntry(entry: UploadEntry): Promise<void> {
    const [firstClass, ...otherClasses] = entry.skippedClasses;
    if (firstClass === undefined) return this.deleteEntry(entry.id);
    const cause =
      otherClasses.length === 0
        ? 'This class was cancelled or is no longer yours.'
        : 'These classes were cancelled or are no longer yours.';
    return this.updateEntry(entry.id, () => ({
      ...this.createResubmission(entry),
      classes: [firstClass, ...otherClasses],
      stage: 'queued',
      refusal: {
        code: SKIPPED_CLASSES_CODE,
        message: `${cause} The plan was submitted for the rest.`,
        fileId: null,
      },
    }));
  }

  /** Clears the entry's refusal and ends its backoff. */
  async retryEntry(entryId: string): Promise<void> {
    this.resetActivity(entryId);
    this.storage.postMessage({ type: 'retry', entryId });
    await this.updateEntry(entryId, () => ({ refusal: null }));
  }

  /** Does nothing when the entry has been deleted. */
  updateEntry(entryId: string, getChanges: (entry: UploadEntry) => Partial<UploadEntry>): Promise<void> {
    return this.changeEntries(async (entries) => {
      const entry = entries.find(({ id }) => id === entryId);
      if (entry) await this.writeEntry({ ...entry, ...getChanges(entry) });
    });
  }

  deleteEntry(entryId: string): Promise<void> {
    return this.changeEntries(() => this.storage.deleteEntry(entryId));
  }

  deleteAllEntries(): Promise<void> {
    return this.changeEntries(() => this.storage.deleteAll());
  }

  private resetActivity(entryId: string): void {
    this.storage.postMessage({ type: 'activity', entryId, activity: { type: 'idle' } });
  }

  /** Returns the changes that give `entry` ids that the server has not seen. */
  private createResubmission({ files }: UploadEntry): Partial<UploadEntry> {
    return {
      submissionId: this.createUuid(),
      skippedClasses: [],
      files: files.map((file) => ({ ...file, uploadId: this.createUuid() })),
    };
  }

  private createDraft(entries: UploadEntry[], { purpose, classSession }: DraftTarget): UploadEntry {
    return {
      formatVersion: ENTRY_FORMAT_VERSION,
      id: this.createUuid(),
      submissionId: this.createUuid(),
      sequenceNumber: getNextSequenceNumber(entries),
      purpose,
      classes: [classSession],
      skippedClasses: [],
      files: [],
      reusedDocument: null,
      stage: 'draft',
      refusal: null,
    };
  }

  private async readEntries(): Promise<UploadEntry[]> {
    const records = (await this.storage.readEntries()).map(({ id, json }) => ({
      id,
      entry: parseEntry(json),
    }));
    const entries = records
      .flatMap(({ entry }) => entry ?? [])
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.contents.setValue({ entries, unreadableIds: records.flatMap(({ id, entry }) => (entry ? [] : id)) });
    return entries;
  }

  private writeEntry(entry: UploadEntry): Promise<void> {
    return this.storage.writeEntry(entry.id, serializeEntry(entry));
  }

  private changeEntries<Result>(applyChange: (entries: UploadEntry[]) => Promise<Result>): Promise<Result> {
    return this.storage.runExclusive('entries', async () => {
      const result = await applyChange(await this.readEntries());
      await this.readEntries();
      this.storage.postMessage({ type: 'changed' });
      return result;
    });
  }

  /** Does nothing when another tab has submitted or discarded the draft. */
  private changeDraft(
    entryId: string,
    applyChange: (draft: UploadEntry, entries: UploadEntry[]) => Promise<void>,
  ): Promise<void> {
    return this.changeEntries(async (entries) => {
      const draft = entries.find(({ id, stage }) => id === entryId && stage === 'draft');
      if (draft) await applyChange(draft, entries);
    });
  }
}
