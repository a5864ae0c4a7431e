import { Blob } from 'node:buffer';

import { createLocalCoordinator } from '../../src/data/upload-queue/local-coordinator';

/** Creates an in-memory UploadStorage. While `isFull` is true, every write fails. */
export function createFakeUploadStorage() {
  const entries = new Map();
  const files = new Map();

  function writeValue(map, key, value) {
    if (storage.isFull) throw new Error('ENOSPC');
    map.set(key, value);
  }

  function deleteByPrefix(prefix) {
    for (const map of [entries, files])
      for (const key of map.keys()) if (key.startsWith(prefix)) map.delete(key);
  }

  const storage = {
    ...createLocalCoordinator(),
    entries,
    files,
    isFull: false,
    readEntries: async () => [...entries].map(([id, json]) => ({ id, json })),
    writeEntry: async (entryId, json) => writeValue(entries, entryId, json),
    deleteEntry: async (entryId) => deleteByPrefix(entryId),
    readFile: async (entryId, fileId) => files.get(`${entryId}/${fileId}`),
    writeFile: async (entryId, fileId, content) =>
      writeValue(files, `${entryId}/${fileId}`, new Blob([await content.arrayBuffer()])),
    deleteFile: async (entryId, fileId) => deleteByPrefix(`${entryId}/${fileId}`),
    deleteAll: async () => deleteByPrefix(''),
  };
  return storage;
}

/** Creates a PutFile function that sends through `fetchUrl`. */
export function createPutFile(fetchUrl) {
  return async ({ url, headers, content, onProgress }) => {
    const response = await fetchUrl(url, {
      method: 'PUT',
      headers,
      body: Buffer.from(await content.arrayBuffer()),
    });
    onProgress(content.size);
    return { status: response.status, body: await response.text() };
  };
}
