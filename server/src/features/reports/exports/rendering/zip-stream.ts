import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
  modifiedAt: Date;
  isCompressible?: boolean;
}

/** Streams a ZIP. It requests the next entry only when the consumer has taken the previous one. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  // yazl keeps each entry's callback until the end, so the callback must not refer to a stream.
  const pendingContents: Readable[] = [];
  const provideContent = (callback: (error: null, content: Readable) => void): void =>
    callback(null, pendingContents.shift() as Readable);

  async function addEntries(): Promise<void> {
    for await (const { path, content, modifiedAt, isCompressible = false } of entries) {
      const destroyContent = (): void => void content.destroy();
      if (output.destroyed) return destroyContent();
      output.once('close', destroyContent);
      pendingContents.push(content);
      archive.addReadStreamLazy(path, { mtime: modifiedAt, compress: isCompressible }, provideContent);
      await finished(content);
      output.off('close', destroyContent);
    }
    archive.end();
  }

  archive.on('error', (error: Error) => output.destroy(error));
  addEntries().catch((error: Error) => output.destroy(error));
  return output;
}
