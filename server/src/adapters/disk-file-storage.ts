import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  copyFile,
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, posix, resolve, sep } from 'node:path';

import { buildRouteUrl } from '@lesson-tracker/domain/routes/api-client';
import { fileRoutes } from '@lesson-tracker/domain/routes/files';

import type { Config } from '../config';
import type { FileStorage, ReadGrant, WriteGrant } from '../dependencies';
import { StartupError } from '../startup-error';
import { runStorageWrite, throwStorageError } from './storage-error';
import { createStorageToken } from './storage-token';

type SignedRoute = (typeof fileRoutes)['readSignedFile' | 'writeSignedFile'];

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  return error.code === 'ENOENT' ? null : throwStorageError(error);
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Makes the file durable before it resolves, since a database commit that references it follows. */
async function replaceFile(targetPath: string, createFile: (path: string) => Promise<void>): Promise<void> {
  const directory = dirname(targetPath);
  const temporaryPath = resolve(directory, `${randomUUID()}.partial`);
  await mkdir(directory, { recursive: true });
  try {
    await createFile(temporaryPath);
    await flushToDisk(temporaryPath);
    await rename(temporaryPath, targetPath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await flushToDisk(directory);
}

function throwInvalidDirectory(cause: Error): never {
  throw new StartupError(`STORAGE_DIRECTORY is invalid: ${cause.message}`, { cause });
}

/** Throws if `storageDirectory` exists and is not writable. Verification needs only read access. */
export async function requireWritableDirectory(storageDirectory: string): Promise<void> {
  await access(storageDirectory, constants.W_OK).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throwInvalidDirectory(error);
  });
}

/** Stores files under `storageDirectory`. Its signed URLs point to this server's own routes. */
export async function createDiskFileStorage(
  storageDirectory: string,
  { publicUrl, signingSecret }: Pick<Config, 'publicUrl' | 'signingSecret'>,
): Promise<FileStorage> {
  const rootDirectory = resolve(storageDirectory);
  await mkdir(rootDirectory, { recursive: true, mode: 0o700 }).catch(throwInvalidDirectory);

  function resolvePath(path: string): string {
    const absolutePath = resolve(rootDirectory, path);
    if (!absolutePath.startsWith(rootDirectory + sep))
      throw new Error(`path "${path}" is outside the storage`);
    return absolutePath;
  }

  function createUrl(route: SignedRoute, grant: ReadGrant | WriteGrant, signedAt: Date): Promise<string> {
    const token = createStorageToken(signingSecret, route.method, grant, signedAt);
    return Promise.resolve(publicUrl + buildRouteUrl(route, { query: { token } }));
  }

  async function* listFiles(directory: string): ReturnType<FileStorage['listFiles']> {
    const entries = await opendir(resolve(rootDirectory, directory)).catch(ignoreMissingFile);
    for await (const entry of entries ?? []) {
      const path = posix.join(directory, entry.name);
      const status = await stat(resolvePath(path)).catch(ignoreMissingFile);
      if (status?.isDirectory()) yield* listFiles(path);
      else if (status) yield { path, modifiedAt: status.mtime };
    }
  }

  return {
    writeFile: (path, content) =>
      runStorageWrite(content, (chunks) =>
        replaceFile(resolvePath(path), (target) => writeFile(target, chunks)),
      ),
    async readFile(path) {
      const handle = await open(resolvePath(path)).catch(ignoreMissingFile);
      return handle && { sizeBytes: (await handle.stat()).size, content: handle.createReadStream() };
    },
    copyFile: (sourcePath, targetPath) =>
      replaceFile(resolvePath(targetPath), (target) =>
        copyFile(resolvePath(sourcePath), target, constants.COPYFILE_FICLONE),
      ).catch(throwStorageError),
    deleteFile: (path) => rm(resolvePath(path), { force: true }).catch(throwStorageError),
    deleteDirectory: (directory) =>
      rm(resolvePath(directory), { force: true, recursive: true }).catch(throwStorageError),
    listFiles,
    createWriteUrl: (grant, signedAt) => createUrl(fileRoutes.writeSignedFile, grant, signedAt),
    createReadUrl: (grant, signedAt) => createUrl(fileRoutes.readSignedFile, grant, signedAt),
    checkHealth: () => access(rootDirectory + sep, constants.R_OK | constants.W_OK).catch(throwStorageError),
  };
}
