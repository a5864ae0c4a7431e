import type { Config } from '../config';
import type { FileStorage } from '../dependencies';
import { createDiskFileStorage } from './disk-file-storage';

/** The AWS SDK is imported only when it is configured, since it adds to the server's memory. */
export async function createFileStorage(config: Config): Promise<FileStorage> {
  const { storage } = config;
  return storage.kind === 's3'
    ? (await import('./s3-file-storage')).createS3FileStorage(storage)
    : createDiskFileStorage(storage.directory, config);
}
