import type { Readable } from 'node:stream';

// @types/yauzl describes version 2, which has no promise API.
declare module 'yauzl' {
  function fromBufferPromise(buffer: Buffer): Promise<ZipFile>;

  interface ZipFile {
    eachEntry(): AsyncIterable<Entry>;
    openReadStreamPromise(entry: Entry): Promise<Readable>;
  }
}
