import { text as readText } from 'node:stream/consumers';

import yauzl from 'yauzl';

import { createLimitError } from './errors';

const MAX_EXPANDED_MEGABYTES = 100;
const MAX_ENTRY_COUNT = 2000;

/** The XML parts of an XLSX archive by path. yauzl fails an entry that exceeds its declared size. */
export async function readWorkbookParts(buffer: Buffer): Promise<Map<string, string>> {
  const archive = await yauzl.fromBufferPromise(buffer);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw createLimitError(MAX_ENTRY_COUNT, 'files packed in it');
  const entries: yauzl.Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  const expandedSize = entries.reduce((total, entry) => total + entry.uncompressedSize, 0);
  if (expandedSize > MAX_EXPANDED_MEGABYTES * 1024 * 1024) {
    throw createLimitError(MAX_EXPANDED_MEGABYTES, 'MB of content when unpacked');
  }
  const parts = new Map<string, string>();
  for (const entry of entries.filter(({ fileName }) => /\.(?:xml|rels)$/.test(fileName))) {
    parts.set(entry.fileName, await readText(await archive.openReadStreamPromise(entry)));
  }
  return parts;
}
