import { createHash } from 'node:crypto';

import { DOCX_MIME_TYPE, PDF_MIME_TYPE } from '@lesson-tracker/domain/rules/files';
import { idSchema } from '@lesson-tracker/domain/schemas/common';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { matchAnyId } from '../../database/expressions';
import type { FileStorage } from '../../dependencies';
import {
  DOCX_PREVIEW_NAME,
  EXPORTS_DIRECTORY,
  getPageName,
  getPreviewDirectory,
  getPreviewPath,
  parseOwnerId,
  THUMBNAIL_NAME,
  UPLOADS_DIRECTORY,
} from './storage-paths';

const BATCH_SIZE = 500;

export interface StorageFinding {
  state: 'intact' | 'missing' | 'altered' | 'unreferenced';
  path: string;
}

async function checkContent(fileStorage: FileStorage, path: string, sha256: string): Promise<StorageFinding> {
  const file = await fileStorage.readFile(path);
  if (file === null) return { state: 'missing', path };
  const hash = createHash('sha256');
  for await (const chunk of file.content) hash.update(chunk as Buffer);
  return { state: hash.digest('hex') === sha256 ? 'intact' : 'altered', path };
}

function listPreviewNames(mimeType: string, pageAspectRatios: number[]): string[] {
  if (mimeType === DOCX_MIME_TYPE) return [DOCX_PREVIEW_NAME];
  if (mimeType !== PDF_MIME_TYPE) return [THUMBNAIL_NAME];
  return [THUMBNAIL_NAME, ...pageAspectRatios.map((_ratio, index) => getPageName(index))];
}

async function* checkStoredFiles(
  database: Database,
  fileStorage: FileStorage,
): AsyncIterable<StorageFinding> {
  const query = database
    .selectFrom('storedFiles')
    .select(['id', 'storagePath', 'sha256', 'mimeType', 'previewState', 'pageAspectRatios'])
    .orderBy('storagePath')
    .limit(BATCH_SIZE);
  let lastPath: string | undefined = '';
  while (lastPath !== undefined) {
    const files: Awaited<ReturnType<typeof query.execute>> = await query
      .where('storagePath', '>', lastPath)
      .execute();
    for (const { id, storagePath, sha256, mimeType, previewState, pageAspectRatios } of files) {
      yield await checkContent(fileStorage, storagePath, sha256);
      if (previewState !== 'ready') continue;
      const missingPaths = new Set(
        listPreviewNames(mimeType, pageAspectRatios).map((name) => getPreviewPath(id, name)),
      );
      for await (const { path } of fileStorage.listFiles(getPreviewDirectory(id))) missingPaths.delete(path);
      for (const path of missingPaths) yield { state: 'missing', path };
    }
    lastPath = files.at(-1)?.storagePath;
  }
}

async function findUnreferencedFiles(database: Database, paths: string[]): Promise<StorageFinding[]> {
  const ownerIds = paths.flatMap((path) => idSchema.safeParse(parseOwnerId(path)).data ?? []);
  const files = await database
    .selectFrom('storedFiles')
    .select(['id', 'storagePath'])
    .where((builder) =>
      builder('id', '=', matchAnyId(ownerIds)).or('storagePath', '=', sql<string>`any(${paths})`),
    )
    .execute();
  return paths
    .filter(
      (path) =>
        !files.some(({ id, storagePath }) => path === storagePath || path.startsWith(getPreviewPath(id, ''))),
    )
    .map((path) => ({ state: 'unreferenced', path }));
}

/** Compares the database with the storage and changes neither. Uploads and exports expire, so they are skipped. */
export async function* verifyStorage(
  database: Database,
  fileStorage: FileStorage,
): AsyncIterable<StorageFinding> {
  yield* checkStoredFiles(database, fileStorage);
  const paths: string[] = [];
  for await (const { path } of fileStorage.listFiles('')) {
    if (![UPLOADS_DIRECTORY, EXPORTS_DIRECTORY].some((directory) => path.startsWith(`${directory}/`)))
      paths.push(path);
    if (paths.length === BATCH_SIZE) yield* await findUnreferencedFiles(database, paths.splice(0));
  }
  yield* await findUnreferencedFiles(database, paths);
}
