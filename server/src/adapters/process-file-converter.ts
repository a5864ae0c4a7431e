import type { FileConverter } from '../dependencies';
import { getWorkerPath } from '../paths';
import { createProcessPool } from './process-pool';

// A 10-bit HEIC at the pixel limit needs 770 MB, in addition to the 40% that earlier tasks may have left.
const MAX_VALIDATION_MEMORY_BYTES = 1.5 * 2 ** 30;
const MAX_PREVIEW_MEMORY_BYTES = 2 ** 30;

/** Validation has its own pool: a user waits for it, so it never queues behind a long PDF's preview. */
export function createProcessFileConverter(): FileConverter & { close(): Promise<void> } {
  // The processes parse untrusted files, so they do not inherit the secrets in the environment.
  // Fewer glibc arenas limit the fragmentation that sharp's threads cause.
  const options = {
    environment: { MALLOC_ARENA_MAX: '2' },
    workerPath: getWorkerPath('file-converter'),
  };
  const validationPool = createProcessPool<FileConverter>({
    ...options,
    maxProcessCount: 2,
    maxMemoryBytes: MAX_VALIDATION_MEMORY_BYTES,
    timeoutMs: 60_000,
  });
  const previewPool = createProcessPool<FileConverter>({
    ...options,
    maxProcessCount: 2,
    maxMemoryBytes: MAX_PREVIEW_MEMORY_BYTES,
    timeoutMs: 300_000,
  });
  return {
    validateFile: (request) => validationPool.runTask('validateFile', request),
    renderPreview: (request) => previewPool.runTask('renderPreview', request),
    async close() {
      await Promise.all([validationPool.close(), previewPool.close()]);
    },
  };
}
