import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { throwStorageError } from '../../adapters/storage-error';
import type { ConversionPaths, FileStorage } from '../../dependencies';

/** Calls `convert` with a temporary local copy of `sourcePath`. Resolves to null if there is no such file. */
export async function runConversion<Result>(
  fileStorage: FileStorage,
  sourcePath: string,
  convert: (paths: ConversionPaths, sizeBytes: number) => Promise<Result>,
): Promise<Result | null> {
  const directory = await mkdtemp(join(tmpdir(), 'lesson-tracker-conversion-')).catch(throwStorageError);
  const paths = { inputPath: join(directory, 'input'), outputDirectory: join(directory, 'output') };
  try {
    const source = await fileStorage.readFile(sourcePath);
    if (source === null) return null;
    await Promise.all([
      pipeline(source.content, createWriteStream(paths.inputPath)),
      mkdir(paths.outputDirectory),
    ]).catch(throwStorageError);
    return await convert(paths, source.sizeBytes);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

export async function storeOutputFiles(
  fileStorage: FileStorage,
  { outputDirectory }: ConversionPaths,
  getTargetPath: (name: string) => string,
): Promise<void> {
  for (const name of await readdir(outputDirectory)) {
    await fileStorage.writeFile(getTargetPath(name), createReadStream(join(outputDirectory, name)));
  }
}
