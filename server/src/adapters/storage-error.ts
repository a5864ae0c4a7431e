import type { Readable } from 'node:stream';

import { DomainError } from '@lesson-tracker/domain/errors';

export function throwStorageError(cause: unknown): never {
  throw new DomainError('service_unavailable', {
    message: 'File storage is not available right now. Try again shortly.',
    cause,
  });
}

/** Passes the chunks of `content` to `writeChunks`, and tells an error of the content from one of the storage. */
export async function runStorageWrite(
  content: Readable,
  writeChunks: (chunks: AsyncIterable<Uint8Array>) => Promise<unknown>,
): Promise<void> {
  let contentError: Error | undefined;
  // The iterator below reports an error that occurs before it starts; without a listener that would be uncaught.
  content.on('error', () => undefined);
  async function* readChunks(): AsyncIterable<Uint8Array> {
    try {
      yield* content;
    } catch (error) {
      contentError = error as Error;
      throw error;
    }
  }
  try {
    await writeChunks(readChunks());
  } catch (error) {
    content.destroy();
    throw contentError ?? throwStorageError(error);
  }
}
