import { buffer } from 'node:stream/consumers';

import { type Entry, fromBufferPromise } from 'yauzl';

interface UnpackOptions {
  maxEntryCount: number;
  maxUnpackedMegabytes: number;
  createLimitError: (limit: number, unit: string) => Error;
}

/** Returns the files of a ZIP by name. yauzl fails an entry that exceeds its declared size. */
export async function unpackZip(
  bytes: Buffer,
  { maxEntryCount, maxUnpackedMegabytes, createLimitError }: UnpackOptions,
): Promise<Map<string, Buffer>> {
  const archive = await fromBufferPromise(bytes);
  if (archive.entryCount > maxEntryCount) throw createLimitError(maxEntryCount, 'files packed in it');
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  const unpackedBytes = entries.reduce((total, entry) => total + entry.uncompressedSize, 0);
  if (unpackedBytes > maxUnpackedMegabytes * 2 ** 20) {
    throw createLimitError(maxUnpackedMegabytes, 'MB of content when unpacked');
  }
  const files = new Map<string, Buffer>();
  for (const entry of entries)
    files.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
  return files;
}
