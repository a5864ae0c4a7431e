import { type DBSchema, type IDBPTransaction, openDB } from 'idb';

import type { QueueMessage, UploadStorage } from '../data/upload-queue/ports';

interface UploadSchema extends DBSchema {
  /** The key is [accountKey, entryId]. */
  entries: { key: string[]; value: { id: string; json: string } };
  /** The key is [accountKey, entryId, fileId]. Bytes are stored because a `File` can be a mere reference. */
  files: { key: string[]; value: ArrayBuffer };
}

type WriteTransaction = IDBPTransaction<UploadSchema, ('entries' | 'files')[], 'readwrite'>;

const database = openDB<UploadSchema>('lesson-tracker-uploads', 1, {
  upgrade(newDatabase) {
    newDatabase.createObjectStore('entries');
    newDatabase.createObjectStore('files');
  },
});

/** Resolves once the browser has flushed the transaction to disk. */
async function writeDurably(
  startRequests: (transaction: WriteTransaction) => Promise<unknown>[],
): Promise<void> {
  const transaction = (await database).transaction(['entries', 'files'], 'readwrite', {
    durability: 'strict',
  });
  await Promise.all([...startRequests(transaction), transaction.done]);
}

/** An array sorts after every string, so the range holds each key that starts with `prefix`. */
function createPrefixRange(prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

function deleteByPrefix(...prefix: string[]): Promise<void> {
  const range = createPrefixRange(prefix);
  return writeDurably((transaction) => [
    transaction.objectStore('entries').delete(range),
    transaction.objectStore('files').delete(range),
  ]);
}

export function openUploadStorage(accountKey: string): UploadStorage {
  const channelName = `uploads|${accountKey}`;
  const sendingChannel = new BroadcastChannel(channelName);
  return {
    runExclusive: (lockName, task) => navigator.locks.request(channelName + lockName, task),
    postMessage: (message) => sendingChannel.postMessage(message),
    addMessageListener(listener) {
      // A channel does not receive its own messages.
      const channel = new BroadcastChannel(channelName);
      channel.onmessage = ({ data }: MessageEvent<QueueMessage>) => listener(data);
      return () => channel.close();
    },
    readEntries: async () => (await database).getAll('entries', createPrefixRange([accountKey])),
    writeEntry: (id, json) =>
      writeDurably((transaction) => [transaction.objectStore('entries').put({ id, json }, [accountKey, id])]),
    deleteEntry: (entryId) => deleteByPrefix(accountKey, entryId),
    async readFile(entryId, fileId) {
      const bytes = await (await database).get('files', [accountKey, entryId, fileId]);
      return bytes && new Blob([bytes]);
    },
    async writeFile(entryId, fileId, content) {
      // Asks the browser not to evict this origin's data when the disk fills.
      void navigator.storage.persist();
      const bytes = await content.arrayBuffer();
      await writeDurably((transaction) => [
        transaction.objectStore('files').put(bytes, [accountKey, entryId, fileId]),
      ]);
    },
    deleteFile: (entryId, fileId) => deleteByPrefix(accountKey, entryId, fileId),
    deleteAll: () => deleteByPrefix(accountKey),
  };
}
