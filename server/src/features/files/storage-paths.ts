import { extname } from 'node:path';

import { correctFileExtension } from '@lesson-tracker/domain/rules/files';

export const UPLOADS_DIRECTORY = 'uploads';
export const EXPORTS_DIRECTORY = 'exports';
const PREVIEWS_DIRECTORY = 'previews';
export const THUMBNAIL_NAME = 'thumbnail.webp';
export const DOCX_PREVIEW_NAME = 'document.json';

// At 4 bytes per character, a name with its prefix and extension stays within a file system's 255 bytes.
const MAX_STEM_LENGTH = 50;

export function getUploadDirectory(uploadId: string): string {
  return `${UPLOADS_DIRECTORY}/${uploadId}`;
}

/** The only path that a write URL is ever signed for. */
export function getStagingPath(uploadId: string): string {
  return `${getUploadDirectory(uploadId)}/staging`;
}

/** The path includes the hash, so that concurrent validations of different bytes cannot overwrite each other. */
export function getValidatedPath(uploadId: string, sha256: string, name: string = 'content'): string {
  return `${getUploadDirectory(uploadId)}/${sha256}-${name}`;
}

/** Returns the upload id of a path under UPLOADS_DIRECTORY, or the file id of one under PREVIEWS_DIRECTORY. */
export function parseOwnerId(path: string): string {
  return path.split('/')[1] ?? '';
}

export function getPreviewDirectory(fileId: string): string {
  return `${PREVIEWS_DIRECTORY}/${fileId}`;
}

export function getPreviewPath(fileId: string, name: string): string {
  return `${getPreviewDirectory(fileId)}/${name}`;
}

export function getPageName(pageIndex: number): string {
  return `page-${pageIndex + 1}.webp`;
}

/** Returns `fileName` as one path segment of bounded length, with the extension of `mimeType`. */
export function sanitizeFileName(fileName: string, mimeType: string): string {
  const name = correctFileExtension(fileName, mimeType).replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '_');
  const extension = extname(`_${name}`);
  const stem = [...name.slice(0, name.length - extension.length)].slice(0, MAX_STEM_LENGTH).join('');
  return (stem + extension).replace(/\.{2,}/g, '.');
}
