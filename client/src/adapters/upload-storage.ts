import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createLocalCoordinator } from '../data/upload-queue/local-coordinator';
import type { QueueCoordinator, UploadStorage } from '../data/upload-queue/ports';
import { deleteTemporaryFiles } from './temporary-files';

const coordinatorsByAccountKey = new Map<string, QueueCoordinator>();

/** Lists the files `N.json` of an entry, newest first. */
function listRevisions(directory: Directory): File[] {
  return directory
    .list()
    .filter((item): item is File => item instanceof File && item.extension === '.json')
    .sort((first, second) => parseInt(second.name) - parseInt(first.name));
}

/** expo-file-system has no fsync, so a power loss can leave the newest revision empty. */
function findCurrentRevision(revisions: File[]): File | undefined {
  return revisions.find(({ size }) => size > 0);
}

/** A recursive deletion can stop halfway, so `directory` first leaves the queue in one move. */
async function deleteDirectory(directory: Directory): Promise<void> {
  if (!directory.exists) return;
  // A move to the cache can be a copy on Android, which would fail on a full disk.
  const deletedDirectory = new Directory(Paths.document, 'deleted-uploads');
  deletedDirectory.create({ idempotent: true });
  await directory.move(new Directory(deletedDirectory, randomUUID()));
  deletedDirectory.delete();
}

/** Stores each entry in its own directory. No path is stored, since iOS moves the document directory. */
export function openUploadStorage(accountKey: string): UploadStorage {
  const coordinator = coordinatorsByAccountKey.get(accountKey) ?? createLocalCoordinator();
  coordinatorsByAccountKey.set(accountKey, coordinator);
  const accountName = accountKey.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0)}_`);

  const getDirectory = (...segments: string[]): Directory =>
    new Directory(Paths.document, 'uploads', accountName, ...segments);
  const getFile = (entryId: string, fileId: string): File =>
    new File(getDirectory(entryId), `${fileId}.data`);

  function createEntryDirectory(entryId: string): Directory {
    const directory = getDirectory(entryId);
    directory.create({ intermediates: true, idempotent: true });
    return directory;
  }

  return {
    ...coordinator,
    async readEntries() {
      const entries = [];
      for (const directory of getDirectory().exists ? getDirectory().list() : []) {
        const revision = directory instanceof Directory && findCurrentRevision(listRevisions(directory));
        if (revision) entries.push({ id: directory.name, json: await revision.text() });
      }
      return entries;
    },
    // Moving with `overwrite` deletes the destination first, so each revision gets a new name.
    async writeEntry(entryId, json) {
      const directory = createEntryDirectory(entryId);
      const revisions = listRevisions(directory);
      const currentRevision = findCurrentRevision(revisions);
      for (const revision of revisions) if (revision !== currentRevision) revision.delete();
      const temporaryFile = new File(directory, 'revision.tmp');
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(json);
      await temporaryFile.move(new File(directory, `${parseInt(currentRevision?.name ?? '0') + 1}.json`));
    },
    deleteEntry: (entryId) => deleteDirectory(getDirectory(entryId)),
    readFile(entryId, fileId) {
      const file = getFile(entryId, fileId);
      return Promise.resolve(file.exists ? file : undefined);
    },
    async writeFile(entryId, fileId, content) {
      createEntryDirectory(entryId);
      await (content as File).copy(getFile(entryId, fileId));
    },
    deleteFile(entryId, fileId) {
      const file = getFile(entryId, fileId);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
    deleteAll: () => deleteDirectory(getDirectory()).finally(deleteTemporaryFiles),
  };
}
